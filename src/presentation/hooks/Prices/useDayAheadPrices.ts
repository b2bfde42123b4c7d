import { useMemo } from 'react';
import { createPriceQuery } from '../../../application/queries/prices';
import { findConversion } from '../../../domain/money/conversion';
import type { BiddingZone, Country } from '../../../domain/places/Country';
import { getCountryTimeZone } from '../../../domain/places/timeZoneCountries';
import { applyTariff, type OwnPrices } from '../../../domain/planning/ownPrice';
import { isTariffComplete } from '../../../domain/planning/tariff';
import type { PricePoint } from '../../../domain/prices/PricePoint';
import {
  getCurrentPrice,
  toPriceIntervals,
  type CurrentPrice,
  type PriceInterval,
} from '../../../domain/prices/prices';
import { QUARTER_HOUR_MS } from '../../../domain/prices/priceSeries';
import { floorInstant } from '../../../domain/time/durations';
import type { Formatter } from '../../i18n/Formatter';
import { useDeviceTime } from '../App/useDeviceTime';
import { useMarketDate } from '../App/useMarketDate';
import { usePreference } from '../Preferences/usePreference';
import { useQuery, type QueryResult } from '../Query/useQuery';
import { listRateQueries, useMoney, useRates } from './useMoney';
import { useZone } from './useZone';

export interface DayAheadPrices {
  country: Country;
  zone: BiddingZone | null;
  /** In the user's own money, where that applies. */
  formatter: Formatter;
  prices: QueryResult<PricePoint>;
  /** The exchange rates, where the formatter or the tariff has used one. */
  rateQueries: QueryResult[];
  intervals: PriceInterval[];
  /** The start of the running quarter hour. */
  quarterStartMs: number;
  current: CurrentPrice;
  /** Null without a complete tariff, or without a recent rate for its currency. */
  ownPrices: OwnPrices | null;
}

/** The prices from yesterday to tomorrow. Its fields change once a quarter hour at most. */
export function useDayAheadPrices(country: Country): DayAheadPrices {
  const { code } = country;
  const { zone } = useZone(country);
  const prices = useQuery(createPriceQuery(code, zone, 'current'));
  const today = useMarketDate();
  const money = useMoney(code, today);
  const tariff = usePreference('tariffs')[0][code];
  const tariffRates = useRates(tariff?.currency ?? 'EUR');
  const quarterStartMs = floorInstant(useDeviceTime().nowMs, QUARTER_HOUR_MS);

  const intervals = useMemo(() => toPriceIntervals(prices.rows), [prices.rows]);
  const current = useMemo(
    () => getCurrentPrice(intervals, quarterStartMs),
    [intervals, quarterStartMs],
  );
  const ownPrices = useMemo(() => {
    if (!isTariffComplete(tariff)) return null;
    const conversion = findConversion(tariffRates.rows, tariff.currency, today);
    if (!conversion) return null;
    const timeZone = getCountryTimeZone(code);
    return { tariff, conversion, intervals: applyTariff(intervals, tariff, conversion, timeZone) };
  }, [intervals, tariff, tariffRates.rows, today, code]);

  return {
    country,
    zone,
    formatter: money.formatter,
    prices,
    rateQueries: ownPrices?.conversion.rateDate ? [tariffRates] : listRateQueries(money),
    intervals,
    quarterStartMs,
    current,
    ownPrices,
  };
}
