import { PROVIDER_CREDITS } from '../../../../src/domain/sources/Provider';
import { MINUTE_MS, SECOND_MS } from '../../../../src/domain/time/durations';
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import type { RateBucket } from '../../ingest/RateBucket';

export const ENTSOG_ADDRESSES = { ENTSOG_URL: 'https://transparency.entsog.eu/api/v1' };

/** The provider publishes no limit. */
export const ENTSOG_BUCKET: RateBucket = {
  id: 'entsog',
  spacingMs: 5 * SECOND_MS,
  maxConcurrentCalls: 2,
  rateLimitPauseMs: MINUTE_MS,
};

export function citeEntsog(downloadedMs: number): string {
  const { citation, url } = PROVIDER_CREDITS.entsog;
  const downloadDate = getMarketDate(downloadedMs).split('-').reverse().join('-');
  return `${citation} [${downloadDate}] ${url}`;
}
