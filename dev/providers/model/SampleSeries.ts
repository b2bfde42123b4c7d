import { floorInstant } from '../../../src/domain/time/durations';
import type { TimeSpan } from '../../../src/domain/time/marketTime';

/** Consecutive intervals of one length. A null value is an interval that is not reported. */
export interface SampleSeries {
  stepMs: number;
  startsMs: number[];
  values: (number | null)[];
}

/** The starts of the whole intervals within the span. */
export function listIntervalStarts({ startMs, endMs }: TimeSpan, stepMs: number): number[] {
  const firstStartMs = floorInstant(startMs + stepMs - 1, stepMs);
  const length = Math.floor((endMs - firstStartMs) / stepMs);
  return Array.from({ length }, (_, index) => firstStartMs + index * stepMs);
}

export function truncateSpan({ startMs, endMs }: TimeSpan, latestEndMs: number): TimeSpan {
  return { startMs, endMs: Math.min(endMs, latestEndMs) };
}
