import { roundDecimal } from '../format/numbers';
import { CSV_DECIMALS } from './Figure';

/** A computed value as a CSV cell. */
export function toCsvNumber(value: number | null | undefined): number | null {
  return value === null || value === undefined ? null : roundDecimal(value, CSV_DECIMALS);
}
