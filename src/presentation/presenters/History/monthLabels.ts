import { t } from '@lingui/core/macro';
import { getYearAgoMonth, type MonthComparison } from '../../../domain/history/monthComparison';
import { hasPeriodGaps, type PeriodMean } from '../../../domain/history/periodMean';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import { getMonth } from '../../../domain/time/calendar';
import { getMonthDates } from '../../../domain/time/months';
import type { Formatter } from '../../i18n/Formatter';
import { joinParts } from '../../i18n/joinParts';
import { appendCoveredTime, formatCoveredTime } from '../Common/coveredTime';
import { formatCoveredPeriod, formatRunningMonthNote, listGapQualifiers } from './periodNotes';
import type { SideBySide } from './SideBySide';

export function getMonthComparisonTitle(): string {
  return t({
    message: 'Month against a year before',
    comment: 'Against the same month of the year before',
  });
}

export function getMonthComparisonRule(): string {
  return t`A month is set against the same month a year before. A running month counts its whole days so far, and is set against the same days.`;
}

/** The month itself, and then the year before if that has data. */
export function listComparedPeriods<Mean>({
  current,
  yearAgo,
}: MonthComparison<Mean>): PeriodMean<Mean>[] {
  return yearAgo ? [current, yearAgo] : [current];
}

export function formatMonthTitles(
  { month }: MonthComparison<unknown>,
  { formatDate }: Formatter,
): Omit<SideBySide, 'rows'> {
  return {
    referenceTitle: formatDate(`${getYearAgoMonth(month)}-01`, 'shortMonthYear'),
    valueTitle: formatDate(`${month}-01`, 'shortMonthYear'),
  };
}

/** "July 2026" or "1 January to 6 January 2027", with the covered time if there are gaps. */
export function formatMonthPeriod(period: PeriodMean<unknown>, formatter: Formatter): string {
  const month = getMonth(period.dates.from);
  return period.dates.to === getMonthDates(month).to
    ? appendCoveredTime(formatter.formatMonth(month), period, formatter)
    : formatCoveredPeriod(period, formatter);
}

/** The cut-off of a running month, and the gaps of either month. */
export function formatMonthCoverage(
  comparison: MonthComparison<unknown>,
  formatter: Formatter,
): string {
  const gapNotes = listComparedPeriods(comparison)
    .filter(hasPeriodGaps)
    .map(
      (period) =>
        `${formatter.formatDate(period.dates.from, 'shortMonthYear')}: ${formatCoveredTime(period, formatter)}`,
    );
  const runningNotes = comparison.isRunning
    ? [formatRunningMonthNote(comparison.current.dates.to, formatter), t`against the same days`]
    : [];
  return joinParts(...runningNotes, ...gapNotes);
}

export function listMonthQualifiers(
  { isRunning, current }: MonthComparison<unknown>,
  period: PeriodMean<unknown>,
): Qualifier[] {
  return listGapQualifiers(period).concat(isRunning && period === current ? 'running' : []);
}
