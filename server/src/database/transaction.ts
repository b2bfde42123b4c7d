import type pg from 'pg';

const READ_ONLY_SQL_TRANSACTION = '25006';

/** Commits if `task` resolves, and rolls back if it rejects. */
export async function runInTransaction<Result>(
  pool: pg.Pool,
  task: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await task(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // A session can stay read-only after the database, or the server behind its address, is writable.
    isConnectionBroken = (error as pg.DatabaseError).code === READ_ONLY_SQL_TRANSACTION;
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
