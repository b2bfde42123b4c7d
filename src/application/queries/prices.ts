import type { BiddingZone } from '../../domain/places/Country';
import { pricePointSchema, type PricePoint } from '../../domain/prices/PricePoint';
import { addDays, type DateRange } from '../../domain/time/calendar';
import { getMarketDate, getMarketDayStart } from '../../domain/time/marketTime';
import { matchesStep } from './matchesStep';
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

  function getDates(nowMs: number): DateRange {
    const today = getMarketDate(nowMs);
    return { from: addDays(today, firstDay), to: addDays(today, lastDay) };
  }

  return {
    key: `prices/${country}/${zone.code}/${range}`,
    freshForMs: FRESHNESS_MS.live,
    rowSchema: pricePointSchema,
    fetchRows: (api, nowMs) =>
      api.getPrices({ country, zone: zone.code, ...getDates(nowMs), step }),
    matchesRequest(rows, requestedAtMs) {
      const { from, to } = getDates(requestedAtMs);
      const startMs = getMarketDayStart(from);
      const endMs = getMarketDayStart(addDays(to, 1));
      return rows.every((row) => {
        const rowStartMs = Date.parse(row.start);
        return (
          row.country === country &&
          (row.zone ?? zone.code) === zone.code &&
          rowStartMs >= startMs &&
          rowStartMs < endMs &&
          matchesStep(rowStartMs, row.minutes, step)
        );
      });
    },
  };
}
