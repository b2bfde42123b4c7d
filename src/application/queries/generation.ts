import {
  generationSampleSchema,
  type GenerationRange,
  type GenerationSample,
} from '../../domain/generation/GenerationSample';
import { getCountry } from '../../domain/places/countries';
import { isGenerationDelayed } from '../../domain/sources/delay';
import { DAY_MS, MINUTE_MS } from '../../domain/time/durations';
import { matchesStep } from './matchesStep';
import { FRESHNESS_MS, type Query } from './Query';
import { readUnknownAs } from './readUnknownAs';

const RANGE_SHAPES = {
  '24h': { dayCount: 1, step: undefined },
  '7d': { dayCount: 7, step: 'hour' },
  '30d': { dayCount: 30, step: 'hour' },
  '1y': { dayCount: 366, step: 'day' },
} as const;

const generationRowSchema = generationSampleSchema.extend({
  source: readUnknownAs(generationSampleSchema.shape.source, 'other'),
});

export function createGenerationQuery(
  country: string,
  range: GenerationRange,
): Query<GenerationSample> | null {
  if (!getCountry(country).hasGeneration) return null;
  return {
    key: `generation/${country}/${range}`,
    freshForMs: FRESHNESS_MS.live,
    rowSchema: generationRowSchema,
    fetchRows: (api) => api.getGeneration({ country, range }),
    matchesRequest(rows) {
      // A range ends with the newest stored interval, however old that is.
      const { dayCount, step } = RANGE_SHAPES[range];
      const earliestMs = Date.parse(rows.at(-1)!.timestamp) - (dayCount + 1) * DAY_MS;
      return rows.every((row) => {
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
