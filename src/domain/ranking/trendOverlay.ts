import { max } from 'd3-array';
import { addDays, listDates } from '../time/calendar';
import { getFiveYearDates, listFiveYearSlots } from '../time/months';
import { RANGE_DAY_COUNTS } from '../time/ranges';
import type { ComparedCountry } from './comparison';
import type { RankingMetric } from './ranking';
import type { TrendPoint, TrendRange } from './trendPoints';

export const MAX_OVERLAID_COUNTRIES = 4;

export type TrendMetric = Extract<
  RankingMetric,
  'price' | 'renewableShareYesterday' | 'carbonYesterday' | 'gasFill'
>;

export type TrendStep = 'day' | 'month';

/** `zone` is set for prices only. */
export interface CountryTrend extends ComparedCountry {
  points: TrendPoint[];
  sourceIds: readonly string[];
}

export interface TrendOverlay {
  metric: TrendMetric;
  step: TrendStep;
  dates: string[];
  /** The trends that have a value on any of `dates`, each with one point per date. */
  lines: CountryTrend[];
}

/** Five years are by month, except for the gas fill, which is a level on a day and not a mean. */
export function getTrendStep(metric: TrendMetric, range: TrendRange): TrendStep {
  return range === '5y' && metric !== 'gasFill' ? 'month' : 'day';
}

export function listReportedPoints({ points }: CountryTrend): TrendPoint[] {
  return points.filter((point) => point.value !== null);
}

export function isWholePoint({ value, qualifiers, isUnrepresentative }: TrendPoint): boolean {
  if (value === null || isUnrepresentative) return false;
  return !qualifiers.includes('running') && !qualifiers.includes('partial');
}

/** The index of the newest date that is whole on every line, or -1. */
export function findNewestWholeIndex({ dates, lines }: TrendOverlay): number {
  return dates.findLastIndex((_date, index) =>
    lines.every((line) => isWholePoint(line.points[index]!)),
  );
}

function listOverlayDates(lastDate: string, range: TrendRange, step: TrendStep): string[] {
  if (step === 'month') return listFiveYearSlots(lastDate).map((slot) => slot.date);
  if (range === '5y') return listDates(getFiveYearDates(lastDate));
  return listDates({ from: addDays(lastDate, 1 - RANGE_DAY_COUNTS[range]), to: lastDate });
}

/** Aligns trends by date, on the `range` up to the newest value. Null if none has a value. */
export function overlayTrends(
  metric: TrendMetric,
  range: TrendRange,
  trends: readonly CountryTrend[],
): TrendOverlay | null {
  const lastDate = max(trends.flatMap(listReportedPoints), (point) => point.date);
  if (lastDate === undefined) return null;

  const step = getTrendStep(metric, range);
  const dates = listOverlayDates(lastDate, range, step);
  const alignedTrends = trends.map((trend) => {
    const pointsByDate = new Map(listReportedPoints(trend).map((point) => [point.date, point]));
    const points = dates.map(
      (date) => pointsByDate.get(date) ?? { date, value: null, qualifiers: [] },
    );
    return { ...trend, points };
  });
  const lines = alignedTrends.filter((trend) => listReportedPoints(trend).length > 0);
  return { metric, step, dates, lines };
}
