import { forecastSampleSchema, type ForecastSample } from '../../domain/generation/ForecastSample';
import { getCountry } from '../../domain/places/countries';
import { FRESHNESS_MS, type Query } from './Query';

/** The renewable share of load for the hours ahead. */
export function createForecastQuery(country: string): Query<ForecastSample> | null {
  if (!getCountry(country).hasGeneration) return null;
  return {
    key: `forecast/${country}`,
    freshForMs: FRESHNESS_MS.live,
    rowSchema: forecastSampleSchema,
    fetchRows: (api) => api.getForecast({ country }),
    matchesRequest: (rows) => rows.every((row) => row.country === country),
  };
}
