// Central European time, in which market days and gas days are defined.
import { addDays } from './calendar';
import { HOUR_MS, MINUTE_MS } from './durations';
import { moment } from './zonedMoment';

export const MARKET_TIME_ZONE = 'Europe/Brussels';

const GAS_DAY_START_HOUR = 6;

/** The start is included and the end excluded. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

// The zone's offsets are used directly, because building a moment per call is far slower.
function getMarketZone(): moment.MomentZone {
  return moment.tz.zone(MARKET_TIME_ZONE)!;
}

/** A date whose UTC fields read the Central European wall clock at the instant. */
function toWallClock(instantMs: number): Date {
  return new Date(instantMs - getMarketZone().utcOffset(instantMs) * MINUTE_MS);
}

/** The instant at which the Central European wall clock reads `hour` on `date`. */
export function getMarketInstant(date: string, hour: number): number {
  const wallClockMs = Date.parse(date) + hour * HOUR_MS;
  return wallClockMs + getMarketZone().parse(wallClockMs) * MINUTE_MS;
}

export function getMarketDate(instantMs: number): string {
  return toWallClock(instantMs).toISOString().slice(0, 10);
}

export function getMarketHour(instantMs: number): number {
  return toWallClock(instantMs).getUTCHours();
}

export function getMarketDayStart(date: string): number {
  return getMarketInstant(date, 0);
}

/** 23, 24 or 25 hours long. */
export function getMarketDaySpan(date: string): TimeSpan {
  return { startMs: getMarketDayStart(date), endMs: getMarketDayStart(addDays(date, 1)) };
}

export function countMinutes({ startMs, endMs }: TimeSpan): number {
  return (endMs - startMs) / MINUTE_MS;
}

export function getGasDayStart(gasDay: string): number {
  return getMarketInstant(gasDay, GAS_DAY_START_HOUR);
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
