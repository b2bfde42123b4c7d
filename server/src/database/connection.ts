import pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 5000;

/** A problem for the operator to fix. The message is one line and holds no password. */
export class DatabaseSetupError extends Error {
  override readonly name = 'DatabaseSetupError';
}

async function connectClient(databaseUrl: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    // A lost connection also rejects the running query, which is where it is reported.
    client.on('error', () => {});
    await client.connect();
    return client;
  } catch (error) {
    // A refusal on both IPv4 and IPv6 is an AggregateError, which has a code but no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new DatabaseSetupError(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/DATABASE.`,
    );
  }
}

/** Runs a set-up task on a connection of its own, which has no statement timeout. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  task: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = await connectClient(databaseUrl);
  try {
    return await task(client);
  } finally {
    await client.end();
  }
}
