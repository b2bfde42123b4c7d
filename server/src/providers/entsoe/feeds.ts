import { POWER_FLOW_SCHEDULE } from '../../datasets/flows/powerFlowSchedule';
import { GENERATION_SCHEDULE } from '../../datasets/generation/generationSchedule';
import { PRICE_SCHEDULE } from '../../datasets/prices/priceSchedule';
import type { Feed } from '../../ingest/Feed';
import { entsoeFlows, entsoeGeneration, entsoePrices } from './endpoints';
import { ENTSOE_CHUNK_DAYS, ENTSOE_FEED_DEFAULTS } from './provider';

export const entsoePricesFeed: Feed = {
  ...ENTSOE_FEED_DEFAULTS,
  ...PRICE_SCHEDULE,
  endpoint: entsoePrices,
  history: { ...PRICE_SCHEDULE.history, chunkDays: ENTSOE_CHUNK_DAYS },
  licence: 'Owned by the power exchanges, and not licensed for publication',
};

export const entsoeGenerationFeed: Feed = {
  ...ENTSOE_FEED_DEFAULTS,
  ...GENERATION_SCHEDULE,
  endpoint: entsoeGeneration,
  history: { ...GENERATION_SCHEDULE.history, chunkDays: ENTSOE_CHUNK_DAYS },
};

export const entsoeFlowsFeed: Feed = {
  ...ENTSOE_FEED_DEFAULTS,
  ...POWER_FLOW_SCHEDULE,
  endpoint: entsoeFlows,
  history: { ...POWER_FLOW_SCHEDULE.history, chunkDays: ENTSOE_CHUNK_DAYS },
  licence: 'CC BY 4.0, except the IFA and Nemo Link cables and Moldovan and Turkish data',
};
