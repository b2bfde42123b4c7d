import type { ConsumptionBasis, GasStorageDay } from './GasStorageDay';
import { addDays } from '../time/calendar';

export const SUPPLY_WINDOW_DAYS = 30;

export const YEAR_DAYS = 365;

export interface DaysOfSupply {
  gasDay: string;
  gasInStorageTWh: number;
  /** What the divisor is the mean of. */
  divisorKind: 'consumption' | 'withdrawal';
  divisorTWhPerDay: number;
  averagedDayCount: number;
  /** Those of the averaged days, each once. */
  consumptionBases: ConsumptionBasis[];
  /** Null when the divisor is 0. */
  days: number | null;
  isEstimate: boolean;
}

function listConsumptionBases(rows: readonly GasStorageDay[]): ConsumptionBasis[] {
  const bases = rows
    .filter((row) => row.consumptionTWhPerDay !== null)
    .flatMap((row) => row.consumptionBasis ?? []);
  return [...new Set(bases)];
}

/**
 * Stored gas over mean daily consumption in the 30 days up to the newest gas day, or over mean
 * withdrawal where consumption is unknown. `rows` run oldest first. Null if an input is missing.
 */
export function getDaysOfSupply(rows: readonly GasStorageDay[]): DaysOfSupply | null {
  const newest = rows.findLast((row) => row.gasInStorageTWh !== null);
  if (!newest || newest.gasInStorageTWh === null) return null;

  const firstDay = addDays(newest.gasDay, 1 - SUPPLY_WINDOW_DAYS);
  const windowRows = rows.filter((row) => row.gasDay >= firstDay && row.gasDay <= newest.gasDay);
  const consumptions = windowRows.flatMap((row) => row.consumptionTWhPerDay ?? []);
  const hasConsumption = consumptions.length > 0;
  const values = hasConsumption
    ? consumptions
    : windowRows.flatMap((row) => row.withdrawalTWh ?? []);
  if (values.length === 0) return null;

  const divisorTWhPerDay = values.reduce((sum, value) => sum + value, 0) / values.length;
  const consumptionBases = listConsumptionBases(windowRows);
  return {
    gasDay: newest.gasDay,
    gasInStorageTWh: newest.gasInStorageTWh,
    divisorKind: hasConsumption ? 'consumption' : 'withdrawal',
    divisorTWhPerDay,
    averagedDayCount: values.length,
    consumptionBases,
    days: divisorTWhPerDay > 0 ? newest.gasInStorageTWh / divisorTWhPerDay : null,
    isEstimate: !hasConsumption || consumptionBases.some((basis) => basis !== 'measured'),
  };
}

export function isOverAYear(days: number): boolean {
  return days > YEAR_DAYS;
}
