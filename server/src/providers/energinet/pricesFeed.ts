import { addDays } from '../../../../src/domain/time/calendar';
import { getMarketDayStart } from '../../../../src/domain/time/marketTime';
import { PRICE_SCHEDULE } from '../../datasets/prices/priceSchedule';
import type { Feed } from '../../ingest/Feed';
import { ALL_AREAS, type Endpoint } from '../endpoint';
import { buildUrl } from '../shared/url';
import { decodePrices } from './decodePrices';
import {
  ENERGINET_BUCKET,
  ENERGINET_FIRST_DAY,
  ENERGINET_TERMS,
  ENERGINET_ZONES,
} from './provider';

/** The start of the Central European day in UTC, to the minute and without an offset. */
function formatDayStart(date: string): string {
  return new Date(getMarketDayStart(date)).toISOString().slice(0, 16);
}

export const energinetPrices: Endpoint = {
  provider: 'energinet',
  dataset: 'prices',
  targets: [ALL_AREAS],
  areas: ENERGINET_ZONES,
  buildRequest(_target, { from, to }, settings) {
    const query = {
      start: formatDayStart(from),
      end: formatDayStart(addDays(to, 1)),
      timezone: 'UTC',
      sort: 'TimeUTC asc',
      // Any other limit, the default included, truncates the response silently.
      limit: 0,
    };
    return { url: buildUrl(settings.ENERGINET_URL, '/dataset/DayAheadPrices', query) };
  },
  decodeResponse: decodePrices,
};

export const energinetPricesFeed: Feed = {
  ...PRICE_SCHEDULE,
  ...ENERGINET_TERMS,
  endpoint: energinetPrices,
  bucket: ENERGINET_BUCKET,
  history: { ...PRICE_SCHEDULE.history, chunkDays: 16, firstDay: ENERGINET_FIRST_DAY },
};
