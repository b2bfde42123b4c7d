import type { GasStorageDay } from './GasStorageDay';
import { formatDate } from '../format/times';
import { getYear, type DateRange } from '../time/calendar';
import { LOWER_TARGET_PCT, UPPER_TARGET_PCT } from './gasFill';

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

export interface TargetStatus {
  label: 'Met 90%' | 'Met 80%' | 'Below target' | 'No storage';
  tone: 'good' | 'warning' | 'bad' | 'neutral';
  note: string | null;
}

export const NO_STORAGE_STATUS: TargetStatus = { label: 'No storage', tone: 'neutral', note: null };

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
  if (input.fullPct >= UPPER_TARGET_PCT) return { label: 'Met 90%', tone: 'good', note: null };

  const reachedNote = input.reachedOn && `Reached 90% on ${formatDate(input.reachedOn)}.`;
  if (input.fullPct >= LOWER_TARGET_PCT) {
    return { label: 'Met 80%', tone: 'warning', note: reachedNote };
  }

  const label = 'Below target';
  const windowNote = 'The 90% target is due between 1 Oct and 1 Dec.';
  if (!findTargetWindow(input.gasDay)) return { label, tone: 'neutral', note: windowNote };
  if (reachedNote) return { label, tone: 'neutral', note: reachedNote };
  if (isDutyCapped(input)) {
    const note = 'Storage holds at least 35% of yearly use, where the duty is capped.';
    return { label, tone: 'neutral', note };
  }
  return { label, tone: 'bad', note: windowNote };
}
