import { getZonedDate } from '../../domain/time/DeviceTime';
import { MINUTE_MS } from '../../domain/time/durations';
import type { TimeSpan } from '../../domain/time/marketTime';
import { moment } from '../../domain/time/zonedMoment';
import { formatRange, isYearNeeded, type DateFormatter } from './dateFormatter';
import { createWallClockFormat, type DateStyle } from './dateStyles';
import { getZoneAbbreviation } from './zoneAbbreviations';

/** Formats instants in the device's time zone. */
export interface TimeFormatter {
  /** "14:32" by default. */
  formatInstant(instantMs: number, style?: DateStyle): string;
  /** "07:30", for minutes after midnight. */
  formatTimeOfDay(minuteOfDay: number): string;
  /** "14:00–15:00". */
  formatSpan(span: TimeSpan): string;
  /** "14:32" today, and "5 Jan 14:32" on any other day. */
  formatRecentInstant(instantMs: number, nowMs: number): string;
  /** "Yesterday", "Today", "Tomorrow" or "Tue 5 Jan". */
  formatRelativeDay(instantMs: number, nowMs: number): string;
  /** "8 January 2027, 14:15 CET": an instant that can be quoted on its own. */
  formatFullInstant(instantMs: number): string;
  /** "8 January 2027, 14:00–15:00 CET": a span that can be quoted on its own. */
  formatFullSpan(span: TimeSpan): string;
  /** As `formatFullSpan`, with both dates where the span runs past midnight. */
  formatPeriod(span: TimeSpan): string;
}

export function createTimeFormatter(
  locale: string,
  timeZone: string,
  dateFormatter: DateFormatter,
): TimeFormatter {
  const formatWallClock = createWallClockFormat(locale);
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new Error(`Unknown timeZone: ${timeZone}`);
  const getOffsetMs = (instantMs: number): number => -zone.utcOffset(instantMs) * MINUTE_MS;
  const getDate = (instantMs: number): string => getZonedDate(instantMs, timeZone);

  function hasClockChange({ startMs, endMs }: TimeSpan): boolean {
    return getOffsetMs(startMs) !== getOffsetMs(endMs);
  }

  function formatInstant(instantMs: number, style: DateStyle = 'time'): string {
    return formatWallClock(instantMs + getOffsetMs(instantMs), style);
  }

  function formatZonedTime(instantMs: number): string {
    return `${formatInstant(instantMs)} ${getZoneAbbreviation(instantMs, timeZone)}`;
  }

  function formatFullInstant(instantMs: number): string {
    return `${formatInstant(instantMs, 'longDate')}, ${formatZonedTime(instantMs)}`;
  }

  function formatFullSpan(span: TimeSpan): string {
    const start = (hasClockChange(span) ? formatZonedTime : formatInstant)(span.startMs);
    return `${formatInstant(span.startMs, 'longDate')}, ${start}–${formatZonedTime(span.endMs)}`;
  }

  return {
    formatInstant,
    formatFullInstant,
    formatFullSpan,
    formatTimeOfDay: (minuteOfDay) => formatWallClock(minuteOfDay * MINUTE_MS, 'time'),
    formatSpan(span): string {
      // Across a clock change the bare times would misstate the length, as in "02:00–02:00".
      const formatTime = hasClockChange(span) ? formatZonedTime : formatInstant;
      return `${formatTime(span.startMs)}–${formatTime(span.endMs)}`;
    },
    formatRecentInstant(instantMs, nowMs): string {
      if (getDate(instantMs) === getDate(nowMs)) return formatInstant(instantMs);
      const style = isYearNeeded(instantMs, nowMs) ? 'shortDateTime' : 'shortDayTime';
      return formatInstant(instantMs, style);
    },
    formatRelativeDay: (instantMs, nowMs) =>
      dateFormatter.formatRelativeDate(getDate(instantMs), getDate(nowMs)),
    formatPeriod: (span) =>
      getDate(span.startMs) === getDate(span.endMs - 1)
        ? formatFullSpan(span)
        : formatRange(formatFullInstant(span.startMs), formatFullInstant(span.endMs)),
  };
}
