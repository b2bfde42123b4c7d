import {
  consumptionBasisSchema,
  gasStorageDaySchema,
  type GasStorageDay,
} from '../../domain/gas/GasStorageDay';
import { hasGasStorage } from '../../domain/places/areas';
import { isGasDayDelayed } from '../../domain/sources/delay';
import { addYears } from '../../domain/time/calendar';
import { getMarketDate } from '../../domain/time/marketTime';
import { FRESHNESS_MS, type Query } from './Query';
import { readUnknownAs } from './readUnknownAs';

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
    isDelayed: (row, nowMs) => isGasDayDelayed(row.gasDay, nowMs),
  };
}

export function createGasHistoryQuery(area: string): Query<GasStorageDay> | null {
  const recentQuery = createRecentGasQuery(area);
  if (!recentQuery) return null;
  return {
    ...recentQuery,
    key: `gas/${area}/history`,
    fetchRows: (api, nowMs) => {
      const today = getMarketDate(nowMs);
      return api.getGas({ area, from: addYears(today, -GAS_HISTORY_YEARS), to: today });
    },
  };
}
