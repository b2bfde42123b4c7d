import { MARKET_TIME_ZONE, type TimeSpan } from '../../../src/domain/time/marketTime';
import { moment } from '../../../src/domain/time/zonedMoment';
import { getSampleRate } from '../model/exchangeRates';
import { roundTo } from '../model/math';
import { getNewestPriceDate, getSamplePrices, listMarketDates } from '../model/prices';
import type { SampleContext } from '../model/SampleContext';
import { createTokenBucketLimiter } from './rateLimits';
import { createResponse, InvalidRequestError, type StandInProvider } from './StandInProvider';

const FIRST_DATE = '2025-10-01';
const PRICE_AREAS = ['SE4', 'SE3', 'NO2', 'DK2', 'DK1', 'DE'];
const DEFAULT_LIMIT = 100;
const CALL_INTERVAL_MS = 3400;
const TIME_FORMAT = 'YYYY-MM-DDTHH:mm:ss';

function listDayRecords(date: string, span: TimeSpan, seed: number): object[] {
  const areas = PRICE_AREAS.map((area) => ({
    area,
    ...getSamplePrices(area === 'DE' ? 'DE-LU' : area, date, seed),
  }));
  const kronerPerEuro = getSampleRate('DKK', date, seed);
  return areas[0]!.startsMs.flatMap((startMs, index) => {
    if (startMs < span.startMs || startMs >= span.endMs) return [];
    const TimeUTC = moment.utc(startMs).format(TIME_FORMAT);
    const TimeDK = moment.tz(startMs, MARKET_TIME_ZONE).format(TIME_FORMAT);
    return areas.map(({ area, values }) => {
      // The provider stores single precision.
      const price = Math.fround(values[index]!);
      return {
        TimeUTC,
        TimeDK,
        PriceArea: area,
        DayAheadPriceEUR: roundTo(price, 6),
        DayAheadPriceDKK: roundTo(price * kronerPerEuro, 6),
      };
    });
  });
}

/** A `limit` of 0 means no limit. */
export function buildDayAheadPrices(span: TimeSpan, context: SampleContext, limit = 0): string {
  const records = listMarketDates(span, getNewestPriceDate(context.nowMs))
    .filter((date) => date >= FIRST_DATE)
    .flatMap((date) => listDayRecords(date, span, context.seed))
    .slice(0, limit || undefined);
  const envelope = { filters: '', sort: 'TimeUTC asc', limit, dataset: 'DayAheadPrices' };
  return JSON.stringify({ total: records.length, ...envelope, records });
}

function parseTimeParameter(query: URLSearchParams, name: string): number {
  const timeZone = query.get('timezone') === 'UTC' ? 'UTC' : MARKET_TIME_ZONE;
  const time = moment.tz(query.get(name) ?? '', 'YYYY-MM-DDTHH:mm', true, timeZone);
  if (time.isValid()) return time.valueOf();
  throw new InvalidRequestError(createResponse(400, 'text/plain', `Invalid ${name}`));
}

export const energinetStandIn: StandInProvider<'energinet'> = {
  buildSettings: (baseUrl) => ({ ENERGINET_URL: baseUrl }),

  createRateLimiter: () => createTokenBucketLimiter(CALL_INTERVAL_MS, 3),

  handleRequest({ path, query }, context) {
    if (path !== '/dataset/DayAheadPrices') {
      throw new InvalidRequestError(createResponse(404, 'text/plain', 'Dataset not found'));
    }
    const span = {
      startMs: parseTimeParameter(query, 'start'),
      endMs: parseTimeParameter(query, 'end'),
    };
    const limit = Number(query.get('limit') ?? DEFAULT_LIMIT);
    return createResponse(200, 'application/json', buildDayAheadPrices(span, context, limit));
  },
};
