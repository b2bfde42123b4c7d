import { claimCall } from '../../server/src/ingest/claimCall';
import type { IngestContext } from '../../server/src/ingest/IngestContext';
import { PRODUCTION_PACING, type Pacing } from '../../server/src/ingest/pacing';
import type { RateBucket } from '../../server/src/ingest/RateBucket';
import { runCall } from '../../server/src/ingest/runCall';

/** For loopback providers only. It also works on a frozen clock. */
export const IMMEDIATE_PACING: Pacing = {
  ...PRODUCTION_PACING,
  getCallSpacingMs: () => 0,
  pollIntervalMs: 20,
};

async function drainBucket(context: IngestContext, bucket: RateBucket): Promise<void> {
  for (;;) {
    const { call } = await claimCall(context, bucket);
    if (!call) return;
    await runCall(context, call);
  }
}

/** Makes the worker's calls without pauses, and resolves when none is due. */
export async function runDueCalls(options: Omit<IngestContext, 'pacing'>): Promise<void> {
  const context = { ...options, pacing: IMMEDIATE_PACING };
  const buckets = new Set(context.feeds.map((feed) => feed.bucket));
  await Promise.all([...buckets].map((bucket) => drainBucket(context, bucket)));
}
