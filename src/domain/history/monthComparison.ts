import { addMonths, addYears, getMonth, type DateRange } from '../time/calendar';
import { isPartialDay } from '../time/dayCoverage';
import { getMarketDate } from '../time/marketTime';
import { getMonthDates, YEAR_MONTH_COUNT } from '../time/months';
import { getPeriodMean, type PeriodMean, type RollUp, type TimedMean } from './periodMean';

export interface MonthComparison<Mean> {
  month: string;
  isRunning: boolean;
  current: PeriodMean<Mean>;
  yearAgo: PeriodMean<Mean> | null;
}

export function getYearAgoMonth(month: string): string {
  return addMonths(month, -YEAR_MONTH_COUNT);
}

/** An ended month against the same month a year before. Null if `month` has no data. */
export function compareMonth<Mean extends TimedMean>(
  means: readonly Mean[],
  month: string,
  rollUp: RollUp<Mean>,
): MonthComparison<Mean> | null {
  const current = getPeriodMean(means, getMonthDates(month), rollUp);
  const yearAgo = getPeriodMean(means, getMonthDates(getYearAgoMonth(month)), rollUp);
  return current && { month, isRunning: false, current, yearAgo };
}

/**
 * A running month, up to its newest whole day within `dates`, against the same days a year before.
 * `days` run oldest first. Null if the month has no whole day.
 */
export function compareRunningMonth<Mean extends TimedMean>(
  days: readonly Mean[],
  { from, to: lastDate }: DateRange,
  rollUp: RollUp<Mean>,
): MonthComparison<Mean> | null {
  const newestDay = days.findLast(({ startMs, minutes }) => {
    const date = getMarketDate(startMs);
    return date >= from && date <= lastDate && !isPartialDay(date, minutes);
  });
  if (!newestDay) return null;
  const to = getMarketDate(newestDay.startMs);
  return {
    month: getMonth(from),
    isRunning: true,
    current: getPeriodMean(days, { from, to }, rollUp)!,
    yearAgo: getPeriodMean(days, { from: addYears(from, -1), to: addYears(to, -1) }, rollUp),
  };
}
