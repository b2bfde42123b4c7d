import { formatNumber, formatQuantity } from './numbers';
import { convertPrice, PRICE_DECIMALS, type PriceUnit } from '../prices/priceUnit';

export const PRICE_UNIT_LABELS: Record<PriceUnit, string> = { ct: 'ct/kWh', eur_mwh: 'EUR/MWh' };

/** For differences, beside a price that already carries the full unit. */
export const PRICE_UNIT_SHORT_LABELS: Record<PriceUnit, string> = { ct: 'ct', eur_mwh: 'EUR' };

/** "8.54". */
export function formatPrice(eurPerMWh: number | null, unit: PriceUnit): string {
  return formatNumber(convertPrice(eurPerMWh, unit), PRICE_DECIMALS);
}

/** "8.54 ct/kWh". */
export function formatPriceWithUnit(eurPerMWh: number | null, unit: PriceUnit): string {
  return formatQuantity(convertPrice(eurPerMWh, unit), PRICE_UNIT_LABELS[unit], PRICE_DECIMALS);
}
