export const MAX_REQUESTS_PER_ITERATION = 16;

/** Pipelined requests can outnumber the connections. Beyond this many, they are not deferred. */
export const MAX_DEFERRED_REQUESTS = 10_000;

/**
 * Keeps event loop iterations short under load. Node accepts one connection per iteration, and a
 * query advances one step, so answering every ready socket at once would starve both.
 */
export function createRequestScheduler(): (continueRequest: () => void) => void {
  const deferredRequests: (() => void)[] = [];

  function runBatch(): void {
    const batch = deferredRequests.splice(0, MAX_REQUESTS_PER_ITERATION);
    if (deferredRequests.length > 0) setImmediate(runBatch);
    for (const continueRequest of batch) continueRequest();
  }

  return (continueRequest) => {
    if (deferredRequests.length >= MAX_DEFERRED_REQUESTS) {
      continueRequest();
      return;
    }
    deferredRequests.push(continueRequest);
    if (deferredRequests.length === 1) setImmediate(runBatch);
  };
}
