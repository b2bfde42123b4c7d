import PQueue from 'p-queue';
import { HttpProblem } from './HttpProblem';

export const MAX_CONCURRENT_BUILDS = 8;
export const MAX_WAITING_BUILDS = 512;

/** Covers waiting and building. It leaves a slow machine time to fill an empty cache. */
const BUILD_TIMEOUT_MS = 20_000;

export type EnqueueBuild = <Result>(build: () => Promise<Result>) => Promise<Result>;

/** Bounds the work, and so the memory, that cache misses can cause. The excess gets a 503. */
export function createBuildQueue(): EnqueueBuild {
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_BUILDS });
  return async (build) => {
    if (queue.size >= MAX_WAITING_BUILDS) throw new HttpProblem(503, 'The server is at capacity.');
    const signal = AbortSignal.timeout(BUILD_TIMEOUT_MS);
    try {
      return await queue.add(build, { signal });
    } catch (error) {
      throw signal.aborted ? new HttpProblem(503, 'The data could not be read in time.') : error;
    }
  };
}
