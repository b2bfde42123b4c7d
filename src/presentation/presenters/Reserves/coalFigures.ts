import { plural, t } from '@lingui/core/macro';
import type { CoalStock } from '../../../domain/reserves/CoalStock';
import { findSoleCoalFuel } from '../../../domain/reserves/coalStocks';
import { roundDecimal } from '../../../domain/shared/decimal';
import type { Formatter } from '../../i18n/Formatter';
import { countAmountDecimals } from '../../i18n/numberFormatter';
import { explainCalculation } from '../Common/calculation';
import type { Figure } from '../Common/Figure';
import { describeStockMonth, formatDays, formatTonnage } from './stockFigures';

/** Whole tonnes, for an amount under one thousand tonnes. */
const SMALL_TONNAGE_DECIMALS = 3;

export function findSoleFuelNote(coal: CoalStock): string | null {
  const soleFuel = findSoleCoalFuel(coal);
  if (soleFuel === null) return null;
  return soleFuel === 'hard' ? t`Only hard coal is reported.` : t`Only brown coal is reported.`;
}

export function describeCoalStock(coal: CoalStock, formatter: Formatter): Figure | null {
  const { country, period, thousandTonnes, stockEstimated: estimated } = coal;
  if (thousandTonnes === null) return null;
  const stockMonth = describeStockMonth(country, { period, estimated }, formatter);
  const { areaName: area, period: month } = stockMonth;
  const amount = formatter.formatAmount(thousandTonnes);
  const fuel = findSoleCoalFuel(coal) ?? 'both';
  const sums = {
    hard: t`Closing stocks of hard coal = ${amount} thousand tonnes`,
    brown: t`Closing stocks of brown coal = ${amount} thousand tonnes`,
    both: t`Closing stocks of hard coal + brown coal = ${amount} thousand tonnes`,
  };
  const statements = {
    hard: t`${area}, ${month}: the country held ${amount} thousand tonnes of hard coal at the end of the month`,
    brown: t`${area}, ${month}: the country held ${amount} thousand tonnes of brown coal at the end of the month`,
    both: t`${area}, ${month}: the country held ${amount} thousand tonnes of coal at the end of the month`,
  };
  const meaning = t`The coal held anywhere in the country at the end of the month.`;
  return {
    ...stockMonth,
    title: t`Coal stock`,
    headline: formatTonnage(thousandTonnes, formatter),
    meaning: [meaning, findSoleFuelNote(coal)].filter(Boolean).join(' '),
    arithmetic: [sums[fuel]],
    statement: statements[fuel],
  };
}

function explainCover(coal: CoalStock, daysCover: number, formatter: Formatter): string {
  const { coverThousandTonnes = null, deliveriesThousandTonnesPerDay = null } = coal;
  if (coverThousandTonnes === null || deliveriesThousandTonnesPerDay === null) {
    const days = formatDays(daysCover);
    return t`Counted stock ÷ mean daily deliveries over 12 months = ${days}`;
  }
  return explainCalculation(
    {
      operands: [coverThousandTonnes, deliveriesThousandTonnesPerDay],
      countDecimals: (value) => (value < 1 ? SMALL_TONNAGE_DECIMALS : countAmountDecimals(value)),
      formatExpression: (stock, deliveries) =>
        t`${stock} kt of counted stock ÷ ${deliveries} kt of mean daily deliveries over 12 months`,
      compute: (stock, deliveries) => stock / deliveries,
      result: daysCover,
      formatResult: formatDays,
    },
    formatter,
  );
}

export function describeCoalCover(coal: CoalStock, formatter: Formatter): Figure | null {
  const { country, period, daysCover, coverEstimated: estimated } = coal;
  if (daysCover === null) return null;
  const stockMonth = describeStockMonth(country, { period, estimated }, formatter);
  const { areaName: area, period: month } = stockMonth;
  const dayCount = roundDecimal(daysCover, 0);
  const tonnage = formatTonnage(coal.thousandTonnes, formatter);
  const statements = {
    hard: t`${area}, ${month}: the country held hard coal for ${plural(dayCount, { one: '# day', other: '# days' })} of average use at the end of the month`,
    brown: t`${area}, ${month}: the country held brown coal for ${plural(dayCount, { one: '# day', other: '# days' })} of average use at the end of the month`,
    both: t`${area}, ${month}: the country held coal for ${plural(dayCount, { one: '# day', other: '# days' })} of average use at the end of the month`,
  };
  return {
    ...stockMonth,
    title: t`Days of cover`,
    headline: formatDays(daysCover),
    meaning: t`How long the coal in stock would last at its average use, with no mining or imports. A kind of coal counts only if both its stock and its deliveries are reported.`,
    arithmetic: [t`In stock: ${tonnage}`, explainCover(coal, daysCover, formatter)],
    statement: statements[findSoleCoalFuel(coal) ?? 'both'],
  };
}
