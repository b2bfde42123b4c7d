import type pg from 'pg';
import { getTopic, lockTopics } from '../changes';
import type { GenerationKey } from './generationReports';
import { rejudgeDays } from './reviseDays';

/**
 * Judges the stored days that have no baseline, and rebuilds their means. Each country and provider
 * commits on its own, so an interrupted run resumes. The caller closes `client` if this rejects.
 */
export async function judgePendingDays(client: pg.Client): Promise<void> {
  const { rows } = await client.query<GenerationKey & { firstDate: string }>(
    `SELECT country, provider, to_char(min(market_date), 'YYYY-MM-DD') AS "firstDate"
     FROM generation_reports WHERE baseline IS NULL GROUP BY country, provider`,
  );
  for (const { firstDate, ...key } of rows) {
    await client.query('BEGIN');
    await lockTopics(client, [getTopic('generation', key.country)]);
    await rejudgeDays(client, key, firstDate);
    await client.query('COMMIT');
  }
}
