import { t } from '@lingui/core/macro';
import { BILL_UNITS, type Currency } from '../../../domain/money/currencies';
import { isTariffComplete, type Tariff, type TariffPeriod } from '../../../domain/planning/tariff';
import { countDecimals } from '../../../domain/shared/decimal';
import type { Formatter } from '../../i18n/Formatter';
import { joinParts } from '../../i18n/joinParts';
import { formatVat } from '../Prices/priceSteps';

export function getFeeUnit(currency: Currency): string {
  return `${BILL_UNITS[currency].symbol}/kWh`;
}

function formatFee(fee: number, currency: Currency, formatter: Formatter): string {
  const { symbol, decimals } = BILL_UNITS[currency];
  return formatter.formatQuantity(fee, symbol, Math.max(decimals, countDecimals(fee)));
}

function formatPeriodFee(period: TariffPeriod, currency: Currency, formatter: Formatter): string {
  const fee = formatFee(period.fee, currency, formatter);
  const start = formatter.formatTimeOfDay(period.startMinute);
  const end = formatter.formatTimeOfDay(period.endMinute);
  if (period.days === 'all') return t`${fee} from ${start} to ${end}`;
  return period.days === 'weekdays'
    ? t`${fee} from ${start} to ${end} on weekdays`
    : t`${fee} from ${start} to ${end} at weekends`;
}

/** "18.50 ct, 11.80 ct from 00:00 to 06:00 · 19% VAT". */
export function formatTariffSummary(tariff: Tariff | undefined, formatter: Formatter): string {
  if (!tariff) return t`Add your fees and VAT to see what you really pay.`;
  if (!isTariffComplete(tariff)) return t`Enter both your fees and your VAT.`;

  const { currency, baseFee, periods, vatPct } = tariff;
  const fees = [
    formatFee(baseFee, currency, formatter),
    ...periods.map((period) => formatPeriodFee(period, currency, formatter)),
  ];
  const vat = formatVat(vatPct, formatter);
  return joinParts(fees.join(', '), t({ message: `${vat} VAT`, comment: '{vat} is like "19%"' }));
}
