import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { it } from 'node:test';
import { createTestDatabase } from '../support/testDatabase';
import { createGeneration, storeBatches } from './support/storedData';
import { buildTestApp } from './support/testApp';

const LARGE_PATH = '/generation?country=DE&range=30d';

/** Their responses exceed the socket buffers of both ends. */
const PIPELINED_REQUEST_COUNT = 300;

it('a connection whose client never reads is closed', { timeout: 60_000 }, async (context) => {
  const database = await createTestDatabase();
  context.after(() => database.drop());
  await storeBatches(database.pool, 'energy-charts', [createGeneration('DE', '2026-02-18')]);
  const app = await buildTestApp(context, { database: database.pool, inactivityTimeoutMs: 500 });
  const { hostname, port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
  await app.inject(LARGE_PATH);

  const client = connect(Number(port), hostname).pause();
  context.after(() => client.destroy());
  client.write(`GET ${LARGE_PATH} HTTP/1.1\r\nHost: api\r\n\r\n`.repeat(PIPELINED_REQUEST_COUNT));
  const [serverSocket] = (await once(app.server, 'connection')) as [Socket];
  let unsentByteCount = 0;
  serverSocket.prependListener('timeout', () => (unsentByteCount = serverSocket.writableLength));
  await once(serverSocket, 'close');

  assert.ok(unsentByteCount > 0);
});
