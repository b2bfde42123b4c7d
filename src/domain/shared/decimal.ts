import BigNumber from 'bignumber.js';

/** Rounds half away from zero, in decimal. */
export function roundDecimal(value: number, decimals: number): number {
  return new BigNumber(value).decimalPlaces(decimals, BigNumber.ROUND_HALF_UP).toNumber();
}

/** `minuend - subtrahend` without binary rounding error, or null if either is missing. */
export function subtractDecimal(minuend: number | null, subtrahend: number | null): number | null {
  if (minuend === null || subtrahend === null) return null;
  return new BigNumber(minuend).minus(subtrahend).toNumber();
}

/** `value * 10^exponent` without binary rounding error, for unit conversions. */
export function shiftDecimal(value: number, exponent: number): number {
  return new BigNumber(value).shiftedBy(exponent).toNumber();
}

export function countDecimals(value: number): number {
  return new BigNumber(value).decimalPlaces() ?? 0;
}
