import { countDaysBetween } from './calendar';
import { getZonedDate, type DeviceTime } from './DeviceTime';
import { getMarketDate } from './marketTime';

const RELATIVE_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export type RelativeDay = (typeof RELATIVE_DAYS)[number];

/**
 * What a figure for the Central European day `date` may be called, or null if it must give its date.
 * That is always so while the device's date differs from the Central European one.
 */
export function getRelativeDay(date: string, { nowMs, timeZone }: DeviceTime): RelativeDay | null {
  const today = getMarketDate(nowMs);
  if (getZonedDate(nowMs, timeZone) !== today) return null;
  return RELATIVE_DAYS[countDaysBetween(today, date) + 1] ?? null;
}
