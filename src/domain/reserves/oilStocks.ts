import type { OilStock } from './OilStock';
import { formatDays } from '../format/amounts';

/** A state must hold 61 days of consumption or 90 days of net imports. */
const REQUIRED_DAYS = [61, 90];

/** The rows that have a measure. Eurostat writes 0 emergency days for "not reported". */
export function selectReportedOilStocks(rows: readonly OilStock[]): OilStock[] {
  return rows
    .map((row) => (row.emergencyDays === 0 ? { ...row, emergencyDays: null } : row))
    .filter((row) => row.thousandTonnes !== null || row.emergencyDays !== null);
}

/** "97 days". The label never rounds up to a legal minimum: 89.6 reads "89 days". */
export function formatEmergencyDays(days: number): string {
  return formatDays(REQUIRED_DAYS.includes(Math.ceil(days)) ? Math.floor(days) : days);
}
