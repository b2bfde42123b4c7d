import { gasImportSchema, type GasImport } from '../../domain/gas/GasImport';
import {
  consumptionBasisSchema,
  gasStorageDaySchema,
  type GasStorageDay,
} from '../../domain/gas/GasStorageDay';
import { getImportRange } from '../../domain/gas/importShares';
import { LNG_AREAS, lngDaySchema, type LngDay } from '../../domain/gas/LngDay';
import { hasGasStorage } from '../../domain/places/areas';
import { isGasDayDelayed } from '../../domain/sources/delay';
import { addDays, addYears, type DateRange } from '../../domain/time/calendar';
import { getMarketDate } from '../../domain/time/marketTime';
import { observeGasFill } from './observations';
import { FRESHNESS_MS, type Query } from './Query';
import { readUnknownAs } from './readUnknownAs';

const RECENT_DAY_COUNT = 30;
const GAS_HISTORY_YEARS = 6;
/** A year up to the newest gas day, which can lie some days back. */
const LNG_REQUEST_DAYS = 380;

const gasRowSchema = gasStorageDaySchema.extend({
  consumptionBasis: readUnknownAs(consumptionBasisSchema, 'annual').nullish(),
});

/** The 30 gas days up to the newest one. */
export function createRecentGasQuery(area: string): Query<GasStorageDay> | null {
  if (!hasGasStorage(area)) return null;
  return {
    key: `gas/${area}/recent`,
    freshForMs: FRESHNESS_MS.daily,
    rowSchema: gasRowSchema,
    fetchRows: (api) => api.getGas({ area }),
    matchesRequest(rows) {
      const from = addDays(rows.at(-1)!.gasDay, -RECENT_DAY_COUNT);
      return rows.every((row) => row.area === area && row.gasDay > from);
    },
    listObservations: (rows) =>
      rows.flatMap((row) => observeGasFill(area, row.gasDay, row.fullPct)),
    isDelayed: (row, nowMs) => isGasDayDelayed(row.gasDay, nowMs),
  };
}

function getHistoryDates(nowMs: number): DateRange {
  const today = getMarketDate(nowMs);
  return { from: addYears(today, -GAS_HISTORY_YEARS), to: today };
}

export function createGasHistoryQuery(area: string): Query<GasStorageDay> | null {
  const recentQuery = createRecentGasQuery(area);
  if (!recentQuery) return null;
  return {
    ...recentQuery,
    key: `gas/${area}/history`,
    fetchRows: (api, nowMs) => api.getGas({ area, ...getHistoryDates(nowMs) }),
    matchesRequest(rows, requestedAtMs) {
      const { from, to } = getHistoryDates(requestedAtMs);
      return rows.every((row) => row.area === area && row.gasDay >= from && row.gasDay <= to);
    },
    // The recent query's rows replace the same days of this one, so it is never behind.
    listObservations: undefined,
  };
}

/** The newest 30 days, after the same days of the year before. One entry keeps the two aligned. */
export const RECENT_GAS_IMPORTS_QUERY: Query<GasImport> = {
  key: 'gas-imports/recent',
  freshForMs: FRESHNESS_MS.daily,
  rowSchema: gasImportSchema,
  fetchRows: (api) => api.getGasImports({}),
  fetchEarlierRows: (api, { date }) => api.getGasImports(getImportRange(addYears(date, -1))),
  matchesRequest(rows) {
    const newestDate = rows.at(-1)!.date;
    const ranges = [newestDate, addYears(newestDate, -1)].map(getImportRange);
    const isRequestedDay = ({ date, days }: GasImport): boolean =>
      days === undefined && ranges.some(({ from, to }) => date >= from && date <= to);
    const rowKeys = new Set(rows.map(({ route, date }) => `${route}/${date}`));
    return rows.every(isRequestedDay) && rowKeys.size === rows.length;
  },
  isDelayed: (row, nowMs) => isGasDayDelayed(row.date, nowMs),
};

export const MONTHLY_GAS_IMPORTS_QUERY: Query<GasImport> = {
  key: 'gas-imports/months',
  freshForMs: FRESHNESS_MS.daily,
  rowSchema: gasImportSchema,
  fetchRows: (api) => api.getGasImports({ step: 'month' }),
  matchesRequest: (rows) =>
    rows.every(({ date, days }) => date.endsWith('-01') && days !== undefined),
};

export function createLngQuery(area: string): Query<LngDay> | null {
  if (!LNG_AREAS.includes(area)) return null;
  return {
    key: `lng/${area}`,
    freshForMs: FRESHNESS_MS.daily,
    rowSchema: lngDaySchema,
    fetchRows(api, nowMs) {
      const today = getMarketDate(nowMs);
      return api.getLng({ area, from: addDays(today, -LNG_REQUEST_DAYS), to: today });
    },
    matchesRequest: (rows) => rows.every((row) => row.area === area),
    isDelayed: (row, nowMs) => isGasDayDelayed(row.gasDay, nowMs),
  };
}
