import BigNumber from 'bignumber.js';
import type { GasStorageDay } from './GasStorageDay';
import { getNewestFill, type GasFill } from './gasFill';
import { findTargetReachedDay, getTargetStatus, type TargetStatus } from './storageTarget';
import { EU_AREA } from '../places/areas';
import { subtractDecimal } from '../shared/decimal';
import { addYears, getYear } from '../time/calendar';

/** How many years back a day is compared. */
export const PAST_YEAR_OFFSETS = [1, 2, 3, 4, 5] as const;

/** A range, a mean or an outlook needs this many of those years. */
const MIN_PAST_YEAR_COUNT = 3;

export interface GasHistory {
  newest: GasFill;
  daysByDate: ReadonlyMap<string, GasStorageDay>;
}

export interface FillRange {
  lowPct: number;
  highPct: number;
  yearCount: number;
}

export interface PastFill {
  gasDay: string;
  fullPct: number;
}

export interface SeasonalGap {
  fill: GasFill;
  /** The same date in each of the last five years that has it, newest first. */
  pastFills: PastFill[];
  meanPct: number | null;
  pointsVsMean: number | null;
}

/**
 * Joins the long history with the recent days, which win because the two are fetched apart and the
 * Dashboard shows the recent ones. Both run oldest first.
 */
export function getGasHistory(
  historyRows: readonly GasStorageDay[],
  recentRows: readonly GasStorageDay[] = [],
): GasHistory | null {
  const fill = getNewestFill(recentRows) ?? getNewestFill(historyRows);
  if (!fill || historyRows.length === 0) return null;

  const daysByDate = new Map<string, GasStorageDay>();
  historyRows.concat(recentRows).forEach((row) => {
    if (row.gasDay <= fill.gasDay) daysByDate.set(row.gasDay, row);
  });
  const fullPctYearAgo =
    fill.fullPctYearAgo ?? daysByDate.get(subtractYears(fill.gasDay, 1))?.fullPct;
  return { newest: getNewestFill([{ ...fill, fullPctYearAgo }])!, daysByDate };
}

/** As `addYears` backwards, but fast enough to run for every day of a chart. */
export function subtractYears(date: string, yearCount: number): string {
  return date.endsWith('-02-29')
    ? addYears(date, -yearCount)
    : `${getYear(date) - yearCount}${date.slice(4)}`;
}

/** The fill on the month and day of `date`, `yearCount` years earlier. */
export function findPastFill(
  { daysByDate }: GasHistory,
  date: string,
  yearCount: number,
): PastFill | null {
  const gasDay = subtractYears(date, yearCount);
  const fullPct = daysByDate.get(gasDay)?.fullPct ?? null;
  return fullPct === null ? null : { gasDay, fullPct };
}

export function listPastFills(history: GasHistory, date: string): PastFill[] {
  return PAST_YEAR_OFFSETS.map((offset) => findPastFill(history, date, offset)).filter(
    (fill) => fill !== null,
  );
}

/** The range of one fill per year, or null with too few years. */
export function getFillRange(fillsPct: readonly number[]): FillRange | null {
  if (fillsPct.length < MIN_PAST_YEAR_COUNT) return null;
  return {
    lowPct: Math.min(...fillsPct),
    highPct: Math.max(...fillsPct),
    yearCount: fillsPct.length,
  };
}

/** The newest fill against last year and the mean of past years. Null where neither is known. */
export function getSeasonalGap(history: GasHistory): SeasonalGap | null {
  const fill = history.newest;
  const pastFills = listPastFills(history, fill.gasDay);
  const meanPct =
    pastFills.length < MIN_PAST_YEAR_COUNT
      ? null
      : BigNumber.sum(...pastFills.map((past) => past.fullPct))
          .div(pastFills.length)
          .toNumber();
  if (meanPct === null && fill.pointsVsYearAgo === null) return null;
  return { fill, pastFills, meanPct, pointsVsMean: subtractDecimal(fill.fullPct, meanPct) };
}

/** Without `history` it is unknown whether 90% was reached earlier, so the tone is never `bad`. */
export function getFillStatus(fill: GasFill, history: GasHistory | null): TargetStatus {
  const reachedDay = history && findTargetReachedDay([...history.daysByDate.values()], fill.gasDay);
  const status = getTargetStatus({
    ...fill,
    // The duty is capped for each state, not for the EU as a whole.
    yearlyUseTWh: fill.area === EU_AREA ? null : (fill.yearlyUseTWh ?? null),
    reachedOn: reachedDay?.gasDay ?? null,
  });
  return !history && status.tone === 'bad' ? { ...status, tone: 'neutral' } : status;
}
