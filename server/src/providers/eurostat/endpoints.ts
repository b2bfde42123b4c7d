import type { Settings } from '../../settings';
import { ALL_AREAS, type Endpoint, type ProviderRequest } from '../endpoint';
import { buildUrl } from '../shared/url';
import { decodeCoal } from './decodeCoal';
import { decodeGasConsumption } from './decodeGasConsumption';
import { decodeHouseholdPrices } from './decodeHouseholdPrices';
import { EMERGENCY_DAYS_TARGET, STOCK_TARGET, decodeOil } from './decodeOil';
import {
  COAL_QUERY,
  EMERGENCY_OIL_QUERY,
  GAS_CONSUMPTION_QUERY,
  HOUSEHOLD_PRICE_QUERY,
  OIL_STOCK_QUERY,
  type Query,
} from './queries';

/** The newest periods are usually empty and older ones get revised, so a request reads all of these. */
const PERIOD_COUNTS = { monthly: 30, 'half-yearly': 6 };

function buildQueryRequest(query: Query, settings: Settings): ProviderRequest {
  return {
    url: buildUrl(settings.EUROSTAT_URL, `/${query.datasetCode}`, {
      format: 'JSON',
      lang: 'EN',
      ...query.filters,
      geo: query.geoCodes,
      lastTimePeriod: PERIOD_COUNTS[query.frequency],
    }),
  };
}

export const eurostatGasConsumption: Endpoint = {
  provider: 'eurostat',
  dataset: 'gas-consumption',
  targets: [ALL_AREAS],
  buildRequest: (_target, _range, settings) => buildQueryRequest(GAS_CONSUMPTION_QUERY, settings),
  decodeResponse: decodeGasConsumption,
};

export const eurostatCoal: Endpoint = {
  provider: 'eurostat',
  dataset: 'coal',
  targets: [ALL_AREAS],
  buildRequest: (_target, _range, settings) => buildQueryRequest(COAL_QUERY, settings),
  decodeResponse: decodeCoal,
};

export const eurostatOil: Endpoint = {
  provider: 'eurostat',
  dataset: 'oil',
  targets: [STOCK_TARGET, EMERGENCY_DAYS_TARGET],
  buildRequest: (target, _range, settings) =>
    buildQueryRequest(target === STOCK_TARGET ? OIL_STOCK_QUERY : EMERGENCY_OIL_QUERY, settings),
  decodeResponse: decodeOil,
};

export const eurostatHouseholdPrices: Endpoint = {
  provider: 'eurostat',
  dataset: 'household-prices',
  targets: [ALL_AREAS],
  buildRequest: (_target, _range, settings) => buildQueryRequest(HOUSEHOLD_PRICE_QUERY, settings),
  decodeResponse: decodeHouseholdPrices,
};
