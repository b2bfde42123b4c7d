import { PROVIDER_CREDITS } from '../../../../src/domain/sources/Provider';
import { MINUTE_MS, SECOND_MS } from '../../../../src/domain/time/durations';
import type { RateBucket } from '../../ingest/RateBucket';

export const OMIE_ADDRESSES = { OMIE_URL: 'https://www.omie.es' };

/** In the order of a file's price columns: Portugal comes first. */
export const OMIE_ZONES = ['PT', 'ES'];

/** The oldest day that has a daily file. */
export const OMIE_FIRST_DAY = '2023-01-01';

/** The provider publishes no limit. One call a second is known to work. */
export const OMIE_BUCKET: RateBucket = {
  id: 'omie',
  spacingMs: SECOND_MS,
  maxConcurrentCalls: 2,
  rateLimitPauseMs: MINUTE_MS,
};

export const OMIE_TERMS = {
  credit: `Source: ${PROVIDER_CREDITS.omie.citation}. Hourly and daily means computed by this app.`,
  licence: 'Free to use if the content is respected and the source is cited',
};
