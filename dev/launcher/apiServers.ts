import { SECOND_MS } from '../../src/domain/time/durations';
import { getDatabaseUrl, getServerUrl } from '../../server/src/database/address';
import { createDatabase, resolveDatabaseUrl } from '../../server/src/database/databases';
import { PRODUCTION_PACING, type Pacing } from '../../server/src/ingest/pacing';
import { createLogger } from '../../server/src/logger';
import type { Settings } from '../../server/src/settings';
import { startServer, type RunningServer } from '../../server/src/startServer';
import { startStandInProviders } from '../providers/startStandInProviders';

const SAMPLE_DATABASE_NAME = 'wattvane_sample';

/** Loads every country's current data in about half a minute, and history over a few minutes. */
const SAMPLE_PACING: Pacing = {
  ...PRODUCTION_PACING,
  getCallSpacingMs: (bucket) => Math.min(bucket.spacingMs / 2, 500),
  pollIntervalMs: 50,
  retryDelayMs: SECOND_MS,
};

/** Sample data and live data must never share a database. */
function assertSeparateDatabases({ DATABASE_URL }: Settings): void {
  if (DATABASE_URL && DATABASE_URL === getDatabaseUrl(DATABASE_URL, SAMPLE_DATABASE_NAME)) {
    throw new Error(
      `The database ${SAMPLE_DATABASE_NAME} is reserved for sample data. Set DATABASE_URL to another database.`,
    );
  }
}

/** The real server, with the stand-in providers' addresses and keys and a database of its own. */
export async function startSampleServer(baseSettings: Settings): Promise<RunningServer> {
  assertSeparateDatabases(baseSettings);
  const serverUrl = getServerUrl(baseSettings.DATABASE_URL);
  const databaseUrl = await createDatabase(serverUrl, SAMPLE_DATABASE_NAME);
  const providers = await startStandInProviders({ clock: Date });
  const settings = { ...baseSettings, ...providers.settings, DATABASE_URL: databaseUrl };
  const logger = createLogger(settings, { level: 'warn' });
  const server = await startServer({ settings, clock: Date, pacing: SAMPLE_PACING, logger });
  return {
    url: server.url,
    async stop() {
      await server.stop();
      await providers.stop();
    },
  };
}

export async function startLiveServer(baseSettings: Settings): Promise<RunningServer> {
  assertSeparateDatabases(baseSettings);
  const databaseUrl = await resolveDatabaseUrl(baseSettings.DATABASE_URL);
  const settings = { ...baseSettings, DATABASE_URL: databaseUrl };
  const logger = createLogger(settings, { level: 'warn' });
  return startServer({ settings, clock: Date, pacing: PRODUCTION_PACING, logger });
}
