import type { DateRange } from '../../../src/domain/time/calendar';
import type { Feed } from './Feed';
import type { Gap } from './gaps';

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
  /** Consecutive responses without data. */
  emptyCount: number;
  /** Why the last call failed, or what was wrong with a response that was stored. */
  problem: string | null;
  /** Days delivered whole after they had left the revision window. They are not requested again. */
  coveredRanges: DateRange[];
  /** Days delivered whole inside the revision window. */
  provisionalRanges: DateRange[];
  /** Only a history task has any. */
  gaps: Gap[];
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
  coveredRanges: [],
  provisionalRanges: [],
  gaps: [],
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
export function isHealthy(task: FeedTask): task is FeedTask & { succeededMs: number } {
  return task.succeededMs !== null && task.failureCount === 0;
}

export function hasBeenClaimed({ dueMs }: FeedTask): boolean {
  return dueMs !== NEW_TASK.dueMs;
}

export function findLatest(instantsMs: (number | null)[]): number | null {
  const knownMs = instantsMs.filter((instantMs) => instantMs !== null);
  return knownMs.length > 0 ? Math.max(...knownMs) : null;
}

/** The time of the newest row that either of the target's tasks has stored. */
export function getNewestMs({ current, history }: TargetState): number | null {
  return findLatest([current.newestMs, history.newestMs]);
}
