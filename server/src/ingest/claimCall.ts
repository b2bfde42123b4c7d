import { SECOND_MS } from '../../../src/domain/time/durations';
import { runInTransaction } from '../database/transaction';
import { lockBucket, saveBucket } from './bucketStore';
import { listDeferredRanges } from './callRanges';
import { isConfigured } from './Feed';
import { isLeased, type Call } from './FeedTask';
import type { IngestContext } from './IngestContext';
import { planCall } from './planCall';
import type { RateBucket } from './RateBucket';
import { readTargetStates, saveTask } from './taskStore';

/** A lease lasts for the requests' deadlines, plus this long for decoding and writing. */
const LEASE_MARGIN_MS = 90 * SECOND_MS;

export interface Claim {
  call?: Call;
  /** The time until another claim can succeed. Infinite if no task is scheduled. */
  waitMs: number;
}

/**
 * Takes the bucket's next slot and leases the task that is to use it. The caller must start the
 * call at once, or the spacing between calls would not hold.
 */
export function claimCall(context: IngestContext, bucket: RateBucket): Promise<Claim> {
  const { pool, settings, clock, pacing } = context;
  const feeds = context.feeds.filter(
    (feed) => feed.bucket.id === bucket.id && isConfigured(feed, settings),
  );
  const spacingMs = pacing.getCallSpacingMs(bucket);

  return runInTransaction(pool, async (client) => {
    const { nextSlotMs, callsSinceHistory } = await lockBucket(client, bucket);
    const nowMs = clock.now();
    if (nextSlotMs > nowMs) return { waitMs: nextSlotMs - nowMs };

    const states = await readTargetStates(client, feeds);
    const tasks = states.flatMap((state) => [state.current, state.history]);
    const runningCount = tasks.filter((task) => isLeased(task, nowMs)).length;
    const call =
      runningCount < bucket.maxConcurrentCalls && planCall(states, callsSinceHistory, nowMs);
    if (!call) {
      // The end of a running call can make more work due.
      if (runningCount > 0) return { waitMs: pacing.pollIntervalMs };
      const retries = states.flatMap((state) => listDeferredRanges(state, nowMs));
      const delaysMs = [...tasks, ...retries]
        .map(({ dueMs }) => dueMs - nowMs)
        .filter((delayMs) => delayMs > 0);
      return { waitMs: Math.min(...delaysMs) };
    }

    const roundCount = call.state.feed.endpoint.buildFallbackRequests ? 2 : 1;
    const leasedUntilMs = nowMs + roundCount * pacing.requestTimeoutMs + LEASE_MARGIN_MS;
    await saveTask(client, call, { ...call.state[call.kind], dueMs: nowMs, leasedUntilMs });
    await saveBucket(client, bucket, {
      nextSlotMs: nowMs + spacingMs,
      callsSinceHistory: call.kind === 'history' ? 0 : callsSinceHistory + 1,
    });
    return { call, waitMs: spacingMs };
  });
}
