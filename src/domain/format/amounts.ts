import { formatNumber, formatQuantity, formatSigned, formatTWh, MISSING } from './numbers';

/** Whole numbers, with one decimal below 10 so that a small amount does not read as none. */
function countDecimals(value: number | null): number {
  return value !== null && value !== 0 && Math.abs(value) < 10 ? 1 : 0;
}

/** "2,736", "0.4" or "–", for flows and stocks. */
export function formatAmount(value: number | null): string {
  return formatNumber(value, countDecimals(value));
}

export function formatSignedAmount(value: number | null): string {
  return formatSigned(value, countDecimals(value));
}

/** Appends `unit` to a formatted number, unless it is missing. */
export function appendUnit(formattedNumber: string, unit: string): string {
  return formattedNumber === MISSING ? MISSING : `${formattedNumber} ${unit}`;
}

export function formatTonnage(thousandTonnes: number | null): string {
  return appendUnit(formatAmount(thousandTonnes), 'thousand tonnes');
}

/** A facility's capacity or level. */
export function formatVolume(value: number | null, unit: string): string {
  return appendUnit(formatTWh(value), unit);
}

export function formatDays(days: number | null): string {
  return formatQuantity(days, formatNumber(days) === '1' ? 'day' : 'days');
}
