import { addDays, addMonths, getMonth, getYear, type DateRange } from './calendar';
import { getMarketDate, getMarketDayStart, type TimeSpan } from './marketTime';
import type { MarketDay } from './slots';

export const YEAR_MONTH_COUNT = 12;
const FIVE_YEAR_MONTH_COUNT = 5 * YEAR_MONTH_COUNT;

/** From the start of the first Central European day to the end of the last. */
export function getMarketRangeSpan({ from, to }: DateRange): TimeSpan {
  return { startMs: getMarketDayStart(from), endMs: getMarketDayStart(addDays(to, 1)) };
}

/** The Central European days that `span` touches. */
export function getMarketDates({ startMs, endMs }: TimeSpan): DateRange {
  return { from: getMarketDate(startMs), to: getMarketDate(endMs - 1) };
}

export function getMonthDates(month: string): DateRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** The `monthCount` months that end with `lastMonth`, oldest first. */
export function listMonths(lastMonth: string, monthCount: number): string[] {
  return Array.from({ length: monthCount }, (_, index) =>
    addMonths(lastMonth, index + 1 - monthCount),
  );
}

/** From 1 January to `lastDate`. */
export function getYearToDate(lastDate: string): DateRange {
  return { from: `${getYear(lastDate)}-01-01`, to: lastDate };
}

/** The days of the 60 months up to `lastDate`. */
export function getFiveYearDates(lastDate: string): DateRange {
  return { from: `${addMonths(getMonth(lastDate), 1 - FIVE_YEAR_MONTH_COUNT)}-01`, to: lastDate };
}

/** One slot for each of 60 months, dated on its first day. The last slot ends with `lastDate`. */
export function listFiveYearSlots(lastDate: string): MarketDay[] {
  return listMonths(getMonth(lastDate), FIVE_YEAR_MONTH_COUNT).map((month) => {
    const { from, to } = getMonthDates(month);
    return { date: from, ...getMarketRangeSpan({ from, to: to < lastDate ? to : lastDate }) };
  });
}

/** Whether a month's slot ends before the month does. */
export function isMonthRunning({ endMs }: TimeSpan): boolean {
  return !getMarketDate(endMs).endsWith('-01');
}
