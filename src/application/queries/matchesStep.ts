import type { DateRange } from '../../domain/time/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/durations';
import { getMarketDate, isMarketDayStart } from '../../domain/time/marketTime';
import { getMarketRangeSpan } from '../../domain/time/months';

type Step = 'hour' | 'day' | 'month';

/** Central European days, as means over `step` or else at the provider's own step. */
export interface DatedRequest<RequestStep extends Step = Step> extends DateRange {
  step?: RequestStep;
}

const MAX_DAY_MS = DAY_MS + HOUR_MS;

/** Whether a row can be a mean over `step`, or without one an interval at the provider's step. */
export function matchesStep(
  startMs: number,
  minutes: number | undefined,
  step: Step | undefined,
): boolean {
  const durationMs = (minutes ?? 0) * MINUTE_MS;
  if (step === undefined) return durationMs <= HOUR_MS;
  if (step === 'hour') return durationMs <= HOUR_MS && startMs % HOUR_MS === 0;
  if (!isMarketDayStart(startMs)) return false;
  return step === 'day'
    ? durationMs <= MAX_DAY_MS
    : minutes !== undefined && getMarketDate(startMs).endsWith('-01');
}

/** Returns a check that a row starts on one of the requested days, and has the requested step. */
export function createDatedRowCheck(
  request: DatedRequest,
): (start: string, minutes: number | undefined) => boolean {
  const span = getMarketRangeSpan(request);
  return (start, minutes) => {
    const startMs = Date.parse(start);
    return (
      startMs >= span.startMs && startMs < span.endMs && matchesStep(startMs, minutes, request.step)
    );
  };
}

/** The last segments of a dated query's key. */
export function getDatedKey({ from, to, step }: DatedRequest): string {
  return `${step ?? 'interval'}/${from}/${to}`;
}
