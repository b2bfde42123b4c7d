import PQueue from 'p-queue';
import { HttpProblem } from './HttpProblem';

const MAX_CONCURRENT_BUILDS = 8;
export const MAX_CONCURRENT_CLIENT_BUILDS = 2;

/** Running or waiting, as in the limits below. */
export const MAX_PENDING_BUILDS = 1024;

/** Several times the app's largest burst, since many phones can share one address. */
export const MAX_CLIENT_BUILDS = 128;

/** Applies once half of `MAX_PENDING_BUILDS` is in use, so that a few clients cannot take the rest. */
export const MAX_CLIENT_BUILDS_UNDER_LOAD = 16;

/** Covers waiting and building. It leaves a slow machine time to fill an empty cache. */
export const BUILD_TIMEOUT_MS = 20_000;

// Shared, because capturing a stack trace would be most of the cost of a refusal.
const CAPACITY_PROBLEM = new HttpProblem(503, 'The server is at capacity.');
const TIMEOUT_PROBLEM = new HttpProblem(503, 'The data could not be read in time.');
const CLIENT_LIMIT_PROBLEM = new HttpProblem(
  429,
  'Too many different requests from this address are in progress. Send fewer at once.',
);

/** `clientId` is the address that the rate limit counts, and `key` the response's cache key. */
export interface BuildQueue {
  /** Throws a 429 or a 503 if `clientId` may add no further build. */
  assertCapacity(clientId: string): void;
  /** Rejects with a 503 after `BUILD_TIMEOUT_MS`. */
  addBuild<Result>(key: string, clientId: string, build: () => Promise<Result>): Promise<Result>;
  hasBuild(key: string): boolean;
  /** Also queues the pending build of `key` for `clientId`. It runs once, for whoever is first. */
  joinBuild(key: string, clientId: string): void;
}

interface PendingBuild<Result = unknown> {
  result: Promise<Result>;
  /** The clients in whose queues it is. */
  clientIds: Set<string>;
  /** Never rejects. Returns at once if the build has already started or timed out. */
  run(): Promise<void>;
}

function createPendingBuild<Result>(build: () => Promise<Result>): PendingBuild<Result> {
  let startBuild: (() => void) | undefined;
  const result = new Promise<Result>((resolve, reject) => {
    const timer = setTimeout(() => {
      startBuild = undefined;
      reject(TIMEOUT_PROBLEM);
    }, BUILD_TIMEOUT_MS).unref();
    startBuild = () => {
      startBuild = undefined;
      void build()
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    };
  });
  return {
    result,
    clientIds: new Set(),
    async run() {
      if (!startBuild) return;
      startBuild();
      await Promise.allSettled([result]);
    },
  };
}

/**
 * Bounds the work, and so the memory, that cache misses can cause. Each client's queue passes only
 * `MAX_CONCURRENT_CLIENT_BUILDS` at a time to the shared one, which therefore serves them round-robin.
 */
export function createBuildQueue(): BuildQueue {
  const sharedQueue = new PQueue({ concurrency: MAX_CONCURRENT_BUILDS });
  const clientQueues = new Map<string, PQueue>();
  const newestBuilds = new Map<string, PendingBuild>();
  let pendingBuildCount = 0;

  function isClientAtLimit(clientId: string): boolean {
    const queue = clientQueues.get(clientId);
    const isUnderLoad = pendingBuildCount >= MAX_PENDING_BUILDS / 2;
    const limit = isUnderLoad ? MAX_CLIENT_BUILDS_UNDER_LOAD : MAX_CLIENT_BUILDS;
    return queue !== undefined && queue.size + queue.pending >= limit;
  }

  function createClientQueue(clientId: string): PQueue {
    const queue = new PQueue({ concurrency: MAX_CONCURRENT_CLIENT_BUILDS });
    queue.once('idle', () => clientQueues.delete(clientId));
    clientQueues.set(clientId, queue);
    return queue;
  }

  function enqueueBuild({ clientIds, run }: PendingBuild, clientId: string): void {
    clientIds.add(clientId);
    const clientQueue = clientQueues.get(clientId) ?? createClientQueue(clientId);
    void clientQueue.add(() => sharedQueue.add(run));
  }

  return {
    assertCapacity(clientId) {
      if (isClientAtLimit(clientId)) throw CLIENT_LIMIT_PROBLEM;
      if (pendingBuildCount >= MAX_PENDING_BUILDS) throw CAPACITY_PROBLEM;
    },
    addBuild(key, clientId, build) {
      const pendingBuild = createPendingBuild(build);
      newestBuilds.set(key, pendingBuild);
      pendingBuildCount += 1;
      enqueueBuild(pendingBuild, clientId);
      return pendingBuild.result.finally(() => {
        pendingBuildCount -= 1;
        if (newestBuilds.get(key) === pendingBuild) newestBuilds.delete(key);
      });
    },
    hasBuild: (key) => newestBuilds.has(key),
    joinBuild(key, clientId) {
      const pendingBuild = newestBuilds.get(key);
      if (!pendingBuild || pendingBuild.clientIds.has(clientId)) return;
      if (!isClientAtLimit(clientId)) enqueueBuild(pendingBuild, clientId);
    },
  };
}
