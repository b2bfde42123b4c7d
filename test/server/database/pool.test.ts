import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, describe, it, mock, type TestContext } from 'node:test';
import type pg from 'pg';
import { createPool, type PoolOptions, type Queryable } from '../../../server/src/database/pool';
import { runInTransaction } from '../../../server/src/database/transaction';
import { createEmptyTestDatabase, type TestDatabase } from '../support/testDatabase';

describe('the pool', () => {
  let database: TestDatabase;
  before(async () => {
    database = await createEmptyTestDatabase();
  });
  after(() => database.drop());

  function openPool(context: TestContext, options: PoolOptions = {}): pg.Pool {
    const pool = createPool(database.url, { maxConnections: 1, ...options });
    context.after(() => pool.end());
    return pool;
  }

  async function getBackendPid(connection: Queryable): Promise<number> {
    return (await connection.query('SELECT pg_backend_pid() AS pid')).rows[0].pid;
  }

  const terminateBackend = (pid: number) =>
    database.pool.query('SELECT pg_terminate_backend($1)', [pid]);

  it('reads a date as its label', async () => {
    const { rows } = await database.pool.query("SELECT date '2026-03-29' AS day");
    assert.deepEqual(rows, [{ day: '2026-03-29' }]);
  });

  it('cancels a statement at its timeout', async (context) => {
    const pool = openPool(context, { statementTimeoutMs: 50 });
    await assert.rejects(pool.query('SELECT pg_sleep(60)'), /timeout/);
  });

  it('reports a lost idle connection and opens another', async (context) => {
    const onError = mock.fn();
    const pool = openPool(context, { onError });
    const pid = await getBackendPid(pool);
    await Promise.all([once(pool, 'error'), terminateBackend(pid)]);
    assert.equal(onError.mock.callCount(), 1);
    assert.notEqual(await getBackendPid(pool), pid);
  });

  it('rejects a transaction whose connection is lost between queries, and recovers', async (context) => {
    const pool = openPool(context);
    const pid = await getBackendPid(pool);
    const transaction = runInTransaction(pool, (client) =>
      Promise.all([
        new Promise<void>((resolve) => client.once('end', resolve)),
        terminateBackend(pid),
      ]),
    );
    await assert.rejects(transaction, /connection/i);
    assert.notEqual(await getBackendPid(pool), pid);
  });

  it('rolls a failed transaction back and reuses its connection', async (context) => {
    const pool = openPool(context);
    const pid = await getBackendPid(pool);
    const transaction = runInTransaction(pool, async (client) => {
      await client.query('CREATE TABLE uncommitted ()');
      throw new Error('Interrupted');
    });
    await assert.rejects(transaction, /Interrupted/);
    assert.equal(await getBackendPid(pool), pid);
    await assert.rejects(pool.query('SELECT FROM uncommitted'), /does not exist/);
  });
});
