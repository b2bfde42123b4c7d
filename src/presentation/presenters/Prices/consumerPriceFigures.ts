import { formatPeriod } from '../../../domain/format/periods';
import { formatPriceWithUnit } from '../../../domain/format/prices';
import { formatFullSpan } from '../../../domain/format/times';
import type { CheapestWindow } from '../../../domain/planning/cheapestWindow';
import type { MeanPrice } from '../../../domain/prices/prices';
import type { OwnPrice } from '../../../domain/planning/tariff';
import { HOUR_MS } from '../../../domain/time/durations';
import type { Figure } from '../Common/Figure';
import {
  getPriceAreaName,
  getPriceAreaPhrase,
  listPriceQualifiers,
  type PriceContext,
} from './priceFigures';
import { explainMeanPrice, explainOwnPrice } from './priceSteps';

export function describeCheapestWindow(
  { price }: CheapestWindow,
  ownPrice: OwnPrice | null,
  context: PriceContext,
): Figure {
  const hourCount = (price.endMs - price.startMs) / HOUR_MS;
  const headline = formatPriceWithUnit(price.eurPerMWh, context.unit);
  const period = formatPeriod(price, context.timeZone);
  const arithmetic = [explainMeanPrice(price, context.unit)];
  if (ownPrice) arithmetic.push(`You pay ${explainOwnPrice(ownPrice, context.unit)}`);

  return {
    title: 'Cheapest time ahead',
    areaName: getPriceAreaName(context),
    headline,
    period,
    meaning: `The unbroken ${hourCount}-hour stretch with the lowest average price, from this quarter hour to the last published price. Of equally cheap ones, this is the earliest.`,
    arithmetic,
    statement: `The cheapest ${hourCount}-hour stretch ahead in ${getPriceAreaPhrase(context)} is ${period}, at ${headline} wholesale, before taxes`,
    qualifiers: [],
  };
}

export function describeOwnPrice(
  ownPrice: OwnPrice,
  hourPrice: MeanPrice,
  context: PriceContext,
): Figure {
  const headline = formatPriceWithUnit(ownPrice.eurPerMWh, context.unit);
  const period = formatFullSpan(hourPrice, context.timeZone);
  const fees = formatPriceWithUnit(ownPrice.feesEurPerMWh, context.unit);

  return {
    title: 'Your price',
    areaName: getPriceAreaName(context),
    headline,
    period,
    meaning:
      'What this hour costs on a tariff that follows the exchange price, with the fees and VAT that you entered. Monthly charges, and fees that vary with the time of day, are not included.',
    arithmetic: [explainOwnPrice(ownPrice, context.unit)],
    statement: `With my own ${fees} of fees and ${ownPrice.vatPct}% VAT, day-ahead electricity in ${getPriceAreaPhrase(context)} cost ${headline} on ${period}`,
    qualifiers: listPriceQualifiers(hourPrice),
  };
}
