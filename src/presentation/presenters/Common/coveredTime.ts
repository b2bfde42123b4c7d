import { t } from '@lingui/core/macro';
// How much time a figure covers, where that is less than its period.
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { joinParts } from '../../i18n/joinParts';
import type { NumberFormatter } from '../../i18n/numberFormatter';
import { getQualifierLabel } from './qualifiers';
import { getZonedDate } from '../../../domain/time/DeviceTime';
import type { Formatter } from '../../i18n/Formatter';

export interface CoveredTime {
  coveredMinutes: number;
  totalMinutes: number;
}

export function convertToHours(minutes: number): number {
  return (minutes * MINUTE_MS) / HOUR_MS;
}

/** "48" or "23.75". */
export function formatHourCount(minutes: number, { formatNumber }: NumberFormatter): string {
  const hourCount = convertToHours(minutes);
  return formatNumber(hourCount, Number.isInteger(hourCount) ? 0 : 2);
}

/** "20 of 24 h". */
export function formatCoveredTime(time: CoveredTime, formatter: NumberFormatter): string {
  const coveredHours = formatHourCount(time.coveredMinutes, formatter);
  const totalHours = formatHourCount(time.totalMinutes, formatter);
  return t({
    message: `${coveredHours} of ${totalHours} h`,
    comment: 'The hours of a period that have data. Keep it short',
  });
}

/** "partial · 20 of 24 h". */
export function formatPartialNote(time: CoveredTime, formatter: NumberFormatter): string {
  return joinParts(getQualifierLabel('partial'), formatCoveredTime(time, formatter));
}

/** "so far, until 14:00", for the day `date`. A cut-off on another local date gives that date too. */
export function formatRunningNote(untilMs: number, date: string, formatter: Formatter): string {
  const isSameDate = getZonedDate(untilMs, formatter.timeZone) === date;
  const time = formatter.formatInstant(untilMs, isSameDate ? 'time' : 'shortDayTime');
  return t({
    message: `so far, until ${time}`,
    comment: 'Tag on a figure whose day has not ended',
  });
}

/** "7 January 2027 (20 of 24 h)", or `period` alone if it has no gap. */
export function appendCoveredTime(
  period: string,
  time: CoveredTime,
  formatter: NumberFormatter,
): string {
  if (time.coveredMinutes >= time.totalMinutes) return period;
  return `${period} (${formatCoveredTime(time, formatter)})`;
}
