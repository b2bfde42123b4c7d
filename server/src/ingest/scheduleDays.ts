import { addDays } from '../../../src/domain/time/calendar';
import { getGasDay, getMarketDate } from '../../../src/domain/time/marketTime';

export const YEAR_DAYS = 366;

export function getTomorrow(nowMs: number): string {
  return addDays(getMarketDate(nowMs), 1);
}

export function getLastEndedGasDay(nowMs: number): string {
  return addDays(getGasDay(nowMs), -1);
}
