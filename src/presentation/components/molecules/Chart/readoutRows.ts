import { MISSING } from '../../../i18n/numberFormatter';
import type { ChartSeries, ReadoutRow } from './chartTypes';

export type ValueFormatter = (value: number) => string;

export function toReadoutRow(
  { values, ...item }: ChartSeries,
  formatValue: ValueFormatter,
): ReadoutRow {
  return {
    ...item,
    getText(index): string {
      const value = values[index] ?? null;
      return value === null ? MISSING : formatValue(value);
    },
  };
}
