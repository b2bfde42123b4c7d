import type { Coordinates } from '../places/Country';
import { DAY_MS } from '../time/durations';
import {
  getTotalMw,
  type ReportedInterval,
  type SeriesDescriptor,
  type SeriesValue,
} from './generationIntervals';
import { isDaylight } from './sunAltitude';

const MAJOR_SERIES_FRACTION = 0.05;
const RETIREMENT_MS = 60 * DAY_MS;

export const MAJOR_SERIES_WINDOW_MS = DAY_MS;

/** A series that recently gave over 5% of generation, and that each interval must therefore report. */
export interface MajorSeries {
  series: SeriesDescriptor;
  lastMajorMs: number;
  lastReportedMs: number;
}

function isMajorValue({ series, mw }: SeriesValue, totalMw: number): boolean {
  return series.source !== null && !series.isStorage && mw > MAJOR_SERIES_FRACTION * totalMw;
}

function findValue(
  { values }: ReportedInterval,
  { name }: SeriesDescriptor,
): SeriesValue | undefined {
  return values.find((value) => value.series.name === name);
}

function isSolarAtNight(
  series: SeriesDescriptor,
  interval: ReportedInterval,
  centroid: Coordinates,
): boolean {
  return series.source === 'solar' && !isDaylight(interval, centroid);
}

function createMajorSeries({ series }: SeriesValue, startMs: number): MajorSeries {
  return { series, lastMajorMs: startMs, lastReportedMs: startMs };
}

/** Removes the series that have had no value for 60 days. */
export function removeRetiredSeries(
  majorSeries: readonly MajorSeries[],
  startMs: number,
): MajorSeries[] {
  return majorSeries.filter((entry) => startMs - entry.lastReportedMs <= RETIREMENT_MS);
}

/** Updates `lastReportedMs`. Solar's 0 MW at night does not end an absence in daylight. */
export function recordReportedSeries(
  majorSeries: readonly MajorSeries[],
  interval: ReportedInterval,
  centroid: Coordinates,
): MajorSeries[] {
  return majorSeries.map((entry) => {
    const value = findValue(interval, entry.series);
    if (!value || (value.mw === 0 && isSolarAtNight(entry.series, interval, centroid)))
      return entry;
    return {
      series: entry.series,
      lastMajorMs: entry.lastMajorMs,
      lastReportedMs: interval.startMs,
    };
  });
}

/**
 * The major series after a complete interval. A series stops being major only by reporting a small
 * value, and solar only in daylight. Otherwise each night would hide a solar outage from then on.
 */
export function updateMajorSeries(
  majorSeries: readonly MajorSeries[],
  interval: ReportedInterval,
  centroid: Coordinates,
): MajorSeries[] {
  const totalMw = getTotalMw(interval);
  const unchanged = majorSeries.filter(({ series, lastMajorMs }) => {
    const value = findValue(interval, series);
    if (!value) return true;
    if (isMajorValue(value, totalMw)) return false;
    const isRecent = interval.startMs - lastMajorMs < MAJOR_SERIES_WINDOW_MS;
    return isRecent || isSolarAtNight(series, interval, centroid);
  });
  const renewed = interval.values
    .filter((value) => isMajorValue(value, totalMw))
    .map((value) => createMajorSeries(value, interval.startMs));
  return [...unchanged, ...renewed];
}

/**
 * The series that are major in the 24 hours from `startMs`. They are measured against the largest
 * total, because a half-reported interval would make a small series look major.
 */
export function listUpcomingMajorSeries(
  intervals: readonly ReportedInterval[],
  startMs: number,
): MajorSeries[] {
  const endMs = startMs + MAJOR_SERIES_WINDOW_MS;
  const upcoming = intervals.filter((next) => next.startMs >= startMs && next.startMs < endMs);
  const peakTotalMw = Math.max(...upcoming.map(getTotalMw));
  const majorValues = upcoming
    .flatMap((interval) => interval.values)
    .filter((value) => isMajorValue(value, peakTotalMw));
  const valuesByName = new Map(majorValues.map((value) => [value.series.name, value]));
  return [...valuesByName.values()].map((value) => createMajorSeries(value, startMs));
}

/** The major series that `interval` lacks. Solar is not required at night. */
export function listMissingSeries(
  majorSeries: readonly MajorSeries[],
  interval: ReportedInterval,
  centroid: Coordinates,
): MajorSeries[] {
  return majorSeries.filter(
    ({ series }) => !findValue(interval, series) && !isSolarAtNight(series, interval, centroid),
  );
}

/** The names of the unknown series that would give over 5% of the total if they were counted. */
export function listMajorUnknownSeries(interval: ReportedInterval): string[] {
  return interval.values
    .filter(
      ({ series, mw }) =>
        series.source === null && mw > MAJOR_SERIES_FRACTION * (getTotalMw(interval) + mw),
    )
    .map(({ series }) => series.name);
}
