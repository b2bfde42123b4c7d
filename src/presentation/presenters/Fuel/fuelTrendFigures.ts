import { formatNumber, formatQuantity, formatSigned } from '../../../domain/format/numbers';
import { shiftDecimal } from '../../../domain/shared/decimal';
import { formatDateRange } from '../../../domain/format/periods';
import { formatDate, formatFullDate } from '../../../domain/format/times';
import { EU_AREA, getAreaName, getAreaPhrase } from '../../../domain/places/areas';
import { FUEL_DECIMALS } from '../../../domain/fuel/fuel';
import type { FuelTrend, WeeklyPrice } from '../../../domain/fuel/fuelTrend';
import type { DataTable, Figure } from '../Common/Figure';
import { explainFuelPrice, getChangePeriod } from './fuelFigures';

/** "in a week", or "since 21 Dec" where the bulletin skipped a week. */
export function getTrendChangePeriod({ newest, previous }: FuelTrend): string {
  return getChangePeriod({
    weekDate: newest.weekDate,
    previousWeekDate: previous?.weekDate ?? null,
  });
}

/** The bulletin's own unit, in which each subtraction can be checked before rounding. */
function formatPerThousandLitres({ eurPerL }: WeeklyPrice): string {
  return formatNumber(shiftDecimal(eurPerL, 3), 2);
}

export function describeFuelTrend(trend: FuelTrend, area: string): Figure {
  const { fuel, newest } = trend;
  const headline = formatQuantity(newest.eurPerL, 'EUR/L', FUEL_DECIMALS);
  const week = formatFullDate(newest.weekDate);
  const comparisons = [
    { reference: trend.previous, phrase: getTrendChangePeriod(trend) },
    { reference: trend.yearAgo, phrase: 'in a year' },
    { reference: trend.euAverage, phrase: 'against the EU average' },
  ].flatMap(({ reference, phrase }) =>
    reference
      ? {
          reference,
          result: `${formatSigned(reference.differenceEurPerL, FUEL_DECIMALS)} EUR/L ${phrase}`,
        }
      : [],
  );

  return {
    title: `${fuel.name} price`,
    areaName: getAreaName(area),
    headline,
    period: `Week of ${week}`,
    meaning:
      'The average pump price on the Monday of that week, with all duties and taxes. Petrol is Euro-super 95. A week without a bulletin is a gap in the chart. Differences are worked out before rounding.',
    arithmetic: [
      explainFuelPrice(newest.eurPerL),
      ...comparisons.map(
        ({ reference, result }) =>
          `(${formatPerThousandLitres(newest)} − ${formatPerThousandLitres(reference)} on ${formatDate(reference.weekDate, 'D MMM YYYY')}) ÷ 1,000 L = ${result}`,
      ),
    ],
    statement: [
      `${fuel.name} in ${getAreaPhrase(area)} cost ${headline}, with taxes, in the week of ${week}`,
      ...comparisons.map(({ result }) => result),
    ].join(', '),
    qualifiers: [],
  };
}

export function tabulateFuelTrend({ fuel, newest, weeks }: FuelTrend, area: string): DataTable {
  return {
    title: `${fuel.name} price with taxes`,
    areaName: getAreaName(area),
    period: formatDateRange({ from: weeks[0]!.weekDate, to: newest.weekDate }),
    columns: ['country', 'weekDate', fuel.field, 'euAverageEurPerL'],
    rows: weeks.map(({ weekDate, eurPerL, euEurPerL }) => [
      area,
      weekDate,
      eurPerL,
      area === EU_AREA ? eurPerL : euEurPerL,
    ]),
    qualifiers: [],
  };
}
