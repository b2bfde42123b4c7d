import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { judgePendingDays } from '../datasets/generation/judgePendingDays';
import { runWithConnection } from './connection';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

/**
 * Applies the pending migrations in one transaction and returns their names. A concurrent call
 * waits for the first and then finds nothing to apply. The generation days that a migration left
 * unjudged are then judged, which SQL cannot do.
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
  await runWithConnection(databaseUrl, judgePendingDays);
  return migrations.map((migration) => migration.name);
}
