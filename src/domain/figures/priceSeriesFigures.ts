import { formatNumber, roundDecimal } from '../format/numbers';
import { formatDateRange, formatPeriod } from '../format/periods';
import {
  convertPrice,
  formatPrice,
  formatPriceWithUnit,
  PRICE_UNIT_SHORT_LABELS,
  type PriceUnit,
} from '../format/prices';
import { formatFullDate, formatFullSpan } from '../format/times';
import type { CheapestWindow } from '../rules/cheapestWindow';
import type { CurrentPrice, MeanPrice } from '../rules/prices';
import { QUARTER_HOUR_MS, type PriceSeries } from '../rules/priceSeries';
import type { OwnPrice } from '../rules/tariff';
import type { DateRange } from '../time/calendar';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { getMarketDate, type TimeSpan } from '../time/marketTime';
import { CSV_DECIMALS, type DataTable, type Figure, type Qualifier } from './Figure';
import {
  describeCurrentPrice,
  getPriceAreaName,
  getPriceAreaPhrase,
  type PriceContext,
} from './priceFigures';

const STEP_NAMES = new Map<PriceSeries['step'], string>([
  [QUARTER_HOUR_MS, 'quarter hour'],
  [HOUR_MS, 'hour'],
  ['day', 'day'],
]);

/** The Central European days that have a price. */
export function getPricedDates({ mean }: PriceSeries): DateRange {
  return { from: getMarketDate(mean.startMs), to: getMarketDate(mean.endMs - 1) };
}

function listPriceQualifiers(price: MeanPrice): Qualifier[] {
  return price.isPartial ? ['partial'] : [];
}

function countPricedHours({ coveredMinutes }: MeanPrice): number {
  return (coveredMinutes * MINUTE_MS) / HOUR_MS;
}

/** "48" or "23.75". */
export function formatPricedHours(price: MeanPrice): string {
  const hourCount = countPricedHours(price);
  return formatNumber(hourCount, Number.isInteger(hourCount) ? 0 : 2);
}

/** "1 kW for 3 h costs 14.40 ct ÷ 3 kWh = 4.80 ct/kWh". */
function explainMeanPrice(price: MeanPrice, unit: PriceUnit): string {
  const { eurPerMWh } = price;
  const hours = formatPricedHours(price);
  const powerUnit = unit === 'ct' ? 'kW' : 'MW';
  const cost = `${formatPrice(eurPerMWh * countPricedHours(price), unit)} ${PRICE_UNIT_SHORT_LABELS[unit]}`;
  return `1 ${powerUnit} for ${hours} h costs ${cost} ÷ ${hours} ${powerUnit}h = ${formatPriceWithUnit(eurPerMWh, unit)}`;
}

export function describePriceSeries(series: PriceSeries, context: PriceContext): Figure {
  const { step, lowest, highest, mean } = series;
  const format = (price: MeanPrice): string => formatPriceWithUnit(price.eurPerMWh, context.unit);
  const formatSlot = (slot: TimeSpan): string =>
    step === 'day'
      ? formatFullDate(getMarketDate(slot.startMs))
      : formatFullSpan(slot, context.timeZone);
  const period = formatDateRange(getPricedDates(series));
  const stepName = STEP_NAMES.get(step);

  return {
    title: 'Average electricity price',
    areaName: getPriceAreaName(context),
    headline: format(mean),
    period,
    meaning:
      'The mean day-ahead price on the power exchange, with every hour weighing the same, however much was used in it. Days run from midnight to midnight Central European time.',
    arithmetic: [
      `Average: ${explainMeanPrice(mean, context.unit)}`,
      `Lowest ${stepName}: ${format(lowest)} on ${formatSlot(lowest)}`,
      `Highest ${stepName}: ${format(highest)} on ${formatSlot(highest)}`,
    ],
    statement: `Day-ahead electricity in ${getPriceAreaPhrase(context)} for ${period} averaged ${format(mean)} wholesale, before taxes, with the cheapest ${stepName} at ${format(lowest)} and the dearest at ${format(highest)}`,
    qualifiers: listPriceQualifiers(mean),
  };
}

/** The running hour's price with the chart's figures, or the chart's mean where the hour has none. */
export function describeDayAhead(
  series: PriceSeries,
  current: CurrentPrice,
  context: PriceContext,
): Figure {
  const seriesFigure = describePriceSeries(series, context);
  const hourFigure = describeCurrentPrice(current, context);
  if (!hourFigure) return seriesFigure;
  return { ...hourFigure, arithmetic: [...hourFigure.arithmetic, ...seriesFigure.arithmetic] };
}

export function tabulatePriceSeries(series: PriceSeries, context: PriceContext): DataTable {
  return {
    title: 'Day-ahead electricity price',
    areaName: getPriceAreaName(context),
    period: formatDateRange(getPricedDates(series)),
    columns: [
      'country',
      'zone',
      'marketDay',
      'start',
      'minutes',
      'eurPerMWh',
      'ctPerKWh',
      'qualifier',
    ],
    rows: series.slots.map(({ startMs, price }) => [
      context.country.code,
      context.zone.code,
      getMarketDate(startMs),
      new Date(startMs).toISOString(),
      price && price.coveredMinutes,
      price && roundDecimal(price.eurPerMWh, CSV_DECIMALS),
      price && convertPrice(roundDecimal(price.eurPerMWh, CSV_DECIMALS), 'ct'),
      price?.isPartial ? 'partial' : null,
    ]),
    qualifiers: [],
  };
}

function explainOwnPrice(ownPrice: OwnPrice, unit: PriceUnit): string {
  const { wholesaleEurPerMWh, feesEurPerMWh, vatPct, eurPerMWh } = ownPrice;
  return `(${formatPrice(wholesaleEurPerMWh, unit)} wholesale + ${formatPrice(feesEurPerMWh, unit)} fees) × (1 + ${vatPct}% VAT) = ${formatPriceWithUnit(eurPerMWh, unit)}`;
}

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
