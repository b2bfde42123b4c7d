import type { GenerationSeries } from '../entities/Series';
import { getEndMs, splitIntoSegments } from '../time/intervals';
import { countMinutes, type TimeSpan } from '../time/marketTime';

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
  for (const { series, mw } of values) valuesByName.set(series.name, { series, mw });
  return [...valuesByName.values()].sort((a, b) => (a.series.name < b.series.name ? -1 : 1));
}

/** Turns a reply's series into intervals, oldest first. Series of different steps take the finest. */
export function alignSeries(seriesList: readonly GenerationSeries[]): ReportedInterval[] {
  const values: (SeriesValue & TimeSpan)[] = [];
  for (const { points, ...series } of seriesList) {
    for (const point of points) {
      if (point.value === null) continue;
      values.push({ startMs: point.startMs, endMs: getEndMs(point), series, mw: point.value });
    }
  }
  return splitIntoSegments(values).map((segment) => ({
    startMs: segment.startMs,
    minutes: countMinutes(segment),
    values: deduplicateValues(segment.items),
  }));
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
