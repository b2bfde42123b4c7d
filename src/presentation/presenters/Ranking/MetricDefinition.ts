import type { MessageDescriptor } from '@lingui/core';
import type { PriceUnit } from '../../../domain/prices/priceUnit';
import type { RankingEntry } from '../../../domain/ranking/ranking';
import type { ProviderId } from '../../../domain/sources/Provider';
import type { Formatter } from '../../i18n/Formatter';
import type { PeriodKind } from './rankingPeriods';

export type ValuedEntry = RankingEntry & { value: number; period: string };

/** How one overview figure is named, formatted, credited and quoted. */
export interface MetricDefinition {
  getTitle(): string;
  /** What the number includes or leaves out, in a few words. */
  basis?: MessageDescriptor;
  /** Set where `basis` calls every value an estimate, so that no entry repeats it. */
  isEstimateByBasis?: boolean;
  getMeaning(): string;
  periodKind: PeriodKind;
  sourceIds: readonly ProviderId[];
  /** The measure's name in a CSV file, with its unit. */
  getCsvName(priceUnit: PriceUnit): string;
  toCsvValue(value: number | null, priceUnit: PriceUnit): number | null;
  formatValue(value: number | null, formatter: Formatter): string;
  /** The unit, where `formatValue` leaves it out. */
  getUnit?(formatter: Formatter): string;
  /** The value of a full bar. Defaults to the largest value. */
  getBarMaximum?(largestValue: number): number;
  formatStatement(entry: ValuedEntry, formatter: Formatter): string;
  /** The arithmetic that gives the value, as far as `entry` holds its inputs. */
  listSteps(entry: ValuedEntry, formatter: Formatter): string[];
}
