import { fuelPriceSchema, type FuelPrice } from '../../domain/fuel/FuelPrice';
import { hasFuelPrices } from '../../domain/places/areas';
import { isFuelWeekDelayed } from '../../domain/sources/delay';
import { observeFuelPrice } from './observations';
import { FRESHNESS_MS, type Query } from './Query';

const OBSERVED_WEEK_COUNT = 3;

/** Five years of bulletins. */
export function createFuelQuery(country: string): Query<FuelPrice> | null {
  if (!hasFuelPrices(country)) return null;
  return {
    key: `fuel/${country}`,
    freshForMs: FRESHNESS_MS.weekly,
    rowSchema: fuelPriceSchema,
    fetchRows: (api) => api.getFuel({ country }),
    matchesRequest: (rows) => rows.every((row) => row.country === country),
    listObservations: (rows) =>
      rows
        .slice(-OBSERVED_WEEK_COUNT)
        .flatMap((row) => [
          ...observeFuelPrice(country, 'petrol', row.weekDate, row.petrolEurPerL),
          ...observeFuelPrice(country, 'diesel', row.weekDate, row.dieselEurPerL),
        ]),
    isDelayed: (row, nowMs) => isFuelWeekDelayed(row.weekDate, nowMs),
  };
}
