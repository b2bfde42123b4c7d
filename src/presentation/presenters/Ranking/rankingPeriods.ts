import { t } from '@lingui/core/macro';
import { getHourSpan } from '../../../domain/prices/prices';
import {
  isFuelWeekDelayed,
  isGasDayDelayed,
  isGenerationDelayed,
} from '../../../domain/sources/delay';
import { addDays } from '../../../domain/time/calendar';
import { getMarketDate } from '../../../domain/time/marketTime';
import type { Formatter } from '../../i18n/Formatter';
import { formatWeek } from '../Fuel/fuelLabels';
import { formatGasDay } from '../Gas/gasLabels';

/** How the `period` of an overview figure reads. */
export interface PeriodKind {
  /** For a caption: "Gas day 5 Jan". */
  formatCaption(period: string, nowMs: number, formatter: Formatter): string;
  /** Beside a state whose period is not the ranking's: "on 3 Jan". */
  formatNote(period: string, nowMs: number, formatter: Formatter): string;
  /** Readable on any day: "Gas day 5 January 2027". */
  formatFull(period: string, formatter: Formatter): string;
  isDelayed(period: string, nowMs: number): boolean;
}

function formatDateNote(day: string, nowMs: number, formatter: Formatter): string {
  const date = formatter.formatRecentDate(day, nowMs);
  return t({ message: `on ${date}`, comment: 'Beside a figure that is from another day' });
}

/** A Central European day that is normally `dayOffset` days from today. */
export function createMarketDayPeriod(dayOffset: number): PeriodKind {
  return {
    formatCaption(day, nowMs, formatter) {
      const date = formatter.formatRecentDate(day, nowMs);
      return t({ message: `All of ${date}`, comment: 'The figure covers this whole day' });
    },
    formatNote: formatDateNote,
    formatFull: (day, formatter) => formatter.formatFullDate(day),
    isDelayed: (day, nowMs) => day < addDays(getMarketDate(nowMs), dayOffset),
  };
}

export const HOUR_PERIOD: PeriodKind = {
  formatCaption(start, nowMs, formatter) {
    const hour = getHourSpan(Date.parse(start));
    return `${formatter.formatRelativeDay(hour.startMs, nowMs)} ${formatter.formatSpan(hour)}`;
  },
  formatNote(start, nowMs, formatter) {
    const time = formatter.formatRecentInstant(Date.parse(start), nowMs);
    return t({ message: `at ${time}`, comment: 'Beside a figure that is from another hour' });
  },
  formatFull: (start, formatter) => formatter.formatFullSpan(getHourSpan(Date.parse(start))),
  isDelayed: (start, nowMs) => isGenerationDelayed(Date.parse(start), nowMs),
};

export const GAS_DAY_PERIOD: PeriodKind = {
  formatCaption: (gasDay, nowMs, formatter) =>
    formatGasDay(formatter.formatRecentDate(gasDay, nowMs)),
  formatNote: formatDateNote,
  formatFull: (gasDay, formatter) => formatGasDay(formatter.formatFullDate(gasDay)),
  isDelayed: isGasDayDelayed,
};

export const WEEK_PERIOD: PeriodKind = {
  formatCaption: (weekDate, nowMs, formatter) =>
    formatWeek(formatter.formatRecentDate(weekDate, nowMs)),
  formatNote: formatDateNote,
  formatFull: (weekDate, formatter) => formatWeek(formatter.formatFullDate(weekDate)),
  isDelayed: isFuelWeekDelayed,
};
