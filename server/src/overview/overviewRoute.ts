import { z } from 'zod';
import { overviewRowSchema } from '../../../src/domain/ranking/OverviewRow';
import { EU_COUNTRIES } from '../../../src/domain/places/countries';
import { getGenerationTopic, getPricesTopic, type ChangeTopic } from '../datasets/changes';
import { readOverview } from './readOverview';
import { defineDataRoute } from '../api/DataRoute';

const TOPICS: ChangeTopic[] = [
  'gas',
  'household-prices',
  'fuel',
  ...EU_COUNTRIES.map(({ code }) => getGenerationTopic(code)),
  ...EU_COUNTRIES.flatMap(({ biddingZone }) => (biddingZone ? getPricesTopic(biddingZone) : [])),
];

export const overviewRoute = defineDataRoute({
  path: '/overview',
  summary: 'The latest figures of every EU state',
  description:
    'Each figure has its `period`, and a `reason` when it is missing or cannot be ranked against the others.',
  parameters: z.object({}),
  rowSchema: overviewRowSchema,
  createQuery: (_parameters, { database, settings, nowMs }) => ({
    topics: TOPICS,
    feed: { dataset: 'generation' },
    read: () =>
      readOverview(database, { nowMs, includeRestricted: settings.RESTRICTED_PRICES === 'serve' }),
    isEmpty: ({ rows, sources }) =>
      sources.length === 0 && rows.every(({ price }) => price.reason !== 'withheld'),
  }),
});
