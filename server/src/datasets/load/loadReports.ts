import type { LoadInterval } from '../../../../src/domain/generation/plausibleLoad';
import type { DateRange } from '../../../../src/domain/time/calendar';
import type { Queryable } from '../../database/pool';
import type { SeriesKey } from '../rollups/RollupTable';
import type { Table } from '../shared/upsert';

export const LOAD_REPORTS: Table<SeriesKey & { date: string; intervals: LoadInterval[] }> = {
  name: 'load_reports',
  keyColumns: [
    ['country', 'text', (row) => row.country],
    ['provider', 'text', (row) => row.provider],
    ['market_date', 'date', (row) => row.date],
  ],
  valueColumns: [['report', 'jsonb', (row) => JSON.stringify(row.intervals)]],
};

export async function readLoadIntervals(
  database: Queryable,
  { country, provider }: SeriesKey,
  { from, to }: DateRange,
): Promise<LoadInterval[]> {
  const { rows } = await database.query<{ report: LoadInterval[] }>(
    `SELECT report FROM load_reports
     WHERE country = $1 AND provider = $2 AND market_date BETWEEN $3 AND $4
     ORDER BY market_date`,
    [country, provider, from, to],
  );
  return rows.flatMap(({ report }) => report);
}
