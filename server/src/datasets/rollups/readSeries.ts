import type { Queryable } from '../../database/pool';
import { toReadResult, type ReadResult } from '../shared/results';
import { choosePeriodProvider, readPeriod, type Period } from './readPeriod';
import { chooseRangeProviders, getRollupStarts, readRange, type RecentRange } from './readRange';
import type { Mean, RollupTable } from './RollupTable';

export type SeriesQuery = { country: string } & (RecentRange | Period);

/** All rows come from one provider. */
export async function readSeries<Interval extends Mean>(
  database: Queryable,
  table: RollupTable<Interval>,
  query: SeriesQuery,
): Promise<ReadResult<Interval>> {
  const { country } = query;
  if ('step' in query) {
    const key = await choosePeriodProvider(database, table, country, query);
    if (!key) return { rows: [], sources: [] };
    return toReadResult(await readPeriod(database, table, key, query), [key.provider]);
  }

  const { range, toMs } = query;
  const [choice] = await chooseRangeProviders(database, table, [country], query);
  if (choice)
    return toReadResult(await readRange(database, table, choice, range), [choice.provider]);
  if (range !== '1y') return { rows: [], sources: [] };

  // A year can end on a day of which only the daily mean is kept.
  const { firstMs: startMs } = getRollupStarts(range, toMs);
  return readSeries(database, table, { country, step: 'day', startMs, endMs: toMs + 1 });
}
