import { fuelPriceSchema, type FuelPrice } from '../../domain/fuel/FuelPrice';
import { hasFuelPrices } from '../../domain/places/areas';
import { isFuelWeekDelayed } from '../../domain/sources/delay';
import { FRESHNESS_MS, type Query } from './Query';

/** Five years of bulletins. */
export function createFuelQuery(country: string): Query<FuelPrice> | null {
  if (!hasFuelPrices(country)) return null;
  return {
    key: `fuel/${country}`,
    freshForMs: FRESHNESS_MS.weekly,
    rowSchema: fuelPriceSchema,
    fetchRows: (api) => api.getFuel({ country }),
    isDelayed: (row, nowMs) => isFuelWeekDelayed(row.weekDate, nowMs),
  };
}
