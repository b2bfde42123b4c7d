import { overviewRowSchema, type OverviewRow } from '../../domain/ranking/OverviewRow';
import { observeFuelPrice, observeGasFill, type Observation } from './observations';
import { FRESHNESS_MS, type Query } from './Query';

function observeRow({ country, gasFill, petrol, diesel }: OverviewRow): Observation[] {
  return [
    gasFill.period ? observeGasFill(country, gasFill.period, gasFill.value) : [],
    petrol.period ? observeFuelPrice(country, 'petrol', petrol.period, petrol.value) : [],
    diesel.period ? observeFuelPrice(country, 'diesel', diesel.period, diesel.value) : [],
  ].flat();
}

export const OVERVIEW_QUERY: Query<OverviewRow> = {
  key: 'overview',
  freshForMs: FRESHNESS_MS.live,
  rowSchema: overviewRowSchema,
  fetchRows: (api) => api.getOverview({ area: 'all' }),
  listObservations: (rows) => rows.flatMap(observeRow),
};

/** The rows of these countries only, in one request. Null if `countryCodes` is empty. */
export function createCountryOverviewQuery(
  countryCodes: readonly string[],
): Query<OverviewRow> | null {
  if (countryCodes.length === 0) return null;
  const country = [...countryCodes].sort().join(',');
  return {
    ...OVERVIEW_QUERY,
    key: `overview/${country}`,
    fetchRows: (api) => api.getOverview({ country }),
    matchesRequest: (rows) => rows.every((row) => countryCodes.includes(row.country)),
  };
}
