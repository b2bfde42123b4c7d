import type { Queryable } from '../../database/pool';
import { getTopic, lockTopics, notifyTopic } from '../changes';
import type { SeriesKey } from '../rollups/RollupTable';
import { rejudgeDays } from './reviseDays';

/** Enough for every current figure, so that all countries have theirs within seconds. */
const FIRST_STEP_DAYS = 4;
const STEP_DAYS = 28;

/**
 * The country and provider to judge next, and the first day of the step. Those whose newest $1 days
 * are pending come first, then the one with the newest pending day.
 */
const SELECT_NEXT_STEP = `
  WITH pending AS (
    SELECT country, provider, market_date, newest_date - market_date < $1 AS is_current
    FROM (
      SELECT country, provider, market_date, baseline IS NULL AND report IS NOT NULL AS is_pending,
             max(market_date) OVER (PARTITION BY country, provider) AS newest_date
      FROM generation_reports
    ) AS stored
    WHERE is_pending
  )
  SELECT country, provider, min(pending.market_date) AS "firstDate"
  FROM (SELECT * FROM pending ORDER BY is_current DESC, market_date DESC LIMIT 1) AS newest
  JOIN pending USING (country, provider, is_current)
  WHERE newest.market_date - pending.market_date < $2
  GROUP BY country, provider`;

/**
 * Judges the newest stored days that have no baseline, for one country and provider, and rebuilds
 * their means. Later days are judged again where their baseline changes. Returns whether any day
 * was pending.
 */
export async function judgePendingDays(client: Queryable): Promise<boolean> {
  const { rows } = await client.query<SeriesKey & { firstDate: string }>(SELECT_NEXT_STEP, [
    FIRST_STEP_DAYS,
    STEP_DAYS,
  ]);
  if (!rows[0]) return false;

  const { firstDate, ...key } = rows[0];
  const topic = getTopic('generation', key.country);
  await lockTopics(client, [topic]);
  if (await rejudgeDays(client, key, firstDate)) await notifyTopic(client, topic);
  return true;
}
