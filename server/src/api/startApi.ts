import type { Clock } from '../../../src/domain/time/Clock';
import { createPool } from '../database/pool';
import type { Logger } from '../logger';
import type { Settings } from '../settings';
import { buildApp } from './buildApp';
import { startChangeListener } from './changeListener';
import { createResponseCache } from './responseCache';

const STATEMENT_TIMEOUT_MS = 5000;
const CONNECTION_BACKLOG = 4096;
const IDLE_SWEEP_INTERVAL_MS = 100;

export interface ApiOptions {
  databaseUrl: string;
  settings: Settings;
  clock: Clock;
  logger: Logger;
}

export interface RunningApi {
  url: string;
  /** Finishes the in-flight requests. */
  stop(): Promise<void>;
}

function describeListenError(error: NodeJS.ErrnoException, { HOST, PORT }: Settings): string {
  return error.code === 'EADDRINUSE'
    ? `Port ${PORT} on ${HOST} is already in use. Set PORT to a free port.`
    : `Cannot listen on ${HOST}:${PORT} (${error.message}). Set HOST and PORT.`;
}

export async function startApi({
  databaseUrl,
  settings,
  clock,
  logger,
}: ApiOptions): Promise<RunningApi> {
  const pool = createPool(databaseUrl, {
    statementTimeoutMs: STATEMENT_TIMEOUT_MS,
    onError: (error) => logger.warn({ err: error }, 'The API lost a PostgreSQL connection'),
  });
  const cache = createResponseCache();
  const app = await buildApp({ database: pool, settings, clock, cache, logger });
  const listener = startChangeListener(databaseUrl, cache, logger);

  async function stop(): Promise<void> {
    // Node closes idle connections only once, so one that was busy would outlive its last response.
    const idleSweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
    await app.close();
    clearInterval(idleSweep);
    await Promise.all([listener.stop(), pool.end()]);
  }

  try {
    const url = await app.listen({
      host: settings.HOST,
      port: settings.PORT,
      backlog: CONNECTION_BACKLOG,
    });
    return { url, stop };
  } catch (error) {
    await stop();
    throw new Error(describeListenError(error as NodeJS.ErrnoException, settings));
  }
}
