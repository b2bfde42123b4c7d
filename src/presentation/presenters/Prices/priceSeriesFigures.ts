import { formatDateRange } from '../../../domain/format/periods';
import { formatPriceWithUnit } from '../../../domain/format/prices';
import { convertPrice } from '../../../domain/prices/priceUnit';
import { formatFullDate, formatFullSpan } from '../../../domain/format/times';
import type { CurrentPrice, MeanPrice } from '../../../domain/prices/prices';
import { QUARTER_HOUR_MS, type PriceSeries } from '../../../domain/prices/priceSeries';
import type { DateRange } from '../../../domain/time/calendar';
import { HOUR_MS } from '../../../domain/time/durations';
import { getMarketDate, type TimeSpan } from '../../../domain/time/marketTime';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable, Figure } from '../Common/Figure';
import {
  describeCurrentPrice,
  getPriceAreaName,
  getPriceAreaPhrase,
  listPriceQualifiers,
  type PriceContext,
} from './priceFigures';
import { explainMeanPrice } from './priceSteps';

const STEP_NAMES = new Map<PriceSeries['step'], string>([
  [QUARTER_HOUR_MS, 'quarter hour'],
  [HOUR_MS, 'hour'],
  ['day', 'day'],
]);

/** The Central European days that have a price. */
export function getPricedDates({ mean }: PriceSeries): DateRange {
  return { from: getMarketDate(mean.startMs), to: getMarketDate(mean.endMs - 1) };
}

export function describePriceSeries(series: PriceSeries, context: PriceContext): Figure {
  const { step, lowest, highest, mean } = series;
  const formatMean = (price: MeanPrice): string =>
    formatPriceWithUnit(price.eurPerMWh, context.unit);
  const formatSlot = (slot: TimeSpan): string =>
    step === 'day'
      ? formatFullDate(getMarketDate(slot.startMs))
      : formatFullSpan(slot, context.timeZone);
  const period = formatDateRange(getPricedDates(series));
  const stepName = STEP_NAMES.get(step);

  return {
    title: 'Average electricity price',
    areaName: getPriceAreaName(context),
    headline: formatMean(mean),
    period,
    meaning:
      'The mean day-ahead price on the power exchange, with every hour weighing the same, however much was used in it. Days run from midnight to midnight Central European time.',
    arithmetic: [
      `Average: ${explainMeanPrice(mean, context.unit)}`,
      `Lowest ${stepName}: ${formatMean(lowest)} on ${formatSlot(lowest)}`,
      `Highest ${stepName}: ${formatMean(highest)} on ${formatSlot(highest)}`,
    ],
    statement: `Day-ahead electricity in ${getPriceAreaPhrase(context)} for ${period} averaged ${formatMean(mean)} wholesale, before taxes, with the cheapest ${stepName} at ${formatMean(lowest)} and the dearest at ${formatMean(highest)}`,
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
      toCsvNumber(price?.eurPerMWh),
      convertPrice(toCsvNumber(price?.eurPerMWh), 'ct'),
      price?.isPartial ? 'partial' : null,
    ]),
    qualifiers: [],
  };
}
