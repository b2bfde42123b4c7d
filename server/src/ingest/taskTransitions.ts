// The state of a task after a call. No I/O.
import type { DateRange } from '../../../src/domain/time/calendar';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/durations';
import type { ProviderError } from '../providers/ProviderError';
import type { Batch } from '../datasets/batch';
import { isDuringOutage, listMissingHistory } from './callRanges';
import { clipRanges, mergeRanges, subtractRanges } from './coverage';
import { getRevisionWindow } from './Feed';
import {
  findLatest,
  getNewestMs,
  type Call,
  type FeedTask,
  type TargetState,
  type TaskKind,
} from './FeedTask';
import { recordAttempt } from './gaps';
import { isDataOverdue } from './overdue';
import type { Pacing } from './pacing';

const FIRST_EMPTY_DELAY_MS = 15 * MINUTE_MS;
const PERMANENT_FAILURE_DELAY_MS = HOUR_MS;
const MAX_EMPTY_DELAY_MS = 6 * HOUR_MS;
const MAX_RETRY_DELAY_MS: Record<TaskKind, number> = {
  current: 30 * MINUTE_MS,
  history: 6 * HOUR_MS,
};

export interface CallResult {
  batches: Batch[];
  rowCount: number;
  /** The time of the newest row that was stored. */
  newestMs: number | null;
  /** The days that the response delivered whole. */
  deliveredDates: string[];
  /** What was wrong with the response, although it was stored. */
  problem: string | null;
}

function getBackoffMs(firstDelayMs: number, attemptCount: number, maxDelayMs: number): number {
  return Math.min(firstDelayMs * 2 ** (attemptCount - 1), maxDelayMs);
}

/**
 * The days that the provider may still revise. A stalled provider's window stops at its newest data,
 * because it publishes the corrections to its last days only when it resumes.
 */
function getUnsettledRange(state: TargetState, nowMs: number): DateRange {
  const referenceMs = isDataOverdue(state, nowMs) ? (getNewestMs(state) ?? nowMs) : nowMs;
  return {
    from: getRevisionWindow(state.feed, referenceMs).from,
    to: state.feed.getLastDay(nowMs),
  };
}

/** Adds the requested days that were delivered. The rest of the call's range stays missing. */
function extendCoverage(
  { state, kind, range }: Call,
  task: FeedTask,
  deliveredDates: string[],
  nowMs: number,
): FeedTask {
  const deliveredRanges = clipRanges(
    deliveredDates.map((date) => ({ from: date, to: date })),
    range,
  );
  const unsettledRange = getUnsettledRange({ ...state, [kind]: task }, nowMs);
  const settledRanges = subtractRanges(deliveredRanges, [unsettledRange]);
  return {
    ...task,
    coveredRanges: mergeRanges([...task.coveredRanges, ...settledRanges]),
    provisionalRanges: clipRanges(
      mergeRanges([...task.provisionalRanges, ...deliveredRanges]),
      getRevisionWindow(state.feed, nowMs),
    ),
  };
}

/** Records the days of a backfill call that `history`, its task's new state, still lacks. */
function updateGaps(
  { state, range }: Call,
  history: FeedTask,
  nowMs: number,
  isRejected = false,
): FeedTask {
  const attempt = {
    ...range,
    attemptedMs: nowMs,
    isDuringOutage: isDuringOutage(state, nowMs),
    problem: history.failureCount > 0 ? history.problem : null,
    ...(isRejected && { isRejected }),
  };
  // The same reference time as in planning, so that no planned day is left without a gap.
  const missingRanges = listMissingHistory(
    { ...state, history },
    state.current.succeededMs ?? nowMs,
  );
  return { ...history, gaps: recordAttempt(history.gaps, attempt, missingRanges) };
}

/** Records what a response held, without scheduling the next call. */
export function applyResult(task: FeedTask, result: CallResult, nowMs: number): FeedTask {
  return {
    ...task,
    leasedUntilMs: null,
    succeededMs: nowMs,
    newestMs: findLatest([task.newestMs, result.newestMs]),
    failureCount: 0,
    emptyCount: result.rowCount === 0 ? task.emptyCount + 1 : 0,
    problem: result.problem,
  };
}

export function applySuccess(call: Call, result: CallResult, nowMs: number): FeedTask {
  const { feed, target, [call.kind]: task } = call.state;
  const { batches, rowCount, deliveredDates } = result;
  const answeredTask = applyResult(task, result, nowMs);
  const coveredTask = extendCoverage(call, answeredTask, deliveredDates, nowMs);
  if (call.kind === 'history') return updateGaps(call, { ...coveredTask, dueMs: nowMs }, nowMs);

  const dueMs = feed.cadence({ target, batches, nowMs });
  if (rowCount > 0) return { ...coveredTask, dueMs };
  const delayMs = getBackoffMs(FIRST_EMPTY_DELAY_MS, coveredTask.emptyCount, MAX_EMPTY_DELAY_MS);
  return { ...coveredTask, dueMs: Math.max(dueMs, nowMs + delayMs) };
}

/** Records a backfill call that was rejected for days before the provider's history, as no failure. */
export function applyStartOfHistory(call: Call, nowMs: number): FeedTask {
  const result = { batches: [], rowCount: 0, newestMs: null, deliveredDates: [], problem: null };
  const history = { ...applyResult(call.state.history, result, nowMs), dueMs: nowMs };
  return updateGaps(call, history, nowMs, true);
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
  const failedTask = {
    ...task,
    dueMs: nowMs + delayMs,
    leasedUntilMs: null,
    failureCount,
    problem: error.message,
  };
  return call.kind === 'history' ? updateGaps(call, failedTask, nowMs) : failedTask;
}
