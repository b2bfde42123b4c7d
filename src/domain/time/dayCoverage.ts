import { DAY_MS, MINUTE_MS } from './durations';
import { countMinutes, getMarketDaySpan } from './marketTime';

export const MIN_REPORTED_FRACTION = 0.9;

/** The least reported time with which the Central European day is not partial. */
export function getRequiredMinutes(date: string): number {
  return MIN_REPORTED_FRACTION * countMinutes(getMarketDaySpan(date));
}

/** Whether under 90% of the Central European day's time is reported. */
export function isPartialDay(date: string, reportedMinutes: number): boolean {
  // 24 hours are enough on any day, which saves most lookups.
  return reportedMinutes < DAY_MS / MINUTE_MS && reportedMinutes < getRequiredMinutes(date);
}
