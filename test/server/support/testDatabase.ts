import { randomBytes } from 'node:crypto';
import dotenv from 'dotenv';
import type pg from 'pg';
import { getServerUrl } from '../../../server/src/database/address';
import { createDatabase, dropDatabase } from '../../../server/src/database/databases';
import { migrateDatabase } from '../../../server/src/database/migrate';
import { createPool } from '../../../server/src/database/pool';

const envFileVariables = dotenv.config({ quiet: true, processEnv: {} }).parsed;

export const TEST_SERVER_URL = getServerUrl(
  process.env.DATABASE_URL ?? envFileVariables?.DATABASE_URL,
);

export interface TestDatabase {
  url: string;
  pool: pg.Pool;
  /** Empties every table of ours and keeps the schema. */
  clear(): Promise<void>;
  /** Closes the pool and drops the database. */
  drop(): Promise<void>;
}

async function clearTables(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query<{ name: string }>(
    `SELECT quote_ident(tablename) AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  await pool.query(rows.map((row) => `DELETE FROM ${row.name};`).join(''));
}

/** A uniquely named database with no schema. */
export async function createEmptyTestDatabase(): Promise<TestDatabase> {
  const name = `wattvane_test_${randomBytes(8).toString('hex')}`;
  const url = await createDatabase(TEST_SERVER_URL, name);
  const pool = createPool(url);
  return {
    url,
    pool,
    clear: () => clearTables(pool),
    async drop() {
      await pool.end();
      await dropDatabase(TEST_SERVER_URL, name);
    },
  };
}

/** A uniquely named, migrated database. Create it in `before` and drop it in `after`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const database = await createEmptyTestDatabase();
  await migrateDatabase(database.url);
  return database;
}
