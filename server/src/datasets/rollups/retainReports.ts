import type { SeriesPoint } from '../../../../src/domain/shared/Series';
import { groupByMarketDate } from '../../../../src/domain/time/intervals';
import type { Queryable } from '../../database/pool';
import type { SeriesKey } from './RollupTable';

/** Exempts the days of `points` from compaction. */
export async function retainReports(
  client: Queryable,
  tableName: 'generation_reports' | 'load_reports',
  { country, provider }: SeriesKey,
  points: readonly SeriesPoint[],
): Promise<void> {
  await client.query(
    `UPDATE ${tableName} SET is_retained = true
     WHERE country = $1 AND provider = $2 AND market_date = ANY($3)`,
    [country, provider, [...groupByMarketDate(points).keys()]],
  );
}
