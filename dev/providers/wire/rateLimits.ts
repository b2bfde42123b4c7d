import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time/durations';
import type { RateLimiter, StandInResponse } from './StandInProvider';

function createTooManyRequestsResponse(headers: Record<string, string> = {}): StandInResponse {
  return {
    status: 429,
    headers: { 'content-type': 'text/plain', ...headers },
    body: 'Too Many Requests',
  };
}

/** Allows one call per `intervalMs` on average and `burst` calls at once. Sends `Retry-After`. */
export function createTokenBucketLimiter(intervalMs: number, burst: number): RateLimiter {
  let fullAtMs = -Infinity;
  return (_request, nowMs) => {
    const waitMs = fullAtMs - (burst - 1) * intervalMs - nowMs;
    if (waitMs > 0) {
      return createTooManyRequestsResponse({
        'retry-after': String(Math.ceil(waitMs / SECOND_MS)),
      });
    }
    fullAtMs = Math.max(fullAtMs, nowMs) + intervalMs;
    return null;
  };
}

/** Refuses every call for `banMs` once more than `callsPerMinute` fall within one minute. */
export function createSlidingWindowLimiter(callsPerMinute: number, banMs: number): RateLimiter {
  let callTimesMs: number[] = [];
  let bannedUntilMs = -Infinity;
  return (_request, nowMs) => {
    if (nowMs < bannedUntilMs) return createTooManyRequestsResponse();
    callTimesMs = [...callTimesMs.filter((timeMs) => timeMs > nowMs - MINUTE_MS), nowMs];
    if (callTimesMs.length <= callsPerMinute) return null;
    bannedUntilMs = nowMs + banMs;
    return createTooManyRequestsResponse();
  };
}
