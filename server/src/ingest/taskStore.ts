import type { Queryable } from '../database/pool';
import { getFeedName, type Feed } from './Feed';
import { NEW_TASK, type Call, type FeedTask, type TargetState } from './FeedTask';

const selectMs = (column: string): string => `round(date_part('epoch', ${column}) * 1000)`;
const toDate = (instantMs: number | null): Date | null =>
  instantMs === null ? null : new Date(instantMs);

/** One state for every target of `feeds`, in their order. */
export async function readTargetStates(
  database: Queryable,
  feeds: readonly Feed[],
): Promise<TargetState[]> {
  const { rows } = await database.query<FeedTask & { key: string }>(
    `SELECT concat_ws(' ', provider, dataset, target, kind) AS key,
       ${selectMs('due_at')} AS "dueMs",
       ${selectMs('leased_until')} AS "leasedUntilMs",
       ${selectMs('succeeded_at')} AS "succeededMs",
       ${selectMs('newest_at')} AS "newestMs",
       failure_count AS "failureCount", empty_count AS "emptyCount", problem,
       covered_ranges AS "coveredRanges", provisional_ranges AS "provisionalRanges", gaps
     FROM feed_tasks
     WHERE concat_ws(' ', provider, dataset) = ANY($1)`,
    [feeds.map(getFeedName)],
  );
  const tasksByKey = new Map(rows.map(({ key, ...task }) => [key, task]));
  return feeds.flatMap((feed) =>
    feed.endpoint.targets.map((target) => ({
      feed,
      target,
      current: tasksByKey.get(`${getFeedName(feed)} ${target} current`) ?? NEW_TASK,
      history: tasksByKey.get(`${getFeedName(feed)} ${target} history`) ?? NEW_TASK,
    })),
  );
}

/** Stores `task` as the new state of the task that `call` belongs to. */
export async function saveTask(database: Queryable, call: Call, task: FeedTask): Promise<void> {
  const { feed, target } = call.state;
  await database.query(
    `INSERT INTO feed_tasks (provider, dataset, target, kind, due_at, leased_until, succeeded_at,
       newest_at, failure_count, empty_count, problem, covered_ranges, provisional_ranges, gaps)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
     ON CONFLICT (provider, dataset, target, kind) DO UPDATE SET
       due_at = $5, leased_until = $6, succeeded_at = $7, newest_at = $8, failure_count = $9,
       empty_count = $10, problem = $11, covered_ranges = $12, provisional_ranges = $13, gaps = $14`,
    [
      feed.endpoint.provider,
      feed.endpoint.dataset,
      target,
      call.kind,
      toDate(task.dueMs),
      toDate(task.leasedUntilMs),
      toDate(task.succeededMs),
      toDate(task.newestMs),
      task.failureCount,
      task.emptyCount,
      task.problem,
      JSON.stringify(task.coveredRanges),
      JSON.stringify(task.provisionalRanges),
      JSON.stringify(task.gaps),
    ],
  );
}

/** Ends the backoff of every failing task. Rate limits still apply. */
export async function rescheduleFailingTasks(database: Queryable, nowMs: number): Promise<void> {
  await database.query(
    'UPDATE feed_tasks SET due_at = $1 WHERE failure_count > 0 AND due_at > $1',
    [new Date(nowMs)],
  );
}
