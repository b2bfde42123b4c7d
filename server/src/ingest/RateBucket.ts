import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time/durations';

/** Calls that a provider counts against one limit. Its values hold across all workers. */
export interface RateBucket {
  id: string;
  /** The minimum time between the starts of two calls. */
  spacingMs: number;
  /** Above 1, a call that hangs does not block the bucket's other targets. */
  maxConcurrentCalls: number;
  /** The pause after a rate-limit response that has no `Retry-After`. */
  rateLimitPauseMs: number;
}

/** Two calls a minute for each endpoint. */
const ENERGY_CHARTS_LIMITS = {
  spacingMs: 31 * SECOND_MS,
  maxConcurrentCalls: 2,
  rateLimitPauseMs: MINUTE_MS,
};

export const RATE_BUCKETS = {
  energyChartsPrices: { id: 'energy-charts-prices', ...ENERGY_CHARTS_LIMITS },
  energyChartsGeneration: { id: 'energy-charts-generation', ...ENERGY_CHARTS_LIMITS },
  energyChartsFlows: { id: 'energy-charts-flows', ...ENERGY_CHARTS_LIMITS },
  // 400 calls a minute, then a ban of ten minutes.
  entsoe: { id: 'entsoe', spacingMs: 250, maxConcurrentCalls: 4, rateLimitPauseMs: 11 * MINUTE_MS },
  // 60 calls a minute, then a block of 60 seconds.
  gie: { id: 'gie', spacingMs: 1500, maxConcurrentCalls: 3, rateLimitPauseMs: 65 * SECOND_MS },
  // The other providers publish no limit.
  entsog: {
    id: 'entsog',
    spacingMs: 5 * SECOND_MS,
    maxConcurrentCalls: 2,
    rateLimitPauseMs: MINUTE_MS,
  },
  eurostat: {
    id: 'eurostat',
    spacingMs: 2 * SECOND_MS,
    maxConcurrentCalls: 2,
    rateLimitPauseMs: MINUTE_MS,
  },
  oilBulletin: {
    id: 'oil-bulletin',
    spacingMs: 11 * SECOND_MS,
    maxConcurrentCalls: 2,
    rateLimitPauseMs: MINUTE_MS,
  },
} satisfies Record<string, RateBucket>;
