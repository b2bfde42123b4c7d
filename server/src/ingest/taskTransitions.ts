// The state of a task after a call. No I/O.
import { addDays, type DateRange } from '../../../src/domain/time/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/durations';
import type { ProviderError } from '../providers/ProviderError';
import type { Batch } from '../datasets/batch';
import { mergeRanges } from './coverage';
import type { Call, FeedTask, TaskKind } from './FeedTask';
import type { Pacing } from './pacing';

const FIRST_EMPTY_DELAY_MS = 15 * MINUTE_MS;
const PERMANENT_FAILURE_DELAY_MS = HOUR_MS;
const MAX_EMPTY_DELAY_MS: Record<TaskKind, number> = { current: 6 * HOUR_MS, history: DAY_MS };
const MAX_RETRY_DELAY_MS: Record<TaskKind, number> = {
  current: 30 * MINUTE_MS,
  history: 6 * HOUR_MS,
};

export interface CallResult {
  batches: Batch[];
  rowCount: number;
  /** The time of the newest row that was stored. */
  newestMs: number | null;
}

function getBackoffMs(firstDelayMs: number, attemptCount: number, maxDelayMs: number): number {
  return Math.min(firstDelayMs * 2 ** (attemptCount - 1), maxDelayMs);
}

export function findLatest(instantsMs: (number | null)[]): number | null {
  const knownMs = instantsMs.filter((instantMs) => instantMs !== null);
  return knownMs.length > 0 ? Math.max(...knownMs) : null;
}

/**
 * The newer days of a current call are unfinished or open to revision. Only days that tomorrow's
 * current calls no longer include count as covered, so after downtime backfill reads the rest again.
 */
function getSettledRange({ state, kind, range }: Call): DateRange {
  if (kind === 'history') return range;
  return { from: range.from, to: addDays(range.to, 1 - state.feed.currentDays) };
}

export function applySuccess(call: Call, result: CallResult, nowMs: number): FeedTask {
  const { feed, target, [call.kind]: task } = call.state;
  const { batches, rowCount, newestMs } = result;
  const dueMs = call.kind === 'current' ? feed.cadence({ target, batches, nowMs }) : nowMs;
  const answeredTask = {
    ...task,
    leasedUntilMs: null,
    succeededMs: nowMs,
    failureCount: 0,
    problem: null,
  };

  // Providers also answer "no data" during outages, so an empty range is never marked as covered.
  if (rowCount === 0) {
    const emptyCount = task.emptyCount + 1;
    const delayMs = getBackoffMs(FIRST_EMPTY_DELAY_MS, emptyCount, MAX_EMPTY_DELAY_MS[call.kind]);
    return {
      ...answeredTask,
      emptyCount,
      usesFallback: !task.usesFallback,
      dueMs: Math.max(dueMs, nowMs + delayMs),
    };
  }
  return {
    ...answeredTask,
    dueMs,
    emptyCount: 0,
    newestMs: findLatest([task.newestMs, newestMs]),
    coveredRanges: mergeRanges([...task.coveredRanges, getSettledRange(call)]),
  };
}

/** A permanent failure is retried too, since the fault can be the provider's and be repaired. */
export function applyFailure(
  call: Call,
  error: ProviderError,
  pacing: Pacing,
  nowMs: number,
): FeedTask {
  const task = call.state[call.kind];
  const failureCount = task.failureCount + 1;
  const delayMs = Math.max(
    getBackoffMs(pacing.retryDelayMs, failureCount, MAX_RETRY_DELAY_MS[call.kind]),
    error.kind === 'permanent' ? PERMANENT_FAILURE_DELAY_MS : 0,
  );
  return {
    ...task,
    dueMs: nowMs + delayMs,
    leasedUntilMs: null,
    failureCount,
    problem: error.message,
  };
}
