import { t } from '@lingui/core/macro';
import { countDaysBetween, getYear, type DateRange } from '../../domain/time/calendar';
import { DAY_MS } from '../../domain/time/durations';
import { createWallClockFormat, type DateStyle } from './dateStyles';

const YEARLESS_DATE_MAX_AGE_MS = 180 * DAY_MS;

/** Formats calendar labels such as `2027-01-05`, which never shift with the time zone. */
export interface DateFormatter {
  /** "5 Jan" by default. */
  formatDate(date: string, style?: DateStyle): string;
  /** "5 Jan", with the year once the date is too old to be clear without it. */
  formatRecentDate(date: string, nowMs: number): string;
  /** "5 January 2027". */
  formatFullDate(date: string): string;
  /** "9 December 2026 to 7 January 2027", or one date. */
  formatDateRange(range: DateRange): string;
  /** "Yesterday", "Today", "Tomorrow" or "Tue 5 Jan". */
  formatRelativeDate(date: string, today: string): string;
  /** "July 2026" for `2026-07`. */
  formatMonth(month: string): string;
  /** "Second half of 2025" for `2025-S2`. */
  formatHalfYear(halfYear: string): string;
}

export function isYearNeeded(instantMs: number, nowMs: number): boolean {
  return Math.abs(nowMs - instantMs) > YEARLESS_DATE_MAX_AGE_MS;
}

export function formatRange(start: string, end: string): string {
  return t({
    message: `${start} to ${end}`,
    comment: 'A period between two dates or times. Use a dash if a word would need a declension',
  });
}

export function createDateFormatter(locale: string): DateFormatter {
  const formatWallClock = createWallClockFormat(locale);

  function formatDate(date: string, style: DateStyle = 'shortDay'): string {
    return formatWallClock(Date.parse(date), style);
  }

  return {
    formatDate,
    formatRecentDate: (date, nowMs) =>
      formatDate(date, isYearNeeded(Date.parse(date), nowMs) ? 'shortDate' : 'shortDay'),
    formatFullDate: (date) => formatDate(date, 'longDate'),
    formatDateRange({ from, to }): string {
      const end = formatDate(to, 'longDate');
      if (from === to) return end;
      const year = String(getYear(to));
      if (!from.startsWith(year)) return formatRange(formatDate(from, 'longDate'), end);
      // The shared year is written once: Hungarian, Latvian and Lithuanian put it first.
      return end.startsWith(year)
        ? formatRange(formatDate(from, 'longDate'), formatDate(to, 'longDay'))
        : formatRange(formatDate(from, 'longDay'), end);
    },
    formatRelativeDate(date, today): string {
      const relativeNames = [t`Yesterday`, t`Today`, t`Tomorrow`];
      return relativeNames[countDaysBetween(today, date) + 1] ?? formatDate(date, 'weekdayDay');
    },
    formatMonth: (month) => formatDate(`${month}-01`, 'longMonthYear'),
    formatHalfYear(halfYear): string {
      const year = halfYear.slice(0, 4);
      return halfYear.endsWith('S1') ? t`First half of ${year}` : t`Second half of ${year}`;
    },
  };
}
