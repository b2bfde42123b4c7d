import { gasRouteSchema, type GasImport, type GasRoute } from '../../../src/domain/gas/GasImport';
import type { LngDay } from '../../../src/domain/gas/LngDay';
import { addDays, listDates } from '../../../src/domain/time/calendar';
import { NEWEST_GAS_DAY } from './fixtures';

type RouteValues = Partial<Record<GasRoute, number>>;

/** Every route on each of the 30 days up to `to`. A route that is not given is unreported. */
export function buildImportDays(gwhByRoute: RouteValues, to = NEWEST_GAS_DAY): GasImport[] {
  return listDates({ from: addDays(to, -29), to }).flatMap((date) =>
    buildImportRows(date, gwhByRoute),
  );
}

export function buildImportRows(
  date: string,
  gwhByRoute: RouteValues,
  overrides: Partial<GasImport> = {},
): GasImport[] {
  return gasRouteSchema.options.map((route) => ({
    route,
    date,
    gwhPerDay: gwhByRoute[route] ?? null,
    partial: false,
    ...overrides,
  }));
}

export function buildLngDay(area: string, overrides: Partial<LngDay> = {}): LngDay {
  return {
    area,
    gasDay: NEWEST_GAS_DAY,
    inventoryTWh: 1.5,
    capacityTWh: 2.5,
    fullPct: 60,
    sendOutTWh: 0.1,
    sendOutCapacityTWh: 0.4,
    estimated: false,
    ...overrides,
  };
}
