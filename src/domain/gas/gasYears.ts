import {
  findPastFill,
  getFillRange,
  PAST_YEAR_OFFSETS,
  subtractYears,
  type FillRange,
  type GasHistory,
} from './gasHistory';
import { getGasOutlook, getOutlookRange } from './gasOutlook';
import { addDays, addYears, getYear, listDates } from '../time/calendar';

const DRAWN_YEAR_OFFSETS = [0, 1, 2];

/** January to December, or October to September. */
export type YearView = 'calendar' | 'gas-year';

interface FillYear {
  /** "2027" or "2026/27". */
  name: string;
  fillsPct: (number | null)[];
}

/** Every list has one entry per item of `dates`. */
export interface YearOverYear {
  history: GasHistory;
  /** The days of the running year. On 29 February, a common year shows its 28 February. */
  dates: string[];
  /** The running year and the two before it. */
  years: FillYear[];
  /** Over the five years before the running one. */
  pastRanges: (FillRange | null)[];
  outlookRanges: (FillRange | null)[];
}

function getYearStart(gasDay: string, view: YearView): string {
  const start = `${getYear(gasDay)}-${view === 'calendar' ? '01' : '10'}-01`;
  return start <= gasDay ? start : subtractYears(start, 1);
}

function getYearName(startYear: number, view: YearView): string {
  return view === 'calendar' ? String(startYear) : `${startYear}/${String(startYear + 1).slice(2)}`;
}

/** The year of the newest gas day against earlier ones, aligned by month and day. */
export function getYearOverYear(history: GasHistory, view: YearView): YearOverYear {
  const from = getYearStart(history.newest.gasDay, view);
  const dates = listDates({ from, to: addDays(addYears(from, 1), -1) });
  const outlook = getGasOutlook(history);
  const listFills = (offset: number): FillYear['fillsPct'] =>
    dates.map((date) => findPastFill(history, date, offset)?.fullPct ?? null);
  const pastYearFills = PAST_YEAR_OFFSETS.map(listFills);
  const fillsByOffset = [listFills(0), ...pastYearFills];

  return {
    history,
    dates,
    years: DRAWN_YEAR_OFFSETS.map((offset) => ({
      name: getYearName(getYear(from) - offset, view),
      fillsPct: fillsByOffset[offset]!,
    })),
    pastRanges: dates.map((_, index) =>
      getFillRange(
        pastYearFills.map((fills) => fills[index] ?? null).filter((fill) => fill !== null),
      ),
    ),
    outlookRanges: dates.map((date) => outlook && getOutlookRange(history, outlook, date)),
  };
}
