import { PROVIDER_CREDITS } from '../../../../src/domain/sources/Provider';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../../src/domain/time/durations';
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import { pollEvery } from '../../ingest/cadence';
import type { Feed } from '../../ingest/Feed';
import { expectWithin } from '../../ingest/overdue';
import type { RateBucket } from '../../ingest/RateBucket';

export const EUROSTAT_ADDRESSES = {
  EUROSTAT_URL: 'https://ec.europa.eu/eurostat/api/dissemination/statistics/1.0/data',
};

const MONTH_MS = 31 * DAY_MS;

/** The provider publishes no limit. */
const EUROSTAT_BUCKET: RateBucket = {
  id: 'eurostat',
  spacingMs: 2 * SECOND_MS,
  maxConcurrentCalls: 2,
  rateLimitPauseMs: MINUTE_MS,
};

interface EurostatFeed {
  endpoint: Feed['endpoint'];
  /** Eurostat's codes of the tables that are read. */
  datasetCodes: string[];
  /** The sentence that states how the figures were changed, as the licence requires. */
  changeNote: string;
  maxAgeMonths?: number;
}

/** Eurostat's requests ask for its newest periods, whatever the range. */
export function declareEurostatFeed({
  endpoint,
  datasetCodes,
  changeNote,
  maxAgeMonths = 7,
}: EurostatFeed): Feed {
  return {
    endpoint,
    bucket: EUROSTAT_BUCKET,
    cadence: pollEvery(DAY_MS),
    freshness: expectWithin(maxAgeMonths * MONTH_MS),
    getLastDay: getMarketDate,
    currentDays: 1,
    credit: `Source: ${PROVIDER_CREDITS.eurostat.citation} (${datasetCodes.join(', ')}). ${changeNote}`,
    licence: 'Free to reuse if Eurostat is named as the source and changes are stated',
  };
}
