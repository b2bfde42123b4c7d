import {
  consumptionBasisSchema,
  gasStorageDaySchema,
  type GasStorageDay,
} from '../../domain/gas/GasStorageDay';
import { hasGasStorage } from '../../domain/places/areas';
import { isGasDayDelayed } from '../../domain/sources/delay';
import { addDays, addYears, type DateRange } from '../../domain/time/calendar';
import { getMarketDate } from '../../domain/time/marketTime';
import { observeGasFill } from './observations';
import { FRESHNESS_MS, type Query } from './Query';
import { readUnknownAs } from './readUnknownAs';

const RECENT_DAY_COUNT = 30;
const GAS_HISTORY_YEARS = 6;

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
