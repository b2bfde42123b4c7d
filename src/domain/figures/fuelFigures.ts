import { formatNumber, formatQuantity, formatSigned } from '../format/numbers';
import { formatDate, formatFullDate } from '../format/times';
import { getAreaName, getAreaPhrase } from '../places/areas';
import { FUEL_DECIMALS, type FuelBulletin } from '../rules/fuel';
import { countDaysBetween } from '../time/calendar';
import type { Figure } from './Figure';

/** "in a week", or "since 21 Dec" where the bulletin skipped a week. */
export function getChangePeriod({ weekDate, previousWeekDate }: FuelBulletin): string {
  const hasSkippedWeek = previousWeekDate && countDaysBetween(previousWeekDate, weekDate) !== 7;
  return hasSkippedWeek ? `since ${formatDate(previousWeekDate)}` : 'in a week';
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
      const perThousandLitres = formatNumber(eurPerL === null ? null : eurPerL * 1000, 2);
      const conversion = `${fuel.name}: ${perThousandLitres} EUR ÷ 1,000 L = ${formatQuantity(eurPerL, 'EUR/L', FUEL_DECIMALS)}`;
      if (changeEurPerL === null) return conversion;
      return `${conversion}, ${formatSigned(changeEurPerL, FUEL_DECIMALS)} ${getChangePeriod(bulletin)}`;
    }),
    statement: `In ${getAreaPhrase(area)}, ${costs.join(' and ')}, with taxes, in the week of ${week}`,
    qualifiers: [],
  };
}
