import { formatNumber, formatQuantity, formatSigned } from '../../../domain/format/numbers';
import { shiftDecimal } from '../../../domain/shared/decimal';
import { formatDate, formatFullDate } from '../../../domain/format/times';
import { getAreaName, getAreaPhrase } from '../../../domain/places/areas';
import { FUEL_DECIMALS, type FuelBulletin } from '../../../domain/fuel/fuel';
import { countDaysBetween } from '../../../domain/time/calendar';
import { explainCalculation } from '../Common/calculation';
import type { Figure } from '../Common/Figure';

/** "in a week", or "since 21 Dec" where the bulletin skipped a week. */
export function getChangePeriod({
  weekDate,
  previousWeekDate,
}: Omit<FuelBulletin, 'quotes'>): string {
  const hasSkippedWeek = previousWeekDate && countDaysBetween(previousWeekDate, weekDate) !== 7;
  return hasSkippedWeek ? `since ${formatDate(previousWeekDate)}` : 'in a week';
}

/** "1,742.00 EUR ÷ 1,000 L = 1.742 EUR/L". */
export function explainFuelPrice(eurPerL: number): string {
  return explainCalculation({
    operands: [shiftDecimal(eurPerL, 3), 1000],
    formatOperand: (euros) => formatNumber(euros, 2),
    formatExpression: (euros) => `${euros} EUR ÷ 1,000 L`,
    compute: (euros, litres) => euros / litres,
    result: eurPerL,
    formatResult: (price) => formatQuantity(price, 'EUR/L', FUEL_DECIMALS),
  });
}

export function describeFuelPrices(bulletin: FuelBulletin, area: string): Figure {
  const quotes = bulletin.quotes.filter((quote) => quote.eurPerL !== null);
  const week = formatFullDate(bulletin.weekDate);
  const costs = quotes.map(
    ({ fuel, eurPerL }) =>
      `${fuel.name.toLowerCase()} cost ${formatQuantity(eurPerL, 'EUR/L', FUEL_DECIMALS)}`,
  );
  return {
    title: 'Fuel prices',
    areaName: getAreaName(area),
    headline: quotes
      .map(({ fuel, eurPerL }) => `${fuel.name} ${formatQuantity(eurPerL, 'EUR/L', FUEL_DECIMALS)}`)
      .join('\n'),
    period: `Week of ${week}`,
    meaning:
      'Average pump prices of Euro-super 95 petrol and of diesel on the Monday of that week, with all duties and taxes.',
    arithmetic: quotes.map(({ fuel, eurPerL, changeEurPerL }) => {
      const conversion = `${fuel.name}: ${explainFuelPrice(eurPerL!)}`;
      if (changeEurPerL === null) return conversion;
      return `${conversion}, ${formatSigned(changeEurPerL, FUEL_DECIMALS)} ${getChangePeriod(bulletin)}`;
    }),
    statement: `In ${getAreaPhrase(area)}, ${costs.join(' and ')}, with taxes, in the week of ${week}`,
    qualifiers: [],
  };
}
