import type { Queryable } from '../../database/pool';
import { getTopic, lockTopics, notifyTopic } from '../changes';
import type { SeriesKey } from '../rollups/RollupTable';
import { rejudgeDays } from './reviseDays';

const STEP_DAYS = 28;

/** The country and provider with the newest pending day, and their first one in the $1 days up to it. */
const SELECT_NEXT_STEP = `
  SELECT country, provider, to_char(min(market_date), 'YYYY-MM-DD') AS "firstDate"
  FROM (
    SELECT country, provider, market_date AS newest_date FROM generation_reports
    WHERE baseline IS NULL AND report IS NOT NULL ORDER BY market_date DESC LIMIT 1
  ) AS newest
  JOIN generation_reports USING (country, provider)
  WHERE baseline IS NULL AND report IS NOT NULL AND market_date > newest_date - $1::integer
  GROUP BY country, provider`;

/**
 * Judges the newest stored days that have no baseline, for one country and provider, and rebuilds
 * their means. Later days are judged again where their baseline changes. Returns whether any day
 * was pending.
 */
export async function judgePendingDays(client: Queryable): Promise<boolean> {
  const { rows } = await client.query<SeriesKey & { firstDate: string }>(SELECT_NEXT_STEP, [
    STEP_DAYS,
  ]);
  if (!rows[0]) return false;

  const { firstDate, ...key } = rows[0];
  const topic = getTopic('generation', key.country);
  await lockTopics(client, [topic]);
  if (await rejudgeDays(client, key, firstDate)) await notifyTopic(client, topic);
  return true;
}
