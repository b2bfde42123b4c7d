import type { OilStock } from '../entities/OilStock';

/** The rows that have a measure. Eurostat writes 0 emergency days for "not reported". */
export function selectReportedOilStocks(rows: readonly OilStock[]): OilStock[] {
  return rows
    .map((row) => (row.emergencyDays === 0 ? { ...row, emergencyDays: null } : row))
    .filter((row) => row.thousandTonnes !== null || row.emergencyDays !== null);
}
