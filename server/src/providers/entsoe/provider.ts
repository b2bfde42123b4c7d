import { PROVIDER_CREDITS } from '../../../../src/domain/sources/Provider';
import { MINUTE_MS } from '../../../../src/domain/time/durations';
import type { Feed } from '../../ingest/Feed';

export const ENTSOE_ADDRESSES = { ENTSOE_URL: 'https://web-api.tp.entsoe.eu/api' };

/** ENTSO-E refuses ranges over 28 × 24 hours, and one market day a year has 25. */
export const ENTSOE_CHUNK_DAYS = 27;

export const ENTSOE_FEED_DEFAULTS = {
  // 400 calls a minute, then a ban of ten minutes.
  bucket: { id: 'entsoe', spacingMs: 250, maxConcurrentCalls: 4, rateLimitPauseMs: 11 * MINUTE_MS },
  requiredSetting: 'ENTSOE_TOKEN',
  credit: `Source: ${PROVIDER_CREDITS.entsoe.citation}`,
  licence: "The platform's general terms of use, not CC BY",
} satisfies Partial<Feed>;
