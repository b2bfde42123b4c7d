import type { BiddingZone } from '../../domain/places/Country';
import { pricePointSchema, type PricePoint } from '../../domain/prices/PricePoint';
import { addDays } from '../../domain/time/calendar';
import { getMarketDate } from '../../domain/time/marketTime';
import { getFiveYearDates, getYearToDate } from '../../domain/time/months';
import { createDatedRowCheck, getDatedKey, type DatedRequest } from './matchesStep';
import { FRESHNESS_MS, type Query } from './Query';

type PriceRequest = DatedRequest<'day' | 'month'>;

export type PriceRange = 'current' | '7d' | '30d' | '1y' | '5y';

const RANGE_REQUESTS: Record<PriceRange | 'year-to-date', (today: string) => PriceRequest> = {
  current: (today) => ({ from: addDays(today, -1), to: addDays(today, 1) }),
  '7d': (today) => ({ from: addDays(today, -6), to: today }),
  '30d': (today) => ({ from: addDays(today, -29), to: today, step: 'day' }),
  '1y': (today) => ({ from: addDays(today, -364), to: today, step: 'day' }),
  '5y': (today) => ({ ...getFiveYearDates(today), step: 'month' }),
  'year-to-date': (today) => ({ ...getYearToDate(today), step: 'day' }),
};

function createQuery(
  country: string,
  zone: string,
  name: string,
  getRequest: (today: string) => PriceRequest,
): Query<PricePoint> {
  return {
    key: `prices/${country}/${zone}/${name}`,
    freshForMs: FRESHNESS_MS.live,
    rowSchema: pricePointSchema,
    fetchRows: (api, nowMs) =>
      api.getPrices({ country, zone, ...getRequest(getMarketDate(nowMs)) }),
    matchesRequest(rows, requestedAtMs) {
      const isRequested = createDatedRowCheck(getRequest(getMarketDate(requestedAtMs)));
      return rows.every(
        (row) =>
          row.country === country &&
          (row.zone ?? zone) === zone &&
          isRequested(row.start, row.minutes),
      );
    },
  };
}

/** Null for a country with no bidding zone. */
export function createPriceQuery(
  country: string,
  zone: BiddingZone | null,
  range: keyof typeof RANGE_REQUESTS,
): Query<PricePoint> | null {
  return zone && createQuery(country, zone.code, range, RANGE_REQUESTS[range]);
}

export function createDatedPriceQuery(
  country: string,
  zone: BiddingZone | null,
  request: PriceRequest,
): Query<PricePoint> | null {
  return zone && createQuery(country, zone.code, getDatedKey(request), () => request);
}
