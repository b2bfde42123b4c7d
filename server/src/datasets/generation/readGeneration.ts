import type {
  GenerationRange,
  GenerationSample,
} from '../../../../src/domain/generation/GenerationSample';
import { groupBy } from '../../../../src/domain/shared/groupBy';
import {
  rollUpIntervals,
  toGenerationSamples,
  type MixInterval,
} from '../../../../src/domain/generation/generationRollup';
import { chooseProvider, POWER_PROVIDERS } from '../../../../src/domain/sources/providerPreference';
import { addDays } from '../../../../src/domain/time/calendar';
import { DAY_MS, floorInstant, HOUR_MS } from '../../../../src/domain/time/durations';
import { getMarketDate, getMarketDayStart } from '../../../../src/domain/time/marketTime';
import { RANGE_DAY_COUNTS } from '../../../../src/domain/time/ranges';
import type { Queryable } from '../../database/pool';
import { readMixes, type MixStep } from './generationMixes';
import type { GenerationKey } from './generationReports';
import { toReadResult, type ReadResult } from '../shared/results';

const RANGE_STEPS: Record<GenerationRange, MixStep> = {
  '24h': 'interval',
  '7d': 'hour',
  '30d': 'hour',
  '1y': 'day',
};

export interface GenerationQuery {
  country: string;
  range: GenerationRange;
  /** The range ends with the newest interval that starts at or before this instant. */
  toMs: number;
}

export interface ProviderChoice extends GenerationKey {
  /** The end of the provider's newest interval in the range. */
  reportedUntilMs: number;
}

interface CoverageRecord extends GenerationKey {
  reportedUntil: Date;
  coveredMinutes: number;
}

/**
 * Each provider's coverage is measured over the range that ends at the country's newest interval.
 * Incomplete time does not count, except for the country table's mark, which both providers share.
 */
const SELECT_COVERAGE = `
  WITH candidate AS (
    SELECT requested.country, power.provider, newest.end_at,
           max(newest.end_at) OVER (PARTITION BY requested.country) AS range_end_at
    FROM unnest($1::text[]) AS requested (country)
    CROSS JOIN unnest($2::text[]) AS power (provider)
    CROSS JOIN LATERAL (
      SELECT start_at + make_interval(mins => minutes) AS end_at
      FROM generation_mixes
      WHERE country = requested.country AND provider = power.provider AND step = 'interval'
        AND start_at <= $3
      ORDER BY start_at DESC
      LIMIT 1
    ) AS newest
  )
  SELECT country, provider, end_at AS "reportedUntil", (
    SELECT coalesce(sum(minutes), 0)::integer
    FROM generation_mixes
    WHERE country = candidate.country AND provider = candidate.provider AND step = $4
      AND start_at >= candidate.range_end_at - make_interval(hours => 24 * $5)
      AND start_at < candidate.end_at
      AND (incomplete_reason IS NULL OR incomplete_reason = 'unreported-source')
  ) AS "coveredMinutes"
  FROM candidate`;

/** The provider to serve the range from, for each of `countries` that has any generation. */
export async function chooseGenerationProviders(
  database: Queryable,
  countries: readonly string[],
  range: GenerationRange,
  toMs: number,
): Promise<ProviderChoice[]> {
  const step = RANGE_STEPS[range];
  const dayCount = RANGE_DAY_COUNTS[range];
  const parameters = [countries, POWER_PROVIDERS, new Date(toMs), step, dayCount];
  const { rows } = await database.query<CoverageRecord>(SELECT_COVERAGE, parameters);
  const candidates = rows.map((row) => ({ ...row, reportedUntilMs: row.reportedUntil.getTime() }));
  return [...groupBy(candidates, ({ country }) => country).values()].flatMap((group) => {
    const rangeEndMs = Math.max(...group.map((candidate) => candidate.reportedUntilMs));
    return chooseProvider(group, rangeEndMs - dayCount * DAY_MS) ?? [];
  });
}

/** The starts of the first and the last hour or day of a range that includes `lastInstantMs`. */
function getRollupStarts(
  range: GenerationRange,
  lastInstantMs: number,
): { firstMs: number; lastMs: number } {
  const step = RANGE_STEPS[range];
  const dayCount = RANGE_DAY_COUNTS[range];
  if (step === 'hour') {
    const lastMs = floorInstant(lastInstantMs, HOUR_MS);
    return { firstMs: lastMs + HOUR_MS - dayCount * DAY_MS, lastMs };
  }
  const lastDate = getMarketDate(lastInstantMs);
  const firstDate = addDays(lastDate, 1 - dayCount);
  return { firstMs: getMarketDayStart(firstDate), lastMs: getMarketDayStart(lastDate) };
}

async function readRange(
  database: Queryable,
  { reportedUntilMs: endMs, ...key }: ProviderChoice,
  range: GenerationRange,
): Promise<MixInterval[]> {
  const step = RANGE_STEPS[range];
  const dayCount = RANGE_DAY_COUNTS[range];
  if (step === 'interval') {
    return readMixes(database, step, [{ ...key, startMs: endMs - dayCount * DAY_MS, endMs }]);
  }

  // The stored rollup of the last hour or day can reach past the range, so it is computed here.
  const { firstMs, lastMs } = getRollupStarts(range, endMs - 1);
  const rollups = await readMixes(database, step, [{ ...key, startMs: firstMs, endMs: lastMs }]);
  const lastIntervals = await readMixes(database, 'interval', [{ ...key, startMs: lastMs, endMs }]);
  return [...rollups, rollUpIntervals(lastMs, lastIntervals)];
}

/** All rows come from one provider. A source that it did not report has no row. */
export async function readGeneration(
  database: Queryable,
  { country, range, toMs }: GenerationQuery,
): Promise<ReadResult<GenerationSample>> {
  const [choice] = await chooseGenerationProviders(database, [country], range, toMs);
  if (!choice) return { rows: [], sources: [] };
  const intervals = await readRange(database, choice, range);
  return toReadResult(toGenerationSamples(country, intervals), [choice.provider]);
}
