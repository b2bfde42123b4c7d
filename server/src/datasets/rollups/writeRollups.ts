import type { GenerationStep } from '../../../../src/domain/generation/GenerationSample';
import type { DateRange } from '../../../../src/domain/time/calendar';
import { getMarketDate, getMarketDayStart } from '../../../../src/domain/time/marketTime';
import { getMarketRangeSpan } from '../../../../src/domain/time/months';
import type { Queryable } from '../../database/pool';
import { mergeRanges } from '../../ingest/coverage';
import { toTimestamp, upsertRows, type Column, type Table } from '../shared/upsert';
import { getMonthSpan, rollUpMonths } from './months';
import { readRollups, type Mean, type RollupTable, type SeriesKey } from './RollupTable';

async function upsertRollups<Interval extends Mean>(
  client: Queryable,
  { name, valueColumns }: RollupTable<Interval>,
  key: SeriesKey,
  intervalsByStep: Partial<Record<GenerationStep, readonly Interval[]>>,
): Promise<void> {
  const minutesColumn: Column<Mean> = ['minutes', 'integer', (row) => row.minutes];
  const table: Table<Interval & { step: string }> = {
    name,
    keyColumns: [
      ['country', 'text', () => key.country],
      ['provider', 'text', () => key.provider],
      ['step', 'text', (row) => row.step],
      ['start_at', 'timestamptz', (row) => toTimestamp(row.startMs)],
    ],
    valueColumns: [minutesColumn, ...valueColumns],
  };
  const rows = Object.entries(intervalsByStep).flatMap(([step, intervals]) =>
    intervals.map((interval) => ({ ...interval, step })),
  );
  await upsertRows(client, table, rows);
}

async function deleteRollups(
  client: Queryable,
  tableName: string,
  { country, provider }: SeriesKey,
  steps: readonly GenerationStep[],
  range: DateRange,
): Promise<void> {
  const { startMs, endMs } = getMarketRangeSpan(range);
  await client.query(
    `DELETE FROM ${tableName}
     WHERE country = $1 AND provider = $2 AND step = ANY($3) AND start_at >= $4 AND start_at < $5`,
    [country, provider, steps, toTimestamp(startMs), toTimestamp(endMs)],
  );
}

export async function deleteDays(
  client: Queryable,
  tableName: string,
  key: SeriesKey,
  steps: readonly GenerationStep[],
  dates: readonly string[],
): Promise<void> {
  for (const range of mergeRanges(dates.map((date) => ({ from: date, to: date })))) {
    await deleteRollups(client, tableName, key, steps, range);
  }
}

/**
 * Makes the means of `intervals` the whole content of the Central European days in `dates`,
 * which run oldest first, and updates the months of those days.
 */
export async function replaceDays<Interval extends Mean>(
  client: Queryable,
  table: RollupTable<Interval>,
  key: SeriesKey,
  dates: readonly string[],
  intervals: readonly Interval[],
): Promise<void> {
  if (dates.length === 0) return;
  await deleteDays(client, table.name, key, ['hour', 'day'], dates);
  await upsertRollups(client, table, key, {
    hour: table.rollUpHours(intervals),
    day: table.rollUpDays(intervals),
  });

  const { startMs } = getMonthSpan(getMarketDayStart(dates[0]!));
  const { endMs } = getMonthSpan(getMarketDayStart(dates.at(-1)!));
  const days = await readRollups(client, table, 'day', [{ ...key, startMs, endMs }]);
  const monthRange = { from: getMarketDate(startMs), to: dates.at(-1)! };
  await deleteRollups(client, table.name, key, ['month'], monthRange);
  await upsertRollups(client, table, key, { month: rollUpMonths<Interval>(table, days) });
}
