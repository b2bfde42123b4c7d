import { plural, t } from '@lingui/core/macro';
import { roundEmergencyDays } from '../../../domain/reserves/oilStocks';
import type { MonthlyValue } from '../../../domain/reserves/Reserve';
import type { Formatter } from '../../i18n/Formatter';
import type { Figure } from '../Common/Figure';
import { describeStockMonth, formatDays, formatTonnage } from './stockFigures';

export function describeOilStock(
  country: string,
  stock: MonthlyValue,
  formatter: Formatter,
): Figure {
  const stockMonth = describeStockMonth(country, stock, formatter);
  const { areaName: area, period: month } = stockMonth;
  const amount = formatter.formatAmount(stock.value);
  return {
    ...stockMonth,
    title: t`National oil stock`,
    headline: formatTonnage(stock.value, formatter),
    meaning: t`The oil held anywhere in the country at the end of the month. No official source gives the stock of a single terminal, so the total is never split among them.`,
    arithmetic: [t`Closing stocks of crude oil + oil products = ${amount} thousand tonnes`],
    statement: t`${area}, ${month}: the country held ${amount} thousand tonnes of oil at the end of the month`,
  };
}

export function describeOilCover(
  country: string,
  cover: MonthlyValue,
  formatter: Formatter,
): Figure {
  const stockMonth = describeStockMonth(country, cover, formatter);
  const { areaName: area, period: month } = stockMonth;
  const dayCount = roundEmergencyDays(cover.value);
  const days = formatDays(dayCount);
  return {
    ...stockMonth,
    title: t`National emergency cover`,
    headline: days,
    meaning: t`How long the country’s emergency oil stocks would last. EU law asks for 90 days of net imports or 61 days of consumption, depending on the state, so a figure under 90 need not be a shortfall.`,
    arithmetic: [
      t`Emergency stocks ÷ daily net imports or consumption = ${days}, as published by Eurostat`,
    ],
    statement: t`${area}, ${month}: the country held emergency oil stocks for ${plural(dayCount, { one: '# day', other: '# days' })} at the end of the month`,
  };
}
