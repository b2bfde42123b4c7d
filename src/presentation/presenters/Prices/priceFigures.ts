import type { BiddingZone, Country } from '../../../domain/places/Country';
import type { HouseholdPrice } from '../../../domain/prices/HouseholdPrice';
import { formatNumber } from '../../../domain/format/numbers';
import { shiftDecimal } from '../../../domain/shared/decimal';
import { formatPriceWithUnit } from '../../../domain/format/prices';
import { getOtherPriceUnit, type PriceUnit } from '../../../domain/prices/priceUnit';
import { capitalize } from '../../../domain/format/text';
import { formatFullSpan, formatHalfYear } from '../../../domain/format/times';
import { getAreaName, getAreaPhrase } from '../../../domain/places/areas';
import type { CurrentPrice, MeanPrice } from '../../../domain/prices/prices';
import type { Figure } from '../Common/Figure';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import { explainPriceChange, listHourSteps } from './priceSteps';

/** Where a price applies and how the user reads it. */
export interface PriceContext {
  country: Country;
  zone: BiddingZone;
  unit: PriceUnit;
  timeZone: string;
}

/** "Germany", or the zone's name where the country has several. */
export function getPriceAreaName({
  country,
  zone,
}: Pick<PriceContext, 'country' | 'zone'>): string {
  return country.zones.length > 1 ? zone.name : country.name;
}

/** As `getPriceAreaName`, for use inside a sentence. */
export function getPriceAreaPhrase({
  country,
  zone,
}: Pick<PriceContext, 'country' | 'zone'>): string {
  return country.zones.length > 1
    ? `zone ${zone.code} (${zone.name})`
    : getAreaPhrase(country.code);
}

export function listPriceQualifiers(price: MeanPrice): Qualifier[] {
  return price.isPartial ? ['partial'] : [];
}

/** Null when the running hour has no price. */
export function describeCurrentPrice(current: CurrentPrice, context: PriceContext): Figure | null {
  const { price, priceYesterday, changeEurPerMWh } = current;
  if (!price) return null;
  const { unit } = context;
  const headline = formatPriceWithUnit(price.eurPerMWh, unit);
  const secondPrice = formatPriceWithUnit(price.eurPerMWh, getOtherPriceUnit(unit));
  const period = formatFullSpan(current.hour, context.timeZone);

  const arithmetic = listHourSteps(price);
  if (priceYesterday) {
    const step = explainPriceChange(
      price.eurPerMWh,
      priceYesterday.eurPerMWh,
      changeEurPerMWh!,
      unit,
    );
    arithmetic.push(`Against this hour yesterday: ${step}`);
  }
  return {
    title: 'Electricity price',
    areaName: getPriceAreaName(context),
    headline,
    period,
    meaning:
      'What suppliers pay on the power exchange for this hour, set by auction the day before. Your bill adds grid fees, levies and VAT.',
    arithmetic,
    statement: `Day-ahead electricity in ${getPriceAreaPhrase(context)} cost ${headline} (${secondPrice}) wholesale, before taxes, on ${period}`,
    qualifiers: listPriceQualifiers(price),
  };
}

export function getHouseholdEurPerMWh(household: HouseholdPrice): number {
  return shiftDecimal(household.eurPerKWh, 3);
}

export function describeHouseholdPrice(household: HouseholdPrice, unit: PriceUnit): Figure {
  const headline = formatPriceWithUnit(getHouseholdEurPerMWh(household), unit);
  const halfYear = formatHalfYear(household.period);
  return {
    title: 'Average household price',
    areaName: getAreaName(household.country),
    headline,
    period: capitalize(halfYear),
    meaning:
      'What households that use 2,500 to 4,999 kWh a year paid on average, with grid fees and all taxes. It is published twice a year.',
    arithmetic: [`${formatNumber(household.eurPerKWh, 4)} EUR/kWh = ${headline}`],
    statement: `Households in ${getAreaPhrase(household.country)} paid on average ${headline} for electricity, with taxes, in the ${halfYear}`,
    qualifiers: household.estimated ? ['estimate'] : [],
  };
}
