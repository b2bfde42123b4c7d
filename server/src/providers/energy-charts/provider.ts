import { PROVIDER_CREDITS } from '../../../../src/domain/sources/Provider';
import { MINUTE_MS, SECOND_MS } from '../../../../src/domain/time/durations';
import type { Feed } from '../../ingest/Feed';
import type { RateBucket } from '../../ingest/RateBucket';

export const ENERGY_CHARTS_ADDRESSES = { ENERGY_CHARTS_URL: 'https://api.energy-charts.info' };

const { citation, priceOrigin } = PROVIDER_CREDITS['energy-charts'];

export const ENERGY_CHARTS_TERMS = { credit: `Source: ${citation}`, licence: 'CC BY 4.0' };

export const ENERGY_CHARTS_PRICE_TERMS = {
  credit: `Source: ${priceOrigin.name}, through ${citation}`,
  licence: 'CC BY 4.0 for open bidding zones; the others are for private and internal use only',
};

/** The limit is two calls a minute for each endpoint, so each feed has its own bucket. */
export function createEnergyChartsBucket({ provider, dataset }: Feed['endpoint']): RateBucket {
  return {
    id: `${provider}-${dataset}`,
    spacingMs: 31 * SECOND_MS,
    maxConcurrentCalls: 2,
    rateLimitPauseMs: MINUTE_MS,
  };
}
