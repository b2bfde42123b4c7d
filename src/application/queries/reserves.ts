import { LNG_AREAS, type LngDay } from '../../domain/gas/LngDay';
import { EU_AREA } from '../../domain/places/areas';
import { coalStockSchema, type CoalStock } from '../../domain/reserves/CoalStock';
import { facilitySchema, type Facility, type FacilityKind } from '../../domain/reserves/Facility';
import { oilStockSchema, type OilStock } from '../../domain/reserves/OilStock';
import { isStockMonthDelayed } from '../../domain/sources/delay';
import { createLngQuery } from './gas';
import { FRESHNESS_MS, type Query } from './Query';

export function createFacilityQuery(kind: FacilityKind): Query<Facility> {
  return {
    key: `facilities/${kind}`,
    freshForMs: kind === 'oil_terminal' ? FRESHNESS_MS.weekly : FRESHNESS_MS.daily,
    rowSchema: facilitySchema,
    fetchRows: (api) => api.getFacilities({ kind }),
    matchesRequest: (rows) => rows.every((row) => row.kind === kind),
  };
}

export const COAL_QUERY: Query<CoalStock> = {
  key: 'coal',
  freshForMs: FRESHNESS_MS.weekly,
  rowSchema: coalStockSchema,
  fetchRows: (api) => api.getCoal({}),
  isDelayed: (row, nowMs) => isStockMonthDelayed(row.period, nowMs),
};

export const OIL_QUERY: Query<OilStock> = {
  key: 'oil',
  freshForMs: FRESHNESS_MS.weekly,
  rowSchema: oilStockSchema,
  fetchRows: (api) => api.getOil({}),
  isDelayed: (row, nowMs) => isStockMonthDelayed(row.period, nowMs),
};

/** The newest 30 gas days of each state that reports. */
export const NATIONAL_LNG_QUERIES: readonly Query<LngDay>[] = LNG_AREAS.filter(
  (area) => area !== EU_AREA,
).map((area) => ({
  ...createLngQuery(area)!,
  key: `lng/${area}/recent`,
  fetchRows: (api) => api.getLng({ area }),
}));
