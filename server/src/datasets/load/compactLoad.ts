import type { Queryable } from '../../database/pool';
import type { Compaction } from '../Dataset';
import { deleteDays } from '../rollups/writeRollups';
import { LOAD_MEANS } from './loadMeans';

export async function compactLoad(
  client: Queryable,
  { target: country, provider, range }: Compaction,
): Promise<void> {
  const { rows } = await client.query<{ date: string }>(
    `DELETE FROM load_reports
     WHERE country = $1 AND provider = $2 AND market_date BETWEEN $3 AND $4 AND NOT is_retained
     RETURNING market_date AS date`,
    [country, provider, range.from, range.to],
  );
  const dates = rows.map(({ date }) => date);
  await deleteDays(client, LOAD_MEANS.name, { country, provider }, ['hour'], dates);
}
