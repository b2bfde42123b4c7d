import type pg from 'pg';
import { waitUntil } from './waitUntil';

/** Blocks every read of `tableName` until `release`, to hold requests in flight. */
export async function lockTable(pool: pg.Pool, tableName: string) {
  const client = await pool.connect();
  await client.query(`BEGIN; LOCK TABLE ${tableName}`);
  return {
    waitForBlockedQuery: () =>
      waitUntil(`a query waits for ${tableName}`, async () => {
        const { rowCount } = await pool.query(
          `SELECT FROM pg_stat_activity
           WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        );
        return Boolean(rowCount);
      }),
    async release() {
      await client.query('COMMIT');
      client.release();
    },
  };
}
