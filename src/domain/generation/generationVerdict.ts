import type { Country } from '../places/Country';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { getSourceMw, getTotalMw, type ReportedInterval } from './generationIntervals';
import { toMixInterval, type MixInterval } from './generationRollup';
import type { IncompleteReason } from './GenerationSample';
import {
  listMajorUnknownSeries,
  listMissingSeries,
  MAJOR_SERIES_WINDOW_MS,
  recordReportedSeries,
  updateMajorSeries,
  type MajorSeries,
} from './majorSeries';
import { getSunAltitude } from './sunAltitude';
import { hasUnreportedSource } from './unreportedSource';

const LATE_SERIES_MS = 7 * DAY_MS;

const SPIKE_FACTOR = 5;
const SPIKE_WINDOW_MS = 7 * DAY_MS;

const MAX_NIGHT_SOLAR_FRACTION = 0.25;
const NIGHT_ALTITUDE_DEGREES = -12;

const SUDDEN_DROP_MIN_MW = 3000;
const SUDDEN_DROP_WINDOW_MS = HOUR_MS;
const SUDDEN_DROP_MAX_DURATION_MS = DAY_MS;

const REJECTIONS = ['late-series', 'zero-total', 'spike', 'night-solar'] as const;

/** Why an interval is left out of every figure. */
type Rejection = (typeof REJECTIONS)[number];

export type Verdict = 'complete' | IncompleteReason | Rejection;

export interface JudgedInterval extends ReportedInterval {
  verdict: Verdict;
}

interface ReferenceTotal {
  startMs: number;
  totalMw: number;
}

/** All that a verdict depends on from the intervals before it. It is plain JSON. */
export interface Baseline {
  majorSeries: MajorSeries[];
  /** The complete totals of the last seven days that no later one has reached, so highest first. */
  peaks: ReferenceTotal[];
  /** When a running sudden drop began, and the total before it. */
  suddenDrop: ReferenceTotal | null;
  /** When an unknown series last gave over 5%. */
  unknownMajorMs: number | null;
}

export const EMPTY_BASELINE: Baseline = {
  majorSeries: [],
  peaks: [],
  suddenDrop: null,
  unknownMajorMs: null,
};

export function isRejected(verdict: Verdict): verdict is Rejection {
  return REJECTIONS.some((rejection) => rejection === verdict);
}

/** Whether later intervals are measured against one with this verdict. */
export function isReference(verdict: Verdict): boolean {
  return verdict === 'complete' || verdict === 'unreported-source';
}

export function lacksMajorSeries(verdict: Verdict): boolean {
  return verdict === 'late-series' || verdict === 'missing-series';
}

function findPeakMw({ peaks }: Baseline, sinceMs: number): number | undefined {
  return peaks.find((peak) => peak.startMs >= sinceMs)?.totalMw;
}

/** The total that the interval at `startMs` must reach half of, or 0 if there is none. */
function getDropReferenceMw(baseline: Baseline, startMs: number): number {
  const { suddenDrop } = baseline;
  if (suddenDrop && startMs - suddenDrop.startMs < SUDDEN_DROP_MAX_DURATION_MS) {
    return suddenDrop.totalMw;
  }
  return findPeakMw(baseline, startMs - SUDDEN_DROP_WINDOW_MS) ?? 0;
}

function hasNightSolar(interval: ReportedInterval, { centroid }: Country): boolean {
  return (
    getSourceMw(interval, 'solar') > MAX_NIGHT_SOLAR_FRACTION * getTotalMw(interval) &&
    getSunAltitude(interval, centroid) < NIGHT_ALTITUDE_DEGREES
  );
}

/** Like a known series, an unknown one stays major for 24 hours after its last large value. */
function hasMajorUnknownSeries(interval: ReportedInterval, { unknownMajorMs }: Baseline): boolean {
  const wasMajor =
    unknownMajorMs !== null && interval.startMs - unknownMajorMs < MAJOR_SERIES_WINDOW_MS;
  return wasMajor
    ? interval.values.some(({ series, mw }) => series.source === null && mw > 0)
    : listMajorUnknownSeries(interval).length > 0;
}

export function getVerdict(
  interval: ReportedInterval,
  baseline: Baseline,
  country: Country,
): Verdict {
  const { startMs } = interval;
  const totalMw = getTotalMw(interval);
  if (totalMw === 0) return 'zero-total';
  if (totalMw > SPIKE_FACTOR * (findPeakMw(baseline, startMs - SPIKE_WINDOW_MS) ?? Infinity))
    return 'spike';
  if (hasNightSolar(interval, country)) return 'night-solar';

  // A renamed series is both unknown and missing. It must mark its intervals, not reject them.
  if (hasMajorUnknownSeries(interval, baseline)) return 'unknown-series';

  const missingSeries = listMissingSeries(baseline.majorSeries, interval, country.centroid);
  if (missingSeries.length > 0 && !interval.isTotalConfirmed) {
    const isLate = missingSeries.some((entry) => startMs - entry.lastReportedMs <= LATE_SERIES_MS);
    return isLate ? 'late-series' : 'missing-series';
  }

  const referenceMw = getDropReferenceMw(baseline, startMs);
  if (referenceMw > SUDDEN_DROP_MIN_MW && totalMw < referenceMw / 2) return 'sudden-drop';
  return hasUnreportedSource(interval, (source) => getSourceMw(interval, source), country)
    ? 'unreported-source'
    : 'complete';
}

/** The baseline for the interval after `interval`. */
export function advanceBaseline(
  baseline: Baseline,
  interval: JudgedInterval,
  { centroid }: Country,
): Baseline {
  const { startMs, verdict } = interval;
  const next = {
    ...baseline,
    majorSeries: recordReportedSeries(baseline.majorSeries, interval, centroid),
  };

  if (verdict === 'sudden-drop') {
    next.suddenDrop ??= { startMs, totalMw: getDropReferenceMw(baseline, startMs) };
  } else if (verdict === 'unknown-series' && listMajorUnknownSeries(interval).length > 0) {
    next.unknownMajorMs = startMs;
  } else if (isReference(verdict)) {
    const totalMw = getTotalMw(interval);
    const higherPeaks = baseline.peaks.filter(
      (peak) => peak.totalMw > totalMw && peak.startMs >= startMs - SPIKE_WINDOW_MS,
    );
    next.peaks = [...higherPeaks, { startMs, totalMw }];
    next.majorSeries = updateMajorSeries(next.majorSeries, interval, centroid);
    next.suddenDrop = null;
  }
  return next;
}

/** The intervals that are not rejected, by energy source and with their marks. */
export function listAcceptedMixes(intervals: readonly JudgedInterval[]): MixInterval[] {
  return intervals.flatMap((interval) => {
    const { verdict } = interval;
    if (isRejected(verdict)) return [];
    const mix = toMixInterval(interval);
    return verdict === 'complete' ? mix : { ...mix, incompleteReason: verdict };
  });
}
