import type { DateRange } from '../../../src/domain/time/calendar';
import type { Feed } from './Feed';

export type TaskKind = 'current' | 'history';

/** What the worker remembers about one kind of call for one target. */
export interface FeedTask {
  dueMs: number;
  leasedUntilMs: number | null;
  succeededMs: number | null;
  /** The time of the newest row that the task has stored. */
  newestMs: number | null;
  /** Consecutive failures. */
  failureCount: number;
  /** Consecutive replies without data. */
  emptyCount: number;
  /** Why the last call failed. */
  problem: string | null;
  /** Whether to send the endpoint's fallback request, if it has one. An empty reply switches it. */
  usesFallback: boolean;
  /** Days that backfill can skip. */
  coveredRanges: DateRange[];
}

/** A task that has never been claimed, and so is due before all others. */
export const NEW_TASK: FeedTask = {
  dueMs: 0,
  leasedUntilMs: null,
  succeededMs: null,
  newestMs: null,
  failureCount: 0,
  emptyCount: 0,
  problem: null,
  usesFallback: false,
  coveredRanges: [],
};

export interface TargetState extends Record<TaskKind, FeedTask> {
  feed: Feed;
  target: string;
}

/** One request to make, with its target's state at the time of planning. */
export interface Call {
  state: TargetState;
  kind: TaskKind;
  range: DateRange;
}

export function isLeased({ leasedUntilMs }: FeedTask, nowMs: number): boolean {
  return leasedUntilMs !== null && leasedUntilMs > nowMs;
}

/** Whether the task's last call succeeded, with or without data. */
export function isHealthy(task: FeedTask): boolean {
  return task.succeededMs !== null && task.failureCount === 0;
}
