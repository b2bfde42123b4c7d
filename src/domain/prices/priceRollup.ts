import BigNumber from 'bignumber.js';
import type { ProviderId } from '../sources/Provider';
import { groupByMarketDate } from '../time/intervals';
import { countMinutes, getMarketDaySpan, type TimeSpan } from '../time/marketTime';
import { selectServedPrices, type LicensedPrice, type PriceAccess } from './priceMerge';
import { getMeanPrice } from './prices';

export const MEAN_PRICE_DECIMALS = 6;

/** The prices of a Central European day or month. */
export interface PriceRollup {
  startMs: number;
  /** The time that has a price. */
  minutes: number;
  /** The time-weighted mean. */
  eurPerMWh: number;
  minEurPerMWh: number;
  maxEurPerMWh: number;
  negativeMinutes: number;
  providers: ProviderId[];
}

function listProviders(prices: readonly LicensedPrice[]): ProviderId[] {
  return [...new Set(prices.map((price) => price.provider))].sort();
}

function listSubsets([first, ...others]: readonly ProviderId[]): ProviderId[][] {
  if (!first) return [[]];
  return listSubsets(others).flatMap((subset) => [subset, [first, ...subset]]);
}

/** `prices` lie inside `span` and do not overlap. Null if there are none. */
export function rollUpPrices(prices: readonly LicensedPrice[], span: TimeSpan): PriceRollup | null {
  const mean = getMeanPrice(prices, span);
  if (!mean) return null;
  const values = prices.map((price) => price.eurPerMWh);
  return {
    startMs: span.startMs,
    minutes: mean.coveredMinutes,
    // Truncation, unlike rounding, cannot change how the mean later rounds to cents.
    eurPerMWh: new BigNumber(mean.eurPerMWh)
      .decimalPlaces(MEAN_PRICE_DECIMALS, BigNumber.ROUND_DOWN)
      .toNumber(),
    minEurPerMWh: Math.min(...values),
    maxEurPerMWh: Math.max(...values),
    negativeMinutes: prices
      .filter((price) => price.eurPerMWh < 0)
      .reduce((sum, price) => sum + countMinutes(price), 0),
    providers: listProviders(prices),
  };
}

/** Each day of a zone's stored prices, once for every access under which it has a price. */
export function listDailyRollups(stored: readonly LicensedPrice[]): (PriceRollup & PriceAccess)[] {
  return [...groupByMarketDate(stored)].flatMap(([date, dayPrices]) => {
    const day = getMarketDaySpan(date);
    const accesses = listSubsets(listProviders(dayPrices)).flatMap((withheldProviders) =>
      [false, true].map((includeRestricted) => ({ includeRestricted, withheldProviders })),
    );
    return accesses.flatMap((access) => {
      const rollup = rollUpPrices(selectServedPrices(dayPrices, access), day);
      return rollup ? { ...rollup, ...access } : [];
    });
  });
}
