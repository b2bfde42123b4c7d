import { PROVIDER_CREDITS } from '../../../../src/domain/sources/Provider';
import { MINUTE_MS, SECOND_MS } from '../../../../src/domain/time/durations';
import type { RateBucket } from '../../ingest/RateBucket';

export const ECB_ADDRESSES = { ECB_URL: 'https://www.ecb.europa.eu' };

/** The provider publishes no limit. */
export const ECB_BUCKET: RateBucket = {
  id: 'ecb',
  spacingMs: 5 * SECOND_MS,
  maxConcurrentCalls: 1,
  rateLimitPauseMs: MINUTE_MS,
};

export const ECB_TERMS = {
  credit: `Exchange rates: ${PROVIDER_CREDITS.ecb.citation}`,
  licence:
    'Free to use if the ECB is named and changes are stated. The rates are free at ecb.europa.eu',
};
