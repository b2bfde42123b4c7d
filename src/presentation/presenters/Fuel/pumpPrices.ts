// Current pump prices in the formatter's currency.
import { convertEuros } from '../../../domain/money/conversion';
import { CURRENCY_SYMBOLS } from '../../../domain/money/currencies';
import { FUEL_DECIMALS, type FuelQuote } from '../../../domain/fuel/fuel';
import type { Formatter } from '../../i18n/Formatter';
import { explainCalculation } from '../Common/calculation';
import { formatRate } from '../Prices/rateSteps';
import { formatWeeklyChange, FUEL_UNIT } from './fuelLabels';
import type { ExchangeRate } from '../../../domain/money/ExchangeRate';
import { getPumpPriceChange } from '../../../domain/money/pumpPrices';

export function getPumpUnit({ conversion: { currency } }: Formatter): {
  label: string;
  decimals: number;
} {
  if (currency === 'EUR') return { label: FUEL_UNIT, decimals: FUEL_DECIMALS };
  return { label: `${CURRENCY_SYMBOLS[currency]}/L`, decimals: currency === 'HUF' ? 1 : 2 };
}

/** "13.02", without its unit. */
export function formatPumpPrice(eurPerL: number | null, formatter: Formatter): string {
  const price = eurPerL === null ? null : convertEuros(eurPerL, formatter.conversion);
  return formatter.formatNumber(price, getPumpUnit(formatter).decimals);
}

/** "13.02 kr/L". */
export function formatPumpPriceWithUnit(eurPerL: number, formatter: Formatter): string {
  return `${formatPumpPrice(eurPerL, formatter)} ${getPumpUnit(formatter).label}`;
}

/** "1.742 EUR/L × 7.4741 = 13.02 kr/L", or no step for euros. */
export function listPumpConversionSteps(eurPerL: number, formatter: Formatter): string[] {
  const { conversion } = formatter;
  if (conversion.currency === 'EUR') return [];
  const { label, decimals } = getPumpUnit(formatter);
  const step = explainCalculation(
    {
      operands: [eurPerL, conversion.perEuro],
      countDecimals: () => FUEL_DECIMALS,
      formatExpression: (euros) => `${euros} ${FUEL_UNIT} × ${formatRate(conversion, formatter)}`,
      compute: (euros) => convertEuros(euros, conversion),
      result: convertEuros(eurPerL, conversion),
      formatResult: (price) => formatter.formatQuantity(price, label, decimals),
    },
    formatter,
  );
  return [step];
}

/** "↑ 0.09 in a week", or null where the earlier week has no price or no rate. */
export function formatPumpChange(
  quote: FuelQuote,
  weekDate: string,
  rates: readonly ExchangeRate[],
  formatter: Formatter,
  formatDifference = formatter.formatChange,
): string | null {
  const change = getPumpPriceChange(quote, formatter.conversion, rates);
  if (change === null || !quote.previous) return null;
  const difference = formatDifference(change, getPumpUnit(formatter).decimals);
  return formatWeeklyChange(difference, quote.previous, weekDate, formatter);
}
