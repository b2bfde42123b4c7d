import type { GasStorageDay } from './GasStorageDay';
import { formatNumber, formatPercent } from '../format/numbers';
import { roundDecimal, subtractDecimal } from '../shared/decimal';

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

export function formatFill(fullPct: number | null): string {
  return formatPercent(fullPct, STORAGE_TARGETS);
}

/** "4.2 points below last year" for -4.2 and the reference "last year". */
export function describeFillGap(points: number, reference: string): string {
  if (roundDecimal(points, 1) === 0) return `level with ${reference}`;
  const direction = points > 0 ? 'above' : 'below';
  return `${formatNumber(Math.abs(points), 1)} points ${direction} ${reference}`;
}
