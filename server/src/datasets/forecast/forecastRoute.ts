import { z } from 'zod';
import { forecastSampleSchema } from '../../../../src/domain/generation/ForecastSample';
import { getCountry } from '../../../../src/domain/places/countries';
import { defineDataRoute, EMPTY_QUERY } from '../../api/DataRoute';
import { CLOCK_STEP_MS } from '../../api/expiry';
import { countryParameter } from '../../api/parameters';
import { getTopic } from '../changes';
import { readForecast } from './forecastStore';

export const forecastRoute = defineDataRoute({
  path: '/forecast',
  summary: 'Forecast of renewable generation as a share of load',
  description:
    'The newest forecast, from local midnight on its day of issue. It is empty for a country without one, and once it is a day old. A share of load does not continue the share of generation.',
  parameters: z.object({ country: countryParameter }),
  rowSchema: forecastSampleSchema,
  createQuery({ country }, { database, nowMs }) {
    if (!getCountry(country).hasGeneration) return EMPTY_QUERY;
    const cachedUntilMs = nowMs + CLOCK_STEP_MS - 1;
    return {
      topics: [getTopic('forecast', country)],
      feed: { dataset: 'forecast', area: country },
      read: () => readForecast(database, country, cachedUntilMs),
    };
  },
});
