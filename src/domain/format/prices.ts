import { formatNumber, formatQuantity } from './numbers';
import { shiftDecimal } from '../shared/decimal';

export const PRICE_UNITS = ['ct', 'eur_mwh'] as const;

export type PriceUnit = (typeof PRICE_UNITS)[number];

export const PRICE_UNIT_LABELS: Record<PriceUnit, string> = { ct: 'ct/kWh', eur_mwh: 'EUR/MWh' };

/** For differences, beside a price that already carries the full unit. */
export const PRICE_UNIT_SHORT_LABELS: Record<PriceUnit, string> = { ct: 'ct', eur_mwh: 'EUR' };

export const PRICE_DECIMALS = 2;

export function getOtherPriceUnit(unit: PriceUnit): PriceUnit {
  return unit === 'ct' ? 'eur_mwh' : 'ct';
}

export function convertPrice(eurPerMWh: number | null, unit: PriceUnit): number | null {
  return eurPerMWh !== null && unit === 'ct' ? shiftDecimal(eurPerMWh, -1) : eurPerMWh;
}

/** "8.54". */
export function formatPrice(eurPerMWh: number | null, unit: PriceUnit): string {
  return formatNumber(convertPrice(eurPerMWh, unit), PRICE_DECIMALS);
}

/** "8.54 ct/kWh". */
export function formatPriceWithUnit(eurPerMWh: number | null, unit: PriceUnit): string {
  return formatQuantity(convertPrice(eurPerMWh, unit), PRICE_UNIT_LABELS[unit], PRICE_DECIMALS);
}
