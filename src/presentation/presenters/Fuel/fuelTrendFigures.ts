import { t } from '@lingui/core/macro';
import { FUEL_DECIMALS, type FuelReference, type WeeklyPrice } from '../../../domain/fuel/fuel';
import type { FuelTrend } from '../../../domain/fuel/fuelTrend';
import { EU_AREA } from '../../../domain/places/areas';
import { shiftDecimal } from '../../../domain/shared/decimal';
import type { Formatter } from '../../i18n/Formatter';
import { appendUnit } from '../../i18n/numberFormatter';
import { getAreaName } from '../../i18n/placeNames';
import { translate } from '../../i18n/translate';
import type { DataTable, Figure } from '../Common/Figure';
import {
  BULLETIN_DECIMALS,
  BULLETIN_LITRES,
  explainFuelPrice,
  formatFuelStatement,
} from './fuelFigures';
import {
  formatWeek,
  formatWeeklyChange,
  FUEL_MESSAGES,
  FUEL_UNIT,
  listFuelQualifiers,
} from './fuelLabels';
import { listRateSteps } from '../Prices/rateSteps';
import { formatPumpPriceWithUnit, listPumpConversionSteps } from './pumpPrices';

const CSV_EU_AVERAGE_NOTE = 'EU average preliminary';

interface PriceDifference {
  reference: FuelReference;
  /** Stands on its own: "−0.058 EUR/L in a year". */
  label: string;
}

function listDifferences(
  { newest, previous, yearAgo, euAverage }: FuelTrend,
  formatter: Formatter,
): PriceDifference[] {
  function toDifference(
    reference: FuelReference,
    formatLabel: (change: string) => string,
  ): PriceDifference {
    const change = formatter.formatSigned(reference.differenceEurPerL, FUEL_DECIMALS);
    return { reference, label: formatLabel(appendUnit(change, FUEL_UNIT)) };
  }
  return [
    previous &&
      toDifference(previous, (change) =>
        formatWeeklyChange(change, previous, newest.weekDate, formatter),
      ),
    yearAgo &&
      toDifference(yearAgo, (change) =>
        t({ message: `${change} in a year`, comment: 'A price change over the past year' }),
      ),
    euAverage &&
      toDifference(euAverage, (change) => t`${change} against the preliminary EU average`),
  ].filter((difference) => difference !== null);
}

/** In the bulletin's own unit, in which the subtraction can be checked before rounding. */
function explainDifference(
  newest: WeeklyPrice,
  { reference, label }: PriceDifference,
  formatter: Formatter,
): string {
  const [price, referencePrice] = [newest, reference].map(({ eurPerL }) =>
    formatter.formatNumber(shiftDecimal(eurPerL, 3), BULLETIN_DECIMALS),
  );
  const date = formatter.formatDate(reference.weekDate, 'shortDate');
  const subtraction = t({
    message: `${price} − ${referencePrice} on ${date}`,
    comment: 'A subtraction. The date is that of the second price',
  });
  return `(${subtraction}) ÷ ${formatter.formatNumber(BULLETIN_LITRES)} L = ${label}`;
}

export function describeFuelTrend(trend: FuelTrend, area: string, formatter: Formatter): Figure {
  const { fuel, newest } = trend;
  const differences = listDifferences(trend, formatter);
  return {
    title: translate(FUEL_MESSAGES[fuel.id].title),
    areaName: getAreaName(area),
    headline: formatPumpPriceWithUnit(newest.eurPerL, formatter),
    period: formatWeek(formatter.formatFullDate(newest.weekDate)),
    get meaning() {
      return t`The average pump price on the Monday of that week, with all duties and taxes. Petrol is Euro-super 95. A week without a bulletin is a gap in the chart. Differences are worked out before rounding.`;
    },
    get arithmetic() {
      return [
        explainFuelPrice(newest.eurPerL, formatter),
        ...listPumpConversionSteps(newest.eurPerL, formatter),
        ...listRateSteps(formatter),
        ...differences.map((difference) => explainDifference(newest, difference, formatter)),
      ];
    },
    statement: [
      formatFuelStatement(fuel.id, newest, area, formatter),
      ...differences.map(({ label }) => label),
    ].join(', '),
    qualifiers: listFuelQualifiers(area),
  };
}

export function tabulateFuelTrend(
  { fuel, newest, weeks }: FuelTrend,
  area: string,
  formatter: Formatter,
): DataTable {
  return {
    title: translate(FUEL_MESSAGES[fuel.id].tableTitle),
    areaName: getAreaName(area),
    period: formatter.formatDateRange({ from: weeks[0]!.weekDate, to: newest.weekDate }),
    columns: ['country', 'weekDate', fuel.field, 'euAverageEurPerL', 'qualifier'],
    rows: weeks.map(({ weekDate, eurPerL, euEurPerL }) => {
      const euAverage = area === EU_AREA ? eurPerL : euEurPerL;
      return [area, weekDate, eurPerL, euAverage, euAverage === null ? null : CSV_EU_AVERAGE_NOTE];
    }),
    qualifiers: listFuelQualifiers(area),
  };
}
