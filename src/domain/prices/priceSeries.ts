import { greatest, least } from 'd3-array';
import type { PricePoint } from './PricePoint';
import { addDays, type DateRange } from '../time/calendar';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import {
  countMinutes,
  getMarketDate,
  getMarketDaySpan,
  getMarketHour,
  type TimeSpan,
} from '../time/marketTime';
import { groupIntoSlots, joinSlots, listMarketDays, type MarketDay } from '../time/slots';
import { MIN_REPORTED_FRACTION } from '../time/dayCoverage';
import {
  getMeanPrice,
  splitSpan,
  toPriceIntervals,
  type MeanPrice,
  type PriceInterval,
} from './prices';
import { getMarketDates, isMonthRunning, listFiveYearSlots } from '../time/months';

export const QUARTER_HOUR_MS = 15 * MINUTE_MS;

const WEEK_DAYS = 7;

export interface PriceSlot extends TimeSpan {
  price: MeanPrice | null;
}

/** Prices over whole Central European days, cut into the slots of a chart. */
export interface PriceSeries {
  step: number | 'day' | 'month';
  /** Every day, or the first day of every month. */
  dates: string[];
  slots: PriceSlot[];
  /** The first of the cheapest slots. A partial slot or a running month counts only where none is whole. */
  lowest: MeanPrice;
  highest: MeanPrice;
  /** Time-weighted, from the first to the last priced slot. Partial unless their days are whole. */
  mean: MeanPrice;
}

export interface DayMeanPrice {
  date: string;
  /** Null where the day has no price, and for tomorrow until it is whole. */
  price: MeanPrice | null;
}

function listPriceSlots(
  intervals: readonly PriceInterval[],
  spans: readonly TimeSpan[],
): PriceSlot[] {
  const groups = groupIntoSlots(spans, intervals);
  return spans.map(({ startMs, endMs }, index) => ({
    startMs,
    endMs,
    price: getMeanPrice(groups[index]!, { startMs, endMs }),
  }));
}

/** A day or a month, unlike an hour, is partial only when under 90% of it has a price. */
function listDailySlots(
  intervals: readonly PriceInterval[],
  days: readonly MarketDay[],
): PriceSlot[] {
  return listPriceSlots(intervals, days).map((slot) => {
    if (!slot.price?.isPartial) return slot;
    const isPartial = slot.price.coveredMinutes < MIN_REPORTED_FRACTION * countMinutes(slot);
    return { ...slot, price: { ...slot.price, isPartial } };
  });
}

/** The mean is quoted for whole days, so it is partial also where `span` cuts one of `days`. */
function getPeriodMean(
  intervals: readonly PriceInterval[],
  span: TimeSpan,
  days: readonly MarketDay[],
): MeanPrice {
  const mean = getMeanPrice(intervals, span)!;
  const pricedDays = days.filter((day) => day.startMs < span.endMs && day.endMs > span.startMs);
  return { ...mean, isPartial: mean.coveredMinutes < countMinutes(joinSlots(pricedDays)) };
}

function createPriceSeries(
  intervals: readonly PriceInterval[],
  days: readonly MarketDay[],
  step: PriceSeries['step'],
): PriceSeries | null {
  const slots =
    typeof step === 'string'
      ? listDailySlots(intervals, days)
      : listPriceSlots(intervals, splitSpan(joinSlots(days), step));
  const prices = slots.flatMap((slot) => slot.price ?? []);
  const wholePrices = prices.filter(
    (price) => !price.isPartial && !(step === 'month' && isMonthRunning(price)),
  );
  const rankedPrices = wholePrices.length > 0 ? wholePrices : prices;
  const lowest = least(rankedPrices, (price) => price.eurPerMWh);
  const highest = greatest(rankedPrices, (price) => price.eurPerMWh);
  if (!lowest || !highest) return null;

  const mean = getPeriodMean(intervals, joinSlots(prices), days);
  return { step, dates: days.map((day) => day.date), slots, lowest, highest, mean };
}

/** `date`, or the last day with a price where cached prices end before it. */
function limitToPricedDate(date: string, intervals: readonly PriceInterval[]): string {
  const lastInterval = intervals.at(-1);
  const lastPricedDate = lastInterval ? getMarketDate(lastInterval.startMs) : date;
  return lastPricedDate < date ? lastPricedDate : date;
}

/** Today, and tomorrow if it has prices. Where all prices are older, their last day. */
export function getDayAheadSeries(
  intervals: readonly PriceInterval[],
  today: string,
  stepMs: number,
): PriceSeries | null {
  const lastDate = limitToPricedDate(addDays(today, 1), intervals);
  return createPriceSeries(intervals, listMarketDays(lastDate, lastDate > today ? 2 : 1), stepMs);
}

/** A response of daily means without `minutes` has every point at the start of a day. */
function addDayLengths(points: readonly PricePoint[]): readonly PricePoint[] {
  const isDailyMean = ({ start, minutes }: PricePoint): boolean =>
    minutes === undefined && getMarketHour(Date.parse(start)) === 0;
  if (!points.every(isDailyMean)) return points;

  return points.map((point) => ({
    ...point,
    minutes: countMinutes(getMarketDaySpan(getMarketDate(Date.parse(point.start)))),
  }));
}

/** The `dayCount` days up to today: by hour for a week, and by day beyond that. */
export function getPriceHistory(
  points: readonly PricePoint[],
  today: string,
  dayCount: number,
): PriceSeries | null {
  const isDaily = dayCount > WEEK_DAYS;
  const intervals = toPriceIntervals(isDaily ? addDayLengths(points) : points);
  const days = listMarketDays(limitToPricedDate(today, intervals), dayCount);
  return createPriceSeries(intervals, days, isDaily ? 'day' : HOUR_MS);
}

/** Five years by month, from monthly rows that were requested up to `lastDate`. */
export function getMonthlyPrices(
  points: readonly PricePoint[],
  lastDate: string,
): PriceSeries | null {
  return createPriceSeries(toPriceIntervals(points), listFiveYearSlots(lastDate), 'month');
}

/** The Central European days that have a price. */
export function getPricedDates({ mean }: PriceSeries): DateRange {
  return getMarketDates(mean);
}

/** The means of today and tomorrow. */
export function listDayAheadMeans(
  intervals: readonly PriceInterval[],
  today: string,
): [DayMeanPrice, DayMeanPrice] {
  const tomorrow = addDays(today, 1);
  const [todaySlot] = listDailySlots(intervals, listMarketDays(today, 1));
  const tomorrowPrice = getMeanPrice(intervals, getMarketDaySpan(tomorrow));
  return [
    { date: today, price: todaySlot!.price },
    { date: tomorrow, price: tomorrowPrice?.isPartial ? null : tomorrowPrice },
  ];
}
