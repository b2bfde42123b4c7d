import { shiftDecimal } from '../shared/decimal';

export const PRICE_UNITS = ['ct', 'eur_mwh'] as const;

export type PriceUnit = (typeof PRICE_UNITS)[number];

export const PRICE_DECIMALS = 2;

export function getOtherPriceUnit(unit: PriceUnit): PriceUnit {
  return unit === 'ct' ? 'eur_mwh' : 'ct';
}

export function convertPrice(eurPerMWh: number | null, unit: PriceUnit): number | null {
  return eurPerMWh !== null && unit === 'ct' ? shiftDecimal(eurPerMWh, -1) : eurPerMWh;
}
