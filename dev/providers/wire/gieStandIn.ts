import { z } from 'zod';
import { listDates } from '../../../src/domain/time/calendar';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { getNewestStorageDay } from '../model/gasStorage';
import type { SampleContext } from '../model/SampleContext';
import { buildStorageRows, buildStorageTree, COUNTRY_NODES, EU_NODE } from './gieResponses';
import { createSlidingWindowLimiter } from './rateLimits';
import { createJsonResponse, InvalidRequestError, type StandInProvider } from './StandInProvider';

export const STAND_IN_GIE_KEY = 'stand-in-gie-key';

const FIRST_GAS_DAY = '2011-01-01';
const MAX_PAGE_SIZE = 300;

const querySchema = z.strictObject({
  type: z.literal('eu').optional(),
  country: z.string().toUpperCase().optional(),
  date: z.iso.date().optional(),
  from: z.iso.date().optional(),
  to: z.iso.date().optional(),
  page: z.coerce.number().int().min(1).default(1),
  size: z.coerce.number().int().min(1).default(30),
});

interface Page {
  lastPage: number;
  rows: object[];
}

/** AGSI reports errors with status 200. */
function createAgsiError(error: string, message: string): InvalidRequestError {
  const body = { last_page: 0, total: 0, dataset: 'storage ERROR', error, message, data: [] };
  return new InvalidRequestError(createJsonResponse(200, body));
}

function buildPage(query: z.infer<typeof querySchema>, context: SampleContext): Page {
  const newestDay = getNewestStorageDay(context.nowMs);
  // A day that is not published yet silently becomes the newest one.
  const limitDay = (day = newestDay): string => (day < newestDay ? day : newestDay);
  if (!query.type && (!query.country || query.country === 'EU')) {
    return { lastPage: 1, rows: buildStorageTree(limitDay(query.date), context) };
  }

  const node = query.type ? EU_NODE : COUNTRY_NODES.find(({ code }) => code === query.country);
  if (!node) return { lastPage: 0, rows: [] };
  const gasDays = query.date
    ? [limitDay(query.date)]
    : listDates({ from: query.from ?? FIRST_GAS_DAY, to: limitDay(query.to) }).reverse();
  const pageSize = Math.min(query.size, MAX_PAGE_SIZE);
  const pageDays = gasDays.slice((query.page - 1) * pageSize, query.page * pageSize);
  return {
    lastPage: Math.ceil(gasDays.length / pageSize),
    rows: buildStorageRows(node, pageDays, context),
  };
}

export const gieStandIn: StandInProvider<'gie'> = {
  buildSettings: (baseUrl) => ({ GIE_URL: baseUrl, GIE_KEY: STAND_IN_GIE_KEY }),

  createRateLimiter: () => createSlidingWindowLimiter(60, MINUTE_MS),

  handleRequest({ path, query, headers }, context) {
    if (path !== '')
      throw new InvalidRequestError(createJsonResponse(404, { message: 'Not found' }));
    if (headers['x-key'] !== STAND_IN_GIE_KEY) {
      throw createAgsiError('access denied', 'Invalid or missing API key');
    }
    const { data: parameters } = querySchema.safeParse(Object.fromEntries(query));
    // The real message echoes the key too.
    if (!parameters) throw createAgsiError('Try/Catch error', `API key: ${STAND_IN_GIE_KEY}`);
    const { lastPage, rows } = buildPage(parameters, context);
    return createJsonResponse(200, {
      last_page: lastPage,
      total: rows.length,
      dataset: '',
      gas_day: getNewestStorageDay(context.nowMs),
      data: rows,
    });
  },
};
