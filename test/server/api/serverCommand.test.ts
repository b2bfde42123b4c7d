import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { after, before, describe, it, type TestContext } from 'node:test';
import { parseSettings } from '../../../server/src/settings';
import {
  createEmptyTestDatabase,
  createTestDatabase,
  type TestDatabase,
} from '../support/testDatabase';
import { startDatabaseProxy } from './support/databaseProxy';
import { createHttpClient } from './support/httpClient';
import { API_COMMAND, SERVER_COMMAND, spawnServer } from './support/serverProcess';
import { storeEveryDataset } from './support/storedData';
import { lockTable } from './support/tableLock';
import { waitUntil } from './support/waitUntil';

type ServerProcess = ReturnType<typeof spawnServer>;

const NPM_COMMAND = ['npm', 'run', '--silent', 'server', '--', '--role', 'api'];

let database: TestDatabase;

before(async () => {
  database = await createTestDatabase();
  await storeEveryDataset(database.pool);
});
after(() => database.drop());

/** A loopback server that answers 500, and settings that point every provider at it. */
async function startFailingProvider(context: TestContext) {
  const server = http.createServer((_request, response) => response.writeHead(500).end());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close());
  const { port } = server.address() as AddressInfo;
  const urlNames = Object.keys(parseSettings({})).filter((name) => name.endsWith('_URL'));
  const variables = Object.fromEntries(urlNames.map((name) => [name, `http://127.0.0.1:${port}`]));
  return { port, variables, firstRequest: once(server, 'request') };
}

async function assertFailsWithOneLine(server: ServerProcess, expected: RegExp) {
  assert.equal(await server.exitCode, 1);
  assert.match(server.output.stderr, /^[^\n]+\n$/);
  assert.match(server.output.stderr, expected);
}

describe('start-up stops with one line', () => {
  it('without DATABASE_URL', (context) =>
    assertFailsWithOneLine(spawnServer(context, API_COMMAND, {}), /DATABASE_URL is required/));

  it('with an unknown role', (context) =>
    assertFailsWithOneLine(
      spawnServer(context, [...SERVER_COMMAND, '--role', 'web'], {}),
      /--role must be api or worker/,
    ));

  it('when PostgreSQL is unreachable, without its password', async (context) => {
    const proxy = await startDatabaseProxy(database.url);
    context.after(proxy.stop);
    proxy.resetConnections();
    const server = spawnServer(context, API_COMMAND, { DATABASE_URL: proxy.url });
    await assertFailsWithOneLine(server, /Cannot connect to PostgreSQL.*set DATABASE_URL/);
    assert.ok(!decodeURIComponent(server.output.stderr).includes(proxy.password));
  });

  it('when the port is taken', async (context) => {
    const { port } = await startFailingProvider(context);
    const server = spawnServer(context, API_COMMAND, {
      DATABASE_URL: database.url,
      PORT: String(port),
    });
    await assertFailsWithOneLine(server, /already in use. Set PORT/);
  });
});

describe('two servers that start at once on an empty database', () => {
  it('migrate it once, and both run the API and the worker', async (context) => {
    const emptyDatabase = await createEmptyTestDatabase();
    const provider = await startFailingProvider(context);
    const variables = { ...provider.variables, DATABASE_URL: emptyDatabase.url };
    const servers = [1, 2].map(() => spawnServer(context, SERVER_COMMAND, variables));
    context.after(emptyDatabase.drop);

    for (const server of servers) {
      await server.waitForOutput(/Worker started/);
      const client = createHttpClient(await server.waitForUrl());
      await waitUntil('the API reports the failing feed', async () =>
        /fuel feed is failing/.test((await client.get('/fuel?country=DE')).data.detail),
      );
    }
    assert.equal(servers.filter(({ output }) => output.stdout.includes('Migrated')).length, 1);
  });
});

describe('--role worker', () => {
  it('calls the providers and opens no port', async (context) => {
    const provider = await startFailingProvider(context);
    const server = spawnServer(context, [...SERVER_COMMAND, '--role', 'worker'], {
      ...provider.variables,
      DATABASE_URL: database.url,
    });
    await server.waitForOutput(/Worker started/);
    await provider.firstRequest;
    server.child.kill('SIGTERM');
    assert.equal(await server.exitCode, 0);
    assert.doesNotMatch(server.output.stdout, /listening/);
  });
});

describe('SIGTERM finishes the in-flight request', () => {
  const cases = [
    { target: 'the server', command: API_COMMAND, isGroup: false },
    { target: 'npm', command: NPM_COMMAND, isGroup: false },
    { target: "npm's process group", command: NPM_COMMAND, isGroup: true },
  ];
  for (const { target, command, isGroup } of cases) {
    it(`when sent to ${target}`, async (context) => {
      const server = spawnServer(context, command, { DATABASE_URL: database.url });
      const client = createHttpClient(await server.waitForUrl());
      const lock = await lockTable(database.pool, 'coal_months');
      // Like a proxy's, this connection stays open until the server closes it.
      const httpAgent = new http.Agent({ keepAlive: true });
      const response = client.get('/coal?country=PL', { httpAgent });
      await lock.waitForBlockedQuery();

      if (isGroup) server.signalGroup('SIGTERM');
      else server.child.kill('SIGTERM');
      await server.waitForOutput(/Stopping/).finally(lock.release);

      assert.equal((await response).data[0].thousandTonnes, 1000);
      assert.equal(await server.exitCode, 0);
    });
  }
});
