// Central European time, in which market days and gas days are defined.
import { addDays } from './calendar';
import { MINUTE_MS } from './durations';
import { moment } from './zonedMoment';

export const MARKET_TIME_ZONE = 'Europe/Brussels';

const GAS_DAY_START_HOUR = 6;

/** The start is included and the end excluded. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export function getMarketDate(instantMs: number): string {
  return moment.tz(instantMs, MARKET_TIME_ZONE).format('YYYY-MM-DD');
}

export function getMarketHour(instantMs: number): number {
  return moment.tz(instantMs, MARKET_TIME_ZONE).hour();
}

export function getMarketDayStart(date: string): number {
  return moment.tz(date, MARKET_TIME_ZONE).valueOf();
}

/** 23, 24 or 25 hours long. */
export function getMarketDaySpan(date: string): TimeSpan {
  return { startMs: getMarketDayStart(date), endMs: getMarketDayStart(addDays(date, 1)) };
}

export function countMinutes({ startMs, endMs }: TimeSpan): number {
  return (endMs - startMs) / MINUTE_MS;
}

export function getGasDayStart(gasDay: string): number {
  return moment.tz(gasDay, MARKET_TIME_ZONE).hour(GAS_DAY_START_HOUR).valueOf();
}

/** The label of the gas day that is running at the instant. */
export function getGasDay(instantMs: number): string {
  const date = getMarketDate(instantMs);
  return instantMs < getGasDayStart(date) ? addDays(date, -1) : date;
}

/** The same wall-clock time a day earlier, or null if the spring clock change skipped it. */
export function getSameTimeYesterday(instantMs: number): number | null {
  const today = moment.tz(instantMs, MARKET_TIME_ZONE);
  const yesterday = today.clone().subtract(1, 'day');
  return yesterday.hour() === today.hour() ? yesterday.valueOf() : null;
}
