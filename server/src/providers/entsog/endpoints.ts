import { ALL_AREAS, type Endpoint } from '../endpoint';
import { buildUrl } from '../shared/url';
import { decodeFlows } from './decodeFlows';

export const entsogFlows: Endpoint = {
  provider: 'entsog',
  dataset: 'flows',
  targets: [ALL_AREAS],
  buildRequest(_target, { from, to }, settings) {
    // Any positive `limit`, the default included, truncates the response silently.
    const query = { indicator: 'Physical Flow', periodType: 'day', from, to, limit: -1 };
    return { url: buildUrl(settings.ENTSOG_URL, '/operationaldatas', query) };
  },
  decodeResponse: decodeFlows,
};
