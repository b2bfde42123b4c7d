import { t } from '@lingui/core/macro';
import type { Conversion } from '../../../domain/money/conversion';
import { countDecimals } from '../../../domain/shared/decimal';
import type { Formatter } from '../../i18n/Formatter';

export function formatRate({ perEuro }: Conversion, formatter: Formatter): string {
  return formatter.formatNumber(perEuro, countDecimals(perEuro));
}

/** The rate that the formatter or a tariff has used, with the credit that the ECB asks for. */
export function listRateSteps(formatter: Formatter, tariffConversion?: Conversion): string[] {
  const conversion = tariffConversion?.rateDate ? tariffConversion : formatter.conversion;
  const { currency, rateDate } = conversion;
  if (rateDate === null) return [];
  const rate = formatRate(conversion, formatter);
  const date = formatter.formatFullDate(rateDate);
  return [
    t`1 EUR = ${rate} ${currency}. Exchange rates: European Central Bank, ${date}. Converted by this app.`,
  ];
}
