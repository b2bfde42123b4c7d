import type { ParsedUrlQueryInput } from 'node:querystring';
import { EU_AREA } from '../../../../src/domain/places/areas';
import { COUNTRIES } from '../../../../src/domain/places/countries';
import type { Settings } from '../../settings';
import { ALL_AREAS, type Endpoint, type ProviderRequest } from '../endpoint';
import { buildUrl } from '../shared/url';
import { decodeFacilities } from './decodeFacilities';
import { decodeGas } from './decodeGas';

/** The largest page. A row is a gas day, so this is also the longest range of one request. */
const PAGE_SIZE = 300;

function buildAgsiRequest(query: ParsedUrlQueryInput, settings: Settings): ProviderRequest {
  return {
    url: buildUrl(settings.GIE_URL, '', query),
    headers: settings.GIE_KEY ? { 'x-key': settings.GIE_KEY } : {},
  };
}

export const gieGas: Endpoint = {
  provider: 'gie',
  dataset: 'gas',
  targets: [EU_AREA, ...COUNTRIES.filter(({ hasStorage }) => hasStorage).map(({ code }) => code)],
  buildRequest(area, { from, to }, settings) {
    const areaQuery = area === EU_AREA ? { type: 'eu' } : { country: area };
    return buildAgsiRequest({ ...areaQuery, from, to, size: PAGE_SIZE }, settings);
  },
  decodeResponse: decodeGas,
};

export const gieFacilities: Endpoint = {
  provider: 'gie',
  dataset: 'facilities',
  targets: [ALL_AREAS],
  // Without parameters the response is the whole tree for the newest gas day.
  buildRequest: (_target, _range, settings) => buildAgsiRequest({}, settings),
  decodeResponse: decodeFacilities,
};
