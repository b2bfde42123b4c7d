// The whole worker, with graphile-worker running its jobs. The clock moves only when a test sets it.
import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { runWithConnection } from '../../../server/src/database/connection';
import { createPool } from '../../../server/src/database/pool';
import { PRODUCTION_PACING } from '../../../server/src/ingest/pacing';
import { startWorker, type Worker } from '../../../server/src/ingest/startWorker';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { waitUntil } from '../api/support/waitUntil';
import { createTestDatabase, TEST_SERVER_URL, type TestDatabase } from '../support/testDatabase';
import { HANG, type Exchange } from './support/faultProxy';
import { IMMEDIATE_WORKER_PACING as pacing } from './support/immediatePacing';
import { startHarness, type Harness } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';
import { energyChartsPricesFeed } from '../../../server/src/providers/energy-charts/feeds';

let database: TestDatabase;
const cleanups: (() => Promise<void>)[] = [];
before(async () => {
  database = await createTestDatabase();
});
afterEach(() => Promise.all(cleanups.splice(0).map((cleanup) => cleanup())));
after(() => database.drop());

async function startTestWorker({ context }: Harness, settings = context.settings): Promise<Worker> {
  const pool = createPool(database.url, { maxConnections: 4 });
  const worker = await startWorker({ ...context, settings, pool });
  cleanups.push(() => worker.stop().then(() => pool.end()));
  return worker;
}

async function listSucceededTargets(): Promise<string[]> {
  const { rows } = await database.pool.query(
    'SELECT target FROM feed_tasks WHERE succeeded_at IS NOT NULL',
  );
  return rows.map((row) => row.target).sort();
}

function waitForSuccessCount(expectedCount: number): Promise<void> {
  return waitUntil(
    `${expectedCount} targets succeed`,
    async () => (await listSucceededTargets()).length >= expectedCount,
  );
}

test('three workers share one rate limit and fetch each target once', async (t) => {
  const zones = ['AT', 'BE', 'CH', 'CZ', 'DE-LU', 'FR', 'HU', 'NL'];
  const harness = await startHarness(t, database, {
    feeds: [selectFeed('energy-charts prices', zones)],
    pacing: { ...pacing, getCallSpacingMs: PRODUCTION_PACING.getCallSpacingMs },
    enforceLimits: true,
  });
  await Promise.all([1, 2, 3].map(() => startTestWorker(harness)));

  const callCounts: number[] = [];
  for (let slotCount = 1; slotCount <= zones.length; slotCount += 1) {
    await waitForSuccessCount(slotCount);
    callCounts.push(harness.providers.counts['energy-charts'].calls);
    harness.clock.nowMs += energyChartsPricesFeed.bucket.spacingMs;
  }

  assert.deepEqual(callCounts, [1, 2, 3, 4, 5, 6, 7, 8]);
  assert.deepEqual(await listSucceededTargets(), zones);
});

test('a hanging country and a hanging provider block no other target', async (t) => {
  const feeds = [
    selectFeed('entsoe flows'),
    selectFeed('energy-charts prices', ['DE-LU', 'AT', 'FR']),
  ];
  const harness = await startHarness(t, database, { feeds, pacing });
  harness.proxy.injectFault(/entsoe|bzn=DE-LU/, HANG);

  await startTestWorker(harness);
  await waitForSuccessCount(2);

  assert.deepEqual(await listSucceededTargets(), ['AT', 'FR']);
  assert.doesNotMatch(harness.logLines.join(), /timed out/);
});

test('stopping aborts a running request and leaves its task to the next worker', async (t) => {
  const harness = await startHarness(t, database, {
    feeds: [selectFeed('gie gas', ['DE'])],
    pacing,
  });
  harness.proxy.injectFault(/./, HANG);
  const worker = await startTestWorker(harness);
  await waitUntil('a request arrives', () => harness.proxy.requestUrls.length > 0);

  await worker.stop();

  assert.equal((await harness.readStatus('gie gas')).problem, null);
  harness.proxy.clearFault();
  assert.equal((await harness.simulateWorker(0)).length, 1);
});

test('a restart with a corrected key retries at once', async (t) => {
  const harness = await startHarness(t, database, {
    feeds: [selectFeed('gie gas', ['DE'])],
    pacing,
    environment: { GIE_KEY: 'wrong-key' },
  });
  await harness.simulateWorker(0);

  const { GIE_KEY } = harness.providers.settings;
  await startTestWorker(harness, { ...harness.context.settings, GIE_KEY });
  await waitForSuccessCount(1);

  assert.equal((await harness.readStatus('gie gas')).state, 'ok');
});

test('the worker resumes after losing its database during a call', async (t) => {
  const harness = await startHarness(t, database, {
    feeds: [selectFeed('gie gas', ['DE'])],
    pacing,
  });
  const { name } = (await database.pool.query('SELECT current_database() AS name')).rows[0];
  const heldExchange = new Promise<Exchange>((resolve) => harness.proxy.injectFault(/./, resolve));
  await startTestWorker(harness);
  const { response, body } = await heldExchange;
  harness.proxy.clearFault();

  await runWithConnection(TEST_SERVER_URL, async (client) => {
    await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await client.query(
      'SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity WHERE datname = $1',
      [name],
    );
    response.end(body);
    await waitUntil('the runner has shut down', () =>
      harness.logLines.some((line) => line.includes('The job runner failed')),
    );
    await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  });
  harness.clock.nowMs += 3 * MINUTE_MS;
  await waitForSuccessCount(1);

  assert.equal((await harness.readStatus('gie gas')).state, 'ok');
});
