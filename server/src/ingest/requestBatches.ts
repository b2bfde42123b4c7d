// The requests of one call and their order. The caller paces and sends them.
import { listDates, type DateRange } from '../../../src/domain/time/calendar';
import type { Batch } from '../datasets/batch';
import type {
  DecodeContext,
  Endpoint,
  ProviderRequest,
  ProviderResponse,
} from '../providers/endpoint';
import { ProviderError } from '../providers/ProviderError';
import type { Settings } from '../settings';

export interface RequestContext extends Required<DecodeContext> {
  settings: Settings;
  /** Gives the responses in the order of `requests`. */
  sendRequests(requests: ProviderRequest[]): Promise<ProviderResponse[]>;
}

/** Always starts with the main request, because a provider can lack it for some days only. */
async function requestRange(
  endpoint: Endpoint,
  range: DateRange,
  { settings, sendRequests, ...decodeContext }: RequestContext,
): Promise<Batch[]> {
  const { target } = decodeContext;
  async function decodeEach(responses: ProviderResponse[]): Promise<Batch[]> {
    const results = responses.map(async (response) =>
      endpoint.decodeResponse(response, decodeContext),
    );
    return (await Promise.all(results)).flat();
  }

  const mainRequest = endpoint.buildRequest(target, range, settings);
  const batches = await decodeEach(await sendRequests([mainRequest]));
  const needsFallback = endpoint.needsFallback?.(batches) ?? batches.length === 0;
  if (!needsFallback) return batches;
  const requests = endpoint.buildFallbackRequests?.(target, range, settings) ?? [];
  if (requests.length === 0) return batches;

  const responses = await sendRequests(requests);
  const fallbackBatches =
    endpoint.decodeFallbackResponses?.(responses, decodeContext) ?? (await decodeEach(responses));
  return fallbackBatches.length > 0 ? fallbackBatches : batches;
}

/**
 * A faulty document can stay at the provider, so it is reported in `problems` and does not block the
 * other days. A failed request fails the call, and so does a refusal when no day has data.
 */
async function requestEachDay(
  endpoint: Endpoint,
  range: DateRange,
  context: RequestContext,
): Promise<{ batches: Batch[]; problems: string[] }> {
  let hasDocument = false;
  async function sendRequests(requests: ProviderRequest[]): Promise<ProviderResponse[]> {
    hasDocument = false;
    const responses = await context.sendRequests(requests);
    hasDocument = responses.some(({ status }) => status === 200);
    return responses;
  }

  const batches: Batch[] = [];
  const refusals: ProviderError[] = [];
  for (const date of listDates(range)) {
    try {
      const day = { from: date, to: date };
      batches.push(...(await requestRange(endpoint, day, { ...context, sendRequests })));
    } catch (error) {
      if (!hasDocument || !(error instanceof ProviderError) || error.kind === 'rate-limited') {
        throw error;
      }
      refusals.push(new ProviderError(error.kind, `${error.message} (${date})`));
    }
  }
  if (batches.length === 0 && refusals[0]) throw refusals[0];
  return { batches, problems: refusals.map(({ message }) => message) };
}

/** Requests and decodes `range`, with the endpoint's fallback requests where they are needed. */
export async function requestBatches(
  endpoint: Endpoint,
  range: DateRange,
  context: RequestContext,
): Promise<Batch[]> {
  if (!endpoint.joinDailyBatches) return requestRange(endpoint, range, context);
  const { batches, problems } = await requestEachDay(endpoint, range, context);
  return endpoint.joinDailyBatches(batches, problems);
}
