import {
  overviewRowSchema,
  partialOverviewRowSchema,
  type OverviewRow,
  type PartialOverviewRow,
} from '../../domain/ranking/OverviewRow';
import { observeFuelPrice, observeGasFill, type Observation } from './observations';
import { FRESHNESS_MS, type Query } from './Query';

const PINNED_FIGURES = 'gasFill,price,renewableShareYesterday,zonePrices';

function observeRow({ country, gasFill, petrol, diesel }: PartialOverviewRow): Observation[] {
  return [
    gasFill?.period ? observeGasFill(country, gasFill.period, gasFill.value) : [],
    petrol?.period ? observeFuelPrice(country, 'petrol', petrol.period, petrol.value) : [],
    diesel?.period ? observeFuelPrice(country, 'diesel', diesel.period, diesel.value) : [],
  ].flat();
}

export const OVERVIEW_QUERY: Query<OverviewRow> = {
  key: 'overview',
  freshForMs: FRESHNESS_MS.live,
  rowSchema: overviewRowSchema,
  fetchRows: (api) => api.getOverview({ area: 'all' }),
  listObservations: (rows) => rows.flatMap(observeRow),
};

/**
 * The pinned card's figures of these countries, in one request. Null if `countryCodes` is empty. A
 * server of version 1 sends every country, which is harmless because rows are looked up by code.
 */
export function createCountryOverviewQuery(
  countryCodes: readonly string[],
): Query<PartialOverviewRow> | null {
  if (countryCodes.length === 0) return null;
  const country = [...countryCodes].sort().join(',');
  return {
    key: `overview/${country}`,
    freshForMs: OVERVIEW_QUERY.freshForMs,
    rowSchema: partialOverviewRowSchema,
    fetchRows: (api) => api.getOverview({ country, figures: PINNED_FIGURES }),
    listObservations: (rows) => rows.flatMap(observeRow),
  };
}
