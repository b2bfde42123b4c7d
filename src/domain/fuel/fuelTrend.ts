import type { FuelPrice } from './FuelPrice';
import {
  listWeeklyPrices,
  toFuelReference,
  type Fuel,
  type FuelReference,
  type WeeklyPrice,
} from './fuel';
import { addDays } from '../time/calendar';
import { DAY_MS } from '../time/durations';

const WEEK_MS = 7 * DAY_MS;

/** Where the bulletin skipped the week a year ago, a neighbouring week stands in. */
const YEAR_AGO_WEEK_COUNTS = [52, 53, 51];

const FUEL_RANGE_WEEKS = { '3m': 13, '1y': 52, '5y': 260 } as const;

export type FuelRange = keyof typeof FUEL_RANGE_WEEKS;

interface FuelWeek {
  weekDate: string;
  eurPerL: number | null;
  euEurPerL: number | null;
}

export interface FuelTrend {
  fuel: Fuel;
  newest: WeeklyPrice;
  previous: FuelReference | null;
  yearAgo: FuelReference | null;
  /** The EU average of the same week. */
  euAverage: FuelReference | null;
  /** Every week of the range, with nulls where no bulletin appeared. */
  weeks: FuelWeek[];
}

/** One fuel up to its newest price. `rows` run oldest first. */
export function getFuelTrend(
  rows: readonly FuelPrice[],
  euRows: readonly FuelPrice[],
  fuel: Fuel,
  range: FuelRange,
): FuelTrend | null {
  const prices = listWeeklyPrices(rows, fuel);
  const newest = prices.at(-1);
  if (!newest) return null;

  const newestMs = Date.parse(newest.weekDate);
  const mapByWeeksAgo = (items: WeeklyPrice[]): Map<number, WeeklyPrice> =>
    new Map(
      items.map((item) => [Math.round((newestMs - Date.parse(item.weekDate)) / WEEK_MS), item]),
    );
  const toReference = (price: WeeklyPrice | undefined): FuelReference | null =>
    toFuelReference(price, newest.eurPerL);

  const ownPrices = mapByWeeksAgo(prices);
  const euPrices = mapByWeeksAgo(listWeeklyPrices(euRows, fuel));
  const weekCount = FUEL_RANGE_WEEKS[range];

  return {
    fuel,
    newest,
    previous: toReference(prices.at(-2)),
    yearAgo: toReference(YEAR_AGO_WEEK_COUNTS.map((count) => ownPrices.get(count)).find(Boolean)),
    euAverage: toReference(euPrices.get(0)),
    weeks: Array.from({ length: weekCount + 1 }, (_, index) => {
      const weeksAgo = weekCount - index;
      const price = ownPrices.get(weeksAgo);
      return {
        weekDate: price?.weekDate ?? addDays(newest.weekDate, -7 * weeksAgo),
        eurPerL: price?.eurPerL ?? null,
        euEurPerL: euPrices.get(weeksAgo)?.eurPerL ?? null,
      };
    }),
  };
}
