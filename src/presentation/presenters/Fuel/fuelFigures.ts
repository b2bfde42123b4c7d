import { t } from '@lingui/core/macro';
import {
  type FuelBulletin,
  type FuelId,
  type FuelQuote,
  type WeeklyPrice,
} from '../../../domain/fuel/fuel';
import { shiftDecimal } from '../../../domain/shared/decimal';
import type { Formatter } from '../../i18n/Formatter';
import { getAreaName } from '../../i18n/placeNames';
import type { Figure } from '../Common/Figure';
import { explainCalculation } from '../Common/calculation';
import { formatFuelPrice, formatWeek, getFuelName, listFuelQualifiers } from './fuelLabels';
import { listRateSteps } from '../Prices/rateSteps';
import { formatPumpChange, formatPumpPriceWithUnit, listPumpConversionSteps } from './pumpPrices';
import type { ExchangeRate } from '../../../domain/money/ExchangeRate';

/** The bulletin gives prices for this many litres, with `BULLETIN_DECIMALS` decimals. */
export const BULLETIN_LITRES = 1000;
export const BULLETIN_DECIMALS = 2;

/** "1,742.00 EUR ÷ 1,000 L = 1.742 EUR/L". */
export function explainFuelPrice(eurPerL: number, formatter: Formatter): string {
  return explainCalculation(
    {
      operands: [shiftDecimal(eurPerL, 3), BULLETIN_LITRES],
      countDecimals: () => BULLETIN_DECIMALS,
      formatExpression: (euros) => `${euros} EUR ÷ ${formatter.formatNumber(BULLETIN_LITRES)} L`,
      compute: (euros, litres) => euros / litres,
      result: eurPerL,
      formatResult: (price) => formatFuelPrice(price, formatter),
    },
    formatter,
  );
}

export function formatFuelStatement(
  fuelId: FuelId,
  { weekDate, eurPerL }: WeeklyPrice,
  areaCode: string,
  formatter: Formatter,
): string {
  const area = getAreaName(areaCode);
  const price = formatFuelPrice(eurPerL, formatter);
  const date = formatter.formatFullDate(weekDate);
  return fuelId === 'petrol'
    ? t`${area}: petrol cost ${price}, with taxes, in the week of ${date}`
    : t`${area}: diesel cost ${price}, with taxes, in the week of ${date}`;
}

type PricedQuote = FuelQuote & { eurPerL: number };

/** `quotes` holds one fuel, or petrol and then diesel. */
function formatBulletinStatement(
  quotes: readonly PricedQuote[],
  weekDate: string,
  areaCode: string,
  formatter: Formatter,
): string {
  if (quotes.length === 1) {
    const { fuel, eurPerL } = quotes[0]!;
    return formatFuelStatement(fuel.id, { weekDate, eurPerL }, areaCode, formatter);
  }
  const area = getAreaName(areaCode);
  const petrolPrice = formatPumpPriceWithUnit(quotes[0]!.eurPerL, formatter);
  const dieselPrice = formatPumpPriceWithUnit(quotes[1]!.eurPerL, formatter);
  const date = formatter.formatFullDate(weekDate);
  return t`${area}: petrol cost ${petrolPrice} and diesel cost ${dieselPrice}, with taxes, in the week of ${date}`;
}

export function describeFuelPrices(
  bulletin: FuelBulletin,
  area: string,
  formatter: Formatter,
  rates: readonly ExchangeRate[] = [],
): Figure {
  const { weekDate } = bulletin;
  const quotes = bulletin.quotes.filter((quote): quote is PricedQuote => quote.eurPerL !== null);
  return {
    title: t`Fuel prices`,
    areaName: getAreaName(area),
    headline: quotes
      .map(
        ({ fuel, eurPerL }) =>
          `${getFuelName(fuel.id)} ${formatPumpPriceWithUnit(eurPerL, formatter)}`,
      )
      .join('\n'),
    period: formatWeek(formatter.formatFullDate(weekDate)),
    meaning: t`Average pump prices of Euro-super 95 petrol and of diesel on the Monday of that week, with all duties and taxes.`,
    arithmetic: [
      ...quotes.map((quote) => {
        const steps = [
          explainFuelPrice(quote.eurPerL, formatter),
          ...listPumpConversionSteps(quote.eurPerL, formatter),
          formatPumpChange(quote, weekDate, rates, formatter, formatter.formatSigned),
        ];
        return `${getFuelName(quote.fuel.id)}: ${steps.filter(Boolean).join(', ')}`;
      }),
      ...listRateSteps(formatter),
    ],
    statement: formatBulletinStatement(quotes, weekDate, area, formatter),
    qualifiers: listFuelQualifiers(area),
  };
}
