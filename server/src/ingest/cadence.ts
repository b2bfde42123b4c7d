import { addDays } from '../../../src/domain/time/calendar';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/durations';
import {
  countMinutes,
  getMarketDate,
  getMarketDaySpan,
  getMarketInstant,
} from '../../../src/domain/time/marketTime';
import type { Batch } from '../datasets/batch';

export interface DecodedResponse {
  target: string;
  batches: Batch[];
  nowMs: number;
}

/** Gives the time at which the target's next current call is due. */
export type Cadence = (response: DecodedResponse) => number;

/** The day-ahead auction publishes shortly before this hour, Central European time. */
const AUCTION_RESULT_HOUR = 13;
const PRICE_POLL_INTERVAL_MS = 15 * MINUTE_MS;
const PRICE_CORRECTION_INTERVAL_MS = 3 * HOUR_MS;
/** Long enough for the slowest provider to be asked for every zone before midnight. */
const LAST_PRICE_READ_LEAD_MS = 45 * MINUTE_MS;

export function pollEvery(intervalMs: number): Cadence {
  return ({ nowMs }) => nowMs + intervalMs;
}

function hasWholePriceDay(batches: Batch[], date: string): boolean {
  const day = getMarketDaySpan(date);
  const pricedMinutes = batches
    .flatMap((batch) => (batch.kind === 'prices' ? batch.points : []))
    .filter(({ startMs, value }) => value !== null && startMs >= day.startMs && startMs < day.endMs)
    .reduce((sum, point) => sum + point.minutes, 0);
  return pricedMinutes >= countMinutes(day);
}

/**
 * Polls from the time of the auction's result until tomorrow is whole. Whole days are read again
 * every few hours and shortly before midnight, for corrections.
 */
export function pollDayAheadPrices({ batches, nowMs }: DecodedResponse): number {
  const today = getMarketDate(nowMs);
  const auctionResultMs = getMarketInstant(today, AUCTION_RESULT_HOUR);
  const expectedDates = nowMs < auctionResultMs ? [today] : [today, addDays(today, 1)];
  if (!expectedDates.every((date) => hasWholePriceDay(batches, date))) {
    return nowMs + PRICE_POLL_INTERVAL_MS;
  }
  const lastReadMs = getMarketDaySpan(today).endMs - LAST_PRICE_READ_LEAD_MS;
  const readTimesMs = [auctionResultMs, lastReadMs, nowMs + PRICE_CORRECTION_INTERVAL_MS];
  return Math.min(...readTimesMs.filter((readMs) => readMs > nowMs));
}
