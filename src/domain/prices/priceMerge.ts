import BigNumber from 'bignumber.js';
import type { ProviderId } from '../sources/Provider';
import { groupByMarketDate, splitIntoSegments } from '../time/intervals';
import { countMinutes, getMarketDaySpan } from '../time/marketTime';
import { getMeanPrice, type PriceInterval } from './prices';

const MEAN_PRICE_DECIMALS = 6;

export interface LicensedPrice extends PriceInterval {
  provider: ProviderId;
  licence: string;
  /** Whether the licence is CC BY. */
  isOpen: boolean;
}

export interface DailyMeanPrice {
  startMs: number;
  minutes: number;
  eurPerMWh: number;
  providers: ProviderId[];
}

function shouldReplace(stored: LicensedPrice, incoming: LicensedPrice): boolean {
  if (stored.isOpen !== incoming.isOpen) return incoming.isOpen;
  if (stored.provider === incoming.provider) return true;
  if (countMinutes(stored) !== countMinutes(incoming)) {
    return countMinutes(incoming) < countMinutes(stored);
  }
  return stored.eurPerMWh !== incoming.eurPerMWh;
}

/**
 * Merges a reply into a zone's stored prices. Where they overlap, an open price beats a restricted
 * one. Under equal licences a provider revises its own price, and replaces another's only with a
 * shorter interval or a different price for an equally long one. A price that is replaced in part
 * keeps the rest of its interval.
 */
export function mergePrices(
  stored: readonly LicensedPrice[],
  incoming: readonly LicensedPrice[],
): LicensedPrice[] {
  const merged: LicensedPrice[] = [];
  let previousPrice: LicensedPrice | undefined;
  for (const { startMs, endMs, items } of splitIntoSegments([...stored, ...incoming])) {
    const price = items.reduce((current, next) => (shouldReplace(current, next) ? next : current));
    const lastMerged = merged.at(-1);
    if (lastMerged && price === previousPrice) lastMerged.endMs = endMs;
    else merged.push({ ...price, startMs, endMs });
    previousPrice = price;
  }
  return merged;
}

/** The time-weighted mean of each Central European day that has a price. */
export function listDailyMeanPrices(prices: readonly LicensedPrice[]): DailyMeanPrice[] {
  return [...groupByMarketDate(prices)].flatMap(([date, dayPrices]) => {
    const mean = getMeanPrice(dayPrices, getMarketDaySpan(date));
    if (!mean) return [];
    return {
      startMs: mean.startMs,
      minutes: mean.coveredMinutes,
      // Truncation, unlike rounding, cannot change how the mean later rounds to cents.
      eurPerMWh: new BigNumber(mean.eurPerMWh)
        .decimalPlaces(MEAN_PRICE_DECIMALS, BigNumber.ROUND_DOWN)
        .toNumber(),
      providers: [...new Set(dayPrices.map((price) => price.provider))].sort(),
    };
  });
}
