import { HOUR_MS, MINUTE_MS } from '../../../../src/domain/time/durations';
import { pollEvery } from '../../ingest/cadence';
import type { Feed } from '../../ingest/Feed';
import { expectWithin } from '../../ingest/overdue';
import { getTomorrow } from '../../ingest/scheduleDays';
import type { Endpoint } from '../endpoint';
import { GENERATION_COUNTRY_CODES } from '../shared/areas';
import { buildUrl } from '../shared/url';
import { decodeForecast } from './decodeForecast';
import { createEnergyChartsBucket, ENERGY_CHARTS_TERMS } from './provider';

/** This endpoint allows 20 calls a minute. */
const CALL_SPACING_MS = 3100;

export const energyChartsForecast: Endpoint = {
  provider: 'energy-charts',
  dataset: 'forecast',
  targets: GENERATION_COUNTRY_CODES,
  // Version 1, because the series ids of /v2/signal are undocumented. It takes no dates.
  buildRequest: (country, _range, settings) => ({
    url: buildUrl(settings.ENERGY_CHARTS_URL, '/signal', { country: country.toLowerCase() }),
  }),
  decodeResponse: decodeForecast,
};

export const energyChartsForecastFeed: Feed = {
  ...ENERGY_CHARTS_TERMS,
  endpoint: energyChartsForecast,
  bucket: { ...createEnergyChartsBucket(energyChartsForecast), spacingMs: CALL_SPACING_MS },
  cadence: pollEvery(30 * MINUTE_MS),
  freshness: expectWithin(3 * HOUR_MS),
  hasOptionalTargets: true,
  getLastDay: getTomorrow,
  currentDays: 2,
};
