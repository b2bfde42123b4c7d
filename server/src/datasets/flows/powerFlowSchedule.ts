import { DAY_MS, HOUR_MS } from '../../../../src/domain/time/durations';
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import { pollEvery } from '../../ingest/cadence';
import { expectWithin } from '../../ingest/overdue';

export const POWER_FLOW_SCHEDULE = {
  cadence: pollEvery(2 * HOUR_MS),
  freshness: expectWithin(DAY_MS),
  getLastDay: getMarketDate,
  currentDays: 2,
  revisionDays: 7,
  history: { days: 401, chunkDays: 30 },
};
