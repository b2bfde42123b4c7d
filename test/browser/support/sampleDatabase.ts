import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { MISSING_POWER_BORDER } from '../../../dev/providers/model/anomalies';
import { buildProviderSettings } from '../../../dev/providers/startStandInProviders';
import { getDatabaseUrl } from '../../../server/src/database/address';
import { runWithConnection } from '../../../server/src/database/connection';
import { createDatabase, dropDatabase } from '../../../server/src/database/databases';
import { migrateDatabase } from '../../../server/src/database/migrate';
import { createPool } from '../../../server/src/database/pool';
import { readFeedStatuses } from '../../../server/src/ingest/feedStatus';
import { parseSettings } from '../../../server/src/settings';
import { TEST_SERVER_URL } from '../../server/support/testDatabase';
import { SAMPLE_FEED_PARTS } from './sampleFeeds';
import { sampleClock } from './sampleTime';

export interface SampleDatabase {
  url: string;
  /** Drops the database, unless it is a kept one. */
  release(): Promise<void>;
}

/** The sample data lacks one border on purpose. */
function isExpectedProblem(problem: string | null): boolean {
  return problem === null || problem.startsWith(MISSING_POWER_BORDER.join('>'));
}

async function fillPart(databaseUrl: string, partIndex: number): Promise<void> {
  const args = ['--import', 'tsx', path.join(__dirname, 'fillSamplePart.ts'), String(partIndex)];
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  await promisify(execFile)(process.execPath, args, { env });
}

/** Runs the real feeds against the stand-in providers until nothing is due at the sample time. */
async function fillDatabase(databaseUrl: string): Promise<void> {
  await migrateDatabase(databaseUrl);
  await Promise.all(SAMPLE_FEED_PARTS.map((_, partIndex) => fillPart(databaseUrl, partIndex)));
  const pool = createPool(databaseUrl);
  // Only the keys matter, since they make a feed count as configured.
  const settings = parseSettings(buildProviderSettings('http://127.0.0.1'));
  try {
    const statuses = await readFeedStatuses(pool, settings, sampleClock.now());
    const failure = statuses.find(
      ({ state, problem }) => state !== 'ok' || !isExpectedProblem(problem),
    );
    if (failure) throw new Error(`A sample feed did not load: ${JSON.stringify(failure)}`);
  } finally {
    await pool.end();
  }
}

async function createFilledDatabase(): Promise<string> {
  const name = `wattvane_test_${randomBytes(8).toString('hex')}`;
  try {
    await fillDatabase(await createDatabase(TEST_SERVER_URL, name));
  } catch (error) {
    await dropDatabase(TEST_SERVER_URL, name);
    throw error;
  }
  return name;
}

/** The database gets its name only once it is full, so an interrupted fill is never reused. */
async function ensureKeptDatabase(keptName: string): Promise<void> {
  await runWithConnection(TEST_SERVER_URL, async (client) => {
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [keptName]);
    if (existing.rowCount) return;
    const filledName = pg.escapeIdentifier(await createFilledDatabase());
    await client.query(`ALTER DATABASE ${filledName} RENAME TO ${pg.escapeIdentifier(keptName)}`);
  });
}

export async function prepareSampleDatabase(keptName: string | undefined): Promise<SampleDatabase> {
  if (keptName) {
    await ensureKeptDatabase(keptName);
    return { url: getDatabaseUrl(TEST_SERVER_URL, keptName), release: async () => {} };
  }
  const name = await createFilledDatabase();
  return {
    url: getDatabaseUrl(TEST_SERVER_URL, name),
    release: () => dropDatabase(TEST_SERVER_URL, name),
  };
}
