import type { Country } from '../../../src/domain/places/Country';
import { COUNTRIES } from '../../../src/domain/places/countries';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time/durations';
import type { TimeSpan } from '../../../src/domain/time/marketTime';
import { moment } from '../../../src/domain/time/zonedMoment';
import { clipToHistory } from '../model/history';
import { getZoneCountry, SAMPLE_ZONES } from '../model/prices';
import type { SampleContext } from '../model/SampleContext';
import {
  buildPhysicalFlowResponse,
  buildPriceResponse,
  buildPublicPowerResponse,
  buildV1PriceResponse,
  getCountryTimeZone,
} from './energyChartsResponses';
import { buildSignalResponse, getSignalSpan } from './energyChartsSignal';
import { createTokenBucketLimiter } from './rateLimits';
import {
  createJsonResponse,
  createResponse,
  InvalidRequestError,
  type RateLimiter,
  type StandInProvider,
  type StandInRequest,
} from './StandInProvider';

const CALL_INTERVAL_MS = 30 * SECOND_MS;

/** The span that one `start` or `end` value stands for: a whole local day, or one quarter-hour. */
function parseTimeParameter(name: string, value: string, timeZone: string): TimeSpan {
  const day = moment.tz(value, 'YYYY-MM-DD', true, timeZone);
  if (day.isValid()) return { startMs: day.valueOf(), endMs: day.add(1, 'day').valueOf() };
  const instant = moment.utc(value, ['YYYY-MM-DDTHH:mmZ', 'YYYY-MM-DDTHH:mm:ssZ', 'X'], true);
  if (!instant.isValid()) {
    const detail = [{ loc: ['query', name], msg: 'invalid timestamp', type: 'value_error' }];
    throw new InvalidRequestError(createJsonResponse(422, { detail }));
  }
  return { startMs: instant.valueOf(), endMs: instant.valueOf() + 15 * MINUTE_MS };
}

function parseSpan(query: URLSearchParams, country: Country, nowMs: number): TimeSpan {
  const timeZone = getCountryTimeZone(country);
  const start = query.get('start') ?? moment.tz(nowMs, timeZone).format('YYYY-MM-DD');
  return {
    startMs: parseTimeParameter('start', start, timeZone).startMs,
    endMs: parseTimeParameter('end', query.get('end') ?? start, timeZone).endMs,
  };
}

function parseZone(query: URLSearchParams): string {
  const zone = query.get('bzn') ?? 'DE-LU';
  if (SAMPLE_ZONES.includes(zone)) return zone;
  throw new InvalidRequestError(createResponse(400, 'text/plain', `unknown bidding zone ${zone}`));
}

function parseCountry(query: URLSearchParams): Country {
  const code = query.get('country') ?? 'de';
  const country = COUNTRIES.find((candidate) => candidate.code.toLowerCase() === code);
  if (country?.hasGeneration) return country;
  throw new InvalidRequestError(createResponse(400, 'text/plain', `unknown country ${code}`));
}

function buildBody({ path, query }: StandInRequest, context: SampleContext): string | null {
  switch (path) {
    case '/price':
    case '/v2/price': {
      const zone = parseZone(query);
      const buildResponse = path === '/price' ? buildV1PriceResponse : buildPriceResponse;
      return buildResponse(
        zone,
        clipToHistory(zone, parseSpan(query, getZoneCountry(zone), context.nowMs)),
        context,
      );
    }
    case '/v2/public_power': {
      const country = parseCountry(query);
      return buildPublicPowerResponse(country, parseSpan(query, country, context.nowMs), context);
    }
    case '/v2/cbpf': {
      const country = parseCountry(query);
      return buildPhysicalFlowResponse(country, parseSpan(query, country, context.nowMs), context);
    }
    case '/signal': {
      const country = parseCountry(query);
      return buildSignalResponse(country, getSignalSpan(country, context.nowMs), context);
    }
    default:
      throw new InvalidRequestError(createJsonResponse(404, { detail: 'Not Found' }));
  }
}

export const energyChartsStandIn: StandInProvider<'energy-charts'> = {
  buildSettings: (baseUrl) => ({ ENERGY_CHARTS_URL: baseUrl }),

  createRateLimiter() {
    const priceLimiter = createTokenBucketLimiter(CALL_INTERVAL_MS, 2);
    const limitersByPath: Record<string, RateLimiter> = {
      '/price': priceLimiter,
      '/v2/price': priceLimiter,
      '/v2/public_power': createTokenBucketLimiter(CALL_INTERVAL_MS, 4),
      '/signal': createTokenBucketLimiter(3 * SECOND_MS, 40),
      '/v2/cbpf': createTokenBucketLimiter(CALL_INTERVAL_MS, 4),
    };
    return (request, nowMs) => limitersByPath[request.path]?.(request, nowMs) ?? null;
  },

  handleRequest(request, context) {
    const body = buildBody(request, context);
    return body === null
      ? createResponse(404, 'text/plain', 'no content available')
      : createResponse(200, 'application/json', body);
  },
};
