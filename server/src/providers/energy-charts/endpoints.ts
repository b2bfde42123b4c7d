import { addDays, type DateRange } from '../../../../src/domain/time/calendar';
import { MINUTE_MS } from '../../../../src/domain/time/durations';
import { getMarketDayStart } from '../../../../src/domain/time/marketTime';
import type { Settings } from '../../settings';
import type { Endpoint, ProviderRequest } from '../endpoint';
import { GENERATION_COUNTRY_CODES, ZONE_CODES } from '../shared/areas';
import { buildUrl } from '../shared/url';
import { FLOW_REPORTERS } from './borderReporters';
import { decodeFlows } from './decodeFlows';
import { decodeGeneration } from './decodeGeneration';
import { decodePrices } from './decodePrices';
import { V1_OPEN_ZONES } from './openZones';
import type { ChartName } from './schemas';

function formatInstant(instantMs: number): string {
  return `${new Date(instantMs).toISOString().slice(0, 16)}Z`;
}

/**
 * Sends instants, because a bare date would mean the area's own local day. `end` is the range's last
 * minute, which selects the same rows whether or not the provider includes it.
 */
function buildChartRequest(
  chartName: ChartName,
  areaQuery: Record<string, string>,
  range: DateRange,
  settings: Settings,
  apiVersion: 1 | 2 = 2,
): ProviderRequest {
  const start = formatInstant(getMarketDayStart(range.from));
  const end = formatInstant(getMarketDayStart(addDays(range.to, 1)) - MINUTE_MS);
  const query = { ...areaQuery, start, end };
  const path = apiVersion === 1 ? `/${chartName}` : `/v2/${chartName}`;
  return { url: buildUrl(settings.ENERGY_CHARTS_URL, path, query) };
}

export const energyChartsPrices: Endpoint = {
  provider: 'energy-charts',
  dataset: 'prices',
  targets: ZONE_CODES,
  buildRequest: (zone, range, settings) =>
    buildChartRequest('price', { bzn: zone }, range, settings),
  needsFallback: (batches) => batches.some((batch) => batch.dataset === 'prices' && !batch.isOpen),
  buildFallbackRequests: (zone, range, settings) =>
    V1_OPEN_ZONES.includes(zone)
      ? [buildChartRequest('price', { bzn: zone }, range, settings, 1)]
      : [],
  decodeResponse: decodePrices,
};

export const energyChartsGeneration: Endpoint = {
  provider: 'energy-charts',
  dataset: 'generation',
  secondaryDatasets: ['load'],
  targets: GENERATION_COUNTRY_CODES,
  buildRequest: (country, range, settings) =>
    buildChartRequest('public_power', { country: country.toLowerCase() }, range, settings),
  decodeResponse: decodeGeneration,
};

export const energyChartsFlows: Endpoint = {
  provider: 'energy-charts',
  dataset: 'flows',
  targets: FLOW_REPORTERS,
  buildRequest: (country, range, settings) =>
    buildChartRequest('cbpf', { country: country.toLowerCase() }, range, settings),
  decodeResponse: decodeFlows,
};
