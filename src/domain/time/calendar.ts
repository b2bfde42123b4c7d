// Arithmetic on calendar labels (`YYYY-MM-DD`, `YYYY-MM`). Labels have no time zone, and they sort
// and compare as strings.
import moment from 'moment';
import { DAY_MS, floorInstant } from './durations';

/** Both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

const DAY_SUFFIXES = Array.from(
  { length: 31 },
  (_, index) => `-${`${index + 1}`.padStart(2, '0')}`,
);

/** The month of the instant that was last formatted. */
let knownMonth = { startMs: 0, endMs: 0, label: '' };

/** The UTC date of an instant. `toISOString` is slow, so the days of a month share one call. */
export function getUtcDate(instantMs: number): string {
  const isInKnownMonth = instantMs >= knownMonth.startMs && instantMs < knownMonth.endMs;
  if (!isInKnownMonth) {
    const day = new Date(floorInstant(instantMs, DAY_MS));
    const label = day.toISOString().slice(0, -'-DDTHH:mm:ss.sssZ'.length);
    const startMs = day.setUTCDate(1);
    const endMs = day.setUTCMonth(day.getUTCMonth() + 1);
    knownMonth = { startMs, endMs, label };
  }
  return knownMonth.label + DAY_SUFFIXES[Math.floor((instantMs - knownMonth.startMs) / DAY_MS)]!;
}

export function addDays(date: string, dayCount: number): string {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** 29 February maps to 28 February in a common year. */
export function addYears(date: string, yearCount: number): string {
  return moment.utc(Date.parse(date)).add(yearCount, 'years').format('YYYY-MM-DD');
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  return getMonth(getUtcDate(firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount)));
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
