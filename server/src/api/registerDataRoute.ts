import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyBaseLogger, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Clock } from '../../../src/domain/time/Clock';
import { floorInstant } from '../../../src/domain/time/durations';
import type { Queryable } from '../database/pool';
import type { DataRoute } from './DataRoute';
import type { Settings } from '../settings';
import type { BuildQueue } from './buildQueue';
import { buildResponse, type Representation } from './buildResponse';
import { CLOCK_STEP_MS, getValiditySpan } from './expiry';
import { HttpProblem } from './HttpProblem';
import {
  chooseEncoding,
  limitProxyLifetime,
  prepareProblem,
  sendPreparedResponse,
  type ContentEncoding,
  type PreparedResponse,
} from './preparedResponse';
import type { BuildResult, ResponseBuild, ResponseCache } from './responseCache';
import { buildRouteSchema, type Querystring } from './routeSchema';
import { prepareSubset } from './rowSubsets';

/** For each route. That is some thousand URLs. */
const MAX_KNOWN_REQUEST_CHARACTERS = 200_000;

/** One cacheable response. */
interface Variant {
  key: string;
  parameters: Querystring;
  representation: Representation;
}

interface ResolvedRequest {
  built: Variant;
  cutSubset?(whole: PreparedResponse): Promise<PreparedResponse>;
}

export interface DataRouteDependencies {
  database: Queryable;
  settings: Settings;
  clock: Clock;
  cache: ResponseCache;
  buildQueue: BuildQueue;
  waitForBacklog(): Promise<void>;
}

/** A failure is a result too, so that repeating the request repeats neither the query nor the log line. */
function convertFailure(error: unknown, logger: FastifyBaseLogger): BuildResult {
  if (error instanceof HttpProblem) {
    return { response: prepareProblem(error), isVolatile: error.statusCode === 503 };
  }
  logger.error({ err: error }, 'Cannot read the data');
  const problem = new HttpProblem(503, 'The data cannot be read at the moment.');
  return { response: prepareProblem(problem), isVolatile: true };
}

/** The key that the rate limit uses. A connection that has already closed has no address. */
function getClientId(request: FastifyRequest): string {
  return normalizeIP(request.ip ?? '');
}

function getRequestKey({ url, headers }: FastifyRequest): string {
  return `${url} ${headers['accept-encoding']}`;
}

export function registerDataRoute(
  app: FastifyInstance,
  route: DataRoute,
  { database, settings, clock, cache, buildQueue, waitForBacklog }: DataRouteDependencies,
): void {
  const rowSchema = z.compile(route.rowSchema);
  const knownRequests = new LRUCache<string, ResolvedRequest>({
    maxSize: MAX_KNOWN_REQUEST_CHARACTERS,
    sizeCalculation: (_request, requestKey) => requestKey.length,
  });

  /** Validation has ordered and normalised the parameters. */
  function createVariant(parameters: Querystring, encoding: ContentEncoding | null): Variant {
    const { format, layout } = parameters;
    return {
      key: `${route.path} ${JSON.stringify(parameters)} ${encoding}`,
      parameters,
      representation: { rowSchema, lastCsvFields: route.lastCsvFields, format, layout, encoding },
    };
  }

  function resolveRequest(
    parameters: Querystring,
    encoding: ContentEncoding | null,
  ): ResolvedRequest {
    const requested = createVariant(parameters, encoding);
    const subset = route.getSubset?.(parameters);
    if (!subset) return { built: requested };
    return {
      built: createVariant({ ...subset.parameters, format: 'json', layout: 'rows' }, null),
      cutSubset: (whole) =>
        prepareSubset(whole, requested.key, subset.selectRows, requested.representation),
    };
  }

  function getBuild(
    request: FastifyRequest,
    { key, parameters, representation }: Variant,
    nowMs: number,
  ): ResponseBuild {
    const build = cache.getOrBuild(key, nowMs, () => {
      const context = { database, settings, nowMs: floorInstant(nowMs, CLOCK_STEP_MS) };
      const clientId = getClientId(request);
      // Thrown before an entry exists, so that refusals cannot evict responses.
      buildQueue.assertCapacity(clientId);
      const query = route.createQuery(parameters, context);
      return {
        topics: query.topics === 'volatile' ? [] : query.topics,
        validity: getValiditySpan(query.expiry ?? 'quarter-hour', nowMs),
        result: buildQueue
          .addBuild(key, clientId, async () => {
            await waitForBacklog();
            return buildResponse(query, representation, context);
          })
          .catch((error) => convertFailure(error, app.log)),
      };
    });
    // Otherwise this request could wait at the end of another client's queue.
    if (buildQueue.hasBuild(key)) buildQueue.joinBuild(key, getClientId(request));
    return build;
  }

  async function sendResponse(
    reply: FastifyReply,
    { built, cutSubset }: ResolvedRequest,
  ): Promise<void> {
    const nowMs = clock.now();
    const { result, validity } = getBuild(reply.request, built, nowMs);
    let { response } = await result;
    if (cutSubset) response = await cutSubset(response);
    sendPreparedResponse(reply, limitProxyLifetime(response, validity.endMs - nowMs));
  }

  app.get<{ Querystring: Querystring }>(route.path, {
    schema: buildRouteSchema(route),
    // All phones ask for the same URLs. One that has passed validation before skips it.
    preParsing(request, reply, _payload, done) {
      const resolvedRequest = knownRequests.get(getRequestKey(request));
      if (resolvedRequest) sendResponse(reply, resolvedRequest).catch(done);
      else done();
    },
    async handler(request, reply) {
      const resolvedRequest = resolveRequest(request.query, chooseEncoding(request));
      knownRequests.set(getRequestKey(request), resolvedRequest);
      await sendResponse(reply, resolvedRequest);
    },
  });
}
