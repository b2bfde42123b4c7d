import memoize from 'lodash/memoize';
import { roundDecimal } from '../../domain/shared/decimal';

/** What a missing value looks like. */
export const MISSING = '–';

const MINUS_SIGN = '−';

/** The examples are English. Every method gives `MISSING`, with no unit, for null. */
export interface NumberFormatter {
  /** "2,000", "8.54" or "−0.01". A value that rounds to zero has no sign. */
  formatNumber(value: number | null, decimals?: number): string;
  /** As `formatNumber`, with "+" before a positive value. */
  formatSigned(value: number | null, decimals?: number): string;
  /** "↑ 0.012" or "↓ 1.12". A change that rounds to zero has no arrow. */
  formatChange(value: number, decimals: number): string;
  /** "153.2 TWh". `unit` is a symbol; a unit that is a word needs a message. */
  formatQuantity(value: number | null, unit: string, decimals?: number): string;
  /** "61.8%". It never rounds up to one of `thresholds`: 49.96 reads "49.9%" beside 50. */
  formatPercent(value: number | null, thresholds?: readonly number[]): string;
  /** "80%", or "5.5%" with one decimal. */
  formatFixedPercent(value: number | null, decimals?: number): string;
  /** "2,736" or "0.4", for flows and stocks. */
  formatAmount(value: number | null): string;
  formatSignedAmount(value: number | null): string;
  /** A gas volume, without its unit. */
  formatTWh(value: number | null): string;
}

/** Whole numbers, with one decimal below 10 so that a small amount does not read as none. */
export function countAmountDecimals(value: number | null): number {
  return value !== null && value !== 0 && Math.abs(value) < 10 ? 1 : 0;
}

/** Gas volumes run from 0.09 TWh to over 1,000, so this keeps about three significant digits. */
export function countTWhDecimals(value: number | null): number {
  if (value === null || value === 0) return 0;
  return Math.min(Math.max(2 - Math.floor(Math.log10(Math.abs(value))), 1), 4);
}

/** Appends a unit symbol to a formatted number, unless it is missing. */
export function appendUnit(formattedNumber: string, unit: string): string {
  return formattedNumber === MISSING ? MISSING : `${formattedNumber} ${unit}`;
}

/** Rounds in decimal and adds the sign, so that `Intl` only places digits and separators. */
export function formatRounded(
  value: number | null,
  decimals: number,
  formatMagnitude: (magnitude: number) => string,
): string {
  if (value === null || !Number.isFinite(value)) return MISSING;
  const rounded = roundDecimal(value, decimals);
  return (rounded < 0 ? MINUS_SIGN : '') + formatMagnitude(Math.abs(rounded));
}

/** Returns a cached `Intl.NumberFormat` per count of decimals. Building one is slow on phones. */
export function createNumberFormatCache(
  locale: string,
  options?: Intl.NumberFormatOptions,
): (decimals: number) => Intl.NumberFormat {
  return memoize(
    (decimals: number) =>
      new Intl.NumberFormat(locale, {
        ...options,
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      }),
  );
}

export function createNumberFormatter(locale: string): NumberFormatter {
  const getDecimalFormat = createNumberFormatCache(locale);
  const getPercentFormat = createNumberFormatCache(locale, { style: 'percent' });

  function formatNumber(value: number | null, decimals = 0): string {
    return formatRounded(value, decimals, (size) => getDecimalFormat(decimals).format(size));
  }

  function formatSigned(value: number | null, decimals = 0): string {
    const isPositive = value !== null && roundDecimal(value, decimals) > 0;
    return (isPositive ? '+' : '') + formatNumber(value, decimals);
  }

  function formatFixedPercent(value: number | null, decimals = 0): string {
    return formatRounded(value, decimals, (size) => getPercentFormat(decimals).format(size / 100));
  }

  return {
    formatNumber,
    formatSigned,
    formatFixedPercent,
    formatChange(value, decimals): string {
      const size = formatNumber(Math.abs(value), decimals);
      if (roundDecimal(value, decimals) === 0) return size;
      return `${value > 0 ? '↑' : '↓'} ${size}`;
    },
    formatQuantity: (value, unit, decimals) => appendUnit(formatNumber(value, decimals), unit),
    formatPercent(value, thresholds = []): string {
      if (value === null) return MISSING;
      const rounded = roundDecimal(value, 1);
      const roundsUpToThreshold = rounded > value && thresholds.includes(rounded);
      return formatFixedPercent(roundsUpToThreshold ? rounded - 0.1 : rounded, 1);
    },
    formatAmount: (value) => formatNumber(value, countAmountDecimals(value)),
    formatSignedAmount: (value) => formatSigned(value, countAmountDecimals(value)),
    formatTWh: (value) => formatNumber(value, countTWhDecimals(value)),
  };
}
