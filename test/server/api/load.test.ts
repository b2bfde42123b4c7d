import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, describe, it, type TestContext } from 'node:test';
import { DEFAULT_MAX_BYTES } from '../../../server/src/api/responseCache';
import { COUNTRIES } from '../../../src/domain/places/countries';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { createHttpClient } from './support/httpClient';
import { generateLoad } from './support/load';
import { NODE_COMMAND, spawnServer } from './support/serverProcess';
import {
  createGasStorage,
  createGeneration,
  createPrices,
  DATA_PATHS,
  NOW_MS,
  storeBatches,
  storeEveryDataset,
  TODAY,
  YESTERDAY,
} from './support/storedData';
import { waitUntil } from './support/waitUntil';

const CONNECTION_COUNT = 1000;

/** A full cache, plus an allowance for compiled code and the build queue. */
const MAX_MEMORY_GROWTH_BYTES = DEFAULT_MAX_BYTES + 24 * 1024 * 1024;

const MARKET_COUNTRIES = COUNTRIES.filter((country) => country.biddingZone !== null);
const STORAGE_COUNTRIES = COUNTRIES.filter((country) => country.hasStorage);

const MIXED_PATHS = [
  ...DATA_PATHS,
  ...MARKET_COUNTRIES.flatMap(({ code }) => [
    `/prices?country=${code}`,
    `/generation?country=${code}`,
    `/generation?country=${code}&range=7d`,
  ]),
  ...STORAGE_COUNTRIES.map(({ code }) => `/gas?area=${code}`),
];

let database: TestDatabase;

before(async () => {
  database = await createTestDatabase();
  await storeEveryDataset(database.pool);
  for (const { code, biddingZone } of MARKET_COUNTRIES) {
    await storeBatches(database.pool, 'energy-charts', [
      createPrices(biddingZone!, TODAY, 50),
      createGeneration(code, YESTERDAY),
    ]);
  }
  await storeBatches(
    database.pool,
    'gie',
    STORAGE_COUNTRIES.map(({ code }) => createGasStorage(code, 50)),
  );
});
after(() => database.drop());

const getMixedPath = (index: number) => MIXED_PATHS[index % MIXED_PATHS.length]!;
const getUniquePath = (index: number) =>
  `/generation?country=DE&to=${new Date(NOW_MS - index).toISOString()}`;

async function startLoadServer(context: TestContext, variables = {}) {
  const command = [...NODE_COMMAND, '--expose-gc', path.join(__dirname, 'support/loadServer.ts')];
  const server = spawnServer(context, command, { DATABASE_URL: database.url, ...variables });
  const url = await server.waitForUrl();
  let reportCount = 0;

  async function measureRetainedBytes() {
    server.child.kill('SIGUSR2');
    const match = await server.waitForOutput(new RegExp(`report ${++reportCount}: (\\d+) bytes`));
    return Number(match[1]);
  }

  async function runLoad(getPath: (index: number) => string) {
    const initialBytes = await measureRetainedBytes();
    const load = await generateLoad(url, { connections: CONNECTION_COUNT, getPath });
    const memoryGrowthBytes = (await measureRetainedBytes()) - initialBytes;
    context.diagnostic(JSON.stringify({ ...load, memoryGrowthBytes }));
    assert.equal(load.connectionErrorCount, 0);
    assert.ok(
      memoryGrowthBytes < MAX_MEMORY_GROWTH_BYTES,
      `Memory grew by ${memoryGrowthBytes} bytes`,
    );
    return Object.keys(load.statusCounts).map(Number);
  }

  return { client: createHttpClient(url), runLoad };
}

describe('1,000 connections', () => {
  it('from one address, on a mix of countries and routes, all get 200, starting from an empty cache', async (context) => {
    const { runLoad } = await startLoadServer(context);
    assert.deepEqual(await runLoad(getMixedPath), [200]);
  });

  it('from one address get 429 beyond the rate limit', async (context) => {
    const { runLoad } = await startLoadServer(context, { RATE_LIMIT_PER_MINUTE: '10' });
    assert.deepEqual(await runLoad(getUniquePath), [200, 429]);
  });

  it('whose requests all differ get 200 or 429, and service resumes', async (context) => {
    const { client, runLoad } = await startLoadServer(context);
    assert.deepEqual(await runLoad(getUniquePath), [200, 429]);
    await waitUntil(
      'the API answers again',
      async () => (await client.get('/overview')).status === 200,
    );
  });
});
