// Current pump prices in the formatter's currency.
import { convertEuros } from '../../../domain/money/conversion';
import { CURRENCY_SYMBOLS } from '../../../domain/money/currencies';
import { FUEL_DECIMALS } from '../../../domain/fuel/fuel';
import type { Formatter } from '../../i18n/Formatter';
import { explainCalculation } from '../Common/calculation';
import { formatRate } from '../Prices/rateSteps';
import { FUEL_UNIT } from './fuelLabels';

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
