// Arithmetic on calendar labels (`YYYY-MM-DD`, `YYYY-MM`). Labels have no time zone, and they sort
// and compare as strings.
import moment from 'moment';
import { DAY_MS } from './durations';

/** Both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** 29 February maps to 28 February in a common year. */
export function addYears(date: string, yearCount: number): string {
  return moment.utc(Date.parse(date)).add(yearCount, 'years').format('YYYY-MM-DD');
}

export function addMonths(month: string, monthCount: number): string {
  return moment
    .utc(Date.parse(`${month}-01`))
    .add(monthCount, 'months')
    .format('YYYY-MM');
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function listDates({ from, to }: DateRange): string[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function countDaysInMonth(month: string): number {
  return countDaysBetween(`${month}-01`, `${addMonths(month, 1)}-01`);
}
