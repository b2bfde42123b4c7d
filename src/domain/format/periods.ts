import { countDaysBetween, getYear, type DateRange } from '../time/calendar';
import type { TimeSpan } from '../time/marketTime';
import {
  formatDate,
  formatFullDate,
  formatFullInstant,
  formatFullSpan,
  formatInstant,
} from './times';

/** "9 December 2026 to 7 January 2027", or one date. */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatFullDate(to);
  const firstPattern = getYear(from) === getYear(to) ? 'D MMMM' : 'D MMMM YYYY';
  return `${formatDate(from, firstPattern)} to ${formatFullDate(to)}`;
}

/** As `formatFullSpan`, with both dates where the span runs past midnight. */
export function formatPeriod(span: TimeSpan, timeZone: string): string {
  const getDate = (instantMs: number): string => formatInstant(instantMs, timeZone, 'YYYY-MM-DD');
  return getDate(span.startMs) === getDate(span.endMs - 1)
    ? formatFullSpan(span, timeZone)
    : `${formatFullInstant(span.startMs, timeZone)} to ${formatFullInstant(span.endMs, timeZone)}`;
}

/** "yesterday", "today", "tomorrow" or "on Tue 5 Jan". */
export function formatDayPhrase(date: string, today: string): string {
  const relativeName = ['yesterday', 'today', 'tomorrow'][countDaysBetween(today, date) + 1];
  return relativeName ?? `on ${formatDate(date, 'ddd D MMM')}`;
}
