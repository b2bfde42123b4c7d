import { z } from 'zod';
import { feedStatusSchema } from '../../../src/domain/sources/FeedStatus';
import { readFeedStatuses } from '../ingest/feedStatus';
import { defineDataRoute } from './DataRoute';

export const sourcesRoute = defineDataRoute({
  path: '/sources',
  summary: 'The state, credit and licence of each feed',
  description: 'Quote `credit` with any figure that you publish.',
  parameters: z.object({}),
  rowSchema: feedStatusSchema,
  createQuery: (_parameters, { database, settings, nowMs }) => ({
    topics: 'volatile',
    read: async () => ({ rows: await readFeedStatuses(database, settings, nowMs), sources: [] }),
  }),
});
