import { plural, t } from '@lingui/core/macro';
import type { CheapestWindow } from '../../../domain/planning/cheapestWindow';
import type { OwnPrice } from '../../../domain/planning/tariff';
import type { MeanPrice } from '../../../domain/prices/prices';
import { convertToHours } from '../Common/coveredTime';
import type { Figure } from '../Common/Figure';
import {
  formatHourPeriod,
  getPriceAreaName,
  getQuotedAreaName,
  listPriceQualifiers,
  type PriceContext,
} from './priceFigures';
import { explainMeanPrice, explainOwnPrice, formatVat } from './priceSteps';

export function describeCheapestWindow(
  cheapest: CheapestWindow,
  ownPrice: OwnPrice | null,
  context: PriceContext,
): Figure {
  const { formatter } = context;
  const hourCount = convertToHours(cheapest.price.coveredMinutes);
  const area = getQuotedAreaName(context);
  const price = formatter.formatPriceWithUnit(cheapest.price.eurPerMWh);
  const period = formatter.formatPeriod(cheapest.price);
  const arithmetic = [explainMeanPrice(cheapest.price, formatter)];
  if (ownPrice) {
    const calculation = explainOwnPrice(ownPrice, formatter);
    arithmetic.push(t`You pay ${calculation}`);
  }

  return {
    title: t`Cheapest time ahead`,
    dataset: 'prices',
    areaName: getPriceAreaName(context),
    headline: price,
    period,
    meaning: t`The unbroken ${plural(hourCount, { one: '#-hour', other: '#-hour' })} stretch with the lowest average price, from this quarter hour to the last published price. Of equally cheap ones, this is the earliest.`,
    arithmetic,
    statement: t`${area}: the cheapest ${plural(hourCount, { one: '#-hour', other: '#-hour' })} stretch ahead is ${period}, at ${price} wholesale, before taxes`,
    qualifiers: [],
  };
}

export function describeOwnPrice(
  ownPrice: OwnPrice,
  hourPrice: MeanPrice,
  context: PriceContext,
): Figure {
  const { formatter } = context;
  const area = getQuotedAreaName(context);
  const price = formatter.formatPriceWithUnit(ownPrice.eurPerMWh);
  const period = formatHourPeriod(hourPrice, formatter);
  const fees = formatter.formatPriceWithUnit(ownPrice.feesEurPerMWh);
  const vat = formatVat(ownPrice.vatPct, formatter);

  return {
    title: t`Your price`,
    dataset: 'prices',
    areaName: getPriceAreaName(context),
    headline: price,
    period,
    meaning: t`What this hour costs on a tariff that follows the exchange price, with the fees and VAT that you entered. Monthly charges, and fees that vary with the time of day, are not included.`,
    arithmetic: [explainOwnPrice(ownPrice, formatter)],
    statement: t`${area}: with my own ${fees} of fees and ${vat} VAT, day-ahead electricity cost ${price} on ${period}`,
    qualifiers: listPriceQualifiers(hourPrice),
  };
}
