import { LNG_AREAS } from '../../../../src/domain/gas/LngDay';
import type { Feed } from '../../ingest/Feed';
import type { Endpoint } from '../endpoint';
import { buildAreaQuery, buildGieRequest, PAGE_SIZE } from '../gie/envelope';
import { decodeLng } from './decodeLng';
import { GIE_ALSI_FEED_DEFAULTS } from './provider';

export const gieAlsiLng: Endpoint = {
  provider: 'gie-alsi',
  dataset: 'lng',
  targets: LNG_AREAS,
  buildRequest: (area, range, settings) =>
    buildGieRequest(settings.GIE_ALSI_URL, buildAreaQuery(area, range), settings),
  decodeResponse: decodeLng,
};

export const gieAlsiLngFeed: Feed = {
  ...GIE_ALSI_FEED_DEFAULTS,
  endpoint: gieAlsiLng,
  // The route's default 30 days end on the newest published gas day, which is up to three days old.
  currentDays: 33,
  history: { days: 400, chunkDays: PAGE_SIZE },
};
