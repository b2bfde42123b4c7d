// When a target's data, or its next call, is later than the schedule explains. No I/O.
import { HOUR_MS } from '../../../src/domain/time/durations';
import { getNewestMs, hasBeenClaimed, type TargetState } from './FeedTask';

/** Gives the earliest start that the target's newest row may have at `nowMs`. */
export type Freshness = (nowMs: number, target: string) => number;

/** Over twice the time that the slowest bucket needs to call all its targets. */
const MAX_CALL_DELAY_MS = 2 * HOUR_MS;

export function expectWithin(maxAgeMs: number): Freshness {
  return (nowMs) => nowMs - maxAgeMs;
}

/** Whether the provider has answered, yet the target's newest row is too old or does not exist. */
export function isDataOverdue(state: TargetState, nowMs: number): boolean {
  if (state.current.succeededMs === null) return false;
  const newestMs = getNewestMs(state);
  return newestMs === null || newestMs < state.feed.freshness(nowMs, state.target);
}

/** Whether the target's current call has been due for longer than a running worker leaves it. */
export function isCallOverdue({ current }: TargetState, nowMs: number): boolean {
  return hasBeenClaimed(current) && nowMs - current.dueMs > MAX_CALL_DELAY_MS;
}
