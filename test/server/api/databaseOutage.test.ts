import assert from 'node:assert/strict';
import { after, before, describe, it, type TestContext } from 'node:test';
import { LISTENER_APPLICATION_NAME } from '../../../server/src/api/changeListener';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { startDatabaseProxy } from './support/databaseProxy';
import {
  createGasStorage,
  DATA_PATHS,
  storeBatches,
  storeEveryDataset,
} from './support/storedData';
import { startTestApi, type TestApi } from './support/testApi';
import { waitUntil } from './support/waitUntil';

const GAS_PATH = '/gas?area=EU';
const OLD_FILL = 10;
const NEW_FILL = 20;
const CLIENTS_PER_PATH = 3;

let database: TestDatabase;

before(async () => {
  database = await createTestDatabase();
  await storeEveryDataset(database.pool);
});
after(() => database.drop());

const storeFill = (fullPct: number) =>
  storeBatches(database.pool, 'gie', [createGasStorage('EU', fullPct)]);

/** The process ids of the listeners that have sent a heartbeat. */
async function listListenerPids() {
  const { rows } = await database.pool.query<{ pid: number }>(
    `SELECT pid FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1 AND query = 'SELECT'`,
    [LISTENER_APPLICATION_NAME],
  );
  return rows.map(({ pid }) => pid);
}

async function hasNewListener(oldListenerPids: number[]) {
  return (await listListenerPids()).some((pid) => !oldListenerPids.includes(pid));
}

/** An API behind a proxy, with `OLD_FILL` in its cache. */
async function startProxiedApi(context: TestContext) {
  await storeFill(OLD_FILL);
  const oldListenerPids = await listListenerPids();
  const proxy = await startDatabaseProxy(database.url);
  const api = await startTestApi(proxy.url);
  context.after(() => proxy.stop().then(api.stop));
  await waitUntil('the API listens', () => hasNewListener(oldListenerPids));
  const getFill = async () => (await api.get(GAS_PATH)).data[0]?.fullPct;
  assert.equal(await getFill(), OLD_FILL);
  return { proxy, api, getFill };
}

/** Requests every route in a loop. The returned function ends that and gives the statuses seen. */
function startClients(context: TestContext, api: TestApi) {
  const statuses = new Set<number>();
  let isRunning = true;
  const clients = DATA_PATHS.flatMap((path) =>
    Array.from({ length: CLIENTS_PER_PATH }, async () => {
      while (isRunning && !context.signal.aborted) statuses.add((await api.get(path)).status);
    }),
  );
  return async () => {
    isRunning = false;
    await Promise.all(clients);
    return statuses;
  };
}

describe('a PostgreSQL outage', () => {
  for (const fault of ['resetConnections', 'dropTraffic'] as const) {
    it(`by ${fault} under load gives 503, and then only new data`, async (context) => {
      const { proxy, api, getFill } = await startProxiedApi(context);
      const oldListenerPids = await listListenerPids();
      await Promise.all(DATA_PATHS.map((path) => api.get(path)));
      const stopClients = startClients(context, api);

      proxy[fault]();
      await storeFill(NEW_FILL);
      const readiness = api.get('/ready');
      await waitUntil(
        'the cached fill expires',
        async () => (await api.get(GAS_PATH)).status === 503,
      );
      assert.equal((await readiness).status, 503);
      assert.equal((await api.get('/health')).status, 200);

      proxy.restore();
      await waitUntil('the API has recovered and listens again', async () => {
        const isListening = await hasNewListener(oldListenerPids);
        const fill = await getFill();
        assert.notEqual(fill, OLD_FILL);
        return isListening && fill === NEW_FILL && (await api.get('/ready')).status === 200;
      });
      assert.deepEqual(await stopClients(), new Set([200, 503]));
    });
  }

  it('puts the password in no log line and no response', async (context) => {
    const { proxy, api } = await startProxiedApi(context);
    proxy.resetConnections();
    const responses = await Promise.all([...DATA_PATHS, '/ready'].map((path) => api.get(path)));

    const output = JSON.stringify([
      api.logLines,
      responses.map(({ headers, data }) => [headers, data]),
    ]);
    assert.match(output, /Cannot read the data/);
    assert.ok(!output.includes(proxy.password));
    assert.ok(!output.includes(encodeURIComponent(proxy.password)));
  });
});

describe('losing only the listening connection', () => {
  it('does not hide a write that was made meanwhile', async (context) => {
    const { getFill } = await startProxiedApi(context);
    const oldListenerPids = await listListenerPids();
    await database.pool.query('SELECT pg_terminate_backend(unnest($1::integer[]))', [
      oldListenerPids,
    ]);
    await storeFill(NEW_FILL);

    await waitUntil('the API listens again', () => hasNewListener(oldListenerPids));
    assert.equal(await getFill(), NEW_FILL);
  });
});
