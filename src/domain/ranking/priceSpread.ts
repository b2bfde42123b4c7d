import type { PricePoint } from '../prices/PricePoint';
import { getMeanPrice, type PriceInterval } from '../prices/prices';
import type { PriceSlot } from '../prices/priceSeries';
import { subtractDecimal } from '../shared/decimal';
import type { DateRange } from '../time/calendar';
import { countMinutes, type TimeSpan } from '../time/marketTime';
import { getMarketDates } from '../time/months';
import { getTrendStep, type TrendStep } from './trendOverlay';
import { listTrendPriceSlots, type TrendPeriod } from './trendPoints';

/** Two mean prices over the same time, in EUR/MWh. */
export interface PriceDifference {
  first: number;
  second: number;
  /** `first` minus `second`. */
  spread: number;
}

export interface SpreadPoint extends TimeSpan {
  date: string;
  /** Null unless both zones have a price for all of the point's time. */
  difference: PriceDifference | null;
}

export interface PriceSpread {
  step: TrendStep;
  /** The first and the last have a difference. */
  points: SpreadPoint[];
  dates: DateRange;
  /** Weighted by time, over the points that have a difference. */
  mean: PriceDifference;
  coveredMinutes: number;
  totalMinutes: number;
}

function subtractPrices(first: PriceInterval, second: PriceInterval): PriceDifference {
  const spread = subtractDecimal(first.eurPerMWh, second.eurPerMWh)!;
  return { first: first.eurPerMWh, second: second.eurPerMWh, spread };
}

/** A mean does not say which of its time is missing, so only one with no gap can be compared. */
function listGaplessPrices(slots: readonly PriceSlot[]): PriceInterval[] {
  return slots.flatMap((slot) =>
    slot.price?.coveredMinutes === countMinutes(slot) ? slot.price : [],
  );
}

function findSameSpan(prices: readonly PriceInterval[], span: TimeSpan): PriceInterval | undefined {
  return prices.find(({ startMs, endMs }) => startMs === span.startMs && endMs === span.endMs);
}

/** The first zone's price minus the second's, over the time that both cover. Null if there is none. */
export function getPriceSpread(
  firstRows: readonly PricePoint[],
  secondRows: readonly PricePoint[],
  period: TrendPeriod,
): PriceSpread | null {
  const slots = listTrendPriceSlots(firstRows, period);
  const allSecondPrices = listGaplessPrices(listTrendPriceSlots(secondRows, period));
  const firstPrices = listGaplessPrices(slots).filter((price) =>
    findSameSpan(allSecondPrices, price),
  );
  if (firstPrices.length === 0) return null;

  const secondPrices = firstPrices.map((price) => findSameSpan(allSecondPrices, price)!);
  const differences = new Map(
    firstPrices.map((price, index) => [price.startMs, subtractPrices(price, secondPrices[index]!)]),
  );
  const span = { startMs: firstPrices[0]!.startMs, endMs: firstPrices.at(-1)!.endMs };
  const firstMean = getMeanPrice(firstPrices, span)!;
  return {
    step: getTrendStep('price', period.range),
    points: slots
      .filter(({ startMs }) => startMs >= span.startMs && startMs < span.endMs)
      .map(({ date, startMs, endMs }) => ({
        date,
        startMs,
        endMs,
        difference: differences.get(startMs) ?? null,
      })),
    dates: getMarketDates(span),
    mean: subtractPrices(firstMean, getMeanPrice(secondPrices, span)!),
    coveredMinutes: firstMean.coveredMinutes,
    totalMinutes: countMinutes(span),
  };
}
