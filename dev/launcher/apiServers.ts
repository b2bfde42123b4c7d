import { fork } from 'node:child_process';
import path from 'node:path';
import type { DatasetId } from '../../src/domain/sources/Provider';
import { getDatabaseUrl, getServerUrl } from '../../server/src/database/address';
import { createDatabase, resolveDatabaseUrl } from '../../server/src/database/databases';
import { migrateDatabase } from '../../server/src/database/migrate';
import { createPool } from '../../server/src/database/pool';
import { getFeedName } from '../../server/src/ingest/Feed';
import { FEEDS } from '../../server/src/registry';
import { PRODUCTION_PACING } from '../../server/src/ingest/pacing';
import { createLogger, type Logger } from '../../server/src/logger';
import type { Settings } from '../../server/src/settings';
import { startServer, type RunningServer } from '../../server/src/startServer';
import { startStandInProviders } from '../providers/startStandInProviders';
import { runDueCalls } from './runDueCalls';

const SAMPLE_DATABASE_NAME = 'wattvane_sample';

const DASHBOARD_DATASETS: readonly DatasetId[] = [
  'prices',
  'generation',
  'forecast',
  'gas',
  'gas-consumption',
  'household-prices',
  'fuel',
  'rates',
];

/** The other power provider has the same figures, so these can wait for the worker. */
const DUPLICATE_FEEDS = ['entsoe prices', 'energy-charts generation'];

const DASHBOARD_FEEDS = FEEDS.filter(
  (feed) =>
    DASHBOARD_DATASETS.includes(feed.endpoint.dataset) &&
    !DUPLICATE_FEEDS.includes(getFeedName(feed)),
).map((feed) => ({ ...feed, history: undefined }));

async function loadDashboardData(
  databaseUrl: string,
  settings: Settings,
  logger: Logger,
): Promise<void> {
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl);
  await runDueCalls({ pool, settings, clock: Date, logger, feeds: DASHBOARD_FEEDS });
  await pool.end();
}

/** Sample data and live data must never share a database. */
function assertSeparateDatabases({ DATABASE_URL }: Settings): void {
  if (DATABASE_URL && DATABASE_URL === getDatabaseUrl(DATABASE_URL, SAMPLE_DATABASE_NAME)) {
    throw new Error(
      `The database ${SAMPLE_DATABASE_NAME} is reserved for sample data. Set DATABASE_URL to another database.`,
    );
  }
}

/**
 * The real server, with the stand-in providers' addresses and keys and a database of its own. It
 * starts listening once every country's Dashboard has data.
 */
export async function startSampleServer(baseSettings: Settings): Promise<RunningServer> {
  assertSeparateDatabases(baseSettings);
  const serverUrl = getServerUrl(baseSettings.DATABASE_URL);
  const databaseUrl = await createDatabase(serverUrl, SAMPLE_DATABASE_NAME);
  const providers = await startStandInProviders({ clock: Date });
  const settings = { ...baseSettings, ...providers.settings, DATABASE_URL: databaseUrl };
  const logger = createLogger(settings, { level: 'warn' });
  await loadDashboardData(databaseUrl, settings, logger);
  await providers.stop();
  const server = await startServer({
    settings,
    clock: Date,
    pacing: PRODUCTION_PACING,
    logger,
    role: 'api',
  });
  const worker = fork(path.join(__dirname, 'sampleWorker.ts'), {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  return {
    url: server.url,
    async stop() {
      worker.kill();
      await server.stop();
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
