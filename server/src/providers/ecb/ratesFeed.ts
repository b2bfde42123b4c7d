import { addDays } from '../../../../src/domain/time/calendar';
import { DAY_MS } from '../../../../src/domain/time/durations';
import { getMarketDate, getMarketInstant } from '../../../../src/domain/time/marketTime';
import type { DecodedResponse } from '../../ingest/cadence';
import type { Feed } from '../../ingest/Feed';
import { expectWithin } from '../../ingest/overdue';
import { ALL_AREAS, type Endpoint } from '../endpoint';
import { buildUrl } from '../shared/url';
import { decodeRates } from './decodeRates';
import { ECB_BUCKET, ECB_TERMS } from './provider';

/** Central European time. The rates appear at about 16:00. */
const POLL_HOURS = [5, 17];

function pollTwiceDaily({ nowMs }: DecodedResponse): number {
  const today = getMarketDate(nowMs);
  const pollTimesMs = [today, addDays(today, 1)].flatMap((date) =>
    POLL_HOURS.map((hour) => getMarketInstant(date, hour)),
  );
  return Math.min(...pollTimesMs.filter((pollMs) => pollMs > nowMs));
}

export const ecbRates: Endpoint = {
  provider: 'ecb',
  dataset: 'rates',
  targets: [ALL_AREAS],
  // Each response holds all the 90 days that /rates serves, so it is its own backfill.
  buildRequest: (_target, _range, settings) => ({
    url: buildUrl(settings.ECB_URL, '/stats/eurofxref/eurofxref-hist-90d.xml', {}),
  }),
  decodeResponse: decodeRates,
};

export const ecbRatesFeed: Feed = {
  ...ECB_TERMS,
  endpoint: ecbRates,
  bucket: ECB_BUCKET,
  cadence: pollTwiceDaily,
  // At Easter, Thursday's rates are the newest until Tuesday afternoon.
  freshness: expectWithin(7 * DAY_MS),
  getLastDay: getMarketDate,
  currentDays: 1,
};
