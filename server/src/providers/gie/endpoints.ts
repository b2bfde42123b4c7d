import { EU_AREA } from '../../../../src/domain/places/areas';
import { COUNTRIES } from '../../../../src/domain/places/countries';
import { ALL_AREAS, type Endpoint } from '../endpoint';
import { decodeFacilities } from './decodeFacilities';
import { decodeGas } from './decodeGas';
import { buildAreaQuery, buildGieRequest } from './envelope';

export const gieGas: Endpoint = {
  provider: 'gie',
  dataset: 'gas',
  targets: [EU_AREA, ...COUNTRIES.filter(({ hasStorage }) => hasStorage).map(({ code }) => code)],
  buildRequest: (area, range, settings) =>
    buildGieRequest(settings.GIE_URL, buildAreaQuery(area, range), settings),
  decodeResponse: decodeGas,
};

export const gieFacilities: Endpoint = {
  provider: 'gie',
  dataset: 'facilities',
  targets: [ALL_AREAS],
  // Without parameters the response is the whole tree for the newest gas day.
  buildRequest: (_target, _range, settings) => buildGieRequest(settings.GIE_URL, {}, settings),
  decodeResponse: decodeFacilities,
};
