import { randomInt } from 'node:crypto';
import { addDays } from '../../../src/domain/time/calendar';
import { floorInstant, MINUTE_MS } from '../../../src/domain/time/durations';
import {
  getGasDay,
  getGasDayStart,
  getMarketDate,
  getMarketDaySpan,
  type TimeSpan,
} from '../../../src/domain/time/marketTime';

/** Intervals, market days and gas days all start on a quarter hour. */
export const CLOCK_STEP_MS = 15 * MINUTE_MS;

/**
 * When the clock outdates a cached response. `staggered` is a random instant of the next quarter
 * hour. It is for rows that the clock only bounds, never for those that stand for "today" or "now".
 */
export type Expiry = 'never' | 'market-day' | 'gas-day' | 'quarter-hour' | 'staggered';

/** The time in which a response that is built at `nowMs` may be served. */
export function getValiditySpan(expiry: Expiry, nowMs: number): TimeSpan {
  const startMs = floorInstant(nowMs, CLOCK_STEP_MS);
  const endMs = startMs + CLOCK_STEP_MS;
  switch (expiry) {
    case 'never':
      return { startMs: -Infinity, endMs: Infinity };
    case 'market-day':
      return getMarketDaySpan(getMarketDate(nowMs));
    case 'gas-day': {
      const gasDay = getGasDay(nowMs);
      return { startMs: getGasDayStart(gasDay), endMs: getGasDayStart(addDays(gasDay, 1)) };
    }
    case 'quarter-hour':
      return { startMs, endMs };
    case 'staggered':
      return { startMs, endMs: endMs + randomInt(1, CLOCK_STEP_MS) };
  }
}
