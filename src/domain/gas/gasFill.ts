import type { GasStorageDay } from './GasStorageDay';
import { subtractDecimal } from '../shared/decimal';

export const LOWER_TARGET_PCT = 80;
export const UPPER_TARGET_PCT = 90;
export const STORAGE_TARGETS = [LOWER_TARGET_PCT, UPPER_TARGET_PCT] as const;

export interface GasFill extends GasStorageDay {
  fullPct: number;
  pointsVsYearAgo: number | null;
}

/** The newest gas day that has a fill level. `rows` run oldest first. */
export function getNewestFill(rows: readonly GasStorageDay[]): GasFill | null {
  const newest = rows.findLast((row) => row.fullPct !== null);
  if (!newest || newest.fullPct === null) return null;
  return {
    ...newest,
    fullPct: newest.fullPct,
    pointsVsYearAgo: subtractDecimal(newest.fullPct, newest.fullPctYearAgo ?? null),
  };
}
