import type { OilStock } from './OilStock';
import { roundDecimal } from '../shared/decimal';

/** A state must hold 61 days of consumption or 90 days of net imports. */
const REQUIRED_DAYS = [61, 90];

/** The rows that have a measure. Eurostat writes 0 emergency days for "not reported". */
export function selectReportedOilStocks(rows: readonly OilStock[]): OilStock[] {
  return rows
    .map((row) => (row.emergencyDays === 0 ? { ...row, emergencyDays: null } : row))
    .filter((row) => row.thousandTonnes !== null || row.emergencyDays !== null);
}

/** Rounds to whole days, but never up to a legal minimum: 89.6 gives 89. */
export function roundEmergencyDays(days: number): number {
  return REQUIRED_DAYS.includes(Math.ceil(days)) ? Math.floor(days) : roundDecimal(days, 0);
}
