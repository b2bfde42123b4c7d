import PQueue from 'p-queue';
import { HttpProblem } from './HttpProblem';

export const MAX_CONCURRENT_BUILDS = 8;
export const MAX_WAITING_BUILDS = 512;

/** Covers waiting and building. It leaves a slow machine time to fill an empty cache. */
const BUILD_TIMEOUT_MS = 20_000;

/** Shared, because capturing a stack trace would be most of the cost of a refusal. */
const CAPACITY_PROBLEM = new HttpProblem(503, 'The server is at capacity.');

export interface BuildQueue {
  /** Throws a 503 if no further build may be added. */
  assertCapacity(): void;
  /** Rejects with a 503 after `BUILD_TIMEOUT_MS`. */
  addBuild<Result>(build: () => Promise<Result>): Promise<Result>;
}

/** Bounds the work, and so the memory, that cache misses can cause. */
export function createBuildQueue(): BuildQueue {
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_BUILDS });
  return {
    assertCapacity() {
      if (queue.size >= MAX_WAITING_BUILDS) throw CAPACITY_PROBLEM;
    },
    async addBuild(build) {
      const signal = AbortSignal.timeout(BUILD_TIMEOUT_MS);
      try {
        return await queue.add(build, { signal });
      } catch (error) {
        throw signal.aborted ? new HttpProblem(503, 'The data could not be read in time.') : error;
      }
    },
  };
}
