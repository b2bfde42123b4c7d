import { DAY_MS, SECOND_MS } from '../../../src/domain/time/durations';

/** Keeps a corrupt header from stopping a provider's feeds indefinitely. */
const MAX_PAUSE_MS = DAY_MS;

/** The pause that a `Retry-After` header asks for, in seconds or as an HTTP date; else null. */
export function parseRetryAfter(header: string | undefined, nowMs: number): number | null {
  if (!header) return null;
  const seconds = Number(header);
  const pauseMs = Number.isNaN(seconds) ? Date.parse(header) - nowMs : seconds * SECOND_MS;
  return pauseMs >= 0 ? Math.min(pauseMs, MAX_PAUSE_MS) : null;
}
