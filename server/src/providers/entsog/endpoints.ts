import type { DateRange } from '../../../../src/domain/time/calendar';
import type { Settings } from '../../settings';
import { ALL_AREAS, type Endpoint, type ProviderRequest } from '../endpoint';
import { buildUrl } from '../shared/url';
import { decodeFlows } from './decodeFlows';

export function buildFlowRequest(
  { from, to }: DateRange,
  settings: Settings,
  filter?: { pointDirection: string },
): ProviderRequest {
  // Any positive `limit`, the default included, truncates the response silently.
  const query = { indicator: 'Physical Flow', periodType: 'day', from, to, limit: -1, ...filter };
  return { url: buildUrl(settings.ENTSOG_URL, '/operationaldatas', query) };
}

export const entsogFlows: Endpoint = {
  provider: 'entsog',
  dataset: 'flows',
  targets: [ALL_AREAS],
  buildRequest: (_target, range, settings) => buildFlowRequest(range, settings),
  decodeResponse: decodeFlows,
};
