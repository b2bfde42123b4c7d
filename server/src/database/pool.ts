import pg from 'pg';
import { SECOND_MS } from '../../../src/domain/time/durations';
import { CONNECTION_TIMEOUT_MS } from './connection';

const DEFAULT_MAX_CONNECTIONS = 10;
const DEFAULT_STATEMENT_TIMEOUT_MS = 30_000;
const IDLE_IN_TRANSACTION_TIMEOUT_MS = 60_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Lets the server's statement timeout fire first, unless the server has stopped answering. */
const QUERY_TIMEOUT_MARGIN_MS = 2000;

/** A pool, or one of its clients. */
export type Queryable = Pick<pg.Pool, 'query'>;

export interface PoolOptions {
  /** Called when an idle connection is lost. The pool opens another when it needs one. */
  onError?: (error: Error) => void;
  maxConnections?: number;
  /** A connection is replaced after this long. By default it is kept while it is in use. */
  maxLifetimeMs?: number;
  statementTimeoutMs?: number;
}

export function createPool(databaseUrl: string, options: PoolOptions = {}): pg.Pool {
  const statementTimeoutMs = options.statementTimeoutMs ?? DEFAULT_STATEMENT_TIMEOUT_MS;

  // By default pg reads a `date` as local midnight, which shifts the label in JSON.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (date) => date);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: options.maxConnections ?? DEFAULT_MAX_CONNECTIONS,
    maxLifetimeSeconds: (options.maxLifetimeMs ?? 0) / SECOND_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: statementTimeoutMs,
    query_timeout: statementTimeoutMs + QUERY_TIMEOUT_MARGIN_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types,
    // With long history PostgreSQL compiles some queries, which takes longer than running them.
    onConnect: (client) => client.query('SET jit = off'),
  });
  // The pool attaches the client, with its connection settings, to the error. Keep that out of logs.
  pool.on('error', (error) => options.onError?.(new Error(error.message)));
  // The pool does not listen to a checked-out client, whose unhandled error would end the process.
  // The caller learns of the failure from its rejected query.
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}
