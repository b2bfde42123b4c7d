import type { ForecastBatch } from '../../datasets/forecast/ForecastBatch';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import type { ValueRange } from '../limits';
import { parseCountryCode, resolveArea } from '../shared/areas';
import { clearImpossiblePoints, hasValues } from '../shared/values';
import { readChart, readPoints } from './readChart';

/** An exporter can generate several times its load. */
const SHARE_RANGE: ValueRange = { min: 0, max: 1000, unit: '% of load' };

/** The country is the request's only parameter. */
const UNKNOWN_COUNTRY_STATUS = 400;

export function decodeForecast(
  response: ProviderResponse,
  context: DecodeContext,
): ForecastBatch[] {
  if (response.status === UNKNOWN_COUNTRY_STATUS) return [];
  const chart = readChart(response, 'signal', context);
  if (!chart) return [];

  const country = resolveArea(chart.country, context.target, parseCountryCode);
  const series = chart.columns
    .filter(({ id }) => id === 'share')
    .map((column) => ({ name: column.name, points: readPoints(chart, column, '%') }));
  return clearImpossiblePoints(series, () => SHARE_RANGE, context)
    .filter(hasValues)
    .map(({ points }) => ({ dataset: 'forecast', country, points }));
}
