import type { GenerationSeries } from '../entities/Series';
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
  const valuesByName = new Map(values.map(({ series, mw }) => [series.name, { series, mw }]));
  return [...valuesByName.values()].sort((a, b) => (a.series.name < b.series.name ? -1 : 1));
}

/** Turns a reply's series into intervals, oldest first. Series of different steps take the finest. */
export function alignSeries(seriesList: readonly GenerationSeries[]): ReportedInterval[] {
  const values = seriesList.flatMap(({ points, ...series }) =>
    points.flatMap((point) =>
      point.value === null
        ? []
        : { startMs: point.startMs, endMs: getEndMs(point), series, mw: point.value },
    ),
  );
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
    ...interval,
    endMs: getEndMs(interval),
  }));
  return splitIntoSegments(spans).map((segment) => ({
    startMs: segment.startMs,
    minutes: countMinutes(segment),
    values: deduplicateValues(segment.items.flatMap((interval) => interval.values)),
  }));
}
