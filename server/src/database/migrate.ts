import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { runWithConnection } from './connection';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

/**
 * Applies the pending migrations in one transaction and returns their names. A concurrent call
 * waits for the first and then finds nothing to apply.
 */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runWithConnection(databaseUrl, (dbClient) =>
    runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    }),
  );
  return migrations.map((migration) => migration.name);
}
