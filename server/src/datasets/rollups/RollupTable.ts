import type { GenerationStep } from '../../../../src/domain/generation/GenerationSample';
import type { ProviderId } from '../../../../src/domain/sources/Provider';
import type { DateRange } from '../../../../src/domain/time/calendar';
import type { TimeSpan } from '../../../../src/domain/time/marketTime';
import type { Queryable } from '../../database/pool';
import { toTimestamp, type Column } from '../shared/upsert';

export interface SeriesKey {
  country: string;
  provider: ProviderId;
}

/** A mean over `minutes` of reported time. */
export interface Mean {
  startMs: number;
  minutes: number;
}

/** A table of each country's hourly, daily and monthly means from each provider. */
export interface RollupTable<Interval extends Mean, Values = object> {
  name: string;
  valueColumns: readonly Column<Interval>[];
  /** An SQL condition for the rows that count when a provider is chosen. */
  coverageCondition: string;
  /** `values` has the names of `valueColumns`. */
  parseValues(values: Values): Omit<Interval, keyof Mean>;
  /** The reported intervals behind the means of these days, oldest first. */
  readIntervals(database: Queryable, key: SeriesKey, range: DateRange): Promise<Interval[]>;
  rollUpHours(intervals: readonly Interval[]): Interval[];
  rollUpDays(intervals: readonly Interval[]): Interval[];
  /** The mean of reported intervals, or of daily means. */
  rollUp(startMs: number, parts: readonly Interval[]): Interval;
}

/** The rows that start inside each selection's span, oldest first. */
export async function readRollups<Interval extends Mean>(
  database: Queryable,
  table: RollupTable<Interval>,
  step: GenerationStep,
  selections: readonly (SeriesKey & TimeSpan)[],
): Promise<(SeriesKey & Interval)[]> {
  if (selections.length === 0) return [];
  const { rows } = await database.query<SeriesKey & Mean>(
    `SELECT stored.*
     FROM unnest($2::text[], $3::text[], $4::timestamptz[], $5::timestamptz[])
       AS selection (country, provider, start_at, end_at)
     CROSS JOIN LATERAL (
       SELECT country, provider, date_part('epoch', start_at) * 1000 AS "startMs", minutes,
              ${table.valueColumns.map(([name]) => name).join()}
       FROM ${table.name}
       WHERE country = selection.country AND provider = selection.provider AND step = $1
         AND start_at >= selection.start_at AND start_at < selection.end_at
       ORDER BY start_at
     ) AS stored
     ORDER BY stored."startMs"`,
    [
      step,
      selections.map((selection) => selection.country),
      selections.map((selection) => selection.provider),
      selections.map((selection) => toTimestamp(selection.startMs)),
      selections.map((selection) => toTimestamp(selection.endMs)),
    ],
  );
  return rows.map((row) => {
    const { country, provider, startMs, minutes } = row;
    return { country, provider, startMs, minutes, ...table.parseValues(row) } as SeriesKey &
      Interval;
  });
}
