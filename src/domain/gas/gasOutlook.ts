import { removeBinaryError } from '../shared/precision';
import { getYear } from '../time/calendar';
import type { GasFill } from './gasFill';
import {
  findPastFill,
  getFillRange,
  PAST_YEAR_OFFSETS,
  type FillRange,
  type GasHistory,
  type PastFill,
} from './gasHistory';

/** One past year's change, added to the newest fill. */
interface ReplayedYear {
  yearOffset: number;
  start: PastFill;
  end: PastFill;
  changePoints: number;
  /** At least 0, and at most the highest of 100, the newest fill and the years' final fills. */
  resultPct: number;
  isClamped: boolean;
}

export interface GasOutlook extends FillRange {
  fill: GasFill;
  endDate: string;
  years: ReplayedYear[];
}

/** The first 31 March or 1 November after `gasDay`. */
export function getOutlookEndDate(gasDay: string): string {
  const year = getYear(gasDay);
  return [`${year}-03-31`, `${year}-11-01`].find((date) => date > gasDay) ?? `${year + 1}-03-31`;
}

function replayYears(
  history: GasHistory,
  endDate: string,
  yearOffsets: readonly number[],
): ReplayedYear[] {
  const { gasDay, fullPct } = history.newest;
  const years = yearOffsets.flatMap((yearOffset) => {
    const start = findPastFill(history, gasDay, yearOffset);
    const end = findPastFill(history, endDate, yearOffset);
    return start && end ? { yearOffset, start, end } : [];
  });
  // Some sites regularly hold more than their stated capacity.
  const capPct = Math.max(100, fullPct, ...years.map(({ end }) => end.fullPct));

  return years.map(({ yearOffset, start, end }) => {
    const changePoints = removeBinaryError(end.fullPct - start.fullPct);
    const sumPct = removeBinaryError(fullPct + changePoints);
    const resultPct = Math.min(Math.max(sumPct, 0), capPct);
    return { yearOffset, start, end, changePoints, resultPct, isClamped: resultPct !== sumPct };
  });
}

/** Where storage ends the season if it changes as in one of the last five years. It needs three. */
export function getGasOutlook(history: GasHistory): GasOutlook | null {
  const endDate = getOutlookEndDate(history.newest.gasDay);
  const years = replayYears(history, endDate, PAST_YEAR_OFFSETS);
  const range = getFillRange(years.map((year) => year.resultPct));
  return range && { ...range, fill: history.newest, endDate, years };
}

/** The range of the outlook's years on a day along the way, or null outside it. */
export function getOutlookRange(
  history: GasHistory,
  outlook: GasOutlook,
  date: string,
): FillRange | null {
  if (date < outlook.fill.gasDay || date > outlook.endDate) return null;
  const yearOffsets = outlook.years.map((year) => year.yearOffset);
  return getFillRange(replayYears(history, date, yearOffsets).map((year) => year.resultPct));
}
