import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyBaseLogger, FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Clock } from '../../../src/domain/time/Clock';
import { floorInstant } from '../../../src/domain/time/durations';
import type { Queryable } from '../database/pool';
import type { DataRoute } from './DataRoute';
import { createChoiceParameter } from './parameters';
import type { Settings } from '../settings';
import type { BuildQueue } from './buildQueue';
import { buildResponse, LAYOUTS, type Representation } from './buildResponse';
import { CLOCK_STEP_MS, getValiditySpan } from './expiry';
import { describeProblems, HttpProblem } from './HttpProblem';
import {
  chooseEncoding,
  limitProxyLifetime,
  prepareProblem,
  sendPreparedResponse,
  type ContentEncoding,
} from './preparedResponse';
import type { BuildResult, ResponseBuild, ResponseCache } from './responseCache';
import { prepareSubset } from './rowSubsets';

const COMMON_PROBLEMS = {
  400: 'A parameter is missing, invalid or unknown',
  429: 'The address has sent too many requests, in a minute or at once; see Retry-After',
  503: 'Nothing is stored and the feed is loading, failing or not configured, or the server cannot read its data now',
};

const REPRESENTATION_PARAMETERS = {
  format: createChoiceParameter(['json', 'csv']).default('json'),
  layout: createChoiceParameter(LAYOUTS)
    .default('rows')
    .describe(
      '`columns` gives `{rowCount, columns: {field: {values, indexes}}}` in place of the array. A row has the value at its entry of `indexes`, and lacks the field where that is null. Without `indexes`, `values` has one value per row, or one for all rows.',
    ),
};

type Querystring = Pick<Representation, 'format' | 'layout'>;

export interface DataRouteDependencies {
  database: Queryable;
  settings: Settings;
  clock: Clock;
  cache: ResponseCache;
  buildQueue: BuildQueue;
  waitForBacklog(): Promise<void>;
}

function buildRouteSchema(route: DataRoute): FastifySchema {
  return {
    tags: ['Data'],
    summary: route.summary,
    description: route.description,
    querystring: z.compile(
      route.parameters
        .extend(REPRESENTATION_PARAMETERS)
        .refine(({ format, layout }) => format === 'json' || layout === 'rows', {
          path: ['layout'],
          error: 'expected rows with format=csv',
        }),
    ),
    response: {
      200: {
        description: 'The rows',
        content: {
          'application/json': { schema: z.array(route.rowSchema) },
          'text/csv': { schema: z.string() },
        },
      },
      ...describeProblems({ ...COMMON_PROBLEMS, ...route.problems }),
    },
  };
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

export function registerDataRoute(
  app: FastifyInstance,
  route: DataRoute,
  { database, settings, clock, cache, buildQueue, waitForBacklog }: DataRouteDependencies,
): void {
  const rowSchema = z.compile(route.rowSchema);

  /** Validation has ordered and normalised the parameters. */
  function getCacheKey(parameters: Querystring, encoding: ContentEncoding | null): string {
    return `${route.path} ${JSON.stringify(parameters)} ${encoding}`;
  }

  function getRepresentation(
    { format, layout }: Querystring,
    encoding: ContentEncoding | null,
  ): Representation {
    return { rowSchema, format, layout, encoding };
  }

  function getBuild(
    request: FastifyRequest,
    parameters: Querystring,
    encoding: ContentEncoding | null,
    nowMs: number,
  ): ResponseBuild {
    const key = getCacheKey(parameters, encoding);
    const build = cache.getOrBuild(key, nowMs, () => {
      const context = { database, settings, nowMs: floorInstant(nowMs, CLOCK_STEP_MS) };
      const clientId = getClientId(request);
      // Thrown before an entry exists, so that refusals cannot evict responses.
      buildQueue.assertCapacity(clientId);
      const query = route.createQuery(parameters, context);
      const representation = getRepresentation(parameters, encoding);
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

  app.get<{ Querystring: Querystring }>(route.path, {
    schema: buildRouteSchema(route),
    async handler(request, reply) {
      const encoding = chooseEncoding(request);
      const nowMs = clock.now();
      const subset = route.getSubset?.(request.query);
      const { result, validity } = subset
        ? getBuild(request, { ...subset.parameters, format: 'json', layout: 'rows' }, null, nowMs)
        : getBuild(request, request.query, encoding, nowMs);

      let { response } = await result;
      if (subset) {
        const key = getCacheKey(request.query, encoding);
        const representation = getRepresentation(request.query, encoding);
        response = await prepareSubset(response, key, subset.selectRows, representation);
      }
      sendPreparedResponse(reply, limitProxyLifetime(response, validity.endMs - nowMs));
    },
  });
}
