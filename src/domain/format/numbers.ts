import BigNumber from 'bignumber.js';
import { roundDecimal } from '../shared/decimal';

/** What a missing value looks like. */
export const MISSING = '–';

const MINUS_SIGN = '−';

/** "2,000", "8.54", "−0.01" or "–". A value that rounds to zero has no sign. */
export function formatNumber(value: number | null, decimals = 0): string {
  if (value === null || !Number.isFinite(value)) return MISSING;
  const rounded = roundDecimal(value, decimals);
  const digits = new BigNumber(Math.abs(rounded)).toFormat(decimals);
  return rounded < 0 ? MINUS_SIGN + digits : digits;
}

/** As `formatNumber`, with "+" before a positive value. */
export function formatSigned(value: number | null, decimals = 0): string {
  const isPositive = value !== null && roundDecimal(value, decimals) > 0;
  return (isPositive ? '+' : '') + formatNumber(value, decimals);
}

/** "↑ 0.012" or "↓ 1.12". A change that rounds to zero has no arrow. */
export function formatChange(value: number, decimals: number): string {
  const size = formatNumber(Math.abs(value), decimals);
  if (roundDecimal(value, decimals) === 0) return size;
  return `${value > 0 ? '↑' : '↓'} ${size}`;
}

/** "153.2 TWh", or "–" with no unit. */
export function formatQuantity(value: number | null, unit: string, decimals = 0): string {
  return value === null ? MISSING : `${formatNumber(value, decimals)} ${unit}`;
}

/** "61.8%". The label never rounds up to one of `thresholds`: 49.96 reads "49.9%" beside 50. */
export function formatPercent(value: number | null, thresholds: readonly number[] = []): string {
  if (value === null) return MISSING;
  const rounded = roundDecimal(value, 1);
  const roundsUpToThreshold = rounded > value && thresholds.includes(rounded);
  return `${formatNumber(roundsUpToThreshold ? rounded - 0.1 : rounded, 1)}%`;
}

/** Gas volumes run from 0.09 TWh to over 1,000, so this keeps about three significant digits. */
export function formatTWh(value: number | null): string {
  if (value === null || value === 0) return formatNumber(value);
  const decimals = 2 - Math.floor(Math.log10(Math.abs(value)));
  return formatNumber(value, Math.min(Math.max(decimals, 1), 4));
}
