import {
  formatFullDate,
  formatFullSpan,
  formatRecentDate,
  formatRecentInstant,
  formatRelativeDay,
  formatSpan,
} from '../../../domain/format/times';
import { type DeviceTime } from '../../../domain/time/DeviceTime';
import {
  isFuelWeekDelayed,
  isGasDayDelayed,
  isGenerationDelayed,
} from '../../../domain/sources/delay';
import { getHourSpan } from '../../../domain/prices/prices';
import { addDays } from '../../../domain/time/calendar';
import { getMarketDate } from '../../../domain/time/marketTime';

/** How the `period` of an overview figure reads. */
export interface PeriodKind {
  /** For a caption: "Gas day 5 Jan". */
  formatCaption(period: string, time: DeviceTime): string;
  /** Beside a state whose period is not the ranking's: "on 3 Jan". */
  formatNote(period: string, time: DeviceTime): string;
  /** For a quote: "gas day 5 January 2027". */
  formatFull(period: string, time: DeviceTime): string;
  isDelayed(period: string, nowMs: number): boolean;
}

function formatDateNote(date: string, time: DeviceTime): string {
  return `on ${formatRecentDate(date, time)}`;
}

/** A Central European day that is normally `dayOffset` days from today. */
export function createMarketDayPeriod(dayOffset: number): PeriodKind {
  return {
    formatCaption: (date, time) => `All of ${formatRecentDate(date, time)}`,
    formatNote: formatDateNote,
    formatFull: formatFullDate,
    isDelayed: (date, nowMs) => date < addDays(getMarketDate(nowMs), dayOffset),
  };
}

export const HOUR_PERIOD: PeriodKind = {
  formatCaption(start, time) {
    const hour = getHourSpan(Date.parse(start));
    return `${formatRelativeDay(hour.startMs, time)} ${formatSpan(hour, time.timeZone)}`;
  },
  formatNote: (start, time) => `at ${formatRecentInstant(Date.parse(start), time)}`,
  formatFull: (start, time) => formatFullSpan(getHourSpan(Date.parse(start)), time.timeZone),
  isDelayed: (start, nowMs) => isGenerationDelayed(Date.parse(start), nowMs),
};

export const GAS_DAY_PERIOD: PeriodKind = {
  formatCaption: (gasDay, time) => `Gas day ${formatRecentDate(gasDay, time)}`,
  formatNote: formatDateNote,
  formatFull: (gasDay) => `gas day ${formatFullDate(gasDay)}`,
  isDelayed: isGasDayDelayed,
};

export const WEEK_PERIOD: PeriodKind = {
  formatCaption: (weekDate, time) => `Week of ${formatRecentDate(weekDate, time)}`,
  formatNote: formatDateNote,
  formatFull: (weekDate) => `week of ${formatFullDate(weekDate)}`,
  isDelayed: isFuelWeekDelayed,
};
