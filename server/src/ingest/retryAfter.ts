import { DAY_MS, SECOND_MS } from '../../../src/domain/time/durations';
import { ProviderError } from '../providers/ProviderError';
import type { HttpResponse } from './fetchResponse';
import type { RateBucket } from './RateBucket';

/** Keeps a corrupt header from stopping a provider's feeds indefinitely. */
const MAX_PAUSE_MS = DAY_MS;

/** The pause that a `Retry-After` header asks for, in seconds or as an HTTP date; else null. */
function parseRetryAfter(header: string | undefined, nowMs: number): number | null {
  if (!header) return null;
  const seconds = Number(header);
  const pauseMs = Number.isNaN(seconds) ? Date.parse(header) - nowMs : seconds * SECOND_MS;
  return pauseMs >= 0 ? Math.min(pauseMs, MAX_PAUSE_MS) : null;
}

/** How long the whole bucket must pause after a call failed with `error`. */
export function getPauseMs(
  bucket: RateBucket,
  error: unknown,
  response: HttpResponse | undefined,
  nowMs: number,
): number {
  const isRateLimited = error instanceof ProviderError && error.kind === 'rate-limited';
  return (
    parseRetryAfter(response?.retryAfter, nowMs) ?? (isRateLimited ? bucket.rateLimitPauseMs : 0)
  );
}
