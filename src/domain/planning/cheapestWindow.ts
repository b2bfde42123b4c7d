import { roundDecimal, subtractDecimal } from '../shared/decimal';
import { convertPrice, PRICE_DECIMALS, type PriceUnit } from '../prices/priceUnit';
import { floorInstant, HOUR_MS } from '../time/durations';
import { countMinutes, type TimeSpan } from '../time/marketTime';
import { groupIntoSlots } from '../time/slots';
import {
  getHourSpan,
  getMeanPrice,
  splitSpan,
  type MeanPrice,
  type PriceInterval,
} from '../prices/prices';
import { QUARTER_HOUR_MS } from '../prices/priceSeries';

/** Sums of whole millionths are exact, so that equally cheap windows tie. */
const MICROS_PER_EUR = 1_000_000;

export interface CheapestWindow {
  price: MeanPrice;
  /** Whether it starts with the running quarter. */
  isRunning: boolean;
  /** The running hour's price. */
  hourPrice: MeanPrice | null;
}

/** Price times minutes over `quarter`, or null unless all of it has a price. */
function getQuarterCost(quarter: TimeSpan, intervals: readonly PriceInterval[]): number | null {
  let cost = 0;
  let coveredMinutes = 0;
  for (const { startMs, endMs, eurPerMWh } of intervals) {
    const minutes = countMinutes({
      startMs: Math.max(startMs, quarter.startMs),
      endMs: Math.min(endMs, quarter.endMs),
    });
    cost += Math.round(eurPerMWh * MICROS_PER_EUR) * minutes;
    coveredMinutes += minutes;
  }
  return coveredMinutes === countMinutes(quarter) ? cost : null;
}

/** The index at which the cheapest run of `runLength` costs with no null starts. */
function findCheapestRun(costs: readonly (number | null)[], runLength: number): number | null {
  let cheapestIndex: number | null = null;
  let cheapestSum = Infinity;
  let firstIndex = 0;
  let sum = 0;

  for (const [index, cost] of costs.entries()) {
    if (cost === null) {
      firstIndex = index + 1;
      sum = 0;
      continue;
    }
    sum += cost;
    if (index - firstIndex + 1 < runLength) continue;

    if (sum < cheapestSum) {
      cheapestIndex = firstIndex;
      cheapestSum = sum;
    }
    sum -= costs[firstIndex]!;
    firstIndex += 1;
  }
  return cheapestIndex;
}

/**
 * The unbroken run of `hourCount` hours with the lowest mean, from the running quarter to the last
 * known price. The earliest wins a tie. Null if no run is long enough.
 */
export function findCheapestWindow(
  intervals: readonly PriceInterval[],
  nowMs: number,
  hourCount: number,
): CheapestWindow | null {
  const firstMs = floorInstant(nowMs, QUARTER_HOUR_MS);
  const lastMs = Math.max(intervals.at(-1)?.endMs ?? firstMs, firstMs);
  const quarters = splitSpan({ startMs: firstMs, endMs: lastMs }, QUARTER_HOUR_MS);
  const costs = groupIntoSlots(quarters, intervals).map((group, index) =>
    getQuarterCost(quarters[index]!, group),
  );

  const durationMs = hourCount * HOUR_MS;
  const index = findCheapestRun(costs, durationMs / QUARTER_HOUR_MS);
  if (index === null) return null;

  const { startMs } = quarters[index]!;
  const price = getMeanPrice(intervals, { startMs, endMs: startMs + durationMs })!;
  const hourPrice = getMeanPrice(intervals, getHourSpan(nowMs));
  return { price, isRunning: index === 0, hourPrice };
}

/**
 * The running hour's price minus the window's, in `unit`. Both are rounded first, because the three
 * numbers are shown together. It is negative where a long window costs more than a cheap hour.
 */
export function getWindowSaving(
  { price, hourPrice }: CheapestWindow,
  unit: PriceUnit,
): number | null {
  const toShownPrice = ({ eurPerMWh }: MeanPrice): number =>
    roundDecimal(convertPrice(eurPerMWh, unit)!, PRICE_DECIMALS);
  return hourPrice && subtractDecimal(toShownPrice(hourPrice), toShownPrice(price));
}
