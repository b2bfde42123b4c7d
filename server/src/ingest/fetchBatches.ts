import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '../../../src/domain/time/durations';
import { runInTransaction } from '../database/transaction';
import type { Batch } from '../datasets/batch';
import type { ProviderResponse, ProviderRequest } from '../providers/endpoint';
import { ProviderError } from '../providers/ProviderError';
import { lockBucket, saveBucket } from './bucketStore';
import type { Call } from './FeedTask';
import type { IngestContext } from './IngestContext';
import type { RateBucket } from './RateBucket';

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
        'The provider asked for a pause before the fallback request',
      );
    }
    await saveBucket(client, bucket, {
      ...state,
      nextSlotMs: nowMs + waitMs + slotCount * spacingMs,
    });
    return Array.from({ length: slotCount }, (_, index) => waitMs + index * spacingMs);
  });
}

/**
 * Sends the call's request, and the endpoint's fallback requests if that gives no data. Every call
 * starts with the main request, because a provider can lack it for some days only.
 */
export async function fetchBatches(
  context: IngestContext,
  { state: { feed, target }, range }: Call,
  sendRequest: (request: ProviderRequest) => Promise<ProviderResponse>,
): Promise<Batch[]> {
  const { settings, logger } = context;
  const { endpoint } = feed;
  const decodeContext = { target, logWarning: (message: string) => logger.warn(message) };
  const decodeResponse = async (response: ProviderResponse): Promise<Batch[]> =>
    endpoint.decodeResponse(response, decodeContext);

  const batches = await decodeResponse(
    await sendRequest(endpoint.buildRequest(target, range, settings)),
  );
  if (batches.length > 0) return batches;
  const requests = endpoint.buildFallbackRequests?.(target, range, settings) ?? [];
  if (requests.length === 0) return [];

  const delaysMs = await reserveSlots(context, feed.bucket, requests.length);
  const responses = await Promise.all(
    requests.map((request, index) => sleep(delaysMs[index]).then(() => sendRequest(request))),
  );
  return (
    endpoint.decodeFallbackResponses?.(responses, decodeContext) ??
    (await Promise.all(responses.map(decodeResponse))).flat()
  );
}
