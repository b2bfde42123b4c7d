import { roundDecimal } from '../../../domain/shared/decimal';

const CSV_DECIMALS = 4;

/** A computed value as a CSV cell. */
export function toCsvNumber(value: number | null | undefined): number | null {
  return value === null || value === undefined ? null : roundDecimal(value, CSV_DECIMALS);
}
