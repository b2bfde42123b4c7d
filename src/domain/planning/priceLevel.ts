import { getHourSpan, getMeanPrice, splitSpan, type PriceInterval } from '../prices/prices';
import { isPartialDay } from '../time/dayCoverage';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { getMarketDate, getMarketDaySpan } from '../time/marketTime';

export type PriceLevel = 'cheap' | 'normal' | 'expensive' | 'steady';

/** 2 ct/kWh. */
const STEADY_SPREAD_EUR_PER_MWH = 20;

/**
 * The running hour's rank among the day's hours, on `ownIntervals` where there is a tariff. Null
 * where the hour has no price or the day is partial.
 */
export function getPriceLevel(
  wholesaleIntervals: readonly PriceInterval[],
  ownIntervals: readonly PriceInterval[] | null,
  nowMs: number,
): PriceLevel | null {
  const intervals = ownIntervals ?? wholesaleIntervals;
  const today = getMarketDate(nowMs);
  const runningHour = getHourSpan(nowMs);
  const price = getMeanPrice(intervals, runningHour)?.eurPerMWh;
  const prices = splitSpan(getMarketDaySpan(today), HOUR_MS).flatMap(
    (hour) => getMeanPrice(intervals, hour)?.eurPerMWh ?? [],
  );
  if (price === undefined || isPartialDay(today, (prices.length * HOUR_MS) / MINUTE_MS))
    return null;
  if (Math.max(...prices) - Math.min(...prices) < STEADY_SPREAD_EUR_PER_MWH) return 'steady';

  // Hours of equal price share the middle of their ranks.
  const cheaperCount = prices.filter((other) => other < price).length;
  const equalCount = prices.filter((other) => other === price).length;
  const percentile = (cheaperCount + equalCount / 2) / prices.length;
  if (percentile < 1 / 3) return 'cheap';
  const isNegative = getMeanPrice(wholesaleIntervals, runningHour)!.eurPerMWh < 0;
  return percentile > 2 / 3 && !isNegative ? 'expensive' : 'normal';
}
