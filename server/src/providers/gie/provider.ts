import { PROVIDER_CREDITS } from '../../../../src/domain/sources/Provider';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../../src/domain/time/durations';
import { pollEvery } from '../../ingest/cadence';
import type { Feed } from '../../ingest/Feed';
import { expectWithin } from '../../ingest/overdue';
import { getLastEndedGasDay } from '../../ingest/scheduleDays';

export const GIE_ADDRESSES = { GIE_URL: 'https://agsi.gie.eu/api' };

export const GIE_FEED_DEFAULTS = {
  // 60 calls a minute, then a block of 60 seconds.
  bucket: { id: 'gie', spacingMs: 1500, maxConcurrentCalls: 3, rateLimitPauseMs: 65 * SECOND_MS },
  requiredSetting: 'GIE_KEY',
  cadence: pollEvery(2 * HOUR_MS),
  freshness: expectWithin(4 * DAY_MS),
  getLastDay: getLastEndedGasDay,
  credit: `Source: ${PROVIDER_CREDITS.gie.citation}`,
  licence: 'Free to use and repackage if GIE is named as the source',
} satisfies Partial<Feed>;
