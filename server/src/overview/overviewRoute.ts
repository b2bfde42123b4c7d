import { z } from 'zod';
import { overviewRowSchema } from '../../../src/domain/ranking/OverviewRow';
import type { Country } from '../../../src/domain/places/Country';
import { EU_AREA } from '../../../src/domain/places/areas';
import { COUNTRIES, EU_COUNTRIES } from '../../../src/domain/places/countries';
import { getTopic, type ChangeTopic } from '../datasets/changes';
import { readOverview } from './readOverview';
import { defineDataRoute } from '../api/DataRoute';
import { createParameterProblem } from '../api/HttpProblem';
import { countryListParameter, createChoiceParameter } from '../api/parameters';
import { getPriceAccess } from '../datasets/prices/priceAccess';

function listTopics(countries: readonly Country[]): ChangeTopic[] {
  return [
    'gas',
    'gas-consumption',
    'household-prices',
    'fuel',
    ...countries.map(({ code }) => getTopic('generation', code)),
    ...countries.flatMap(({ zones }) => zones.map(({ code }) => getTopic('prices', code))),
  ];
}

export const overviewRoute = defineDataRoute({
  path: '/overview',
  summary: 'The latest figures of every EU state',
  description:
    'Each figure has its `period`, and a `reason` when it is missing or cannot be ranked against the others. `change` is its difference from `previousPeriod`.',
  parameters: z.object({
    area: createChoiceParameter([EU_AREA, 'all'])
      .optional()
      .describe('`all` adds Norway and Switzerland. Defaults to `EU`'),
    country: countryListParameter
      .optional()
      .describe('Only these countries, such as `DE,FR,NO`, in place of `area`'),
  }),
  rowSchema: overviewRowSchema,
  getSubset({ area, country: countryCodes }) {
    if (!countryCodes) return undefined;
    if (area) throw createParameterProblem('area', 'expected either "area" or "country"');
    return {
      parameters: { area: 'all' as const },
      includesRow: (row) => countryCodes.includes(row.country),
    };
  },
  createQuery: ({ area }, { database, settings, nowMs }) => {
    const countries = area === 'all' ? COUNTRIES : EU_COUNTRIES;
    const priceAccess = getPriceAccess(settings);
    return {
      topics: listTopics(countries),
      feed: { dataset: 'generation' },
      read: () => readOverview(database, { countries, nowMs, priceAccess }),
      isEmpty: ({ rows, sources }) =>
        sources.length === 0 && rows.every(({ price }) => price.reason !== 'withheld'),
    };
  },
});
