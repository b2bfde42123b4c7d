import { useMemo } from 'react';
import { createPriceQuery } from '../../../application/queries/prices';
import type { Tariff } from '../../../domain/preferences/Preferences';
import type { PricePoint } from '../../../domain/prices/PricePoint';
import type { PriceContext } from '../../presenters/Prices/priceFigures';
import { findCheapestWindow, type CheapestWindow } from '../../../domain/planning/cheapestWindow';
import {
  getCurrentPrice,
  toPriceIntervals,
  type CurrentPrice,
  type PriceInterval,
} from '../../../domain/prices/prices';
import { QUARTER_HOUR_MS } from '../../../domain/prices/priceSeries';
import { floorInstant } from '../../../domain/time/durations';
import { useDeviceTime } from '../App/useDeviceTime';
import { usePreference } from '../Preferences/usePreference';
import { useQuery, type QueryResult } from '../Query/useQuery';

export interface DayAheadPrices {
  prices: QueryResult<PricePoint>;
  intervals: PriceInterval[];
  /** The start of the running quarter hour. */
  quarterStartMs: number;
  current: CurrentPrice;
  cheapest: CheapestWindow | null;
  tariff: Tariff | undefined;
}

/** The Dashboard's prices, with what follows from them. It changes once a quarter hour at most. */
export function useDayAheadPrices({ country, zone }: PriceContext): DayAheadPrices {
  const prices = useQuery(createPriceQuery(country.code, zone, 'current'));
  const [chargeHours] = usePreference('chargeHours');
  const [tariffs] = usePreference('tariffs');
  const quarterStartMs = floorInstant(useDeviceTime().nowMs, QUARTER_HOUR_MS);
  const intervals = useMemo(() => toPriceIntervals(prices.rows), [prices.rows]);
  const current = useMemo(
    () => getCurrentPrice(intervals, quarterStartMs),
    [intervals, quarterStartMs],
  );
  const cheapest = useMemo(
    () => findCheapestWindow(intervals, quarterStartMs, chargeHours),
    [intervals, quarterStartMs, chargeHours],
  );
  return { prices, intervals, quarterStartMs, current, cheapest, tariff: tariffs[country.code] };
}
