// What the figures of oil and coal stocks share.
import { plural, t } from '@lingui/core/macro';
import type { MonthlyValue } from '../../../domain/reserves/Reserve';
import { roundDecimal } from '../../../domain/shared/decimal';
import type { Formatter } from '../../i18n/Formatter';
import { getAreaName } from '../../i18n/placeNames';
import type { Figure } from '../Common/Figure';

export function formatTonnage(thousandTonnes: number | null, formatter: Formatter): string {
  const amount = formatter.formatAmount(thousandTonnes);
  return thousandTonnes === null ? amount : t`${amount} thousand tonnes`;
}

export function formatDays(days: number): string {
  const dayCount = roundDecimal(days, 0);
  return plural(dayCount, { one: '# day', other: '# days' });
}

export function describeStockMonth(
  country: string,
  { period, estimated }: Omit<MonthlyValue, 'value'>,
  formatter: Formatter,
): Pick<Figure, 'areaName' | 'period' | 'qualifiers'> {
  return {
    areaName: getAreaName(country),
    period: formatter.formatMonth(period),
    qualifiers: estimated ? ['estimate'] : [],
  };
}
