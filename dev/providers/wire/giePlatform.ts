// The protocol that AGSI and ALSI share: key, query, paging, envelope and errors.
import { z } from 'zod';
import { addDays, listDates } from '../../../src/domain/time/calendar';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { getNewestStorageDay } from '../model/gasStorage';
import type { SampleContext } from '../model/SampleContext';
import { createSlidingWindowLimiter } from './rateLimits';
import { createJsonResponse, InvalidRequestError, type StandInProvider } from './StandInProvider';

export const STAND_IN_GIE_KEY = 'stand-in-gie-key';

const FIRST_GAS_DAY = '2011-01-01';
const MAX_PAGE_SIZE = 300;

const querySchema = z.strictObject({
  type: z.literal('eu').optional(),
  country: z.string().toUpperCase().optional(),
  company: z.string().optional(),
  facility: z.string().optional(),
  date: z.iso.date().optional(),
  from: z.iso.date().optional(),
  to: z.iso.date().optional(),
  page: z.coerce.number().int().min(1).default(1),
  size: z.coerce.number().int().min(1).default(30),
});

interface GieNode {
  name: string;
  code: string;
  url: string;
}

interface PlatformData<Node extends GieNode> {
  /** The nodes whose days can be requested. */
  nodes: readonly Node[];
  buildRows(node: Node, gasDays: string[], context: SampleContext): object[];
  buildTree(gasDay: string, context: SampleContext): object[];
}

interface Page {
  lastPage: number;
  rows: object[];
}

export function buildRowIdentity({ name, code, url }: GieNode, gasDayStart: string): object {
  const gasDayEnd = addDays(gasDayStart, 1);
  return { name, code, url, updatedAt: `${gasDayEnd} 18:20:02`, gasDayStart, gasDayEnd };
}

/** GIE reports errors with status 200. */
function createGieError(error: string, message: string): InvalidRequestError {
  const body = { last_page: 0, total: 0, dataset: 'storage ERROR', error, message, data: [] };
  return new InvalidRequestError(createJsonResponse(200, body));
}

function buildPage<Node extends GieNode>(
  data: PlatformData<Node>,
  query: z.infer<typeof querySchema>,
  context: SampleContext,
): Page {
  const newestDay = getNewestStorageDay(context.nowMs);
  // A day that is not published yet silently becomes the newest one.
  const limitDay = (day = newestDay): string => (day < newestDay ? day : newestDay);
  if (!query.type && (!query.country || query.country === 'EU')) {
    return { lastPage: 1, rows: data.buildTree(limitDay(query.date), context) };
  }

  const node = data.nodes.find(
    ({ code }) => code === (query.type ?? query.facility ?? query.country),
  );
  if (!node) return { lastPage: 0, rows: [] };
  const gasDays = query.date
    ? [limitDay(query.date)]
    : listDates({ from: query.from ?? FIRST_GAS_DAY, to: limitDay(query.to) }).reverse();
  const pageSize = Math.min(query.size, MAX_PAGE_SIZE);
  const pageDays = gasDays.slice((query.page - 1) * pageSize, query.page * pageSize);
  return {
    lastPage: Math.ceil(gasDays.length / pageSize),
    rows: data.buildRows(node, pageDays, context),
  };
}

export function createGiePlatform<Node extends GieNode>(
  data: PlatformData<Node>,
): Omit<StandInProvider<'gie'>, 'buildSettings'> {
  return {
    createRateLimiter: () => createSlidingWindowLimiter(60, MINUTE_MS),

    handleRequest({ path, query, headers }, context) {
      if (path !== '')
        throw new InvalidRequestError(createJsonResponse(404, { message: 'Not found' }));
      if (headers['x-key'] !== STAND_IN_GIE_KEY) {
        throw createGieError('access denied', 'Invalid or missing API key');
      }
      const { data: parameters } = querySchema.safeParse(Object.fromEntries(query));
      // The real message echoes the key too.
      if (!parameters) throw createGieError('Try/Catch error', `API key: ${STAND_IN_GIE_KEY}`);
      const { lastPage, rows } = buildPage(data, parameters, context);
      return createJsonResponse(200, {
        last_page: lastPage,
        total: rows.length,
        dataset: '',
        gas_day: getNewestStorageDay(context.nowMs),
        data: rows,
      });
    },
  };
}
