import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { describeProblems, HttpProblem } from './HttpProblem';
import type { Queryable } from '../database/pool';

const statusSchema = z.object({ status: z.literal('ok') }).describe('The check passed');

/** /health and /ready, which are exempt from the rate limit and are never cached. */
export function registerProbes(app: FastifyInstance, database: Queryable): void {
  let runningCheck: Promise<unknown> | undefined;

  /** Concurrent probes share one query, so that they cannot exhaust the pool. */
  async function checkDatabase(): Promise<void> {
    runningCheck ??= database.query('SELECT').finally(() => {
      runningCheck = undefined;
    });
    try {
      await runningCheck;
    } catch {
      throw new HttpProblem(503, 'PostgreSQL does not answer.');
    }
  }

  app.get('/health', {
    config: { rateLimit: false },
    schema: {
      tags: ['Operations'],
      summary: 'Whether the process runs',
      response: { 200: statusSchema },
    },
    handler: (_request, reply) => reply.header('cache-control', 'no-store').send({ status: 'ok' }),
  });

  app.get('/ready', {
    config: { rateLimit: false },
    schema: {
      tags: ['Operations'],
      summary: 'Whether the process can read PostgreSQL',
      response: { 200: statusSchema, ...describeProblems({ 503: 'PostgreSQL does not answer' }) },
    },
    async handler(_request, reply) {
      await checkDatabase();
      return reply.header('cache-control', 'no-store').send({ status: 'ok' });
    },
  });
}
