import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { runDueCalls } from '../../../dev/launcher/runDueCalls';
import { MISSING_POWER_BORDER } from '../../../dev/providers/model/anomalies';
import { startStandInProviders } from '../../../dev/providers/startStandInProviders';
import { getDatabaseUrl } from '../../../server/src/database/address';
import { runWithConnection } from '../../../server/src/database/connection';
import { createDatabase, dropDatabase } from '../../../server/src/database/databases';
import { migrateDatabase } from '../../../server/src/database/migrate';
import { createPool } from '../../../server/src/database/pool';
import { getFeedName, type Feed } from '../../../server/src/ingest/Feed';
import { FEEDS } from '../../../server/src/registry';
import { readFeedStatuses } from '../../../server/src/ingest/feedStatus';
import { createLogger } from '../../../server/src/logger';
import { parseSettings } from '../../../server/src/settings';
import { getCountry } from '../../../src/domain/places/countries';
import { TEST_SERVER_URL } from '../../server/support/testDatabase';
import { sampleClock } from './sampleTime';

/** These countries get a year of prices and generation, and the others five weeks. */
const LONG_HISTORY_COUNTRIES = ['DE', 'DK', 'FR'];
const SHORT_HISTORY_DAYS = 36;

/** The other power provider supplies the history that the API serves. */
const DUPLICATE_HISTORY_FEEDS = [
  'entsoe prices',
  'energy-charts generation',
  'energy-charts flows',
];

const LONG_HISTORY_TARGETS = new Set(
  LONG_HISTORY_COUNTRIES.flatMap((code) => [
    code,
    ...getCountry(code).zones.map((zone) => zone.code),
  ]),
);

export interface SampleDatabase {
  url: string;
  /** Drops the database, unless it is a kept one. */
  release(): Promise<void>;
}

function hasLongHistory({ endpoint }: Feed): boolean {
  return endpoint.dataset === 'prices' || endpoint.dataset === 'generation';
}

function dropDuplicateHistory(feed: Feed): Feed {
  return DUPLICATE_HISTORY_FEEDS.includes(getFeedName(feed))
    ? { ...feed, history: undefined }
    : feed;
}

function shortenHistory(feed: Feed): Feed {
  if (!feed.history || !hasLongHistory(feed)) return feed;
  return { ...feed, history: { ...feed.history, days: SHORT_HISTORY_DAYS } };
}

function keepLongHistoryTargets(feed: Feed): Feed {
  const targets = feed.endpoint.targets.filter((target) => LONG_HISTORY_TARGETS.has(target));
  return { ...feed, endpoint: { ...feed.endpoint, targets } };
}

/** The sample data lacks one border on purpose. */
function isExpectedProblem(problem: string | null): boolean {
  return problem === null || problem.startsWith(MISSING_POWER_BORDER.join('>'));
}

/** Runs the real feeds against the stand-in providers until nothing is due at the sample time. */
async function fillDatabase(databaseUrl: string): Promise<void> {
  await migrateDatabase(databaseUrl);
  const providers = await startStandInProviders({ clock: sampleClock });
  const pool = createPool(databaseUrl);
  const settings = parseSettings(providers.settings);
  const logger = createLogger(settings, { level: 'warn' });
  const context = { pool, settings, logger, clock: sampleClock };
  const feeds = FEEDS.map(dropDuplicateHistory);
  try {
    await runDueCalls({ ...context, feeds: feeds.map(shortenHistory) });
    await runDueCalls({
      ...context,
      feeds: feeds.filter(hasLongHistory).map(keepLongHistoryTargets),
    });
    const statuses = await readFeedStatuses(pool, settings, sampleClock.now());
    const failure = statuses.find(
      ({ state, problem }) => state !== 'ok' || !isExpectedProblem(problem),
    );
    if (failure) throw new Error(`A sample feed did not load: ${JSON.stringify(failure)}`);
  } finally {
    await pool.end();
    await providers.stop();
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
