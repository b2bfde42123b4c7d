import { LRUCache } from 'lru-cache';
import type { Clock } from '../../../src/domain/time/Clock';
import type { TimeSpan } from '../../../src/domain/time/marketTime';
import type { ChangeSubscriber } from './changeListener';
import type { PreparedResponse } from './preparedResponse';

/** The longest that a response is served without proof that the database still agrees with it. */
export const MAX_STALENESS_MS = 1500;

export const DEFAULT_MAX_BYTES = 64 * 1024 * 1024;

/** An allowance for an entry's key, headers and bookkeeping. */
const ENTRY_OVERHEAD_BYTES = 2048;

export interface BuildResult {
  response: PreparedResponse;
  /** The response depends on state whose changes are not announced, such as a feed's status. */
  isVolatile: boolean;
}

export interface ResponseBuild {
  /** The change topics that invalidate the result. */
  topics: readonly string[];
  /** The wall-clock time in which the result may be served. */
  validity: TimeSpan;
  result: Promise<BuildResult>;
}

export interface ResponseCache {
  /** Calls `startBuild` unless `key` has a result, or a build of one, that is current at `nowMs`. */
  getOrBuild(key: string, nowMs: number, startBuild: () => ResponseBuild): ResponseBuild;
}

export interface ResponseCacheOptions {
  maxBytes?: number;
  /** Must be the clock of `ChangeSubscriber.confirmDelivery`. */
  monotonicClock?: Clock;
}

interface Entry extends ResponseBuild {
  /** False until the build says otherwise. */
  isVolatile: boolean;
  startedAtMs: number;
  /** `changeCount` when the build started. */
  version: number;
}

/**
 * Keeps responses until they expire or a topic of theirs changes. That is trusted only while the
 * listener keeps confirming delivery; without confirmation, a response lives for `MAX_STALENESS_MS`.
 */
export function createResponseCache({
  maxBytes = DEFAULT_MAX_BYTES,
  monotonicClock = performance,
}: ResponseCacheOptions = {}): ResponseCache & ChangeSubscriber {
  const entries = new LRUCache<string, Entry>({ maxSize: maxBytes });
  const topicVersions = new Map<string, number>();
  let changeCount = 0;
  let confirmedAtMs = -Infinity;

  function isUsable(entry: Entry, nowMs: number): boolean {
    if (nowMs < entry.validity.startMs || nowMs >= entry.validity.endMs) return false;
    const oldestAllowedMs = monotonicClock.now() - MAX_STALENESS_MS;
    const isRecent = entry.startedAtMs > oldestAllowedMs;
    const hasChanged = entry.topics.some(
      (topic) => (topicVersions.get(topic) ?? 0) > entry.version,
    );
    // Keeping a recent response stops a burst of writes from starting one build per write.
    if (hasChanged) return isRecent;
    return isRecent || (!entry.isVolatile && confirmedAtMs > oldestAllowedMs);
  }

  async function settleEntry(key: string, entry: Entry): Promise<void> {
    // The requests that wait for `entry.result` report its error.
    const result = await entry.result.catch(() => null);
    if (entries.peek(key) !== entry) return;
    if (!result) {
      entries.delete(key);
      return;
    }
    // A small body is a view of a larger allocation, all of which stays in memory.
    const size = ENTRY_OVERHEAD_BYTES + result.response.body.buffer.byteLength;
    entries.set(key, { ...entry, isVolatile: result.isVolatile }, { size });
  }

  return {
    getOrBuild(key, nowMs, startBuild) {
      const cachedEntry = entries.get(key);
      if (cachedEntry && isUsable(cachedEntry, nowMs)) return cachedEntry;

      const entry: Entry = {
        isVolatile: false,
        startedAtMs: monotonicClock.now(),
        version: changeCount,
        ...startBuild(),
      };
      entries.set(key, entry, { size: ENTRY_OVERHEAD_BYTES });
      void settleEntry(key, entry);
      return entry;
    },
    invalidateTopic(topic) {
      changeCount += 1;
      topicVersions.set(topic, changeCount);
    },
    invalidateAll() {
      entries.clear();
    },
    confirmDelivery(untilMs) {
      confirmedAtMs = untilMs;
    },
  };
}
