import { addDays } from '../../../src/domain/time/calendar';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import {
  countMinutes,
  getMarketDate,
  getMarketDaySpan,
  getMarketInstant,
} from '../../../src/domain/time/marketTime';
import type { Batch } from '../datasets/batch';

export interface DecodedReply {
  target: string;
  batches: Batch[];
  nowMs: number;
}

/** Gives the time at which the target's next current call is due. */
export type Cadence = (reply: DecodedReply) => number;

/** The day-ahead auction publishes shortly before this hour, Central European time. */
const AUCTION_RESULT_HOUR = 13;
const PRICE_POLL_INTERVAL_MS = 15 * MINUTE_MS;

export function pollEvery(intervalMs: number): Cadence {
  return ({ nowMs }) => nowMs + intervalMs;
}

function getAuctionResultTime(date: string): number {
  return getMarketInstant(date, AUCTION_RESULT_HOUR);
}

function hasWholePriceDay(batches: Batch[], date: string): boolean {
  const day = getMarketDaySpan(date);
  const pricedMinutes = batches
    .flatMap((batch) => (batch.kind === 'prices' ? batch.points : []))
    .filter(({ startMs, value }) => value !== null && startMs >= day.startMs && startMs < day.endMs)
    .reduce((sum, point) => sum + point.minutes, 0);
  return pricedMinutes >= countMinutes(day);
}

/** Polls from the time of the auction's result until tomorrow is whole, then waits for the next. */
export function pollDayAheadPrices({ batches, nowMs }: DecodedReply): number {
  const today = getMarketDate(nowMs);
  const tomorrow = addDays(today, 1);
  const nextPollMs = nowMs + PRICE_POLL_INTERVAL_MS;
  if (!hasWholePriceDay(batches, today)) return nextPollMs;
  if (hasWholePriceDay(batches, tomorrow)) return getAuctionResultTime(tomorrow);
  return nowMs < getAuctionResultTime(today) ? getAuctionResultTime(today) : nextPollMs;
}
