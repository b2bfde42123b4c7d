import { formatQuantity } from '../../../../domain/format/numbers';
import { PRICE_UNIT_LABELS } from '../../../../domain/format/prices';
import { TARIFF_DECIMALS } from '../../../../domain/planning/tariff';
import type { TariffField } from '../../../hooks/Planning/useTariffForm';

interface TariffFieldText {
  field: TariffField;
  label: string;
  unit: string;
  hint: string;
  formatValue(value: number): string;
}

export const TARIFF_FIELDS: readonly TariffFieldText[] = [
  {
    field: 'feesCtPerKWh',
    label: 'Fees and levies',
    unit: PRICE_UNIT_LABELS.ct,
    hint: 'Grid fees, levies and margin in euro cents, before VAT.',
    formatValue: (value) => formatQuantity(value, PRICE_UNIT_LABELS.ct, TARIFF_DECIMALS),
  },
  {
    field: 'vatPct',
    label: 'VAT',
    unit: '%',
    hint: 'Enter 0 if you pay none.',
    formatValue: (value) => `${value}%`,
  },
];
