import { feedStatusSchema, type FeedStatus } from '../../domain/sources/FeedStatus';
import { FRESHNESS_MS, type Query } from './Query';

export const SOURCES_QUERY: Query<FeedStatus> = {
  key: 'sources',
  freshForMs: FRESHNESS_MS.status,
  rowSchema: feedStatusSchema,
  fetchRows: (api) => api.getSources(),
};
