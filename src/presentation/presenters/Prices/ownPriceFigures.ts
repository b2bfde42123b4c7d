import { t } from '@lingui/core/macro';
import { getMeanOwnPrice, type OwnPrices } from '../../../domain/planning/ownPrice';
import type { MeanPrice } from '../../../domain/prices/prices';
import type { Figure } from '../Common/Figure';
import {
  formatHourPeriod,
  getPriceAreaName,
  getQuotedAreaName,
  listPriceQualifiers,
  type PriceContext,
} from './priceFigures';
import { explainOwnPrice, formatVat } from './priceSteps';
import { listRateSteps } from './rateSteps';

export function getOwnPriceTitle(): string {
  return t({ message: 'Your price', comment: 'The price with the user’s own fees and VAT' });
}

/** `hourPrice` is the hour's wholesale price. */
export function describeOwnPrice(
  ownPrices: OwnPrices,
  hourPrice: MeanPrice,
  context: PriceContext,
): Figure {
  const { formatter } = context;
  const ownPrice = getMeanOwnPrice(ownPrices.intervals, hourPrice)!;
  const area = getQuotedAreaName(context);
  const price = formatter.formatPriceWithUnit(ownPrice.eurPerMWh);
  const period = formatHourPeriod(hourPrice, formatter);
  const fees = formatter.formatPriceWithUnit(ownPrice.feesEurPerMWh);
  const vat = formatVat(ownPrice.vatPct, formatter);

  return {
    title: getOwnPriceTitle(),
    priceZones: [context.zone.code],
    areaName: getPriceAreaName(context),
    headline: price,
    period,
    meaning: t`What this hour costs on a tariff that follows the exchange price, with the fees and VAT that you entered. Monthly charges are not included.`,
    arithmetic: [
      explainOwnPrice(ownPrice, formatter),
      ...listRateSteps(formatter, ownPrices.conversion),
    ],
    statement: t`${area}: with my own ${fees} of fees and ${vat} VAT, day-ahead electricity cost ${price} on ${period}`,
    qualifiers: listPriceQualifiers(hourPrice),
  };
}
