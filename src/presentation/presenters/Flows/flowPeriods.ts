import { t } from '@lingui/core/macro';
import type { FlowDay } from '../../../domain/flows/flowDay';
import { getZonedDate } from '../../../domain/time/DeviceTime';
import { getMarketDayStart } from '../../../domain/time/marketTime';
import { isYearNeeded } from '../../i18n/dateFormatter';
import type { Formatter } from '../../i18n/Formatter';
import { formatGasDay } from '../Gas/gasLabels';

/** "Daily average, Wed 6 Jan", "Average until 14:00, Thu 7 Jan" or "Gas day Tue 5 Jan". */
export function formatFlowPeriod(day: FlowDay, nowMs: number, formatter: Formatter): string {
  const { kind, isRunning, untilMs } = day;
  const hasYear = isYearNeeded(Date.parse(day.date), nowMs);
  const date = formatter.formatDate(day.date, hasYear ? 'weekdayDate' : 'weekdayDay');
  if (kind === 'gas') return isRunning ? t`Gas day ${date} so far` : formatGasDay(date);
  if (untilMs === null) return isRunning ? t`Average so far, ${date}` : t`Daily average, ${date}`;

  // East of Central Europe, the last hours of the day fall on the device's next date.
  const isSameDate = getZonedDate(untilMs, formatter.timeZone) === day.date;
  const time = formatter.formatInstant(untilMs, isSameDate ? 'time' : 'weekdayTime');
  return t`Average until ${time}, ${date}`;
}

/** "5 January 2027", "7 January 2027, 00:00–14:00 CET" or "Gas day 5 January 2027". */
export function formatFullFlowPeriod(day: FlowDay, formatter: Formatter): string {
  if (day.untilMs !== null) {
    return formatter.formatPeriod({ startMs: getMarketDayStart(day.date), endMs: day.untilMs });
  }
  const date = formatter.formatFullDate(day.date);
  return day.kind === 'gas' ? formatGasDay(date) : date;
}
