import BigNumber from 'bignumber.js';
import { countDaysBetween } from '../time/calendar';
import { BILL_UNITS, type Currency } from './currencies';
import type { ExchangeRate } from './ExchangeRate';

const MAX_RATE_AGE_DAYS = 10;

export interface Conversion {
  currency: Currency;
  perEuro: number;
  /** The date of the ECB's rate. Null for the euro. */
  rateDate: string | null;
}

export const EURO_CONVERSION: Conversion = { currency: 'EUR', perEuro: 1, rateDate: null };

/** By the newest rate on or before `date`, or null if none is recent. `rates` run oldest first. */
export function findConversion(
  rates: readonly ExchangeRate[],
  currency: Currency,
  date: string,
): Conversion | null {
  if (currency === 'EUR') return EURO_CONVERSION;
  const rate = rates.findLast((row) => row.currency === currency && row.date <= date);
  if (!rate || countDaysBetween(rate.date, date) > MAX_RATE_AGE_DAYS) return null;
  return { currency, perEuro: rate.perEuro, rateDate: rate.date };
}

export function convertEuros(euros: number, { perEuro }: Conversion): number {
  return new BigNumber(euros).times(perEuro).toNumber();
}

/** EUR/MWh to the currency's bill unit per kWh. */
export function convertToBillPrice(eurPerMWh: number, { currency, perEuro }: Conversion): number {
  return new BigNumber(eurPerMWh)
    .times(perEuro)
    .shiftedBy(BILL_UNITS[currency].exponent - 3)
    .toNumber();
}

/** The currency's bill unit per kWh to EUR/MWh. */
export function convertFromBillPrice(price: number, conversion: Conversion): number {
  return new BigNumber(price).div(convertToBillPrice(1, conversion)).toNumber();
}
