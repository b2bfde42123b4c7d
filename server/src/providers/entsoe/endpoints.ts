import { getCountry } from '../../../../src/domain/places/countries';
import { addDays, type DateRange } from '../../../../src/domain/time/calendar';
import { getMarketDayStart } from '../../../../src/domain/time/marketTime';
import type { Settings } from '../../settings';
import type { Endpoint, ProviderRequest } from '../endpoint';
import { GENERATION_COUNTRY_CODES, ZONE_CODES } from '../shared/areas';
import { buildUrl } from '../shared/url';
import { decodeFlows } from './decodeFlows';
import { decodeGeneration, decodeZoneGeneration } from './decodeGeneration';
import { decodePrices } from './decodePrices';
import { FALLBACK_DIRECTIONS, FLOW_DIRECTIONS, parseDirection } from './directions';
import { getEic } from './eics';

/** `yyyyMMddHHmm` in UTC. */
function formatDayStart(date: string): string {
  return new Date(getMarketDayStart(date)).toISOString().slice(0, 16).replace(/\D/g, '');
}

/** The provider refuses some ranges of more than 28 days. */
function buildDocumentRequest(
  query: Record<string, string>,
  range: DateRange,
  settings: Settings,
): ProviderRequest {
  const periodStart = formatDayStart(range.from);
  const periodEnd = formatDayStart(addDays(range.to, 1));
  return {
    url: buildUrl(settings.ENTSOE_URL, '', { ...query, periodStart, periodEnd }),
    headers: settings.ENTSOE_TOKEN ? { SECURITY_TOKEN: settings.ENTSOE_TOKEN } : {},
  };
}

function buildFlowRequest(
  direction: string,
  range: DateRange,
  settings: Settings,
): ProviderRequest {
  const { fromArea, toArea } = parseDirection(direction);
  const query = { documentType: 'A11', out_Domain: getEic(fromArea), in_Domain: getEic(toArea) };
  return buildDocumentRequest(query, range, settings);
}

/** Requests a country as a whole, and each of its zones if that gives no data. */
export function defineCountryRequests(
  buildQuery: (area: string) => Record<string, string>,
): Pick<Endpoint, 'buildRequest' | 'buildFallbackRequests'> {
  return {
    buildRequest: (country, range, settings) =>
      buildDocumentRequest(buildQuery(country), range, settings),
    buildFallbackRequests(country, range, settings) {
      const { zones } = getCountry(country);
      // A country's only zone is the country itself or, for DE-LU and IE(SEM), a larger area.
      if (zones.length <= 1) return [];
      return zones.map(({ code }) => buildDocumentRequest(buildQuery(code), range, settings));
    },
  };
}

export const entsoePrices: Endpoint = {
  provider: 'entsoe',
  dataset: 'prices',
  targets: ZONE_CODES,
  buildRequest(zone, range, settings) {
    const query = {
      documentType: 'A44',
      in_Domain: getEic(zone),
      out_Domain: getEic(zone),
      'contract_MarketAgreement.type': 'A01',
    };
    return buildDocumentRequest(query, range, settings);
  },
  decodeResponse: decodePrices,
};

export const entsoeGeneration: Endpoint = {
  provider: 'entsoe',
  dataset: 'generation',
  targets: GENERATION_COUNTRY_CODES,
  ...defineCountryRequests((area) => ({
    documentType: 'A75',
    processType: 'A16',
    in_Domain: getEic(area),
  })),
  decodeResponse: decodeGeneration,
  decodeFallbackResponses: decodeZoneGeneration,
};

export const entsoeFlows: Endpoint = {
  provider: 'entsoe',
  dataset: 'flows',
  targets: FLOW_DIRECTIONS,
  buildRequest: buildFlowRequest,
  buildFallbackRequests(direction, range, settings) {
    const fallbackDirection = FALLBACK_DIRECTIONS.get(direction);
    return fallbackDirection ? [buildFlowRequest(fallbackDirection, range, settings)] : [];
  },
  decodeResponse: decodeFlows,
};
