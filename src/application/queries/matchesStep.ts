import { HOUR_MS, MINUTE_MS } from '../../domain/time/durations';
import { getMarketHour } from '../../domain/time/marketTime';

/** Whether a row can be a mean over `step`, or without one an interval at the provider's step. */
export function matchesStep(
  startMs: number,
  minutes: number | undefined,
  step: 'hour' | 'day' | undefined,
): boolean {
  if (step !== undefined && startMs % HOUR_MS !== 0) return false;
  return step === 'day' ? getMarketHour(startMs) === 0 : (minutes ?? 0) * MINUTE_MS <= HOUR_MS;
}
