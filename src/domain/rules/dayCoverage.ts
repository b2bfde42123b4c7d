import { countMinutes, getMarketDaySpan } from '../time/marketTime';

const MIN_REPORTED_FRACTION = 0.9;

/** Whether under 90% of the Central European day's time is reported. */
export function isPartialDay(date: string, reportedMinutes: number): boolean {
  return reportedMinutes < MIN_REPORTED_FRACTION * countMinutes(getMarketDaySpan(date));
}
