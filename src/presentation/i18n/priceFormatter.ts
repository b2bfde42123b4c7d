import { convertPrice, PRICE_DECIMALS, type PriceUnit } from '../../domain/prices/priceUnit';
import {
  appendUnit,
  createNumberFormatCache,
  formatRounded,
  type NumberFormatter,
} from './numberFormatter';

const MONEY_DECIMALS = 2;

const PRICE_UNIT_SYMBOLS: Record<PriceUnit, { money: string; energy: string }> = {
  ct: { money: 'ct', energy: 'kWh' },
  eur_mwh: { money: 'EUR', energy: 'MWh' },
};

/** `unit` defaults to the user's price unit. */
export interface PriceFormatter {
  /** "8.54". */
  formatPrice(eurPerMWh: number | null, unit?: PriceUnit): string;
  /** "8.54 ct/kWh". */
  formatPriceWithUnit(eurPerMWh: number | null, unit?: PriceUnit): string;
  /** "ct/kWh". */
  getPriceUnitLabel(unit?: PriceUnit): string;
  /** "ct", for a difference beside a price that already carries the full unit. */
  getShortPriceUnitLabel(unit?: PriceUnit): string;
  /** "€5.67", for an amount in the formatter's currency. */
  formatMoney(amount: number | null): string;
}

export function createPriceFormatter(
  { locale, currency, priceUnit }: { locale: string; currency: string; priceUnit: PriceUnit },
  { formatNumber }: NumberFormatter,
): PriceFormatter {
  const getMoneyFormat = createNumberFormatCache(locale, { style: 'currency', currency });

  function formatPrice(eurPerMWh: number | null, unit = priceUnit): string {
    return formatNumber(convertPrice(eurPerMWh, unit), PRICE_DECIMALS);
  }

  function getPriceUnitLabel(unit = priceUnit): string {
    const { money, energy } = PRICE_UNIT_SYMBOLS[unit];
    return `${money}/${energy}`;
  }

  return {
    formatPrice,
    getPriceUnitLabel,
    formatPriceWithUnit: (eurPerMWh, unit) =>
      appendUnit(formatPrice(eurPerMWh, unit), getPriceUnitLabel(unit)),
    getShortPriceUnitLabel: (unit = priceUnit) => PRICE_UNIT_SYMBOLS[unit].money,
    formatMoney: (amount) =>
      formatRounded(amount, MONEY_DECIMALS, (size) => getMoneyFormat(MONEY_DECIMALS).format(size)),
  };
}
