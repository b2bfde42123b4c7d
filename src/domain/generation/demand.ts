import { sum } from 'd3-array';
import { MIN_REPORTED_FRACTION } from '../time/dayCoverage';
import { HOUR_MS } from '../time/durations';
import { getEndMs } from '../time/intervals';
import type { TimeSpan } from '../time/marketTime';
import { groupIntoSlots } from '../time/slots';
import type { LoadSample } from './LoadSample';

export interface DemandInterval extends TimeSpan {
  mw: number;
}

const MAX_CURRENT_AGE_MS = 2 * HOUR_MS;

export function listDemandIntervals(samples: readonly LoadSample[]): DemandInterval[] {
  return samples.flatMap(({ timestamp, minutes, mw }) => {
    const startMs = Date.parse(timestamp);
    return mw === null ? [] : { startMs, endMs: getEndMs({ startMs, minutes }), mw };
  });
}

/** Whether the interval is recent enough to be called "now". */
export function isDemandCurrent({ endMs }: DemandInterval, nowMs: number): boolean {
  return nowMs - endMs <= MAX_CURRENT_AGE_MS;
}

/** The mean MW in each slot. Null where under 90% of the slot is reported. */
export function listSlotDemand(
  samples: readonly LoadSample[],
  slots: readonly TimeSpan[],
): (number | null)[] {
  return groupIntoSlots(slots, listDemandIntervals(samples)).map((intervals, index) => {
    const { startMs, endMs } = slots[index]!;
    const getOverlapMs = (interval: TimeSpan): number =>
      Math.min(interval.endMs, endMs) - Math.max(interval.startMs, startMs);
    const coveredMs = sum(intervals, getOverlapMs);
    if (coveredMs < MIN_REPORTED_FRACTION * (endMs - startMs)) return null;
    return sum(intervals, (interval) => interval.mw * getOverlapMs(interval)) / coveredMs;
  });
}
