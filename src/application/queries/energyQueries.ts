import { coalStockSchema, type CoalStock } from '../../domain/reserves/CoalStock';
import { facilitySchema, type Facility, type FacilityKind } from '../../domain/reserves/Facility';
import { feedStatusSchema, type FeedStatus } from '../../domain/sources/FeedStatus';
import { flowSchema, type Flow, type FlowKind } from '../../domain/flows/Flow';
import { fuelPriceSchema, type FuelPrice } from '../../domain/fuel/FuelPrice';
import type { GasStorageDay } from '../../domain/gas/GasStorageDay';
import type { GenerationRange, GenerationSample } from '../../domain/generation/GenerationSample';
import { oilStockSchema, type OilStock } from '../../domain/reserves/OilStock';
import { overviewRowSchema, type OverviewRow } from '../../domain/ranking/OverviewRow';
import { pricePointSchema, type PricePoint } from '../../domain/prices/PricePoint';
import {
  isFuelWeekDelayed,
  isGasDayDelayed,
  isGenerationDelayed,
  isStockMonthDelayed,
} from '../../domain/sources/delay';
import { addDays, addYears } from '../../domain/time/calendar';
import { MINUTE_MS } from '../../domain/time/durations';
import { getMarketDate } from '../../domain/time/marketTime';
import { FRESHNESS_MS, type Query } from './Query';
import { gasRowSchema, generationRowSchema } from './rowSchemas';

const GAS_HISTORY_YEARS = 6;

/** Each range's first and last market day, counted from today. */
const PRICE_RANGES = {
  current: { firstDay: -1, lastDay: 1, step: undefined },
  '7d': { firstDay: -6, lastDay: 0, step: undefined },
  '30d': { firstDay: -29, lastDay: 0, step: 'day' },
  '1y': { firstDay: -364, lastDay: 0, step: 'day' },
} as const;

export type PriceRange = keyof typeof PRICE_RANGES;

export function createPriceQuery(
  country: string,
  zone: string,
  range: PriceRange,
): Query<PricePoint> {
  const { firstDay, lastDay, step } = PRICE_RANGES[range];
  return {
    key: `prices/${country}/${zone}/${range}`,
    freshForMs: FRESHNESS_MS.live,
    rowSchema: pricePointSchema,
    fetchRows: (api, nowMs) => {
      const today = getMarketDate(nowMs);
      return api.getPrices({
        country,
        zone,
        from: addDays(today, firstDay),
        to: addDays(today, lastDay),
        step,
      });
    },
  };
}

export function createGenerationQuery(
  country: string,
  range: GenerationRange,
): Query<GenerationSample> {
  return {
    key: `generation/${country}/${range}`,
    freshForMs: FRESHNESS_MS.live,
    rowSchema: generationRowSchema,
    fetchRows: (api) => api.getGeneration({ country, range }),
    isDelayed: ({ timestamp, minutes = 0 }, nowMs) => {
      // An hourly or daily mean is as recent as the end of the time that it covers.
      const coveredMs = range === '24h' ? 0 : minutes * MINUTE_MS;
      return isGenerationDelayed(Date.parse(timestamp) + coveredMs, nowMs);
    },
  };
}

/** The 30 gas days up to the newest one. */
export function createRecentGasQuery(area: string): Query<GasStorageDay> {
  return {
    key: `gas/${area}/recent`,
    freshForMs: FRESHNESS_MS.daily,
    rowSchema: gasRowSchema,
    fetchRows: (api) => api.getGas({ area }),
    isDelayed: (row, nowMs) => isGasDayDelayed(row.gasDay, nowMs),
  };
}

export function createGasHistoryQuery(area: string): Query<GasStorageDay> {
  return {
    ...createRecentGasQuery(area),
    key: `gas/${area}/history`,
    fetchRows: (api, nowMs) => {
      const today = getMarketDate(nowMs);
      return api.getGas({ area, from: addYears(today, -GAS_HISTORY_YEARS), to: today });
    },
  };
}

/** Five years of bulletins. */
export function createFuelQuery(country: string): Query<FuelPrice> {
  return {
    key: `fuel/${country}`,
    freshForMs: FRESHNESS_MS.weekly,
    rowSchema: fuelPriceSchema,
    fetchRows: (api) => api.getFuel({ country }),
    isDelayed: (row, nowMs) => isFuelWeekDelayed(row.weekDate, nowMs),
  };
}

/** Without `date`, the newest complete day. */
export function createFlowQuery(kind: FlowKind, date?: string): Query<Flow> {
  return {
    key: `flows/${kind}/${date ?? 'newest'}`,
    freshForMs: FRESHNESS_MS.live,
    rowSchema: flowSchema,
    fetchRows: (api) => api.getFlows({ kind, date }),
  };
}

export function createFacilityQuery(kind: FacilityKind): Query<Facility> {
  return {
    key: `facilities/${kind}`,
    freshForMs: kind === 'gas_storage' ? FRESHNESS_MS.daily : FRESHNESS_MS.weekly,
    rowSchema: facilitySchema,
    fetchRows: (api) => api.getFacilities({ kind }),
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

export const OVERVIEW_QUERY: Query<OverviewRow> = {
  key: 'overview',
  freshForMs: FRESHNESS_MS.live,
  rowSchema: overviewRowSchema,
  fetchRows: (api) => api.getOverview(),
};

export const SOURCES_QUERY: Query<FeedStatus> = {
  key: 'sources',
  freshForMs: FRESHNESS_MS.status,
  rowSchema: feedStatusSchema,
  fetchRows: (api) => api.getSources(),
};
