import {
  ENERGY_SOURCES,
  type EnergySource,
  type IncompleteReason,
} from '../../../../src/domain/generation/GenerationSample';
import type { GenerationMix } from '../../../../src/domain/generation/generation';
import {
  getIncompleteMinutes,
  rollUpDays,
  rollUpHours,
  type MixInterval,
} from '../../../../src/domain/generation/generationRollup';
import { getMarketDaySpan, type TimeSpan } from '../../../../src/domain/time/marketTime';
import type { Queryable } from '../../database/pool';
import type { GenerationKey } from './generationReports';
import { toTimestamp, upsertRows, type Column, type Table } from '../shared/upsert';

export type MixStep = 'interval' | 'hour' | 'day';

export type StoredMix = GenerationKey & MixInterval;

interface MixRow {
  key: GenerationKey;
  step: MixStep;
  interval: MixInterval;
}

interface MixRecord extends GenerationKey, Record<EnergySource, number | null> {
  startAt: Date;
  minutes: number;
  incompleteReason: IncompleteReason | null;
  incompleteMinutes: number;
}

const GENERATION_MIXES: Table<MixRow> = {
  name: 'generation_mixes',
  keyColumns: [
    ['country', 'text', (row) => row.key.country],
    ['provider', 'text', (row) => row.key.provider],
    ['step', 'text', (row) => row.step],
    ['start_at', 'timestamptz', (row) => toTimestamp(row.interval.startMs)],
  ],
  valueColumns: [
    ['minutes', 'integer', (row) => row.interval.minutes],
    ['incomplete_reason', 'text', (row) => row.interval.incompleteReason ?? null],
    ['incomplete_minutes', 'integer', (row) => getIncompleteMinutes(row.interval)],
    ...ENERGY_SOURCES.map((source): Column<MixRow> => [
      source,
      'float8',
      (row) => row.interval.mix[source] ?? null,
    ]),
  ],
};

/** Makes `intervals` and their rollups the whole content of the Central European days in `dates`. */
export async function replaceMixes(
  client: Queryable,
  key: GenerationKey,
  dates: readonly string[],
  intervals: readonly MixInterval[],
): Promise<void> {
  // One statement per day, because a join on the days would scan the country's whole history.
  for (const { startMs, endMs } of dates.map(getMarketDaySpan)) {
    await client.query(
      `DELETE FROM generation_mixes
       WHERE country = $1 AND provider = $2 AND step IN ('interval', 'hour', 'day')
         AND start_at >= $3 AND start_at < $4`,
      [key.country, key.provider, toTimestamp(startMs), toTimestamp(endMs)],
    );
  }
  const toRows = (step: MixStep, mixes: readonly MixInterval[]): MixRow[] =>
    mixes.map((interval) => ({ key, step, interval }));
  await upsertRows(client, GENERATION_MIXES, [
    ...toRows('interval', intervals),
    ...toRows('hour', rollUpHours(intervals)),
    ...toRows('day', rollUpDays(intervals)),
  ]);
}

function toStoredMix(record: MixRecord): StoredMix {
  const mix: GenerationMix = {};
  for (const source of ENERGY_SOURCES) {
    const mw = record[source];
    if (mw !== null) mix[source] = mw;
  }
  const { country, provider, startAt, minutes, incompleteReason, incompleteMinutes } = record;
  return {
    country,
    provider,
    startMs: startAt.getTime(),
    minutes,
    mix,
    ...(incompleteReason && { incompleteReason }),
    ...(incompleteMinutes > 0 && { incompleteMinutes }),
  };
}

/** The mixes that start inside each selection's span, oldest first. */
export async function readMixes(
  database: Queryable,
  step: MixStep,
  selections: readonly (GenerationKey & TimeSpan)[],
): Promise<StoredMix[]> {
  const { rows } = await database.query<MixRecord>(
    `SELECT mix.*
     FROM unnest($2::text[], $3::text[], $4::timestamptz[], $5::timestamptz[])
       AS selection (country, provider, start_at, end_at)
     CROSS JOIN LATERAL (
       SELECT country, provider, start_at AS "startAt", minutes, ${ENERGY_SOURCES.join()},
              incomplete_reason AS "incompleteReason", incomplete_minutes AS "incompleteMinutes"
       FROM generation_mixes
       WHERE country = selection.country AND provider = selection.provider AND step = $1
         AND start_at >= selection.start_at AND start_at < selection.end_at
       ORDER BY start_at
     ) AS mix
     ORDER BY mix."startAt"`,
    [
      step,
      selections.map((selection) => selection.country),
      selections.map((selection) => selection.provider),
      selections.map((selection) => toTimestamp(selection.startMs)),
      selections.map((selection) => toTimestamp(selection.endMs)),
    ],
  );
  return rows.map(toStoredMix);
}
