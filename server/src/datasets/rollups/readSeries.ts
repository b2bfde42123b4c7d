import { floorInstant, HOUR_MS } from '../../../../src/domain/time/durations';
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
  if (choice) {
    const rows = await readRange(database, table, choice, query);
    const hourStartMs = floorInstant(toMs + 1, HOUR_MS);
    // The hour that includes `toMs` can be reported only after it.
    return rows.length === 0 && hourStartMs <= toMs
      ? readSeries(database, table, { ...query, toMs: hourStartMs - 1 })
      : toReadResult(rows, [choice.provider]);
  }
  if (range !== '1y') return { rows: [], sources: [] };

  // A year can end on a day of which only the daily mean is kept.
  const { firstMs: startMs } = getRollupStarts(range, toMs);
  return readSeries(database, table, { country, step: 'day', startMs, endMs: toMs + 1 });
}
