import type pg from 'pg';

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
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
