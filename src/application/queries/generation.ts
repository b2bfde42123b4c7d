import {
  generationSampleSchema,
  type GenerationRange,
  type GenerationSample,
} from '../../domain/generation/GenerationSample';
import { getCountry } from '../../domain/places/countries';
import { isGenerationDelayed } from '../../domain/sources/delay';
import { MINUTE_MS } from '../../domain/time/durations';
import { FRESHNESS_MS, type Query } from './Query';
import { readUnknownAs } from './readUnknownAs';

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
    isDelayed: ({ timestamp, minutes = 0 }, nowMs) => {
      // An hourly or daily mean is as recent as the end of the time that it covers.
      const coveredMs = range === '24h' ? 0 : minutes * MINUTE_MS;
      return isGenerationDelayed(Date.parse(timestamp) + coveredMs, nowMs);
    },
  };
}
