import { t } from '@lingui/core/macro';
import { hasPeriodGaps, type PeriodMean } from '../../../domain/history/periodMean';
import type { PricePoint } from '../../../domain/prices/PricePoint';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import type { DateRange } from '../../../domain/time/calendar';
import type { DeviceTime } from '../../../domain/time/DeviceTime';
import { getMarketDate } from '../../../domain/time/marketTime';
import { getRelativeDay } from '../../../domain/time/relativeDay';
import { formatRange, isYearNeeded } from '../../i18n/dateFormatter';
import type { Formatter } from '../../i18n/Formatter';
import { appendCoveredTime } from '../Common/coveredTime';

/** "so far, to 6 Jan", for a month that has not ended. */
export function formatRunningMonthNote(lastDate: string, { formatDate }: Formatter): string {
  const date = formatDate(lastDate);
  return t({ message: `so far, to ${date}`, comment: 'Tag on a figure whose month has not ended' });
}

/** The period's dates, with the time that it covers if it has gaps. */
export function formatCoveredPeriod(period: PeriodMean<unknown>, formatter: Formatter): string {
  return appendCoveredTime(formatter.formatDateRange(period.dates), period, formatter);
}

export function listGapQualifiers(period: PeriodMean<unknown> | null): Qualifier[] {
  return period && hasPeriodGaps(period) ? ['partial'] : [];
}

export function getNoDayDataMessage(): string {
  return t`We have no data for this day. Choose another.`;
}

/** "29 Dec" or "9 Dec to 7 Jan", with the years once the first date needs one. */
export function formatRecentDates(
  { from, to }: DateRange,
  nowMs: number,
  { formatDate }: Formatter,
): string {
  const style = isYearNeeded(Date.parse(from), nowMs) ? 'shortDate' : 'shortDay';
  return from === to
    ? formatDate(from, style)
    : formatRange(formatDate(from, style), formatDate(to, style));
}

export function getLatestTitle(): string {
  return t({ message: 'Latest', comment: 'The newest day with data; keep it short' });
}

/** Names the days of the day-ahead chart, whose prices are `points`. */
export function formatDayAheadTitle(points: readonly PricePoint[], time: DeviceTime): string {
  const lastPoint = points.findLast(({ eurPerMWh }) => eurPerMWh !== null);
  const lastDay = lastPoint && getRelativeDay(getMarketDate(Date.parse(lastPoint.start)), time);
  if (lastDay === 'tomorrow') return t`Today and tomorrow`;
  return lastDay === 'today' ? t`Today` : getLatestTitle();
}
