import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '../../../src/domain/time/durations';
import type { RateBucket } from './RateBucket';

/** How fast the worker runs. Entry points inject one. */
export interface Pacing {
  /**
   * The minimum time between two calls of a bucket. It is measured on the injected clock, so a
   * frozen clock needs 0.
   */
  getCallSpacingMs(bucket: RateBucket): number;
  /** Waits for a reserved slot within a call. Resolves early once `signal` aborts. */
  waitForSlot(delayMs: number, signal?: AbortSignal): Promise<unknown>;
  /** How often the job queue is polled. */
  pollIntervalMs: number;
  /** How often an idle bucket checks for due work. */
  tickIntervalMs: number;
  /** The deadline of a whole request, from connecting to the last byte. */
  requestTimeoutMs: number;
  /** The delay after a first transient failure. It doubles with each further one. */
  retryDelayMs: number;
}

export const PRODUCTION_PACING: Pacing = {
  getCallSpacingMs: (bucket) => bucket.spacingMs,
  waitForSlot: (delayMs, signal) => Promise.allSettled([sleep(delayMs, undefined, { signal })]),
  pollIntervalMs: 250,
  tickIntervalMs: 10 * SECOND_MS,
  requestTimeoutMs: 90 * SECOND_MS,
  retryDelayMs: 30 * SECOND_MS,
};
