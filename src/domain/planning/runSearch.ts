import { bisector, least, range } from 'd3-array';
import { QUARTER_HOUR_MS } from '../prices/priceSeries';
import { floorInstant, SECOND_MS } from '../time/durations';
import type { TimeSpan } from '../time/marketTime';

/** Sums of whole millionths are exact, so that equally good runs tie. */
const VALUE_SCALE = 1_000_000;

/** A price or a forecast share, or its mean over a run. */
export interface ValueSpan extends TimeSpan {
  value: number;
}

const endBisector = bisector((interval: TimeSpan) => interval.endMs);

/** The time-weighted mean over `span`, or null unless the sorted `intervals` cover all of it. */
export function getMeanValue(intervals: readonly ValueSpan[], span: TimeSpan): number | null {
  let index = endBisector.right(intervals, span.startMs);
  let coveredUntilMs = span.startMs;
  let sum = 0;
  while (coveredUntilMs < span.endMs) {
    const interval = intervals[index];
    if (!interval || interval.startMs > coveredUntilMs) return null;
    const endMs = Math.min(interval.endMs, span.endMs);
    sum += Math.round(interval.value * VALUE_SCALE) * ((endMs - coveredUntilMs) / SECOND_MS);
    coveredUntilMs = endMs;
    index += 1;
  }
  return sum / ((span.endMs - span.startMs) / SECOND_MS) / VALUE_SCALE;
}

/**
 * The run within `window` with the lowest or highest mean. It starts at the window's start or on a
 * later quarter hour, and the earliest wins a tie. Null if `intervals` cover no such run.
 */
export function findBestRun(
  intervals: readonly ValueSpan[],
  window: TimeSpan,
  durationMs: number,
  best: 'lowest' | 'highest',
): ValueSpan | null {
  const lastStartMs = Math.min(window.endMs, intervals.at(-1)?.endMs ?? 0) - durationMs;
  if (lastStartMs < window.startMs) return null;

  const nextQuarterMs = floorInstant(window.startMs, QUARTER_HOUR_MS) + QUARTER_HOUR_MS;
  const startTimes = [window.startMs, ...range(nextQuarterMs, lastStartMs + 1, QUARTER_HOUR_MS)];
  const runs = startTimes.flatMap((startMs) => {
    const endMs = startMs + durationMs;
    const value = getMeanValue(intervals, { startMs, endMs });
    return value === null ? [] : { startMs, endMs, value };
  });
  return least(runs, ({ value }) => (best === 'lowest' ? value : -value)) ?? null;
}

/** A run as it is shown, with its end rounded up to the quarter hour. */
export function roundRunEnd({ startMs, endMs }: TimeSpan): TimeSpan {
  return { startMs, endMs: Math.ceil(endMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS };
}
