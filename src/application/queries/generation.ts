import {
  generationSampleSchema,
  type GenerationRange,
  type GenerationSample,
} from '../../domain/generation/GenerationSample';
import { loadSampleSchema, type LoadSample } from '../../domain/generation/LoadSample';
import { getCountry } from '../../domain/places/countries';
import { isGenerationDelayed } from '../../domain/sources/delay';
import { addDays } from '../../domain/time/calendar';
import { DAY_MS, MINUTE_MS } from '../../domain/time/durations';
import { getMarketDate } from '../../domain/time/marketTime';
import { getFiveYearDates } from '../../domain/time/months';
import type { ApiResponse, EnergyApi, GenerationParameters } from '../ports/EnergyApi';
import { createDatedRowCheck, getDatedKey, matchesStep, type DatedRequest } from './matchesStep';
import { FRESHNESS_MS, type Query } from './Query';
import { readUnknownAs } from './readUnknownAs';

/** '5y' is by month. It ends with yesterday, so that its running month has whole days only. */
export type PowerRange = GenerationRange | '5y';

export type PowerPeriod = PowerRange | Required<DatedRequest>;

type PowerRow = Pick<GenerationSample, 'country' | 'timestamp' | 'minutes'>;

interface PowerSeries<Row> extends Pick<Query<Row>, 'rowSchema'> {
  name: string;
  fetchRows(api: EnergyApi, parameters: GenerationParameters): Promise<ApiResponse<Row>>;
}

const RANGE_SHAPES = {
  '24h': { dayCount: 1, step: undefined },
  '7d': { dayCount: 7, step: 'hour' },
  '30d': { dayCount: 30, step: 'hour' },
  '1y': { dayCount: 366, step: 'day' },
} as const;

const GENERATION: PowerSeries<GenerationSample> = {
  name: 'generation',
  rowSchema: generationSampleSchema.extend({
    source: readUnknownAs(generationSampleSchema.shape.source, 'other'),
  }),
  fetchRows: (api, parameters) => api.getGeneration(parameters),
};

const LOAD: PowerSeries<LoadSample> = {
  name: 'load',
  rowSchema: loadSampleSchema,
  fetchRows: (api, parameters) => api.getLoad(parameters),
};

/** As `rows.every`, but once for neighbouring rows that differ only in their source. */
function checkIntervals(rows: readonly PowerRow[], isValid: (row: PowerRow) => boolean): boolean {
  return rows.every((row, index) => {
    const previous = rows[index - 1];
    const isRepeated =
      row.timestamp === previous?.timestamp &&
      row.minutes === previous.minutes &&
      row.country === previous.country;
    return isRepeated || isValid(row);
  });
}

function createRangeQuery<Row extends PowerRow>(
  series: PowerSeries<Row>,
  country: string,
  range: GenerationRange,
): Query<Row> {
  return {
    key: `${series.name}/${country}/${range}`,
    freshForMs: FRESHNESS_MS.live,
    rowSchema: series.rowSchema,
    fetchRows: (api) => series.fetchRows(api, { country, range }),
    matchesRequest(rows) {
      // A range ends with the newest stored interval, however old that is.
      const { dayCount, step } = RANGE_SHAPES[range];
      const earliestMs = Date.parse(rows.at(-1)!.timestamp) - (dayCount + 1) * DAY_MS;
      return checkIntervals(rows, (row) => {
        const startMs = Date.parse(row.timestamp);
        return (
          row.country === country &&
          startMs >= earliestMs &&
          matchesStep(startMs, row.minutes, step)
        );
      });
    },
    isDelayed: ({ timestamp, minutes = 0 }, nowMs) => {
      // An hourly or daily mean is as recent as the end of the time that it covers.
      const coveredMs = range === '24h' ? 0 : minutes * MINUTE_MS;
      return isGenerationDelayed(Date.parse(timestamp) + coveredMs, nowMs);
    },
  };
}

function createQuery<Row extends PowerRow>(
  series: PowerSeries<Row>,
  country: string,
  period: PowerPeriod,
): Query<Row> | null {
  if (!getCountry(country).hasGeneration) return null;
  if (typeof period === 'string' && period !== '5y')
    return createRangeQuery(series, country, period);

  const getRequest = (nowMs: number): DatedRequest =>
    period === '5y'
      ? { ...getFiveYearDates(addDays(getMarketDate(nowMs), -1)), step: 'month' }
      : period;
  return {
    key: `${series.name}/${country}/${period === '5y' ? period : getDatedKey(period)}`,
    freshForMs: FRESHNESS_MS.live,
    rowSchema: series.rowSchema,
    fetchRows: (api, nowMs) => series.fetchRows(api, { country, ...getRequest(nowMs) }),
    matchesRequest(rows, requestedAtMs) {
      const isRequested = createDatedRowCheck(getRequest(requestedAtMs));
      return checkIntervals(
        rows,
        (row) => row.country === country && isRequested(row.timestamp, row.minutes),
      );
    },
  };
}

export function createGenerationQuery(
  country: string,
  period: PowerPeriod,
): Query<GenerationSample> | null {
  return createQuery(GENERATION, country, period);
}

export function createLoadQuery(country: string, period: PowerPeriod): Query<LoadSample> | null {
  return createQuery(LOAD, country, period);
}
