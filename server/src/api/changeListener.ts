import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from '../database/connection';
import type { Logger } from '../logger';
import { CHANGE_CHANNEL } from '../datasets/changes';

const HEARTBEAT_INTERVAL_MS = 400;
const HEARTBEAT_TIMEOUT_MS = 5000;
const RECONNECT_DELAY_MS = 1000;

export const LISTENER_APPLICATION_NAME = 'wattvane-change-listener';

export interface ChangeSubscriber {
  invalidateTopic(topic: string): void;
  /** Changes may have been missed. */
  invalidateAll(): void;
  /** Every change committed before `untilMs`, a `performance.now()` value, has been reported. */
  confirmDelivery(untilMs: number): void;
}

export interface ChangeListener {
  stop(): Promise<void>;
}

/** Rejects when the connection fails or `signal` aborts. */
async function listenOnce(
  databaseUrl: string,
  subscriber: ChangeSubscriber,
  signal: AbortSignal,
): Promise<never> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: LISTENER_APPLICATION_NAME,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: HEARTBEAT_TIMEOUT_MS,
  });
  // A lost connection also rejects the next heartbeat, which is where it is reported.
  client.on('error', () => {});
  client.on('notification', ({ payload = '' }) => subscriber.invalidateTopic(payload));
  try {
    await client.connect();
    await client.query(`LISTEN ${CHANGE_CHANNEL}`);
    subscriber.invalidateAll();
    while (true) {
      // PostgreSQL delivers pending notifications before it completes a query.
      const sentAtMs = performance.now();
      await client.query('SELECT');
      subscriber.confirmDelivery(sentAtMs);
      await sleep(HEARTBEAT_INTERVAL_MS, undefined, { signal });
    }
  } finally {
    await client.end();
  }
}

/** Reports the store's changes to `subscriber`, reconnecting until it is stopped. */
export function startChangeListener(
  databaseUrl: string,
  subscriber: ChangeSubscriber,
  logger: Logger,
): ChangeListener {
  const controller = new AbortController();
  const { signal } = controller;

  async function listenUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      try {
        await listenOnce(databaseUrl, subscriber, signal);
      } catch (error) {
        if (signal.aborted) return;
        logger.warn({ err: error }, 'Cannot listen for data changes; reconnecting');
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  const stopped = listenUntilStopped();
  return {
    async stop() {
      controller.abort();
      await stopped;
    },
  };
}
