// The hours, days or months between two given times.
import type { GenerationStep } from '../../../../src/domain/generation/GenerationSample';
import {
  chooseProvider,
  POWER_PROVIDERS,
  type ProviderCoverage,
} from '../../../../src/domain/sources/providerPreference';
import type { TimeSpan } from '../../../../src/domain/time/marketTime';
import type { Queryable } from '../../database/pool';
import { toTimestamp } from '../shared/upsert';
import { getMonthSpan, rollUpMonths } from './months';
import { readRollups, type Mean, type RollupTable, type SeriesKey } from './RollupTable';

export interface Period extends TimeSpan {
  step: GenerationStep;
}

/** The stored rows that make up the period. A month that it covers in part is read as days. */
export function splitPeriod(period: Period): Period[] {
  if (period.step !== 'month') return [period];
  const startMs = getMonthSpan(period.startMs - 1).endMs;
  const endMs = getMonthSpan(period.endMs).startMs;
  if (startMs >= endMs) return [{ ...period, step: 'day' }];
  const parts: Period[] = [
    { step: 'day', startMs: period.startMs, endMs: startMs },
    { step: 'month', startMs, endMs },
    { step: 'day', startMs: endMs, endMs: period.endMs },
  ];
  return parts.filter((part) => part.startMs < part.endMs);
}

/** Undefined if no provider has a row in the period. */
export async function choosePeriodProvider<Interval extends Mean>(
  database: Queryable,
  table: RollupTable<Interval>,
  country: string,
  period: Period,
): Promise<SeriesKey | undefined> {
  const parts = splitPeriod(period);
  const { rows: candidates } = await database.query<SeriesKey & ProviderCoverage>(
    `SELECT $1 AS country, power.provider,
            coalesce(sum(covered.minutes), 0)::integer AS "coveredMinutes",
            date_part('epoch', least($4, (
              SELECT start_at + make_interval(mins => minutes) FROM ${table.name}
              WHERE country = $1 AND provider = power.provider AND step = 'hour'
                AND start_at >= $3
              ORDER BY start_at DESC LIMIT 1
            ))) * 1000 AS "reportedUntilMs"
     FROM unnest($2::text[]) AS power (provider)
     CROSS JOIN unnest($5::text[], $6::timestamptz[], $7::timestamptz[])
       AS part (step, start_at, end_at)
     CROSS JOIN LATERAL (
       SELECT sum(minutes) FILTER (WHERE ${table.coverageCondition}) AS minutes FROM ${table.name}
       WHERE country = $1 AND provider = power.provider AND step = part.step
         AND start_at >= part.start_at AND start_at < part.end_at
       HAVING count(*) > 0
     ) AS covered
     GROUP BY power.provider`,
    [
      country,
      POWER_PROVIDERS,
      toTimestamp(period.startMs),
      toTimestamp(period.endMs),
      parts.map((part) => part.step),
      parts.map((part) => toTimestamp(part.startMs)),
      parts.map((part) => toTimestamp(part.endMs)),
    ],
  );
  return chooseProvider(candidates, period.startMs);
}

export async function readPeriod<Interval extends Mean>(
  database: Queryable,
  table: RollupTable<Interval>,
  key: SeriesKey,
  period: Period,
): Promise<Interval[]> {
  const selections = splitPeriod(period).map((part) => ({ ...key, ...part }));
  const readStep = (step: GenerationStep): Promise<Interval[]> =>
    readRollups(
      database,
      table,
      step,
      selections.filter((part) => part.step === step),
    );

  const rollups = await readStep(period.step);
  if (period.step !== 'month') return rollups;
  const partialMonths = rollUpMonths(table, await readStep('day'));
  return [...rollups, ...partialMonths].sort((a, b) => a.startMs - b.startMs);
}
