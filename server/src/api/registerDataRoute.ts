import type { FastifyBaseLogger, FastifyInstance, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Clock } from '../../../src/domain/time/Clock';
import { floorInstant, MINUTE_MS } from '../../../src/domain/time/durations';
import type { Queryable } from '../database/pool';
import type { DataRoute } from './DataRoute';
import { createChoiceParameter } from './parameters';
import type { Settings } from '../settings';
import type { BuildQueue } from './buildQueue';
import { buildReply, type Representation } from './buildResponse';
import { describeProblems, HttpProblem } from './HttpProblem';
import { chooseEncoding, prepareProblem, sendPreparedReply } from './preparedResponse';
import type { BuildResult, ReplyCache } from './responseCache';

/** Intervals, market days and gas days all start on a quarter hour. */
const CLOCK_STEP_MS = 15 * MINUTE_MS;

const COMMON_PROBLEMS = {
  400: 'A parameter is invalid',
  429: 'The rate limit is exceeded; see Retry-After',
  503: 'Nothing is stored and the feed is loading, failing or not configured, or the server cannot read its data now',
};

const formatParameter = createChoiceParameter(['json', 'csv']).default('json');

export interface DataRouteDependencies {
  database: Queryable;
  settings: Settings;
  clock: Clock;
  cache: ReplyCache;
  buildQueue: BuildQueue;
}

function buildRouteSchema(route: DataRoute): FastifySchema {
  return {
    tags: ['Data'],
    summary: route.summary,
    description: route.description,
    querystring: z.compile(route.parameters.extend({ format: formatParameter })),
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
    return { reply: prepareProblem(error), isVolatile: error.statusCode === 503 };
  }
  logger.error({ err: error }, 'Cannot read the data');
  const problem = new HttpProblem(503, 'The data cannot be read at the moment.');
  return { reply: prepareProblem(problem), isVolatile: true };
}

export function registerDataRoute(
  app: FastifyInstance,
  route: DataRoute,
  { database, settings, clock, cache, buildQueue }: DataRouteDependencies,
): void {
  const rowSchema = z.compile(route.rowSchema);
  app.get<{ Querystring: Pick<Representation, 'format'> }>(route.path, {
    schema: buildRouteSchema(route),
    async handler(request, reply) {
      const encoding = chooseEncoding(request);
      const nowMs = floorInstant(clock.now(), CLOCK_STEP_MS);
      // Validation has ordered and normalised the parameters, and dropped unknown ones.
      const key = `${route.path} ${JSON.stringify(request.query)} ${encoding} ${nowMs}`;

      const result = await cache.getOrBuild(key, () => {
        // Thrown before an entry exists, so that refusals cannot evict replies.
        buildQueue.assertCapacity();
        const context = { database, settings, nowMs };
        const query = route.createQuery(request.query, context);
        const representation = { rowSchema, format: request.query.format, encoding };
        return {
          topics: query.topics === 'volatile' ? [] : query.topics,
          result: buildQueue
            .addBuild(() => buildReply(query, representation, context))
            .catch((error) => convertFailure(error, app.log)),
        };
      });
      sendPreparedReply(reply, result.reply);
    },
  });
}
