import { addMonths } from '../time/calendar';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { getGasDayStart, getMarketDayStart } from '../time/marketTime';

const GENERATION_DELAY_MS = 6 * HOUR_MS;
const GAS_DELAY_MS = 3 * DAY_MS;
const FUEL_DELAY_MS = 14 * DAY_MS;
const STOCK_DELAY_MONTHS = 6;

export function isGenerationDelayed(intervalStartMs: number, nowMs: number): boolean {
  return nowMs - intervalStartMs > GENERATION_DELAY_MS;
}

export function isGasDayDelayed(gasDay: string, nowMs: number): boolean {
  return nowMs - getGasDayStart(gasDay) > GAS_DELAY_MS;
}

export function isFuelWeekDelayed(weekDate: string, nowMs: number): boolean {
  return nowMs - getMarketDayStart(weekDate) > FUEL_DELAY_MS;
}

/** Coal and oil figures are closing stocks, so their age counts from the end of `month`. */
export function isStockMonthDelayed(month: string, nowMs: number): boolean {
  return nowMs > getMarketDayStart(`${addMonths(month, STOCK_DELAY_MONTHS + 1)}-01`);
}
