import { LRUCache } from 'lru-cache';
import type { Clock } from '../../../src/domain/time/Clock';
import type { ChangeSubscriber } from './changeListener';
import type { PreparedReply } from './preparedResponse';

/** The longest that a reply is served without proof that the database still agrees with it. */
export const MAX_STALENESS_MS = 1500;

export const DEFAULT_MAX_BYTES = 64 * 1024 * 1024;

/** An allowance for an entry's key, headers and bookkeeping. */
const ENTRY_OVERHEAD_BYTES = 2048;

export interface BuildResult {
  reply: PreparedReply;
  /** The reply depends on state whose changes are not announced, such as a feed's status. */
  isVolatile: boolean;
}

interface ReplyBuild {
  /** The change topics that invalidate the result. */
  topics: readonly string[];
  result: Promise<BuildResult>;
}

export interface ReplyCache {
  /** Calls `startBuild` unless a current result, or a build of one, exists under `key`. */
  getOrBuild(key: string, startBuild: () => ReplyBuild): Promise<BuildResult>;
}

export interface ReplyCacheOptions {
  maxBytes?: number;
  /** Must be the clock of `ChangeSubscriber.confirmDelivery`. */
  monotonicClock?: Clock;
}

interface Entry extends ReplyBuild {
  /** False until the build says otherwise. */
  isVolatile: boolean;
  startedAtMs: number;
  /** `changeCount` when the build started. */
  version: number;
}

/**
 * Keeps replies until a topic of theirs changes. That is trusted only while the listener keeps
 * confirming delivery; without confirmation, a reply lives for `MAX_STALENESS_MS`.
 */
export function createReplyCache({
  maxBytes = DEFAULT_MAX_BYTES,
  monotonicClock = performance,
}: ReplyCacheOptions = {}): ReplyCache & ChangeSubscriber {
  const entries = new LRUCache<string, Entry>({ maxSize: maxBytes });
  const topicVersions = new Map<string, number>();
  let changeCount = 0;
  let confirmedAtMs = -Infinity;

  function isUsable(entry: Entry): boolean {
    const oldestAllowedMs = monotonicClock.now() - MAX_STALENESS_MS;
    const isRecent = entry.startedAtMs > oldestAllowedMs;
    const hasChanged = entry.topics.some(
      (topic) => (topicVersions.get(topic) ?? 0) > entry.version,
    );
    // Keeping a recent reply stops a burst of writes from starting one build per write.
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
    const size = ENTRY_OVERHEAD_BYTES + result.reply.body.buffer.byteLength;
    entries.set(key, { ...entry, isVolatile: result.isVolatile }, { size });
  }

  return {
    getOrBuild(key, startBuild) {
      const cachedEntry = entries.get(key);
      if (cachedEntry && isUsable(cachedEntry)) return cachedEntry.result;

      const entry: Entry = {
        isVolatile: false,
        startedAtMs: monotonicClock.now(),
        version: changeCount,
        ...startBuild(),
      };
      entries.set(key, entry, { size: ENTRY_OVERHEAD_BYTES });
      void settleEntry(key, entry);
      return entry.result;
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
