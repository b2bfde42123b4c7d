import { plural, selectOrdinal, t } from '@lingui/core/macro';
import type { UnrankedReason } from '../../../domain/ranking/OverviewRow';
import { getRankingOrder, type Ranking, type RankingEntry } from '../../../domain/ranking/ranking';
import type { Formatter } from '../../i18n/Formatter';
import { joinStatements } from '../../i18n/joinParts';
import { getAreaName, getZoneName } from '../../i18n/placeNames';
import type { Figure } from '../Common/Figure';
import { formatOtherShareNote } from '../Generation/carbonFigures';
import { appendCoverageNote } from '../Generation/coverage';
import { getPriceAreaName } from '../Prices/priceFigures';
import type { ValuedEntry } from './MetricDefinition';
import {
  formatMetricValue,
  formatOrdinal,
  getMetricTitle,
  listEntryQualifiers,
} from './rankingLabels';
import { METRIC_DEFINITIONS } from './rankingMetrics';

function explainMissingRank(reason: UnrankedReason | null): string {
  switch (reason) {
    case null:
      return t`Not ranked: only member states are`;
    case 'incomplete':
      return t`Not ranked: incomplete, of reported generation`;
    case 'partial':
      return t`Not ranked: partial day`;
    case 'other-period':
      return t`Not ranked: other period`;
    default:
      return t`Not ranked`;
  }
}

function explainRank({ rank, reason }: RankingEntry, { metric, rankedCount }: Ranking): string {
  if (rank === null) return explainMissingRank(reason);
  const aheadCount = rank - 1;
  const position = formatOrdinal(rank);
  switch (getRankingOrder(metric)) {
    case 'cheapest':
      return t`${plural(aheadCount, { other: '# cheaper' })} + 1 = ${position} of ${plural(rankedCount, { one: '# ranked state', other: '# ranked states' })}`;
    case 'lowest':
      return t`${plural(aheadCount, { other: '# lower' })} + 1 = ${position} of ${plural(rankedCount, { one: '# ranked state', other: '# ranked states' })}`;
    case 'highest':
      return t`${plural(aheadCount, { other: '# higher' })} + 1 = ${position} of ${plural(rankedCount, { one: '# ranked state', other: '# ranked states' })}`;
  }
}

/** Null with fewer than two ranked states. */
function describeExtremes(
  { metric, entries, rankedCount }: Ranking,
  formatter: Formatter,
): string | null {
  if (rankedCount < 2) return null;
  const formatEnd = ({ country, value }: RankingEntry): string =>
    `${formatMetricValue(value, metric, formatter)} (${getAreaName(country.code)})`;
  const first = formatEnd(entries[0]!);
  const last = formatEnd(entries[rankedCount - 1]!);
  return t({
    message: `The ranking runs from ${first} to ${last}`,
    comment: 'Each placeholder is such as "81.7% (Poland)"',
  });
}

/** Null where every state is in its default zone. */
function describeChosenZones({ entries }: Ranking): string | null {
  const zones = entries
    .flatMap(({ country, zone }) =>
      zone && zone.code !== country.biddingZone ? getZoneName(zone.code) : [],
    )
    .join('; ');
  return zones === '' ? null : t`The ranking follows your choice of zone: ${zones}`;
}

/** "That is the 9th highest of 18 ranked EU states", or null for an unranked entry. */
function formatRankStatement(
  { rank }: RankingEntry,
  { metric, entries, rankedCount }: Ranking,
): string | null {
  if (rank === null || rankedCount < 2) return null;
  const isShared = entries.filter((entry) => entry.rank === rank).length > 1;
  switch (getRankingOrder(metric)) {
    case 'cheapest':
      return isShared
        ? t`That is the joint ${selectOrdinal(rank, { 1: 'cheapest', one: '#st cheapest', two: '#nd cheapest', few: '#rd cheapest', other: '#th cheapest' })} of ${plural(rankedCount, { one: '# ranked EU state', other: '# ranked EU states' })}`
        : t`That is the ${selectOrdinal(rank, { 1: 'cheapest', one: '#st cheapest', two: '#nd cheapest', few: '#rd cheapest', other: '#th cheapest' })} of ${plural(rankedCount, { one: '# ranked EU state', other: '# ranked EU states' })}`;
    case 'lowest':
      return isShared
        ? t`That is the joint ${selectOrdinal(rank, { 1: 'lowest', one: '#st lowest', two: '#nd lowest', few: '#rd lowest', other: '#th lowest' })} of ${plural(rankedCount, { one: '# ranked EU state', other: '# ranked EU states' })}`
        : t`That is the ${selectOrdinal(rank, { 1: 'lowest', one: '#st lowest', two: '#nd lowest', few: '#rd lowest', other: '#th lowest' })} of ${plural(rankedCount, { one: '# ranked EU state', other: '# ranked EU states' })}`;
    case 'highest':
      return isShared
        ? t`That is the joint ${selectOrdinal(rank, { 1: 'highest', one: '#st highest', two: '#nd highest', few: '#rd highest', other: '#th highest' })} of ${plural(rankedCount, { one: '# ranked EU state', other: '# ranked EU states' })}`
        : t`That is the ${selectOrdinal(rank, { 1: 'highest', one: '#st highest', two: '#nd highest', few: '#rd highest', other: '#th highest' })} of ${plural(rankedCount, { one: '# ranked EU state', other: '# ranked EU states' })}`;
  }
}

function hasValue(entry: RankingEntry): entry is ValuedEntry {
  return entry.value !== null && entry.period !== null;
}

/** A country's figure and its rank in `ranking`. Null if the entry has no value. */
export function describeEntry(
  entry: RankingEntry,
  ranking: Ranking,
  formatter: Formatter,
): Figure | null {
  if (!hasValue(entry)) return null;
  const { country, zone } = entry;
  const { metric } = ranking;
  const { getMeaning, periodKind, formatStatement, listSteps } = METRIC_DEFINITIONS[metric];
  const meaning = [getMeaning(), formatOtherShareNote(entry, formatter)].filter(Boolean).join(' ');
  return {
    title: getMetricTitle(metric),
    areaName: zone ? getPriceAreaName({ country, zone }) : getAreaName(country.code),
    headline: formatMetricValue(entry.value, metric, formatter),
    period: periodKind.formatFull(entry.period, formatter),
    meaning: appendCoverageNote(meaning, country, entry.incompleteReason),
    arithmetic: [
      ...listSteps(entry, formatter),
      explainRank(entry, ranking),
      describeExtremes(ranking, formatter),
      describeChosenZones(ranking),
    ].filter((step) => step !== null),
    statement: joinStatements(
      formatStatement(entry, formatter),
      formatRankStatement(entry, ranking),
    ),
    qualifiers: listEntryQualifiers(entry),
    priceZones: zone ? [zone.code] : [],
  };
}
