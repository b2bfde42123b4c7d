import { z } from 'zod';
import { overviewRowSchema, type OverviewRow } from '../../../src/domain/ranking/OverviewRow';
import type { Country } from '../../../src/domain/places/Country';
import { EU_AREA } from '../../../src/domain/places/areas';
import { COUNTRIES, EU_COUNTRIES } from '../../../src/domain/places/countries';
import { getTopic, type ChangeTopic } from '../datasets/changes';
import { readOverview } from './readOverview';
import { defineDataRoute } from '../api/DataRoute';
import { createParameterProblem } from '../api/HttpProblem';
import {
  countryListParameter,
  createChoiceParameter,
  createListParameter,
} from '../api/parameters';
import { getPriceAccess } from '../datasets/prices/priceAccess';

const FIGURE_NAMES = Object.keys(overviewRowSchema.omit({ country: true }).shape);

function selectFigures(row: OverviewRow, figureNames: readonly string[]): object {
  return Object.fromEntries(
    Object.entries(row).filter(([name]) => name === 'country' || figureNames.includes(name)),
  );
}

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
    figures: createListParameter(FIGURE_NAMES)
      .optional()
      .describe('Only these figures, such as `price,gasFill`. The others are then absent'),
  }),
  rowSchema: overviewRowSchema,
  lastCsvFields: ['change', 'previousPeriod', 'incompleteReason'],
  getSubset({ area, country: countryCodes, figures }) {
    if (!countryCodes && !figures) return undefined;
    if (area && countryCodes)
      throw createParameterProblem('area', 'expected either "area" or "country"');
    return {
      parameters: { area: countryCodes ? ('all' as const) : area },
      selectRows: (rows) =>
        rows
          .filter(({ country }) => countryCodes?.includes(country) ?? true)
          .map((row) => selectFigures(row, figures ?? FIGURE_NAMES)),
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
