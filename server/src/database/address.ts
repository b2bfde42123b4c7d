import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

/** Debian's PostgreSQL asks for a password over TCP, but not on this socket. */
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/**
 * `configuredUrl` (the DATABASE_URL setting), or else the local server's `postgres` database.
 * pg itself applies PGPORT, PGPASSWORD and PGSSLMODE.
 */
export function getServerUrl(configuredUrl: string | undefined): string {
  if (configuredUrl) return configuredUrl;
  const localHost = existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : 'localhost';
  const parameters = new URLSearchParams({
    host: process.env.PGHOST || localHost,
    user: process.env.PGUSER || userInfo().username,
  });
  return `postgresql:///postgres?${parameters}`;
}

/** The address of another database on the server at `serverUrl`. */
export function getDatabaseUrl(serverUrl: string, databaseName: string): string {
  // `URL` rejects the socket form `postgresql://user@/database?host=/path`, which pg accepts.
  const origin = /^postgres(ql)?:\/\/[^/?]*/.exec(serverUrl)?.[0];
  if (!origin) throw new Error('DATABASE_URL must start with postgresql://');
  const query = /\?.*$/.exec(serverUrl)?.[0] ?? '';
  return `${origin}/${encodeURIComponent(databaseName)}${query}`;
}
