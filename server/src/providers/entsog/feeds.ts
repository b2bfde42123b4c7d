import { DAY_MS, HOUR_MS } from '../../../../src/domain/time/durations';
import { pollEvery } from '../../ingest/cadence';
import type { Feed } from '../../ingest/Feed';
import { expectWithin } from '../../ingest/overdue';
import { getLastEndedGasDay } from '../../ingest/scheduleDays';
import { entsogFlows } from './endpoints';
import { ENTSOG_BUCKET, citeEntsog } from './provider';

export const entsogFlowsFeed: Feed = {
  endpoint: entsogFlows,
  bucket: ENTSOG_BUCKET,
  cadence: pollEvery(3 * HOUR_MS),
  freshness: expectWithin(4 * DAY_MS),
  getLastDay: getLastEndedGasDay,
  currentDays: 4,
  // The daily read adds one day, and a request can have at most 31.
  revisionDays: 30,
  history: { days: 31, chunkDays: 9 },
  credit: citeEntsog,
  licence: 'Free to download, store and use if cited with the download date',
};
