import { getPosition } from 'suncalc';
import type { Coordinates } from '../places/Country';
import { DAY_MS } from '../time/durations';
import { getEndMs } from '../time/intervals';
import type { ReportedInterval, SeriesDescriptor, SeriesValue } from './generationIntervals';

const MAJOR_SERIES_FRACTION = 0.05;
const MAJOR_SERIES_WINDOW_MS = DAY_MS;

export const SERIES_RETIREMENT_DAYS = 7;

/** A series that recently gave over 5% of generation, and without which an interval is incomplete. */
interface MajorSeries {
  series: SeriesDescriptor;
  lastMajorMs: number;
  lastReportedMs: number;
}

type MajorSeriesByName = Map<string, MajorSeries>;

export interface CompletenessContext {
  centroid: Coordinates;
  /** The complete intervals before those to judge, oldest first. */
  history?: readonly ReportedInterval[];
  /** Starts of intervals that were found complete before. Later output is no evidence against them. */
  acceptedStarts?: ReadonlySet<number>;
}

function getTotalMw({ values }: ReportedInterval): number {
  return values.reduce((totalMw, { mw }) => totalMw + mw, 0);
}

function isMajorValue({ series, mw }: SeriesValue, totalMw: number): boolean {
  return !series.isStorage && mw > MAJOR_SERIES_FRACTION * totalMw;
}

function isReported(series: SeriesDescriptor, { values }: ReportedInterval): boolean {
  return values.some((value) => value.series.name === series.name);
}

function isSolarAtNight(
  series: SeriesDescriptor,
  interval: ReportedInterval,
  { lat, lon }: Coordinates,
): boolean {
  if (series.source !== 'solar') return false;
  const midpoint = new Date((interval.startMs + getEndMs(interval)) / 2);
  return getPosition(midpoint, lat, lon).altitude <= 0;
}

function updateRetirement(majorSeries: MajorSeriesByName, interval: ReportedInterval): void {
  for (const [name, entry] of majorSeries) {
    const absenceMs = interval.startMs - entry.lastReportedMs;
    if (absenceMs > SERIES_RETIREMENT_DAYS * DAY_MS) majorSeries.delete(name);
    else if (isReported(entry.series, interval)) entry.lastReportedMs = interval.startMs;
  }
}

/**
 * A series stops being major only by reporting a small value, and solar only in daylight.
 * Otherwise each night's complete intervals would hide a solar outage from its second day on.
 */
function recordCompleteInterval(
  majorSeries: MajorSeriesByName,
  interval: ReportedInterval,
  centroid: Coordinates,
): void {
  const { startMs } = interval;
  const totalMw = getTotalMw(interval);
  for (const value of interval.values) {
    const { series } = value;
    if (isMajorValue(value, totalMw)) {
      majorSeries.set(series.name, { series, lastMajorMs: startMs, lastReportedMs: startMs });
      continue;
    }
    const entry = majorSeries.get(series.name);
    const hasExpired = entry && startMs - entry.lastMajorMs >= MAJOR_SERIES_WINDOW_MS;
    if (hasExpired && !isSolarAtNight(series, interval, centroid)) majorSeries.delete(series.name);
  }
}

/**
 * The series that are major in the 24 hours from `startMs`. They are measured against the largest
 * total, because a half-reported interval would make a small series look major.
 */
function listUpcomingMajorSeries(
  intervals: readonly ReportedInterval[],
  startMs: number,
): SeriesDescriptor[] {
  const endMs = startMs + MAJOR_SERIES_WINDOW_MS;
  const upcoming = intervals.filter((next) => next.startMs >= startMs && next.startMs < endMs);
  const peakTotalMw = Math.max(...upcoming.map(getTotalMw));
  return upcoming
    .flatMap((interval) => interval.values)
    .filter((value) => isMajorValue(value, peakTotalMw))
    .map((value) => value.series);
}

/**
 * Drops each interval that lacks a series which gave over 5% of generation in the 24 hours up to
 * the last complete interval. Where nothing earlier is known, the following 24 hours are used
 * instead. Storage is never required, nor solar at night, nor a series absent for seven days.
 * `intervals` run oldest first.
 */
export function selectCompleteIntervals(
  intervals: readonly ReportedInterval[],
  { centroid, history = [], acceptedStarts }: CompletenessContext,
): ReportedInterval[] {
  const majorSeries: MajorSeriesByName = new Map();
  for (const interval of history) {
    updateRetirement(majorSeries, interval);
    recordCompleteInterval(majorSeries, interval, centroid);
  }

  const completeIntervals: ReportedInterval[] = [];
  for (const interval of intervals) {
    updateRetirement(majorSeries, interval);
    const needsLookahead = majorSeries.size === 0 && !acceptedStarts?.has(interval.startMs);
    const requiredSeries = needsLookahead
      ? listUpcomingMajorSeries(intervals, interval.startMs)
      : [...majorSeries.values()].map((entry) => entry.series);
    const isComplete = requiredSeries.every(
      (series) => isReported(series, interval) || isSolarAtNight(series, interval, centroid),
    );
    if (!isComplete) continue;
    recordCompleteInterval(majorSeries, interval, centroid);
    completeIntervals.push(interval);
  }
  return completeIntervals;
}
