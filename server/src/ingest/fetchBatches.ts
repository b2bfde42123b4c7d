import { SECOND_MS } from '../../../src/domain/time/durations';
import { runInTransaction } from '../database/transaction';
import type { Batch } from '../datasets/batch';
import type { ProviderResponse, ProviderRequest } from '../providers/endpoint';
import { ProviderError } from '../providers/ProviderError';
import { lockBucket, saveBucket } from './bucketStore';
import type { Call } from './FeedTask';
import type { IngestContext } from './IngestContext';
import type { RateBucket } from './RateBucket';
import { requestBatches } from './requestBatches';

/** A longer wait for a slot could outlast the task's lease. */
const MAX_SLOT_WAIT_MS = 35 * SECOND_MS;

/** Takes `slotCount` consecutive slots of the bucket, and returns the delay until each. */
function reserveSlots(
  { pool, clock, pacing }: IngestContext,
  bucket: RateBucket,
  slotCount: number,
): Promise<number[]> {
  const spacingMs = pacing.getCallSpacingMs(bucket);
  return runInTransaction(pool, async (client) => {
    const state = await lockBucket(client, bucket);
    const nowMs = clock.now();
    const waitMs = Math.max(state.nextSlotMs - nowMs, 0);
    if (waitMs > MAX_SLOT_WAIT_MS) {
      throw new ProviderError(
        'transient',
        'The provider asked for a pause before the next request of this call',
      );
    }
    await saveBucket(client, bucket, {
      ...state,
      nextSlotMs: nowMs + waitMs + slotCount * spacingMs,
    });
    return Array.from({ length: slotCount }, (_, index) => waitMs + index * spacingMs);
  });
}

/** Sends the call's first request in the slot that was claimed for it, and each other in a new one. */
export function fetchBatches(
  context: IngestContext,
  { state: { feed, target }, range }: Call,
  sendRequest: (request: ProviderRequest) => Promise<ProviderResponse>,
  signal?: AbortSignal,
): Promise<Batch[]> {
  const { settings, pacing, logger } = context;
  let isClaimedSlotUsed = false;
  async function sendRequests(requests: ProviderRequest[]): Promise<ProviderResponse[]> {
    const delaysMs = isClaimedSlotUsed
      ? await reserveSlots(context, feed.bucket, requests.length)
      : [];
    isClaimedSlotUsed = true;
    return Promise.all(
      requests.map(async (request, index) => {
        const delayMs = delaysMs[index] ?? 0;
        if (delayMs > 0) await pacing.waitForSlot(delayMs, signal);
        return sendRequest(request);
      }),
    );
  }

  const logWarning = (message: string): void => logger.warn(message);
  return requestBatches(feed.endpoint, range, { target, settings, logWarning, sendRequests });
}
