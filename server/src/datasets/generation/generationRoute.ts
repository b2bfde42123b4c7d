import { z } from 'zod';
import {
  GENERATION_RANGES,
  generationSampleSchema,
} from '../../../../src/domain/generation/GenerationSample';
import { getCountry } from '../../../../src/domain/places/countries';
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import { getTopic } from '../changes';
import { readGeneration } from './readGeneration';
import { defineDataRoute, EMPTY_QUERY } from '../../api/DataRoute';
import {
  countryParameter,
  createChoiceParameter,
  dateOrInstantParameter,
  isDate,
  parseEnd,
} from '../../api/parameters';

function parseLastInstant(dateOrInstant: string): number {
  return isDate(dateOrInstant) ? parseEnd(dateOrInstant) - 1 : Date.parse(dateOrInstant);
}

export const generationRoute = defineDataRoute({
  path: '/generation',
  summary: 'Electricity generation by source',
  description:
    'Mean MW per source over `minutes`, from one provider. Placeholders, impossible values and half-reported intervals are left out. A row with `incomplete: true` covers only the generation that was reported.',
  parameters: z.object({
    country: countryParameter,
    range: createChoiceParameter(GENERATION_RANGES)
      .default('24h')
      .describe("24h is at the provider's step, 7d and 30d are hourly, and 1y is daily"),
    to: dateOrInstantParameter
      .optional()
      .describe(
        'The range ends with the newest interval at or before this instant, or on this Central European date. Defaults to now',
      ),
  }),
  rowSchema: generationSampleSchema,
  createQuery({ country, range, to }, { database, nowMs }) {
    if (!getCountry(country).hasGeneration) return EMPTY_QUERY;
    const toMs = to === undefined ? nowMs : parseLastInstant(to);
    return {
      topics: [getTopic('generation', country)],
      expiry: to ? 'never' : 'staggered',
      feed: { dataset: 'generation', area: country, date: getMarketDate(toMs) },
      read: () => readGeneration(database, { country, range, toMs }),
    };
  },
});
