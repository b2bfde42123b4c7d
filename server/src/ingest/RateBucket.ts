/** Calls that a provider counts against one limit. Its values hold across all workers. */
export interface RateBucket {
  id: string;
  /** The minimum time between the starts of two calls. */
  spacingMs: number;
  /** Above 1, a call that hangs does not block the bucket's other targets. */
  maxConcurrentCalls: number;
  /** The pause after a rate-limit response that has no `Retry-After`. */
  rateLimitPauseMs: number;
}
