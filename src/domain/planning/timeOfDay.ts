import { z } from 'zod';
import { DAY_MS, floorInstant, MINUTE_MS } from '../time/durations';
import { moment } from '../time/zonedMoment';

export const DAY_MINUTES = DAY_MS / MINUTE_MS;

/** Minutes after midnight on a wall clock. */
export const minuteOfDaySchema = z.int().min(0).lt(DAY_MINUTES);

/** A date whose UTC fields read the wall clock of `timeZone` at the instant. */
export function getWallClock(instantMs: number, timeZone: string): Date {
  return new Date(instantMs - moment.tz.zone(timeZone)!.utcOffset(instantMs) * MINUTE_MS);
}

/** The first instant after `afterMs` at which the wall clock reads `minuteOfDay`. */
export function getNextOccurrence(minuteOfDay: number, afterMs: number, timeZone: string): number {
  const zone = moment.tz.zone(timeZone)!;
  const toInstant = (wallClockMs: number): number =>
    wallClockMs + zone.parse(wallClockMs) * MINUTE_MS;
  const midnightMs = floorInstant(getWallClock(afterMs, timeZone).getTime(), DAY_MS);
  const sameDayMs = midnightMs + minuteOfDay * MINUTE_MS;
  return toInstant(toInstant(sameDayMs) > afterMs ? sameDayMs : sameDayMs + DAY_MS);
}
