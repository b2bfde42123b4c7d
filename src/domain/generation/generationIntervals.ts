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

/** Turns a reply's series into intervals, oldest first. Series of different steps take the finest. */
export function alignSeries(seriesList: readonly GenerationSeries[]): ReportedInterval[] {
  const intervals = groupPoints(seriesList).map((interval) => ({
    ...interval,
    values: deduplicateValues(interval.values),
  }));
  return mergeReportedIntervals([], intervals);
}

/** Revises `stored` series by series, so that a value which `incoming` lacks is kept. */
export function mergeReportedIntervals(
  stored: readonly ReportedInterval[],
  incoming: readonly ReportedInterval[],
): ReportedInterval[] {
  const spans = [...stored, ...incoming].map((interval) => ({
    startMs: interval.startMs,
    endMs: getEndMs(interval),
    values: interval.values,
  }));
  return splitIntoSegments(spans).map((segment) => ({
    startMs: segment.startMs,
    minutes: countMinutes(segment),
    values: segment.items
      .map((span) => span.values)
      .reduce((older, newer) => deduplicateValues([...older, ...newer])),
  }));
}
