import { addDays } from '../../../../src/domain/time/calendar';
import { HOUR_MS, MINUTE_MS } from '../../../../src/domain/time/durations';
import {
  countMinutes,
  getMarketDate,
  getMarketDaySpan,
  getMarketHour,
  getMarketInstant,
} from '../../../../src/domain/time/marketTime';
import type { DecodedResponse } from '../../ingest/cadence';
import { getTomorrow, POWER_HISTORY_DAYS } from '../../ingest/scheduleDays';
import type { Batch } from '../batch';
import type { PriceBatch } from './PriceBatch';

/** The day-ahead auction publishes shortly before this hour, Central European time. */
const AUCTION_RESULT_HOUR = 13;
const PRICE_POLL_INTERVAL_MS = 15 * MINUTE_MS;
const PRICE_CORRECTION_INTERVAL_MS = 3 * HOUR_MS;
/** Long enough for the slowest provider to be asked for every zone before midnight. */
const LAST_PRICE_READ_LEAD_MS = 45 * MINUTE_MS;

/** From this hour, Central European time, tomorrow's prices are expected. */
const PRICE_DEADLINE_HOUR = 18;

function hasWholeDay({ points }: PriceBatch, date: string): boolean {
  const day = getMarketDaySpan(date);
  const pricedMinutes = points
    .filter(({ startMs, value }) => value !== null && startMs >= day.startMs && startMs < day.endMs)
    .reduce((sum, point) => sum + point.minutes, 0);
  return pricedMinutes >= countMinutes(day);
}

function isWholeInEveryZone(batches: Batch[], date: string): boolean {
  const zoneBatches = batches.filter((batch) => batch.dataset === 'prices');
  return zoneBatches.length > 0 && zoneBatches.every((batch) => hasWholeDay(batch, date));
}

/**
 * Polls from the time of the auction's result until tomorrow is whole. Whole days are read again
 * every few hours and shortly before midnight, for corrections.
 */
function pollDayAheadPrices({ batches, nowMs }: DecodedResponse): number {
  const today = getMarketDate(nowMs);
  const auctionResultMs = getMarketInstant(today, AUCTION_RESULT_HOUR);
  const expectedDates = nowMs < auctionResultMs ? [today] : [today, addDays(today, 1)];
  if (!expectedDates.every((date) => isWholeInEveryZone(batches, date))) {
    return nowMs + PRICE_POLL_INTERVAL_MS;
  }
  const lastReadMs = getMarketDaySpan(today).endMs - LAST_PRICE_READ_LEAD_MS;
  const readTimesMs = [auctionResultMs, lastReadMs, nowMs + PRICE_CORRECTION_INTERVAL_MS];
  return Math.min(...readTimesMs.filter((readMs) => readMs > nowMs));
}

function expectDayAheadPrices(nowMs: number): number {
  const dayOffset = getMarketHour(nowMs) >= PRICE_DEADLINE_HOUR ? 1 : 0;
  return getMarketDaySpan(addDays(getMarketDate(nowMs), dayOffset)).endMs - HOUR_MS;
}

export const PRICE_SCHEDULE = {
  cadence: pollDayAheadPrices,
  freshness: expectDayAheadPrices,
  getLastDay: getTomorrow,
  currentDays: 3,
  revisionDays: 7,
  history: { days: POWER_HISTORY_DAYS + 1, chunkDays: 92 },
};
