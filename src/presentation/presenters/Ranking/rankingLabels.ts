import type { MessageDescriptor } from '@lingui/core';
import { msg, selectOrdinal, t } from '@lingui/core/macro';
import type { UnrankedReason } from '../../../domain/ranking/OverviewRow';
import type { Ranking, RankingEntry, RankingMetric } from '../../../domain/ranking/ranking';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import { groupBy } from '../../../domain/shared/groupBy';
import { isPartialDay } from '../../../domain/time/dayCoverage';
import type { Formatter } from '../../i18n/Formatter';
import { joinParts } from '../../i18n/joinParts';
import { appendUnit } from '../../i18n/numberFormatter';
import { getZoneName } from '../../i18n/placeNames';
import { translate } from '../../i18n/translate';
import { getQualifierLabel } from '../Common/qualifiers';
import { METRIC_DEFINITIONS } from './rankingMetrics';
import { hasLargeOtherShare } from '../../../domain/generation/carbon';
import { formatOtherShareNote } from '../Generation/carbonFigures';

/** A `short` note fits a table cell. */
type NoteLength = 'short' | 'long';

const REASON_LABELS: Record<UnrankedReason, Record<NoteLength, MessageDescriptor>> = {
  'no-data': {
    short: msg({ message: 'No data', comment: 'In a narrow table cell' }),
    long: msg`No data reported`,
  },
  'no-storage': {
    short: msg({ message: 'No storage', comment: 'In a narrow table cell' }),
    long: msg`No storage`,
  },
  'no-market': {
    short: msg({ message: 'No market', comment: 'In a narrow table cell' }),
    long: msg`No day-ahead market`,
  },
  'no-consumption': {
    short: msg({ message: 'No use reported', comment: 'In a narrow table cell' }),
    long: msg`No gas use reported`,
  },
  withheld: {
    short: msg({ message: 'Not licensed', comment: 'In a narrow table cell' }),
    long: msg`Not licensed for publication`,
  },
  incomplete: {
    short: msg({ message: 'Incomplete', comment: 'In a narrow table cell' }),
    long: msg`Incomplete, of reported generation`,
  },
  partial: {
    short: msg({ message: 'Partial day', comment: 'In a narrow table cell' }),
    long: msg`Partial day`,
  },
  'other-period': {
    short: msg({ message: 'Other period', comment: 'In a narrow table cell' }),
    long: msg`Other period`,
  },
};

export function getReasonLabel(reason: UnrankedReason, length: NoteLength = 'long'): string {
  return translate(REASON_LABELS[reason][length]);
}

export function getMetricTitle(metric: RankingMetric): string {
  return METRIC_DEFINITIONS[metric].getTitle();
}

export function getMetricBasis(metric: RankingMetric): string | undefined {
  const { basis } = METRIC_DEFINITIONS[metric];
  return basis && translate(basis);
}

/** "9th". */
export function formatOrdinal(rank: number): string {
  return t({
    message: selectOrdinal(rank, { one: '#st', two: '#nd', few: '#rd', other: '#th' }),
    comment: "A country's position in a ranking",
  });
}

/** "18 of 27 ranked". */
export function formatRankedCount({ rankedCount, entries }: Ranking): string {
  const stateCount = entries.filter(({ country }) => country.isEU).length;
  return t({
    message: `${rankedCount} of ${stateCount} ranked`,
    comment: 'How many member states have a rank',
  });
}

/** The value with its unit: "61.8%", "8.54 ct/kWh" or "–". */
export function formatMetricValue(
  value: number | null,
  metric: RankingMetric,
  formatter: Formatter,
): string {
  const { formatValue, getUnit } = METRIC_DEFINITIONS[metric];
  const text = formatValue(value, formatter);
  return getUnit ? appendUnit(text, getUnit(formatter)) : text;
}

/** "ct/kWh · wholesale mean, before taxes". Empty where the value speaks for itself. */
export function formatBasis(metric: RankingMetric, formatter: Formatter): string {
  return joinParts(METRIC_DEFINITIONS[metric].getUnit?.(formatter), getMetricBasis(metric));
}

/** "Gas day 5 Jan", or null if no state has a value. */
export function formatRankingPeriod(
  { metric, period }: Ranking,
  nowMs: number,
  formatter: Formatter,
): string | null {
  return period && METRIC_DEFINITIONS[metric].periodKind.formatCaption(period, nowMs, formatter);
}

/** "Gas day 5 January 2027", or null if no state has a value. */
export function formatFullRankingPeriod(
  { metric, period }: Ranking,
  formatter: Formatter,
): string | null {
  return period && METRIC_DEFINITIONS[metric].periodKind.formatFull(period, formatter);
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

function formatOmittedShare(otherPct: number, length: NoteLength, formatter: Formatter): string {
  if (length === 'long') return formatOtherShareNote({ otherPct }, formatter)!;
  const share = formatter.formatFixedPercent(otherPct);
  return t({
    message: `${share} left out`,
    comment: 'In a narrow table cell: the share of generation that a figure does not count',
  });
}

/** What stands beside an entry's value: why it is unranked, and its own zone, period and basis. */
export function listEntryNotes(
  entry: RankingEntry,
  ranking: Ranking,
  length: NoteLength,
  nowMs: number,
  formatter: Formatter,
): string[] {
  const { country, zone, period, estimate } = entry;
  const { periodKind, isEstimateByBasis } = METRIC_DEFINITIONS[ranking.metric];
  const notes = listReasons(entry).map((reason) => getReasonLabel(reason, length));
  if (zone && country.zones.length > 1) {
    notes.push(length === 'short' ? zone.code : getZoneName(zone.code));
  }
  if (period !== null && period !== ranking.period) {
    notes.push(periodKind.formatNote(period, nowMs, formatter));
  }
  if (estimate && !isEstimateByBasis) notes.push(getQualifierLabel('estimate'));
  if (hasLargeOtherShare(entry)) notes.push(formatOmittedShare(entry.otherPct!, length, formatter));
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
