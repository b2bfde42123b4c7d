import { z } from 'zod';
import {
  GENERATION_RANGES,
  GENERATION_STEPS,
  type GenerationStep,
} from '../../../../src/domain/generation/GenerationSample';
import { getCountry } from '../../../../src/domain/places/countries';
import type { DatasetId } from '../../../../src/domain/sources/Provider';
import { countDaysBetween } from '../../../../src/domain/time/calendar';
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import { defineDataRoute, EMPTY_QUERY, type DataRoute } from '../../api/DataRoute';
import { createParameterProblem } from '../../api/HttpProblem';
import {
  countryParameter,
  createChoiceParameter,
  dateOrInstantParameter,
  isDate,
  parseEnd,
  parseStart,
} from '../../api/parameters';
import type { Queryable } from '../../database/pool';
import { DETAIL_DAYS } from '../../ingest/scheduleDays';
import { getTopic } from '../changes';
import type { ReadResult } from '../shared/results';
import type { Period } from './readPeriod';
import type { RecentRange } from './readRange';
import type { SeriesQuery } from './readSeries';

const TEN_YEARS_DAYS = 3660;
const MAX_DAY_COUNTS: Record<GenerationStep, number> = {
  hour: 92,
  day: TEN_YEARS_DAYS,
  month: TEN_YEARS_DAYS,
};

const parameters = z.object({
  country: countryParameter,
  range: createChoiceParameter(GENERATION_RANGES)
    .optional()
    .describe(
      "24h, the default, is at the provider's step, 7d and 30d are hourly, and 1y is daily",
    ),
  from: dateOrInstantParameter
    .optional()
    .describe('An instant or a Central European date, in place of `range`'),
  to: dateOrInstantParameter
    .optional()
    .describe(
      'A Central European date (included) or an instant. A `range` ends with the newest interval at or before it, and with `from` an instant is excluded. Defaults to now',
    ),
  step: createChoiceParameter(GENERATION_STEPS)
    .optional()
    .describe(
      `Only with \`from\`. \`hour\`, the default, takes ${MAX_DAY_COUNTS.hour} days and is kept for ${DETAIL_DAYS}. The others take 10 years. A month covers only its days from \`from\` to \`to\``,
    ),
});

type SeriesParameters = z.output<typeof parameters>;

interface SeriesRoute<RowSchema extends z.ZodObject> extends Pick<
  DataRoute,
  'path' | 'summary' | 'description'
> {
  rowSchema: RowSchema;
  /** The dataset that the rows are read from. */
  dataset: DatasetId;
  read(database: Queryable, query: SeriesQuery): Promise<ReadResult<z.output<RowSchema>>>;
}

function resolveRange({ range = '24h', to, step }: SeriesParameters, nowMs: number): RecentRange {
  if (step) throw createParameterProblem('step', 'expected only together with "from"');
  if (to === undefined) return { range, toMs: nowMs };
  return { range, toMs: isDate(to) ? parseEnd(to) - 1 : Date.parse(to) };
}

function resolvePeriod(
  from: string,
  { range, to, step = 'hour' }: SeriesParameters,
  nowMs: number,
): Period {
  if (range) throw createParameterProblem('range', 'expected either "range" or "from"');
  const startMs = parseStart(from);
  const endMs = parseEnd(to ?? getMarketDate(nowMs));
  if (startMs >= endMs) throw createParameterProblem('from', 'expected a time before "to"');
  if (countDaysBetween(getMarketDate(startMs), getMarketDate(endMs)) > MAX_DAY_COUNTS[step]) {
    throw createParameterProblem(
      'from',
      `expected at most ${MAX_DAY_COUNTS[step]} days up to "to" with step=${step}`,
    );
  }
  return { step, startMs, endMs };
}

/** A route for one country's series over a recent range, or over a period at a chosen step. */
export function defineSeriesRoute<RowSchema extends z.ZodObject>({
  dataset,
  read,
  ...route
}: SeriesRoute<RowSchema>): DataRoute {
  return defineDataRoute({
    ...route,
    parameters,
    createQuery(query, { database, nowMs }) {
      const { country, from, to } = query;
      const time = from ? resolvePeriod(from, query, nowMs) : resolveRange(query, nowMs);
      if (!getCountry(country).hasGeneration) return EMPTY_QUERY;
      const lastMs = 'step' in time ? time.endMs - 1 : time.toMs;
      const openEndedExpiry = from ? 'market-day' : 'staggered';
      return {
        topics: [getTopic(dataset, country)],
        expiry: to ? 'never' : openEndedExpiry,
        feed: { dataset, area: country, date: getMarketDate(lastMs) },
        read: () => read(database, { country, ...time }),
      };
    },
  });
}
