// The time that a chart of generation, or its mean, covers.
import { t } from '@lingui/core/macro';
import type { GenerationHistory } from '../../../domain/generation/generationHistory';
import type { DateRange } from '../../../domain/time/calendar';
import { countMinutes, getMarketDate, type TimeSpan } from '../../../domain/time/marketTime';
import { getMarketDates, getMarketRangeSpan } from '../../../domain/time/months';
import { formatRange, isYearNeeded } from '../../i18n/dateFormatter';
import type { Formatter } from '../../i18n/Formatter';
import { joinParts } from '../../i18n/joinParts';
import { appendCoveredTime, type CoveredTime } from '../Common/coveredTime';
import { formatRecentDates, formatRunningMonthNote } from '../History/periodNotes';
import { formatSlotCoverage } from './coverage';

function getHistorySpan({ mean, reportedUntilMs }: GenerationHistory): TimeSpan {
  return { startMs: mean.startMs, endMs: reportedUntilMs };
}

/** Null unless the history starts and ends at Central European midnight. */
function getWholeDates(history: GenerationHistory): DateRange | null {
  const span = getHistorySpan(history);
  const dates = getMarketDates(span);
  return countMinutes(getMarketRangeSpan(dates)) === countMinutes(span) ? dates : null;
}

export function getHistoryTime(history: GenerationHistory): CoveredTime {
  return {
    coveredMinutes: history.mean.minutes,
    totalMinutes: countMinutes(getHistorySpan(history)),
  };
}

export function formatHistoryPeriod(history: GenerationHistory, formatter: Formatter): string {
  const dates = getWholeDates(history);
  return dates ? formatter.formatDateRange(dates) : formatter.formatPeriod(getHistorySpan(history));
}

export function formatCoveredHistoryPeriod(
  history: GenerationHistory,
  formatter: Formatter,
): string {
  return appendCoveredTime(
    formatHistoryPeriod(history, formatter),
    getHistoryTime(history),
    formatter,
  );
}

/** "Average, 8 Dec 15:00 to 14:30", for the footer of a mean. */
export function formatMeanNote(
  history: GenerationHistory,
  nowMs: number,
  formatter: Formatter,
): string {
  const { startMs, endMs } = getHistorySpan(history);
  const dates = getWholeDates(history);
  const style = isYearNeeded(startMs, nowMs) ? 'shortDateTime' : 'shortDayTime';
  const span = dates
    ? formatRecentDates(dates, nowMs, formatter)
    : formatRange(formatter.formatInstant(startMs, style), formatter.formatInstant(endMs, style));
  const period = appendCoveredTime(span, getHistoryTime(history), formatter);
  return t({ message: `Average, ${period}`, comment: '{period} is like 8 Dec to 7 Jan' });
}

/** As `formatSlotCoverage`, for the slot at `index`, which can be a month. */
export function formatHistoryCoverage(
  { step, slots, cutOffMs }: GenerationHistory,
  index: number,
  formatter: Formatter,
): string | null {
  const slot = slots.at(index)!;
  if (step !== 'month' || slot.qualifier !== 'running')
    return formatSlotCoverage(slot, cutOffMs, formatter);
  const time = { coveredMinutes: slot.mean!.minutes, totalMinutes: countMinutes(slot) };
  return appendCoveredTime(
    formatRunningMonthNote(getMarketDates(slot).to, formatter),
    time,
    formatter,
  );
}

/** The step of the chart, and where it ends. */
export function formatHistoryFooter(
  history: GenerationHistory,
  nowMs: number,
  formatter: Formatter,
): string {
  const { step, slots, reportedUntilMs } = history;
  const lastSlot = slots.at(-1)!;
  if (step === 'month' || step === 'day') {
    const date = formatter.formatRecentDate(getMarketDate(lastSlot.startMs), nowMs);
    return joinParts(
      step === 'month' ? t`Monthly averages` : t`Daily averages to ${date}`,
      formatHistoryCoverage(history, -1, formatter),
    );
  }
  const time = formatter.formatRecentInstant(
    step === 'hour' ? reportedUntilMs : lastSlot.startMs,
    nowMs,
  );
  if (step === 'interval') return t({ message: `To ${time}`, comment: 'Where a chart ends' });
  const dates = getWholeDates(history);
  return dates
    ? joinParts(t`Hourly averages`, formatRecentDates(dates, nowMs, formatter))
    : t`Hourly averages to ${time}`;
}

export function getNoPeriodGenerationMessage(): string {
  return t`No generation is reported for this period.`;
}
