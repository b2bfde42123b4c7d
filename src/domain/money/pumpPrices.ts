import type { FuelQuote } from '../fuel/fuel';
import { subtractDecimal } from '../shared/decimal';
import { convertEuros, findConversion, type Conversion } from './conversion';
import type { ExchangeRate } from './ExchangeRate';

/**
 * The change at the pump, or null without the earlier week's rate. Each week is converted at its own
 * rate, so that a move of the currency does not read as a change in price.
 */
export function getPumpPriceChange(
  { eurPerL, previous }: FuelQuote,
  conversion: Conversion,
  rates: readonly ExchangeRate[],
): number | null {
  if (eurPerL === null || !previous) return null;
  const previousConversion = findConversion(rates, conversion.currency, previous.weekDate);
  return subtractDecimal(
    convertEuros(eurPerL, conversion),
    previousConversion && convertEuros(previous.eurPerL, previousConversion),
  );
}
