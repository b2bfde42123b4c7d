import { PRODUCTION_PACING } from '../../../../server/src/ingest/pacing';
import { createLogger } from '../../../../server/src/logger';
import { parseSettings } from '../../../../server/src/settings';
import { startServer } from '../../../../server/src/startServer';
import type { Clock } from '../../../../src/domain/time/Clock';
import { createTestDatabase } from '../../support/testDatabase';
import { createHttpClient } from './httpClient';
import { NOW_MS, storeEveryDataset } from './storedData';

export const UNLIMITED_RATE = '1000000000';

/** Starts the API role in this process, on a free loopback port. */
export async function startTestApi(
  databaseUrl: string,
  variables: Record<string, string> = {},
  clock: Clock = { now: () => NOW_MS },
) {
  const settings = parseSettings({
    DATABASE_URL: databaseUrl,
    PORT: '0',
    RATE_LIMIT_PER_MINUTE: UNLIMITED_RATE,
    ...variables,
  });
  const logLines: string[] = [];
  const logger = createLogger(settings, { destination: { write: (line) => logLines.push(line) } });
  const server = await startServer({
    settings,
    clock,
    pacing: PRODUCTION_PACING,
    role: 'api',
    logger,
  });
  const { get, request } = createHttpClient(server.url);
  return { ...server, get, request, logLines };
}

/** An API with a database of its own that holds `storeEveryDataset`. */
export async function startSeededApi() {
  const database = await createTestDatabase();
  await storeEveryDataset(database.pool);
  const api = await startTestApi(database.url);
  return { ...api, database, stop: () => api.stop().then(database.drop) };
}

export type TestApi = Awaited<ReturnType<typeof startTestApi>>;
export type SeededApi = Awaited<ReturnType<typeof startSeededApi>>;
