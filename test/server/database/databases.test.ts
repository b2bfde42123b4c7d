import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { describe, it } from 'node:test';
import { inspect } from 'node:util';
import { getDatabaseUrl, getServerUrl } from '../../../server/src/database/address';
import { runWithConnection } from '../../../server/src/database/connection';
import { createDatabase, dropDatabase } from '../../../server/src/database/databases';
import { TEST_SERVER_URL } from '../support/testDatabase';

const createName = () => `wattvane_test_${randomBytes(8).toString('hex')}`;

describe('database addresses', () => {
  it('prefers the configured address', () => {
    assert.equal(getServerUrl('postgresql://db.example/energy'), 'postgresql://db.example/energy');
  });

  for (const [serverUrl, expected] of [
    [
      'postgres://app:secret@db.example:6432/energy?sslmode=require',
      'postgres://app:secret@db.example:6432/other?sslmode=require',
    ],
    ['postgresql://db.example', 'postgresql://db.example/other'],
    [
      'postgresql://app@/energy?host=/run/postgresql',
      'postgresql://app@/other?host=/run/postgresql',
    ],
  ] as const) {
    it(`changes only the database in ${serverUrl}`, () => {
      assert.equal(getDatabaseUrl(serverUrl, 'other'), expected);
    });
  }

  it('rejects an address that is no PostgreSQL URL', () => {
    assert.throws(() => getDatabaseUrl('localhost:5432', 'other'), /DATABASE_URL must start with/);
  });
});

describe('createDatabase', () => {
  it('creates one database for concurrent and repeated calls', async (context) => {
    const name = createName();
    context.after(() => dropDatabase(TEST_SERVER_URL, name));
    await Promise.all([
      createDatabase(TEST_SERVER_URL, name),
      createDatabase(TEST_SERVER_URL, name),
    ]);
    const url = await createDatabase(TEST_SERVER_URL, name);
    const { rows } = await runWithConnection(url, (client) =>
      client.query('SELECT current_database() AS name'),
    );
    assert.deepEqual(rows, [{ name }]);
  });

  it('says what to set, in one line without the password, when PostgreSQL is unreachable', async (context) => {
    const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    context.after(() => server.close());
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;

    const error = await createDatabase(
      `postgresql://app:s3cret@127.0.0.1:${port}/energy`,
      createName(),
    ).catch((reason) => reason);
    assert.match(error.message, /^Cannot connect to PostgreSQL .*DATABASE_URL.*$/);
    assert.doesNotMatch(inspect(error), /s3cret/);
  });

  it('names CREATEDB when the role lacks it', async (context) => {
    const name = createName();
    const url = await createDatabase(TEST_SERVER_URL, name);
    context.after(() => dropDatabase(TEST_SERVER_URL, name));
    // A database's owner may assume this built-in role, which cannot create databases.
    const options = new URLSearchParams({ options: '-c role=pg_database_owner' });
    const unprivilegedUrl = `${url}${url.includes('?') ? '&' : '?'}${options}`;
    await assert.rejects(createDatabase(unprivilegedUrl, createName()), /ALTER ROLE .* CREATEDB/);
  });
});
