import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { addJobAdhoc } from 'graphile-worker';
import { runWithConnection } from '../../../server/src/database/connection';
import { startServer, type RunningServer } from '../../../server/src/startServer';
import { HOUR_MS } from '../../../src/domain/time/durations';
import { createHttpClient } from '../api/support/httpClient';
import { waitUntil } from '../api/support/waitUntil';
import { createTestDatabase, TEST_SERVER_URL } from '../support/testDatabase';
import { respondWith } from './support/faultProxy';
import { startHarness } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';

/** A database with French prices, and providers that refuse every further request. */
async function setUpServer(t: TestContext) {
  const database = await createTestDatabase();
  let server: RunningServer | undefined;
  t.after(async () => {
    await server?.stop();
    await database.drop();
  });
  const { name } = (await database.pool.query('SELECT current_database() AS name')).rows[0];
  const { context, clock, proxy, logLines, simulateWorker } = await startHarness(t, database, {
    feeds: [selectFeed('energy-charts prices', ['FR'])],
    environment: { PORT: '0' },
    pacing: { pollIntervalMs: 20, tickIntervalMs: 100 },
  });
  await simulateWorker(0);
  proxy.injectFault(/./, respondWith(503, ''));

  async function setReadOnly(isReadOnly: boolean) {
    await runWithConnection(TEST_SERVER_URL, async (client) => {
      await client.query(
        `ALTER DATABASE ${name} SET default_transaction_read_only = ${isReadOnly}`,
      );
      if (!isReadOnly) return;
      await client.query(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
        [name],
      );
    });
  }

  return {
    setReadOnly,
    async start() {
      server = await startServer(context);
    },
    async assertServingAndRecovery() {
      await waitUntil('the worker logs the cause', () => /read-only/.test(logLines.join()));
      const { status, data } = await createHttpClient(server!.url).get('/prices?country=FR');
      assert.deepEqual([status, data.length], [200, 192]);

      const requestCount = proxy.requestUrls.length;
      clock.nowMs += HOUR_MS;
      await setReadOnly(false);
      // Stands in for the cron entry, which restarts an interrupted job chain only once a minute.
      await addJobAdhoc({ connectionString: database.url }, 'gie', {});
      await waitUntil('the worker calls a provider', () => proxy.requestUrls.length > requestCount);
    },
  };
}

test('a server that starts on a read-only database serves, and its worker retries', async (t) => {
  const server = await setUpServer(t);

  await server.setReadOnly(true);
  await server.start();

  await server.assertServingAndRecovery();
});

test('a server whose database turns read-only serves, and its worker retries', async (t) => {
  const server = await setUpServer(t);

  await server.start();
  await server.setReadOnly(true);

  await server.assertServingAndRecovery();
});
