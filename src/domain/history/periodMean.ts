import type { DateRange } from '../time/calendar';
import { countMinutes } from '../time/marketTime';
import { getMarketRangeSpan } from '../time/months';

export interface TimedMean {
  startMs: number;
  /** The reported time. */
  minutes: number;
}

export type RollUp<Mean> = (startMs: number, parts: readonly Mean[]) => Mean;

export interface PeriodMean<Mean> {
  dates: DateRange;
  mean: Mean;
  coveredMinutes: number;
  totalMinutes: number;
}

/** The mean of the `parts` that start within `dates`, or null if none does. */
export function getPeriodMean<Mean extends TimedMean>(
  parts: readonly Mean[],
  dates: DateRange,
  rollUp: RollUp<Mean>,
): PeriodMean<Mean> | null {
  const span = getMarketRangeSpan(dates);
  const includedParts = parts.filter(
    ({ startMs }) => startMs >= span.startMs && startMs < span.endMs,
  );
  if (includedParts.length === 0) return null;
  const mean = rollUp(span.startMs, includedParts);
  return { dates, mean, coveredMinutes: mean.minutes, totalMinutes: countMinutes(span) };
}

export function hasPeriodGaps({ coveredMinutes, totalMinutes }: PeriodMean<unknown>): boolean {
  return coveredMinutes < totalMinutes;
}
