import { PROVIDER_CREDITS } from '../../../../src/domain/sources/Provider';
import { MINUTE_MS, SECOND_MS } from '../../../../src/domain/time/durations';
import type { RateBucket } from '../../ingest/RateBucket';

export const ENERGINET_ADDRESSES = { ENERGINET_URL: 'https://api.energidataservice.dk' };

export const ZONES_BY_PRICE_AREA = new Map([
  ['DE', 'DE-LU'],
  ['DK1', 'DK1'],
  ['DK2', 'DK2'],
  ['NO2', 'NO2'],
  ['SE3', 'SE3'],
  ['SE4', 'SE4'],
]);

export const ENERGINET_ZONES = [...ZONES_BY_PRICE_AREA.values()];

/** The first day of the dataset `DayAheadPrices`. */
export const ENERGINET_FIRST_DAY = '2025-10-01';

/** About three calls in ten seconds pass. */
export const ENERGINET_BUCKET: RateBucket = {
  id: 'energinet',
  spacingMs: 5 * SECOND_MS,
  maxConcurrentCalls: 2,
  rateLimitPauseMs: MINUTE_MS,
};

export const ENERGINET_TERMS = {
  credit: `Source: ${PROVIDER_CREDITS.energinet.citation}. Hourly and daily means computed by this app.`,
  licence: 'CC BY 4.0',
};
