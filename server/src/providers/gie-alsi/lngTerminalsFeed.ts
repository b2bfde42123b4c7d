import { addDays } from '../../../../src/domain/time/calendar';
import { HOUR_MS } from '../../../../src/domain/time/durations';
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import type { Feed } from '../../ingest/Feed';
import { ALL_AREAS, type Endpoint } from '../endpoint';
import { buildGieRequest } from '../gie/envelope';
import { decodeLngTerminals, decodeSingleTerminals } from './decodeLngTerminals';
import { LNG_TERMINALS } from './lngTerminals';
import { GIE_ALSI_FEED_DEFAULTS } from './provider';

/** GIE publishes a gas day at 19:30 on the day after. Until then its tree can hold only estimates. */
const PUBLICATION_TIME_MS = 20 * HOUR_MS;

export const gieAlsiLngTerminals: Endpoint = {
  provider: 'gie-alsi',
  dataset: 'lng-terminals',
  targets: [ALL_AREAS],
  buildRequest: (_target, { to }, settings) =>
    buildGieRequest(settings.GIE_ALSI_URL, { date: to }, settings),
  decodeResponse: decodeLngTerminals,
  buildFallbackRequests: (_target, { from, to }, settings) =>
    LNG_TERMINALS.map(({ country, operatorEic: company, id: facility }) =>
      buildGieRequest(settings.GIE_ALSI_URL, { country, company, facility, from, to }, settings),
    ),
  decodeFallbackResponses: decodeSingleTerminals,
};

export const gieAlsiLngTerminalsFeed: Feed = {
  ...GIE_ALSI_FEED_DEFAULTS,
  endpoint: gieAlsiLngTerminals,
  getLastDay: (nowMs) => addDays(getMarketDate(nowMs - PUBLICATION_TIME_MS), -1),
  currentDays: 3,
};
