import { convertEuros, convertToBillPrice, type Conversion } from '../../domain/money/conversion';
import { BILL_UNITS, CURRENCY_SYMBOLS } from '../../domain/money/currencies';
import { convertPrice, PRICE_DECIMALS, type PriceUnit } from '../../domain/prices/priceUnit';
import { roundDecimal } from '../../domain/shared/decimal';
import {
  appendUnit,
  createNumberFormatCache,
  formatRounded,
  type NumberFormatter,
} from './numberFormatter';

/** How a price in EUR/MWh is displayed. */
export interface PriceScale {
  moneySymbol: string;
  energySymbol: string;
  decimals: number;
  convert(eurPerMWh: number): number;
}

/** `unit` asks for euros. Without it, a price is on `priceScale`. */
export interface PriceFormatter {
  conversion: Conversion;
  /** The bill unit of a currency other than the euro, or else the user's price unit. */
  priceScale: PriceScale;
  /** "8.54". */
  formatPrice(eurPerMWh: number | null, unit?: PriceUnit): string;
  /** "8.54 ct/kWh". */
  formatPriceWithUnit(eurPerMWh: number | null, unit?: PriceUnit): string;
  /** "ct/kWh". */
  getPriceUnitLabel(unit?: PriceUnit): string;
  /** "ct", for a difference beside a price that already carries the full unit. */
  getShortPriceUnitLabel(unit?: PriceUnit): string;
  /** Euros as an amount in the formatter's currency, rounded as it is shown. */
  toShownAmount(euros: number): number;
  /** "€5.67" or "42.30 kr", for an amount in the formatter's currency. */
  formatMoney(amount: number | null): string;
}

const PRICE_UNIT_SYMBOLS = {
  ct: { moneySymbol: 'ct', energySymbol: 'kWh' },
  eur_mwh: { moneySymbol: 'EUR', energySymbol: 'MWh' },
} as const;

function createEuroScale(unit: PriceUnit): PriceScale {
  return {
    ...PRICE_UNIT_SYMBOLS[unit],
    decimals: PRICE_DECIMALS,
    convert: (eurPerMWh) => convertPrice(eurPerMWh, unit)!,
  };
}

export function createBillScale(conversion: Conversion): PriceScale {
  const { symbol, decimals } = BILL_UNITS[conversion.currency];
  return {
    ...PRICE_UNIT_SYMBOLS.ct,
    moneySymbol: symbol,
    decimals,
    convert: (eurPerMWh) => convertToBillPrice(eurPerMWh, conversion),
  };
}

export function getScaleLabel({ moneySymbol, energySymbol }: PriceScale): string {
  return `${moneySymbol}/${energySymbol}`;
}

export function createPriceFormatter(
  { locale, priceUnit }: { locale: string; priceUnit: PriceUnit },
  conversion: Conversion,
  { formatNumber, formatQuantity }: NumberFormatter,
): PriceFormatter {
  const { currency } = conversion;
  const isEuro = currency === 'EUR';
  const moneyDecimals = currency === 'HUF' ? 0 : 2;
  const getMoneyFormat = createNumberFormatCache(locale, { style: 'currency', currency });
  const priceScale = isEuro ? createEuroScale(priceUnit) : createBillScale(conversion);
  const getScale = (unit?: PriceUnit): PriceScale => (unit ? createEuroScale(unit) : priceScale);

  function formatPrice(eurPerMWh: number | null, unit?: PriceUnit): string {
    const { convert, decimals } = getScale(unit);
    return formatNumber(eurPerMWh === null ? null : convert(eurPerMWh), decimals);
  }

  return {
    conversion,
    priceScale,
    formatPrice,
    getPriceUnitLabel: (unit) => getScaleLabel(getScale(unit)),
    formatPriceWithUnit: (eurPerMWh, unit) =>
      appendUnit(formatPrice(eurPerMWh, unit), getScaleLabel(getScale(unit))),
    getShortPriceUnitLabel: (unit) => getScale(unit).moneySymbol,
    toShownAmount: (euros) => roundDecimal(convertEuros(euros, conversion), moneyDecimals),
    // Outside a currency's own language, `Intl` would give its code in place of its symbol.
    formatMoney: (amount) =>
      isEuro
        ? formatRounded(amount, moneyDecimals, (size) => getMoneyFormat(moneyDecimals).format(size))
        : formatQuantity(amount, CURRENCY_SYMBOLS[currency], moneyDecimals),
  };
}
