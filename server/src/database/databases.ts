import pg from 'pg';
import { getDatabaseUrl, getServerUrl } from './address';
import { DatabaseSetupError, runWithConnection } from './connection';

const DEFAULT_DATABASE_NAME = 'wattvane';

const INSUFFICIENT_PRIVILEGE = '42501';
const DUPLICATE_DATABASE = '42P04';
const UNIQUE_VIOLATION = '23505';

/** Creates the database on the server at `serverUrl` unless it exists, and returns its address. */
export async function createDatabase(serverUrl: string, name: string): Promise<string> {
  const databaseUrl = getDatabaseUrl(serverUrl, name);
  await runWithConnection(serverUrl, async (client) => {
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (existing.rowCount) return;
    try {
      await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
    } catch (error) {
      const { code } = error as pg.DatabaseError;
      const wasCreatedConcurrently = code === DUPLICATE_DATABASE || code === UNIQUE_VIOLATION;
      if (wasCreatedConcurrently) return;
      if (code !== INSUFFICIENT_PRIVILEGE) throw error;
      throw new DatabaseSetupError(
        `PostgreSQL role "${client.user}" cannot create databases. Run ALTER ROLE "${client.user}" CREATEDB, or set DATABASE_URL to a role that can.`,
      );
    }
  });
  return databaseUrl;
}

/** Drops the database if it exists, closing any connection to it. */
export async function dropDatabase(serverUrl: string, name: string): Promise<void> {
  await runWithConnection(serverUrl, (client) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
  );
}

/** `configuredUrl` (the DATABASE_URL setting), or else `wattvane`, created on the local server. */
export async function resolveDatabaseUrl(configuredUrl: string | undefined): Promise<string> {
  return configuredUrl ?? createDatabase(getServerUrl(undefined), DEFAULT_DATABASE_NAME);
}
