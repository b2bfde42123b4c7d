import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import type { Settings } from '../settings';
import { HttpProblem } from './HttpProblem';

const MAX_TRACKED_CLIENTS = 100_000;
const PREFLIGHT_MAX_AGE_SECONDS = 86_400;

// Built once: @fastify/helmet would parse these options again on every request. Headers that only
// concern documents or obsolete browsers are off, since they would outweigh a small reply.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: { action: 'deny' },
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

/** Adds security headers, CORS and the rate limit to every route that is registered afterwards. */
export async function registerProtection(app: FastifyInstance, settings: Settings): Promise<void> {
  app.addHook('onRequest', (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });

  await app.register(cors, {
    origin: '*',
    methods: 'GET, HEAD',
    exposedHeaders: 'Data-Source, ETag, Retry-After',
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    strictPreflight: false,
  });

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
