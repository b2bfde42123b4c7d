import { t } from '@lingui/core/macro';
import type { BiddingZone, Country } from '../../../domain/places/Country';
import type { CurrentPrice, MeanPrice } from '../../../domain/prices/prices';
import { getOtherPriceUnit, type PriceUnit } from '../../../domain/prices/priceUnit';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import { countMinutes } from '../../../domain/time/marketTime';
import type { Formatter } from '../../i18n/Formatter';
import { getAreaName, getZoneName } from '../../i18n/placeNames';
import { appendCoveredTime, formatPartialNote, type CoveredTime } from '../Common/coveredTime';
import type { Figure } from '../Common/Figure';
import { explainPriceChange, listHourSteps } from './priceSteps';

/** Where a price applies and how the user reads it. */
export interface PriceContext {
  country: Country;
  zone: BiddingZone;
  formatter: Formatter;
}

type PriceArea = Pick<PriceContext, 'country' | 'zone'>;

/** "Germany", or the zone's name where the country has several. */
export function getPriceAreaName({ country, zone }: PriceArea): string {
  return country.zones.length > 1 ? getZoneName(zone.code) : getAreaName(country.code);
}

/** As `getPriceAreaName`, with the zone's code, to open a shared sentence. */
export function getQuotedAreaName(area: PriceArea): string {
  const name = getPriceAreaName(area);
  return area.country.zones.length > 1 ? `${name} (${area.zone.code})` : name;
}

export function getWholesaleLabel(): string {
  return t({ message: 'Wholesale', comment: 'The exchange price, before fees and taxes' });
}

function getPricedTime(price: MeanPrice): CoveredTime {
  return { coveredMinutes: price.coveredMinutes, totalMinutes: countMinutes(price) };
}

/** "partial · 20 of 24 h", or null unless `price` is partial. */
export function formatPartialPriceNote(
  price: MeanPrice | null,
  formatter: Formatter,
): string | null {
  return price?.isPartial ? formatPartialNote(getPricedTime(price), formatter) : null;
}

export function formatHourPeriod(price: MeanPrice, formatter: Formatter): string {
  return appendCoveredTime(formatter.formatFullSpan(price), getPricedTime(price), formatter);
}

export function formatMissingHourNote(
  pricedUntilMs: number,
  nowMs: number,
  formatter: Formatter,
): string {
  const time = formatter.formatRecentInstant(pricedUntilMs, nowMs);
  return t`No price for this hour. Known prices end at ${time}.`;
}

export function listPriceQualifiers(price: MeanPrice): Qualifier[] {
  return price.isPartial ? ['partial'] : [];
}

/** The euro units that are shown beneath a price in the formatter's own unit. */
export function listSecondaryUnits({ conversion, priceUnit }: Formatter): PriceUnit[] {
  const otherUnit = getOtherPriceUnit(priceUnit);
  return conversion.currency === 'EUR' ? [otherUnit] : [priceUnit, otherUnit];
}

/** Null when the running hour has no price. */
export function describeCurrentPrice(current: CurrentPrice, context: PriceContext): Figure | null {
  const { price: hourPrice, priceYesterday, changeEurPerMWh } = current;
  if (!hourPrice) return null;
  const { formatter } = context;
  const { eurPerMWh } = hourPrice;
  const area = getQuotedAreaName(context);
  const price = formatter.formatPriceWithUnit(eurPerMWh);
  const priceInOtherUnit = formatter.formatPriceWithUnit(
    eurPerMWh,
    listSecondaryUnits(formatter).at(-1),
  );
  const period = formatHourPeriod(hourPrice, formatter);

  const arithmetic = listHourSteps(hourPrice, formatter);
  if (priceYesterday) {
    const calculation = explainPriceChange(
      eurPerMWh,
      priceYesterday.eurPerMWh,
      changeEurPerMWh!,
      formatter,
    );
    arithmetic.push(t`Against this hour yesterday: ${calculation}`);
  }
  return {
    title: t`Electricity price`,
    priceZones: [context.zone.code],
    areaName: getPriceAreaName(context),
    headline: price,
    period,
    meaning: t`What suppliers pay on the power exchange for this hour, set by auction the day before. Your bill adds grid fees, levies and VAT.`,
    arithmetic,
    statement: t`${area}: day-ahead electricity cost ${price} (${priceInOtherUnit}) wholesale, before taxes, on ${period}`,
    qualifiers: listPriceQualifiers(hourPrice),
  };
}
