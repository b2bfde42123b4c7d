import { useMemo } from 'react';
import { createForecastQuery } from '../../../application/queries/forecast';
import type { ForecastSample } from '../../../domain/generation/ForecastSample';
import { toForecastIntervals } from '../../../domain/planning/greenestHours';
import type { ValueSpan } from '../../../domain/planning/runSearch';
import { useDeviceTime } from '../App/useDeviceTime';
import { useQuery, type QueryResult } from '../Query/useQuery';

interface Forecast {
  forecast: QueryResult<ForecastSample>;
  /** Empty while the forecast is loading, absent or a day old. */
  intervals: ValueSpan[];
}

export function useForecast(countryCode: string): Forecast {
  const forecast = useQuery(createForecastQuery(countryCode), { isShown: false });
  const { nowMs } = useDeviceTime();
  const intervals = useMemo(
    () => toForecastIntervals(forecast.rows, nowMs),
    [forecast.rows, nowMs],
  );
  return { forecast, intervals };
}
