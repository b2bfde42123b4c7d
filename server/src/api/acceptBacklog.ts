import type { EventEmitter } from 'node:events';
import { setImmediate as nextIteration } from 'node:timers/promises';

/** Keeps a steady stream of connections from starving the builds. */
export const MAX_YIELDED_ITERATIONS = 100;

/**
 * Node accepts one connection per event loop iteration, and builds make iterations long, so a burst
 * of connections would hold up every later one. The result waits until `server` has accepted them.
 */
export function createBacklogWaiter(server: EventEmitter): () => Promise<void> {
  let connectionCount = 0;
  server.on('connection', () => (connectionCount += 1));

  return async function waitForBacklog() {
    for (let iteration = 0; iteration < MAX_YIELDED_ITERATIONS; iteration += 2) {
      const previousCount = connectionCount;
      // Only the second is certain to follow a poll for I/O.
      await nextIteration();
      await nextIteration();
      if (connectionCount === previousCount) return;
    }
  };
}
