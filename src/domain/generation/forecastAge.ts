import { DAY_MS } from '../time/durations';
import type { ForecastSample } from './ForecastSample';

const MAX_FORECAST_AGE_MS = DAY_MS;

/** The rows that were issued less than a day before `nowMs`. */
export function selectUsableForecast(
  samples: readonly ForecastSample[],
  nowMs: number,
): ForecastSample[] {
  return samples.filter(({ issuedAt }) => nowMs - Date.parse(issuedAt) < MAX_FORECAST_AGE_MS);
}
