import { HOUR_MS, MINUTE_MS } from '../../../../src/domain/time/durations';
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import { pollEvery } from '../../ingest/cadence';
import { expectWithin } from '../../ingest/overdue';
import { POWER_HISTORY_DAYS } from '../../ingest/scheduleDays';

export const GENERATION_SCHEDULE = {
  cadence: pollEvery(30 * MINUTE_MS),
  freshness: expectWithin(18 * HOUR_MS),
  getLastDay: getMarketDate,
  currentDays: 3,
  revisionDays: 7,
  history: { days: POWER_HISTORY_DAYS, chunkDays: 61 },
};
