import { t } from '@lingui/core/macro';
import type { MonthComparison } from '../../../domain/history/monthComparison';
import type { PriceMean } from '../../../domain/history/priceMeans';
import type { Formatter } from '../../i18n/Formatter';
import type { DataTable, Figure } from '../Common/Figure';
import { getPriceAreaName, getQuotedAreaName, type PriceContext } from '../Prices/priceFigures';
import { explainMeanPrice } from '../Prices/priceSteps';
import {
  formatMonthPeriod,
  formatMonthTitles,
  getMonthComparisonRule,
  getMonthComparisonTitle,
  listComparedPeriods,
  listMonthQualifiers,
} from './monthLabels';
import { formatNegativeHours, getNegativeHoursTitle } from './negativeHourFigures';
import { tabulatePricePeriods } from './pricePeriodTable';
import type { SideBySide } from './SideBySide';

type MonthPrices = MonthComparison<PriceMean>;

export function arrangeMonthPrices(comparison: MonthPrices, formatter: Formatter): SideBySide {
  const { current, yearAgo } = comparison;
  const unit = formatter.getPriceUnitLabel();
  return {
    ...formatMonthTitles(comparison, formatter),
    rows: [
      {
        id: 'price',
        label: t({ message: `Average, ${unit}`, comment: 'A mean price' }),
        reference: formatter.formatPrice(yearAgo?.mean.eurPerMWh ?? null),
        value: formatter.formatPrice(current.mean.eurPerMWh),
      },
      {
        id: 'negative-hours',
        label: getNegativeHoursTitle(),
        reference: formatNegativeHours(yearAgo, formatter),
        value: formatNegativeHours(current, formatter),
      },
    ],
  };
}

function formatPriceStatement({ current, yearAgo }: MonthPrices, context: PriceContext): string {
  const { formatter } = context;
  const area = getQuotedAreaName(context);
  const period = formatMonthPeriod(current, formatter);
  const mean = formatter.formatPriceWithUnit(current.mean.eurPerMWh);
  if (!yearAgo)
    return t`${area}: day-ahead electricity for ${period} averaged ${mean} wholesale, before taxes`;
  const yearAgoPeriod = formatMonthPeriod(yearAgo, formatter);
  const yearAgoMean = formatter.formatPriceWithUnit(yearAgo.mean.eurPerMWh);
  return t`${area}: day-ahead electricity for ${period} averaged ${mean} wholesale, before taxes, against ${yearAgoMean} for ${yearAgoPeriod}`;
}

export function describeMonthPrices(comparison: MonthPrices, context: PriceContext): Figure {
  const { formatter } = context;
  const periods = listComparedPeriods(comparison);
  return {
    title: getMonthComparisonTitle(),
    priceZones: [context.zone.code],
    areaName: getPriceAreaName(context),
    headline: formatter.formatPriceWithUnit(comparison.current.mean.eurPerMWh),
    period: formatMonthPeriod(comparison.current, formatter),
    meaning: `${t`The mean day-ahead price, with every hour weighing the same.`} ${getMonthComparisonRule()}`,
    arithmetic: periods.map(
      (period) =>
        `${formatMonthPeriod(period, formatter)}: ${explainMeanPrice({ ...period, ...period.mean }, formatter)}`,
    ),
    statement: formatPriceStatement(comparison, context),
    qualifiers: [...new Set(periods.flatMap((period) => listMonthQualifiers(comparison, period)))],
  };
}

export function tabulateMonthPrices(comparison: MonthPrices, context: PriceContext): DataTable {
  return {
    ...tabulatePricePeriods(listComparedPeriods(comparison), context, (period) =>
      listMonthQualifiers(comparison, period),
    ),
    title: t`Day-ahead price against a year before`,
    period: formatMonthPeriod(comparison.current, context.formatter),
  };
}
