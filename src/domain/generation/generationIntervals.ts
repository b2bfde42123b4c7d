import { sum } from 'd3-array';
import type { EnergySource } from './GenerationSample';
import type { GenerationSeries } from '../shared/Series';
import { getEndMs, splitIntoSegments } from '../time/intervals';
import { countMinutes } from '../time/marketTime';

export type SeriesDescriptor = Omit<GenerationSeries, 'points'>;

export interface SeriesValue {
  series: SeriesDescriptor;
  mw: number;
}

/** What a provider reported for one interval, in its own series. A missing series has no entry. */
export interface ReportedInterval {
  startMs: number;
  minutes: number;
  values: SeriesValue[];
  /** Set if the interval lacks a major series, but kept the total of the complete one it replaced. */
  isTotalConfirmed?: true;
}

/** The sum over the known series. */
export function getTotalMw({ values }: ReportedInterval): number {
  return sum(values, ({ series, mw }) => (series.source === null ? 0 : mw));
}

export function getSourceMw({ values }: ReportedInterval, source: EnergySource): number {
  return sum(values, ({ series, mw }) => (series.source === source ? mw : 0));
}

/** Cuts time at every interval's start and end. Each piece lists the intervals that cover it. */
export function splitOverlaps<Interval extends { startMs: number; minutes: number }>(
  intervals: readonly Interval[],
): { startMs: number; minutes: number; items: Interval[] }[] {
  const spans = intervals.map((interval) => ({
    startMs: interval.startMs,
    endMs: getEndMs(interval),
    interval,
  }));
  return splitIntoSegments(spans).map((segment) => ({
    startMs: segment.startMs,
    minutes: countMinutes(segment),
    items: segment.items.map((span) => span.interval),
  }));
}

/** Nothing measured lies in the future, so a point that starts at or after `nowMs` is a placeholder. */
export function removeFuturePoints(
  seriesList: readonly GenerationSeries[],
  nowMs: number,
): GenerationSeries[] {
  return seriesList.map((series) => ({
    ...series,
    points: series.points.filter(({ startMs }) => startMs < nowMs),
  }));
}

/** One value per series, the last one given, in order of name. */
function deduplicateValues(values: readonly SeriesValue[]): SeriesValue[] {
  const valuesByName = new Map<string, SeriesValue>();
  for (const value of values) valuesByName.set(value.series.name, value);
  return [...valuesByName.values()].sort((a, b) => (a.series.name < b.series.name ? -1 : 1));
}

/** Joins the points of equal start and length. Intervals of different lengths still overlap. */
function groupPoints(seriesList: readonly GenerationSeries[]): ReportedInterval[] {
  const intervals: ReportedInterval[] = [];
  const intervalsByStart = new Map<number, ReportedInterval>();
  for (const { points, ...series } of seriesList) {
    for (const { startMs, minutes, value: mw } of points) {
      if (mw === null) continue;
      let interval = intervalsByStart.get(startMs);
      if (interval?.minutes !== minutes) {
        interval = { startMs, minutes, values: [] };
        intervals.push(interval);
        intervalsByStart.set(startMs, interval);
      }
      interval.values.push({ series, mw });
    }
  }
  return intervals;
}

/** Turns a response's series into intervals, oldest first. Series of different steps take the finest. */
export function alignSeries(seriesList: readonly GenerationSeries[]): ReportedInterval[] {
  return splitOverlaps(groupPoints(seriesList)).map(({ startMs, minutes, items }) => ({
    startMs,
    minutes,
    values: deduplicateValues(
      items.length === 1 ? items[0]!.values : items.flatMap((interval) => interval.values),
    ),
  }));
}
