// Central European time, in which market days and gas days are defined.
import { addDays, getUtcDate } from './calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import { moment } from './zonedMoment';

export const MARKET_TIME_ZONE = 'Europe/Brussels';

const GAS_DAY_START_HOUR = 6;

/** The start is included and the end excluded. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

/** That of summer time. */
const MAX_OFFSET_MS = 2 * HOUR_MS;

/** The time between the two clock changes around the instant that was last looked up. */
let knownPeriod = { startMs: 0, endMs: 0, offsetMs: 0 };

/** How far the wall clock is ahead of UTC. A lookup is slow, so the rows of a series share one. */
function getOffsetMs(instantMs: number): number {
  if (instantMs >= knownPeriod.startMs && instantMs < knownPeriod.endMs)
    return knownPeriod.offsetMs;
  const { untils, offsets } = moment.tz.zone(MARKET_TIME_ZONE)!;
  const index = untils.findIndex((untilMs) => instantMs < untilMs);
  const offsetMs = -offsets[index]! * MINUTE_MS;
  // The first and last periods are open-ended only until the server loads more zone data.
  if (index > 0 && index < untils.length - 1) {
    knownPeriod = { startMs: untils[index - 1]!, endMs: untils[index]!, offsetMs };
  }
  return offsetMs;
}

/** A skipped time moves forward, and a repeated one is its first occurrence. */
function toInstant(wallClockMs: number): number {
  return wallClockMs - getOffsetMs(wallClockMs - MAX_OFFSET_MS);
}

/** The instant at which the Central European wall clock reads `hour` on `date`. */
export function getMarketInstant(date: string, hour: number): number {
  return toInstant(Date.parse(date) + hour * HOUR_MS);
}

export function getMarketDate(instantMs: number): string {
  return getUtcDate(instantMs + getOffsetMs(instantMs));
}

export function getMarketHour(instantMs: number): number {
  return new Date(instantMs + getOffsetMs(instantMs)).getUTCHours();
}

export function isMarketDayStart(instantMs: number): boolean {
  return (instantMs + getOffsetMs(instantMs)) % DAY_MS === 0;
}

export function getMarketDayStart(date: string): number {
  return getMarketInstant(date, 0);
}

/** 23, 24 or 25 hours long. */
export function getMarketDaySpan(date: string): TimeSpan {
  const midnightMs = Date.parse(date);
  return { startMs: toInstant(midnightMs), endMs: toInstant(midnightMs + DAY_MS) };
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
