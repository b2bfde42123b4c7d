// Days that backfill requested and did not get, and when to request them again. No I/O.
import type { DateRange } from '../../../src/domain/time/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/durations';
import { clipRanges, subtractRanges } from './coverage';

const FIRST_DELAY_MS = 15 * MINUTE_MS;
const DELAY_FACTOR = 4;
const MAX_DELAY_MS = 30 * DAY_MS;
const MAX_DELAY_AFTER_FAILURE_MS = 6 * HOUR_MS;

/** One backfill call. */
export interface Attempt extends DateRange {
  attemptedMs: number;
  /** Whether the provider was not delivering the target's current data either. */
  isDuringOutage: boolean;
  /** Why the call failed. Null if the provider answered. */
  problem: string | null;
  /** Whether the provider rejected the range, which lay before every day that it had delivered. */
  isRejected?: boolean;
}

/** Missing days, with the last attempt to get them. */
export interface Gap extends Attempt {
  attemptCount: number;
}

export interface RetryContext {
  isDuringOutage: boolean;
  /** A gap that ends before this day is probably older than the provider's history. */
  probeFrom: string;
}

/** The gaps after `attempt`. `missingRanges` holds every day that the target still lacks. */
export function recordAttempt(gaps: Gap[], attempt: Attempt, missingRanges: DateRange[]): Gap[] {
  const openGaps = missingRanges.flatMap((range) => clipRanges(gaps, range));
  const repeatedGaps = clipRanges(openGaps, attempt).map(({ from, to, attemptCount }) => ({
    ...attempt,
    from,
    to,
    attemptCount: attemptCount + 1,
  }));
  const newGaps = subtractRanges(clipRanges(missingRanges, attempt), openGaps).map((range) => ({
    ...attempt,
    ...range,
    attemptCount: 1,
  }));
  return [...subtractRanges(openGaps, [attempt]), ...repeatedGaps, ...newGaps];
}

function getRetryDelayMs(gap: Gap, { isDuringOutage, probeFrom }: RetryContext): number {
  // A response during an outage is no evidence that the days do not exist.
  if (gap.isDuringOutage && !isDuringOutage) return 0;
  const backoffMs = FIRST_DELAY_MS * DELAY_FACTOR ** (gap.attemptCount - 1);
  if (gap.problem !== null) return Math.min(backoffMs, MAX_DELAY_AFTER_FAILURE_MS);
  return gap.to < probeFrom ? MAX_DELAY_MS : Math.min(backoffMs, MAX_DELAY_MS);
}

export function getRetryTime(gap: Gap, context: RetryContext): number {
  return gap.attemptedMs + getRetryDelayMs(gap, context);
}
