import { useCallback } from 'react';
import {
  createDatedPriceQuery,
  createPriceQuery,
  type PriceRange,
} from '../../../application/queries/prices';
import type { PricePoint } from '../../../domain/prices/PricePoint';
import { toPriceIntervals } from '../../../domain/prices/prices';
import {
  getDayAheadSeries,
  getMonthlyPrices,
  getPriceHistory,
  type PriceSeries,
} from '../../../domain/prices/priceSeries';
import { HOUR_MS } from '../../../domain/time/durations';
import { RANGE_DAY_COUNTS } from '../../../domain/time/ranges';
import type { PriceContext } from '../../presenters/Prices/priceFigures';
import { useMarketDate } from '../App/useMarketDate';
import { useQuery, type QueryResult } from '../Query/useQuery';
import type { ChartPeriod } from './useChartPeriod';
import { useFetchDate } from './useFetchDate';

interface PriceHistorySource {
  prices: QueryResult<PricePoint>;
  /** A card's `getResult`. */
  getSeries(): PriceSeries | null;
}

/** The wholesale prices of a range or of a past day, in euros. */
export function usePriceHistory(
  { country, zone }: PriceContext,
  { range, date }: ChartPeriod<PriceRange>,
): PriceHistorySource {
  const prices = useQuery(
    date
      ? createDatedPriceQuery(country.code, zone, { from: date, to: date })
      : createPriceQuery(country.code, zone, range),
  );
  const today = useMarketDate();
  const fetchDate = useFetchDate(prices);
  const { rows } = prices;
  const getSeries = useCallback(() => {
    if (date) return getPriceHistory(rows, date, 1);
    if (range === 'current') return getDayAheadSeries(toPriceIntervals(rows), today, HOUR_MS);
    return range === '5y'
      ? getMonthlyPrices(rows, fetchDate)
      : getPriceHistory(rows, today, RANGE_DAY_COUNTS[range]);
  }, [rows, range, date, today, fetchDate]);
  return { prices, getSeries };
}
