import type { Feed } from '../../ingest/Feed';
import { YEAR_DAYS } from '../../ingest/scheduleDays';
import { gieFacilities, gieGas } from './endpoints';
import { GIE_FEED_DEFAULTS } from './provider';

export const gieGasFeed: Feed = {
  ...GIE_FEED_DEFAULTS,
  endpoint: gieGas,
  // The newest published gas day is up to three days old, and days of supply need 30 before it.
  currentDays: 33,
  history: { days: 6 * YEAR_DAYS, chunkDays: 300 },
};

export const gieFacilitiesFeed: Feed = {
  ...GIE_FEED_DEFAULTS,
  endpoint: gieFacilities,
  currentDays: 1,
};
