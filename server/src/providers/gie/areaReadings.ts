import { EU_AREA } from '../../../../src/domain/places/areas';
import { shiftDecimal } from '../../../../src/domain/shared/decimal';
import { createWrongAreaError } from '../shared/areas';
import { quoteText } from '../shared/text';
import { findCountryCode } from './readReport';

export function findAreaCode(gieCode: string): string | undefined {
  return gieCode.toUpperCase() === EU_AREA ? EU_AREA : findCountryCode(gieCode);
}

export function convertGWhToTWh(gigawattHours: number | null): number | null {
  return gigawattHours === null ? null : shiftDecimal(gigawattHours, -3);
}

/** Throws if none of `readings` is of the area `target`. */
export function selectTarget<Reading extends { area: string }>(
  readings: Reading[],
  target: string,
): Reading[] {
  const targetArea = findAreaCode(target);
  const selected = readings.filter(({ area }) => area === targetArea);
  if (selected.length > 0) return selected;
  const statedAreas = new Set(readings.map(({ area }) => area));
  throw createWrongAreaError([...statedAreas].join(', '), targetArea ?? quoteText(target));
}
