import type { BiddingZone } from '../../domain/places/Country';
import { pricePointSchema, type PricePoint } from '../../domain/prices/PricePoint';
import { addDays } from '../../domain/time/calendar';
import { getMarketDate } from '../../domain/time/marketTime';
import { FRESHNESS_MS, type Query } from './Query';

/** Each range's first and last market day, counted from today. */
const PRICE_RANGES = {
  current: { firstDay: -1, lastDay: 1, step: undefined },
  '7d': { firstDay: -6, lastDay: 0, step: undefined },
  '30d': { firstDay: -29, lastDay: 0, step: 'day' },
  '1y': { firstDay: -364, lastDay: 0, step: 'day' },
} as const;

export type PriceRange = keyof typeof PRICE_RANGES;

/** Null for a country with no bidding zone. */
export function createPriceQuery(
  country: string,
  zone: BiddingZone | null,
  range: PriceRange,
): Query<PricePoint> | null {
  if (!zone) return null;
  const { firstDay, lastDay, step } = PRICE_RANGES[range];
  return {
    key: `prices/${country}/${zone.code}/${range}`,
    freshForMs: FRESHNESS_MS.live,
    rowSchema: pricePointSchema,
    fetchRows: (api, nowMs) => {
      const today = getMarketDate(nowMs);
      return api.getPrices({
        country,
        zone: zone.code,
        from: addDays(today, firstDay),
        to: addDays(today, lastDay),
        step,
      });
    },
  };
}
