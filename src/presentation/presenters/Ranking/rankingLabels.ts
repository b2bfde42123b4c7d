import moment from 'moment';
import type { UnrankedReason } from '../../../domain/ranking/OverviewRow';
import type { PriceUnit } from '../../../domain/prices/priceUnit';
import { capitalize } from '../../../domain/format/text';
import { joinParts } from '../../i18n/joinParts';
import type { DeviceTime } from '../../../domain/time/DeviceTime';
import { groupBy } from '../../../domain/shared/groupBy';
import { isPartialDay } from '../../../domain/time/dayCoverage';
import {
  isRankedCheapestFirst,
  type Ranking,
  type RankingEntry,
  type RankingMetric,
} from '../../../domain/ranking/ranking';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import { METRIC_DEFINITIONS } from './rankingMetrics';

/** How the user reads prices and times. */
export interface DisplayContext {
  priceUnit: PriceUnit;
  time: DeviceTime;
}

/** `short` fits a table cell. */
export const REASON_LABELS: Record<UnrankedReason, { short: string; long: string }> = {
  'no-data': { short: 'No data', long: 'No data reported' },
  'no-storage': { short: 'No storage', long: 'No storage' },
  'no-market': { short: 'No market', long: 'No day-ahead market' },
  'no-consumption': { short: 'No use reported', long: 'No gas use reported' },
  withheld: { short: 'Not licensed', long: 'Not licensed for publication' },
  incomplete: { short: 'Incomplete', long: 'Incomplete, of reported generation' },
  partial: { short: 'Partial day', long: 'Partial day' },
  'other-period': { short: 'Other period', long: 'Other period' },
};

/** "9th". */
export function formatOrdinal(rank: number): string {
  return moment.localeData('en').ordinal(rank);
}

/** "9th highest", or "highest" for the first. */
export function formatRank(rank: number, metric: RankingMetric): string {
  const superlative = isRankedCheapestFirst(metric) ? 'cheapest' : 'highest';
  return rank === 1 ? superlative : `${formatOrdinal(rank)} ${superlative}`;
}

/** The value with its unit: "61.8%", "8.54 ct/kWh" or "–". */
export function formatAmount(
  value: number | null,
  metric: RankingMetric,
  priceUnit: PriceUnit,
): string {
  const { formatValue, getUnit } = METRIC_DEFINITIONS[metric];
  const text = formatValue(value, priceUnit);
  return value !== null && getUnit ? `${text} ${getUnit(priceUnit)}` : text;
}

/** "ct/kWh · wholesale mean, before taxes". Empty where the value speaks for itself. */
export function formatBasis(metric: RankingMetric, priceUnit: PriceUnit): string {
  const { basis, getUnit } = METRIC_DEFINITIONS[metric];
  return joinParts(getUnit?.(priceUnit), basis);
}

/** "Gas day 5 Jan", or null if no state has a value. */
export function formatRankingPeriod({ metric, period }: Ranking, time: DeviceTime): string | null {
  return period && METRIC_DEFINITIONS[metric].periodKind.formatCaption(period, time);
}

/** "Gas day 5 January 2027", or null if no state has a value. */
export function formatFullRankingPeriod(
  { metric, period }: Ranking,
  time: DeviceTime,
): string | null {
  return period && capitalize(METRIC_DEFINITIONS[metric].periodKind.formatFull(period, time));
}

export function isRankingDelayed({ metric, period }: Ranking, nowMs: number): boolean {
  return period !== null && METRIC_DEFINITIONS[metric].periodKind.isDelayed(period, nowMs);
}

/** A figure has one `reason`, but an incomplete one can be for a partial day as well. */
function listReasons({ reason, period, minutes }: RankingEntry): UnrankedReason[] {
  if (reason === null) return [];
  const isAlsoPartial =
    reason === 'incomplete' && period && minutes && isPartialDay(period, minutes);
  return isAlsoPartial ? [reason, 'partial'] : [reason];
}

export function listEntryQualifiers(entry: RankingEntry): Qualifier[] {
  const qualifiers = listReasons(entry).filter(
    (reason) => reason === 'partial' || reason === 'incomplete',
  );
  return entry.estimate ? ['estimate', ...qualifiers] : qualifiers;
}

/** What stands beside an entry's value: why it is unranked, and its own zone, period and basis. */
export function listEntryNotes(
  entry: RankingEntry,
  ranking: Ranking,
  time: DeviceTime,
  length: 'short' | 'long',
): string[] {
  const { country, zone, period, estimate } = entry;
  const notes = listReasons(entry).map((reason) => REASON_LABELS[reason][length]);
  if (zone && country.zones.length > 1) notes.push(length === 'short' ? zone.code : zone.name);
  if (period !== null && period !== ranking.period) {
    notes.push(METRIC_DEFINITIONS[ranking.metric].periodKind.formatNote(period, time));
  }
  if (estimate) notes.push('estimate');
  return notes;
}

export interface CountryNote {
  name: string;
  note: string;
}

/** One line for each note, with the countries that it applies to: "Cyprus, Malta: No storage". */
export function groupNotes(notes: readonly CountryNote[]): string[] {
  return [...groupBy(notes, ({ note }) => note)].map(
    ([note, group]) => `${group.map(({ name }) => name).join(', ')}: ${note}`,
  );
}
