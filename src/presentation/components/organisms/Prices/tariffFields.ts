import { t } from '@lingui/core/macro';
import { TARIFF_DECIMALS } from '../../../../domain/planning/tariff';
import type { TariffField } from '../../../hooks/Planning/useTariffForm';
import { formatVat } from '../../../presenters/Prices/priceSteps';
import type { Formatter } from '../../../i18n/Formatter';

interface TariffFieldText {
  field: TariffField;
  label: string;
  unit: string;
  hint: string;
  formatValue(value: number): string;
}

export function listTariffFields(formatter: Formatter): TariffFieldText[] {
  const feesUnit = formatter.getPriceUnitLabel('ct');
  return [
    {
      field: 'feesCtPerKWh',
      label: t`Fees and levies`,
      unit: feesUnit,
      hint: t`Grid fees, levies and margin in euro cents, before VAT.`,
      formatValue: (value) => formatter.formatQuantity(value, feesUnit, TARIFF_DECIMALS),
    },
    {
      field: 'vatPct',
      label: t({ message: 'VAT', comment: 'Value added tax' }),
      unit: '%',
      hint: t`Enter 0 if you pay none.`,
      formatValue: (value) => formatVat(value, formatter),
    },
  ];
}
