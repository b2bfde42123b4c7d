import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import type { Settings } from '../settings';
import { COMMON_HEADERS } from './commonHeaders';
import { HttpProblem } from './HttpProblem';

const MAX_TRACKED_CLIENTS = 100_000;
const PREFLIGHT_MAX_AGE_SECONDS = 86_400;

/** In a scope of its own, the plugin's hook runs only for its OPTIONS route. */
async function registerPreflight(scope: FastifyInstance): Promise<void> {
  await scope.register(cors, {
    origin: '*',
    methods: 'GET, HEAD',
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    strictPreflight: false,
  });
}

/** Adds security headers, CORS and the rate limit to every route that is registered afterwards. */
export async function registerProtection(app: FastifyInstance, settings: Settings): Promise<void> {
  // A `PreparedResponse` skips this hook, and has the headers already.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.headers(COMMON_HEADERS);
    done();
  });
  await app.register(registerPreflight);

  const max = settings.RATE_LIMIT_PER_MINUTE;
  const rateLimitProblem = new HttpProblem(
    429,
    `The limit is ${max} requests a minute per address.`,
  );
  await app.register(rateLimit, {
    max,
    timeWindow: MINUTE_MS,
    cache: MAX_TRACKED_CLIENTS,
    // A caching proxy would show one client's counters to the others.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: () => rateLimitProblem,
  });
}
