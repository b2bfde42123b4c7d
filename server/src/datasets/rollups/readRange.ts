// A range of fixed length that ends with the newest reported interval.
import type {
  GenerationRange,
  GenerationStep,
} from '../../../../src/domain/generation/GenerationSample';
import { groupBy } from '../../../../src/domain/shared/groupBy';
import {
  chooseProvider,
  POWER_PROVIDERS,
  type ProviderCoverage,
} from '../../../../src/domain/sources/providerPreference';
import { addDays } from '../../../../src/domain/time/calendar';
import { DAY_MS, floorInstant, HOUR_MS } from '../../../../src/domain/time/durations';
import { getEndMs } from '../../../../src/domain/time/intervals';
import {
  getMarketDate,
  getMarketDayStart,
  MARKET_TIME_ZONE,
} from '../../../../src/domain/time/marketTime';
import { RANGE_DAY_COUNTS } from '../../../../src/domain/time/ranges';
import type { Queryable } from '../../database/pool';
import { readRollups, type Mean, type RollupTable, type SeriesKey } from './RollupTable';

/** 24h is served as intervals, and uses its hours only to choose a provider. */
const RANGE_STEPS: Record<GenerationRange, GenerationStep> = {
  '24h': 'hour',
  '7d': 'hour',
  '30d': 'hour',
  '1y': 'day',
};

export interface RecentRange {
  range: GenerationRange;
  /** The range ends with the newest interval that starts at or before this instant. */
  toMs: number;
}

type ProviderChoice = SeriesKey & ProviderCoverage;

/**
 * Each provider's coverage is measured over the range that ends at the country's newest hour.
 * A provider whose newest day has only its daily mean is no candidate.
 */
function buildCoverageSql(tableName: string, coverageCondition: string): string {
  const isInSeries = 'country = requested.country AND provider = power.provider';
  return `
    WITH candidate AS (
      SELECT requested.country, power.provider, newest.end_at,
             max(newest.end_at) OVER (PARTITION BY requested.country) AS range_end_at
      FROM unnest($1::text[]) AS requested (country)
      CROSS JOIN unnest($2::text[]) AS power (provider)
      CROSS JOIN LATERAL (
        SELECT start_at + make_interval(mins => minutes) AS end_at FROM ${tableName}
        WHERE ${isInSeries} AND step = 'hour' AND start_at <= $3 ORDER BY start_at DESC LIMIT 1
      ) AS newest
      CROSS JOIN LATERAL (
        SELECT start_at FROM ${tableName}
        WHERE ${isInSeries} AND step = 'day' AND start_at <= $3 ORDER BY start_at DESC LIMIT 1
      ) AS newest_day
      CROSS JOIN LATERAL (
        SELECT FROM ${tableName}
        WHERE ${isInSeries} AND step = 'hour' AND start_at >= newest_day.start_at
          AND start_at < date_trunc('day', newest_day.start_at + '25 hours', '${MARKET_TIME_ZONE}')
        ORDER BY start_at LIMIT 1
      ) AS hour_of_newest_day
    )
    SELECT country, provider, date_part('epoch', end_at) * 1000 AS "reportedUntilMs", (
      SELECT coalesce(sum(minutes), 0)::integer
      FROM ${tableName}
      WHERE country = candidate.country AND provider = candidate.provider AND step = $4
        AND start_at >= candidate.range_end_at - make_interval(hours => 24 * $5)
        AND start_at < candidate.end_at AND (${coverageCondition})
    ) AS "coveredMinutes"
    FROM candidate`;
}

/** The provider to serve the range from, for each of `countries` that has any intervals. */
export async function chooseRangeProviders<Interval extends Mean>(
  database: Queryable,
  table: RollupTable<Interval>,
  countries: readonly string[],
  { range, toMs }: RecentRange,
): Promise<ProviderChoice[]> {
  const dayCount = RANGE_DAY_COUNTS[range];
  const { rows: candidates } = await database.query<ProviderChoice>(
    buildCoverageSql(table.name, table.coverageCondition),
    [countries, POWER_PROVIDERS, new Date(toMs), RANGE_STEPS[range], dayCount],
  );
  return [...groupBy(candidates, ({ country }) => country).values()].flatMap((group) => {
    const rangeEndMs = Math.max(...group.map((candidate) => candidate.reportedUntilMs));
    return chooseProvider(group, rangeEndMs - dayCount * DAY_MS) ?? [];
  });
}

/** The starts of the first and the last hour or day of a range that includes `lastInstantMs`. */
export function getRollupStarts(
  range: GenerationRange,
  lastInstantMs: number,
): { firstMs: number; lastMs: number } {
  const dayCount = RANGE_DAY_COUNTS[range];
  if (RANGE_STEPS[range] === 'hour') {
    const lastMs = floorInstant(lastInstantMs, HOUR_MS);
    return { firstMs: lastMs + HOUR_MS - dayCount * DAY_MS, lastMs };
  }
  const lastDate = getMarketDate(lastInstantMs);
  const firstDate = addDays(lastDate, 1 - dayCount);
  return { firstMs: getMarketDayStart(firstDate), lastMs: getMarketDayStart(lastDate) };
}

/** Empty if the intervals of the chosen provider's newest hour all start after `toMs`. */
export async function readRange<Interval extends Mean>(
  database: Queryable,
  table: RollupTable<Interval>,
  { reportedUntilMs, ...key }: ProviderChoice,
  { range, toMs }: RecentRange,
): Promise<Interval[]> {
  const newestHourMs = floorInstant(reportedUntilMs - 1, HOUR_MS);
  const storedIntervals = await table.readIntervals(database, key, {
    from: getMarketDate(range === '24h' ? newestHourMs - DAY_MS : newestHourMs),
    to: getMarketDate(newestHourMs),
  });
  const intervals = storedIntervals.filter(({ startMs }) => startMs <= toMs);
  const newest = intervals.at(-1);
  if (!newest || newest.startMs < newestHourMs) return [];

  const untilMs = getEndMs(newest);
  if (range === '24h') return intervals.filter(({ startMs }) => startMs >= untilMs - DAY_MS);

  // The stored rollup of the last hour or day can reach past the range, so it is computed here.
  const step = RANGE_STEPS[range];
  const { firstMs, lastMs } = getRollupStarts(range, newest.startMs);
  const rollups = await readRollups(database, table, step, [
    { ...key, startMs: firstMs, endMs: lastMs },
  ]);
  const lastIntervals = intervals.filter(({ startMs }) => startMs >= lastMs);
  const lastRollup = table.rollUp(lastMs, lastIntervals);
  const isRunningDay = step === 'day' && getMarketDate(untilMs) === getMarketDate(lastMs);
  return [...rollups, isRunningDay ? { ...lastRollup, untilMs } : lastRollup];
}
