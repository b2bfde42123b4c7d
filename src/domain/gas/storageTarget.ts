import type { GasStorageDay } from './GasStorageDay';
import { LOWER_TARGET_PCT, UPPER_TARGET_PCT } from './gasFill';
import { getYear, type DateRange } from '../time/calendar';

/** A state's filling duty is capped at this fraction of its yearly consumption. */
const DUTY_CAP_FRACTION = 0.35;

export interface TargetInput {
  gasDay: string;
  fullPct: number;
  gasInStorageTWh: number | null;
  yearlyUseTWh: number | null;
  /** The gas day from `findTargetReachedDay`. */
  reachedOn: string | null;
}

export type TargetLevel = 'met-upper' | 'met-lower' | 'below' | 'no-storage';

export type TargetNote = { kind: 'window' | 'duty-capped' } | { kind: 'reached'; gasDay: string };

export interface TargetStatus {
  level: TargetLevel;
  tone: 'good' | 'warning' | 'bad' | 'neutral';
  note: TargetNote | null;
}

export const NO_STORAGE_STATUS: TargetStatus = { level: 'no-storage', tone: 'neutral', note: null };

/** 1 October to 1 December, if `gasDay` is inside it. */
function findTargetWindow(gasDay: string): DateRange | null {
  const year = getYear(gasDay);
  const window = { from: `${year}-10-01`, to: `${year}-12-01` };
  return gasDay >= window.from && gasDay <= window.to ? window : null;
}

/** The first row at or above 90% in the target window running on `gasDay`. `rows` run oldest first. */
export function findTargetReachedDay(
  rows: readonly GasStorageDay[],
  gasDay: string,
): GasStorageDay | null {
  const window = findTargetWindow(gasDay);
  if (!window) return null;
  const reachedRow = rows
    .filter((row) => row.gasDay >= window.from && row.gasDay <= gasDay)
    .find((row) => row.fullPct !== null && row.fullPct >= UPPER_TARGET_PCT);
  return reachedRow ?? null;
}

function isDutyCapped({ gasInStorageTWh, yearlyUseTWh }: TargetInput): boolean {
  if (gasInStorageTWh === null || yearlyUseTWh === null || yearlyUseTWh <= 0) return false;
  return gasInStorageTWh / yearlyUseTWh >= DUTY_CAP_FRACTION;
}

export function getTargetStatus(input: TargetInput): TargetStatus {
  const { gasDay, fullPct, reachedOn } = input;
  if (fullPct >= UPPER_TARGET_PCT) return { level: 'met-upper', tone: 'good', note: null };

  const reachedNote: TargetNote | null = reachedOn ? { kind: 'reached', gasDay: reachedOn } : null;
  if (fullPct >= LOWER_TARGET_PCT) {
    return { level: 'met-lower', tone: 'warning', note: reachedNote };
  }

  const level = 'below';
  if (!findTargetWindow(gasDay)) return { level, tone: 'neutral', note: { kind: 'window' } };
  if (reachedNote) return { level, tone: 'neutral', note: reachedNote };
  if (isDutyCapped(input)) return { level, tone: 'neutral', note: { kind: 'duty-capped' } };
  return { level, tone: 'bad', note: { kind: 'window' } };
}
