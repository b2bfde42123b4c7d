import { countDaysBetween } from '../time/calendar';
import type { DeviceTime } from '../time/DeviceTime';
import { DAY_MS } from '../time/durations';
import type { TimeSpan } from '../time/marketTime';
import { moment } from '../time/zonedMoment';

const YEARLESS_DATE_MAX_AGE_MS = 180 * DAY_MS;

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Formats an instant in `timeZone` with a moment pattern. */
export function formatInstant(instantMs: number, timeZone: string, pattern = 'HH:mm'): string {
  return moment.tz(instantMs, timeZone).format(pattern);
}

/** "14:00–15:00". */
export function formatSpan({ startMs, endMs }: TimeSpan, timeZone: string): string {
  const start = moment.tz(startMs, timeZone);
  const end = moment.tz(endMs, timeZone);
  // Across a clock change the bare times would misstate the length, as in "02:00–02:00".
  const pattern = start.utcOffset() === end.utcOffset() ? 'HH:mm' : 'HH:mm z';
  return `${start.format(pattern)}–${end.format(pattern)}`;
}

function countDaysFromToday(instantMs: number, { nowMs, timeZone }: DeviceTime): number {
  return countDaysBetween(
    formatInstant(nowMs, timeZone, 'YYYY-MM-DD'),
    formatInstant(instantMs, timeZone, 'YYYY-MM-DD'),
  );
}

function getDayPattern(instantMs: number, nowMs: number): string {
  return Math.abs(nowMs - instantMs) > YEARLESS_DATE_MAX_AGE_MS ? 'D MMM YYYY' : 'D MMM';
}

/** "14:32" today, and "5 Jan 14:32" on any other day. */
export function formatRecentInstant(instantMs: number, time: DeviceTime): string {
  const isToday = countDaysFromToday(instantMs, time) === 0;
  return formatInstant(
    instantMs,
    time.timeZone,
    isToday ? 'HH:mm' : `${getDayPattern(instantMs, time.nowMs)} HH:mm`,
  );
}

/** "Yesterday", "Today", "Tomorrow" or "Tue 5 Jan". */
export function formatRelativeDay(instantMs: number, time: DeviceTime): string {
  const relativeName = RELATIVE_DAY_NAMES.get(countDaysFromToday(instantMs, time));
  return relativeName ?? formatInstant(instantMs, time.timeZone, 'ddd D MMM');
}

/** "8 January 2027, 14:15 CET": an instant that can be quoted on its own. */
export function formatFullInstant(instantMs: number, timeZone: string): string {
  return formatInstant(instantMs, timeZone, 'D MMMM YYYY, HH:mm z');
}

/** "8 January 2027, 14:00–15:00 CET": a span that can be quoted on its own. */
export function formatFullSpan({ startMs, endMs }: TimeSpan, timeZone: string): string {
  const start = moment.tz(startMs, timeZone);
  const end = moment.tz(endMs, timeZone);
  const startZone = start.utcOffset() === end.utcOffset() ? '' : ' z';
  return `${start.format(`D MMMM YYYY, HH:mm${startZone}`)}–${end.format('HH:mm z')}`;
}

/** Formats a `YYYY-MM-DD` label with a moment pattern. Labels never shift with the time zone. */
export function formatDate(date: string, pattern = 'D MMM'): string {
  return moment.utc(Date.parse(date)).format(pattern);
}

/** "5 Jan", with the year once the label is too old to be clear without it. */
export function formatRecentDate(date: string, { nowMs }: DeviceTime): string {
  return formatDate(date, getDayPattern(Date.parse(date), nowMs));
}

/** "5 January 2027". */
export function formatFullDate(date: string): string {
  return formatDate(date, 'D MMMM YYYY');
}

/** "July 2026" for `2026-07`. */
export function formatMonth(month: string): string {
  return formatDate(`${month}-01`, 'MMMM YYYY');
}

/** "second half of 2025" for `2025-S2`. */
export function formatHalfYear(halfYear: string): string {
  return `${halfYear.endsWith('S1') ? 'first' : 'second'} half of ${halfYear.slice(0, 4)}`;
}
