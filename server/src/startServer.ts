import type { Clock } from '../../src/domain/time/Clock';
import { startApi } from './api/startApi';
import { migrateDatabase } from './database/migrate';
import { createPool } from './database/pool';
import type { Pacing } from './ingest/pacing';
import { startWorker, type Worker } from './ingest/startWorker';
import type { Logger } from './logger';
import type { Settings } from './settings';

export const SERVER_ROLES = ['api', 'worker'] as const;

export type ServerRole = (typeof SERVER_ROLES)[number];

export interface ServerOptions {
  settings: Settings;
  clock: Clock;
  pacing: Pacing;
  logger: Logger;
  /** Both roles run by default. */
  role?: ServerRole;
}

export interface RunningServer<Url = string> {
  /** The API's address. A worker alone has none. */
  url: Url;
  /** Finishes the in-flight requests and writes, then closes every connection. */
  stop(): Promise<void>;
}

/**
 * A session that was opened read-only stays so after the database is writable, and the job queue
 * would reuse it indefinitely. In production this is one minute.
 */
const CONNECTION_LIFETIME_TICKS = 6;

/** The worker has a pool of its own, so that its writes never keep a request waiting. */
async function startPooledWorker(
  databaseUrl: string,
  { settings, clock, pacing, logger }: ServerOptions,
): Promise<Worker> {
  const pool = createPool(databaseUrl, {
    maxLifetimeMs: CONNECTION_LIFETIME_TICKS * pacing.tickIntervalMs,
    onError: (error) => logger.warn({ err: error }, 'The worker lost a PostgreSQL connection'),
  });
  const worker = await startWorker({ pool, settings, clock, pacing, logger });
  return { stop: () => worker.stop().finally(() => pool.end()) };
}

/** Migrates the database, then starts the roles. A failure's message says what to set. */
export function startServer(options: ServerOptions & { role?: 'api' }): Promise<RunningServer>;
export function startServer(options: ServerOptions): Promise<RunningServer<string | undefined>>;
export async function startServer(
  options: ServerOptions,
): Promise<RunningServer<string | undefined>> {
  const { settings, clock, logger, role } = options;
  const databaseUrl = settings.DATABASE_URL;
  if (!databaseUrl) {
    throw new Error(
      'DATABASE_URL is required. Set it to postgresql://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  }

  const migrations = await migrateDatabase(databaseUrl);
  if (migrations.length > 0) logger.info({ migrations }, 'Migrated the database');

  const api =
    role === 'worker' ? undefined : await startApi({ databaseUrl, settings, clock, logger });
  const worker = role === 'api' ? undefined : await startPooledWorker(databaseUrl, options);
  return {
    url: api?.url,
    async stop() {
      await Promise.all([api?.stop(), worker?.stop()]);
    },
  };
}
