import { overviewRowSchema, type OverviewRow } from '../../domain/ranking/OverviewRow';
import { FRESHNESS_MS, type Query } from './Query';

export const OVERVIEW_QUERY: Query<OverviewRow> = {
  key: 'overview',
  freshForMs: FRESHNESS_MS.live,
  rowSchema: overviewRowSchema,
  fetchRows: (api) => api.getOverview({ area: 'all' }),
};
