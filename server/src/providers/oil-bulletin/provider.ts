import { PROVIDER_CREDITS } from '../../../../src/domain/sources/Provider';
import { MINUTE_MS, SECOND_MS } from '../../../../src/domain/time/durations';
import type { RateBucket } from '../../ingest/RateBucket';

const DOWNLOADS_URL = 'https://energy.ec.europa.eu/document/download';

export const OIL_BULLETIN_ADDRESSES = {
  OIL_BULLETIN_URL: `${DOWNLOADS_URL}/264c2d0f-f161-4ea3-a777-78faae59bea0_en`,
  OIL_BULLETIN_HISTORY_URL: `${DOWNLOADS_URL}/906e60ca-8b6a-44e7-8589-652854d2fd3f_en`,
};

/** The provider publishes no limit. */
export const OIL_BULLETIN_BUCKET: RateBucket = {
  id: 'oil-bulletin',
  spacingMs: 11 * SECOND_MS,
  maxConcurrentCalls: 2,
  rateLimitPauseMs: MINUTE_MS,
};

export const OIL_BULLETIN_CREDIT = `Source: ${PROVIDER_CREDITS['oil-bulletin'].citation}. Converted to EUR per litre.`;
