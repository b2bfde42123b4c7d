import { t } from '@lingui/core/macro';
import type { CurrentPrice } from '../../../domain/prices/prices';
import { getPricedDates, type PriceSeries } from '../../../domain/prices/priceSeries';
import { convertPrice } from '../../../domain/prices/priceUnit';
import { HOUR_MS } from '../../../domain/time/durations';
import {
  countMinutes,
  getMarketDate,
  getMarketDaySpan,
  type TimeSpan,
} from '../../../domain/time/marketTime';
import { getMarketDates, isMonthRunning } from '../../../domain/time/months';
import { joinSlots } from '../../../domain/time/slots';
import type { Formatter } from '../../i18n/Formatter';
import { joinParts } from '../../i18n/joinParts';
import { appendCoveredTime, type CoveredTime } from '../Common/coveredTime';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable, Figure } from '../Common/Figure';
import { formatCsvQualifiers } from '../Common/qualifiers';
import { formatRunningMonthNote } from '../History/periodNotes';
import {
  describeCurrentPrice,
  formatPartialPriceNote,
  getPriceAreaName,
  getQuotedAreaName,
  listPriceQualifiers,
  type PriceContext,
} from './priceFigures';
import { explainMeanPrice } from './priceSteps';

/** The placeholders of the sentences about a series. */
type SeriesTexts = Record<
  'area' | 'period' | 'mean' | 'lowest' | 'lowestTime' | 'highest' | 'highestTime',
  string
>;

type SeriesSentences = Record<'statement' | 'lowestStep' | 'highestStep', string>;

/** The priced time within the days that have a price. */
export function getSeriesPricedTime(series: PriceSeries): CoveredTime {
  const { from, to } = getPricedDates(series);
  const days = joinSlots([getMarketDaySpan(from), getMarketDaySpan(to)]);
  return { coveredMinutes: series.mean.coveredMinutes, totalMinutes: countMinutes(days) };
}

/** Marks the slot at `index` if it is a running month, or partial. */
export function formatSlotNote(
  { step, slots }: PriceSeries,
  index: number,
  formatter: Formatter,
): string {
  const slot = slots[index]!;
  return joinParts(
    step === 'month' &&
      isMonthRunning(slot) &&
      formatRunningMonthNote(getMarketDates(slot).to, formatter),
    formatPartialPriceNote(slot.price, formatter),
  );
}

function formatSentences(
  step: PriceSeries['step'],
  { area, period, mean, lowest, lowestTime, highest, highestTime }: SeriesTexts,
): SeriesSentences {
  if (step === 'month') {
    return {
      statement: t`${area}: day-ahead electricity for ${period} averaged ${mean} wholesale, before taxes, with the cheapest month at ${lowest} and the dearest at ${highest}`,
      lowestStep: t`Lowest month: ${lowest} (${lowestTime})`,
      highestStep: t`Highest month: ${highest} (${highestTime})`,
    };
  }
  if (step === 'day') {
    return {
      statement: t`${area}: day-ahead electricity for ${period} averaged ${mean} wholesale, before taxes, with the cheapest day at ${lowest} and the dearest at ${highest}`,
      lowestStep: t`Lowest day: ${lowest} on ${lowestTime}`,
      highestStep: t`Highest day: ${highest} on ${highestTime}`,
    };
  }
  if (step === HOUR_MS) {
    return {
      statement: t`${area}: day-ahead electricity for ${period} averaged ${mean} wholesale, before taxes, with the cheapest hour at ${lowest} and the dearest at ${highest}`,
      lowestStep: t`Lowest hour: ${lowest} on ${lowestTime}`,
      highestStep: t`Highest hour: ${highest} on ${highestTime}`,
    };
  }
  return {
    statement: t`${area}: day-ahead electricity for ${period} averaged ${mean} wholesale, before taxes, with the cheapest quarter hour at ${lowest} and the dearest at ${highest}`,
    lowestStep: t`Lowest quarter hour: ${lowest} on ${lowestTime}`,
    highestStep: t`Highest quarter hour: ${highest} on ${highestTime}`,
  };
}

export function describePriceSeries(series: PriceSeries, context: PriceContext): Figure {
  const { step, lowest, highest, mean } = series;
  const { formatter } = context;
  const formatSlot = (slot: TimeSpan): string =>
    typeof step === 'string'
      ? formatter.formatDate(
          getMarketDate(slot.startMs),
          step === 'day' ? 'longDate' : 'longMonthYear',
        )
      : formatter.formatFullSpan(slot);
  const headline = formatter.formatPriceWithUnit(mean.eurPerMWh);
  const dates = formatter.formatDateRange(getPricedDates(series));
  const period = appendCoveredTime(dates, getSeriesPricedTime(series), formatter);
  const { statement, lowestStep, highestStep } = formatSentences(step, {
    area: getQuotedAreaName(context),
    period,
    mean: headline,
    lowest: formatter.formatPriceWithUnit(lowest.eurPerMWh),
    lowestTime: formatSlot(lowest),
    highest: formatter.formatPriceWithUnit(highest.eurPerMWh),
    highestTime: formatSlot(highest),
  });

  return {
    title: t`Average electricity price`,
    priceZones: [context.zone.code],
    areaName: getPriceAreaName(context),
    headline,
    period,
    get meaning() {
      return t`The mean day-ahead price on the power exchange, with every hour weighing the same, however much was used in it. Days run from midnight to midnight Central European time.`;
    },
    get arithmetic() {
      const calculation = explainMeanPrice(mean, formatter);
      return [t`Average: ${calculation}`, lowestStep, highestStep];
    },
    statement,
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
    title: t`Day-ahead electricity price`,
    priceZones: [context.zone.code],
    areaName: getPriceAreaName(context),
    period: context.formatter.formatDateRange(getPricedDates(series)),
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
    rows: series.slots.map(({ startMs, endMs, price }) => [
      context.country.code,
      context.zone.code,
      getMarketDate(startMs),
      new Date(startMs).toISOString(),
      price && price.coveredMinutes,
      toCsvNumber(price?.eurPerMWh),
      convertPrice(toCsvNumber(price?.eurPerMWh), 'ct'),
      (price &&
        formatCsvQualifiers(
          listPriceQualifiers(price).concat(
            series.step === 'month' && isMonthRunning({ startMs, endMs }) ? 'running' : [],
          ),
        )) ||
        null,
    ]),
    qualifiers: [],
  };
}
