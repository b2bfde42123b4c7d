import { addDays } from '../../../src/domain/time/calendar';
import { getGasDay, getMarketDate } from '../../../src/domain/time/marketTime';

export const YEAR_DAYS = 366;

/** Five years, and the rest of the oldest month. */
export const POWER_HISTORY_DAYS = 5 * YEAR_DAYS + 31;

/** Older days of generation and load are kept as daily means only. */
export const DETAIL_DAYS = 400;

export function getTomorrow(nowMs: number): string {
  return addDays(getMarketDate(nowMs), 1);
}

export function getLastEndedGasDay(nowMs: number): string {
  return addDays(getGasDay(nowMs), -1);
}
