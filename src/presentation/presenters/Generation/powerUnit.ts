import { shiftDecimal } from '../../../domain/shared/decimal';
import type { NumberFormatter } from '../../i18n/numberFormatter';

export type PowerUnit = 'MW' | 'GW';

const GIGAWATT_FROM_MW = 2000;

/** The unit for a country whose output or demand is about `typicalMw`. */
export function choosePowerUnit(typicalMw: number | null): PowerUnit {
  return (typicalMw ?? 0) >= GIGAWATT_FROM_MW ? 'GW' : 'MW';
}

export function convertPower(mw: number, unit: PowerUnit): number {
  return shiftDecimal(mw, unit === 'GW' ? -3 : 0);
}

/** "58.2" in GW or "640" in MW, without the unit. */
export function formatPower(
  mw: number | null,
  unit: PowerUnit,
  { formatNumber }: NumberFormatter,
): string {
  return formatNumber(mw === null ? null : convertPower(mw, unit), unit === 'GW' ? 1 : 0);
}
