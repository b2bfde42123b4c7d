import { capitalize } from '../../../domain/format/text';
import { getAreaPhrase } from '../../../domain/places/areas';
import {
  isRankedCheapestFirst,
  type Ranking,
  type RankingEntry,
} from '../../../domain/ranking/ranking';
import type { Figure } from '../Common/Figure';
import { appendCoverageNote } from '../Generation/mixFigures';
import { getPriceAreaName, getPriceAreaPhrase } from '../Prices/priceFigures';
import {
  formatAmount,
  formatOrdinal,
  formatRank,
  listEntryQualifiers,
  REASON_LABELS,
  type DisplayContext,
} from './rankingLabels';
import { METRIC_DEFINITIONS } from './rankingMetrics';

function explainRank({ rank, reason }: RankingEntry, { metric, rankedCount }: Ranking): string {
  if (reason) return `Not ranked: ${REASON_LABELS[reason].long.toLowerCase()}`;
  if (rank === null) return 'Not ranked: only member states are, each in its default zone';
  const comparative = isRankedCheapestFirst(metric) ? 'cheaper' : 'higher';
  return `${rank - 1} ${comparative} + 1 = ${formatOrdinal(rank)} of ${rankedCount} ranked states`;
}

function listRankSteps(
  entry: RankingEntry,
  ranking: Ranking,
  { priceUnit }: DisplayContext,
): string[] {
  const { metric, entries, rankedCount } = ranking;
  const steps = [explainRank(entry, ranking)];

  const formatEnd = ({ country, value }: RankingEntry): string =>
    `${formatAmount(value, metric, priceUnit)} (${country.name})`;
  const [first, last] = [entries[0], entries[rankedCount - 1]];
  if (first && last && first !== last) {
    steps.push(`The ranking runs from ${formatEnd(first)} to ${formatEnd(last)}`);
  }
  return steps;
}

/** ", the 9th highest of 18 ranked EU states", or nothing for an unranked entry. */
function formatRankClause({ rank }: RankingEntry, ranking: Ranking): string {
  if (rank === null || ranking.rankedCount < 2) return '';
  const isShared = ranking.entries.filter((entry) => entry.rank === rank).length > 1;
  const position = `${isShared ? 'joint ' : ''}${formatRank(rank, ranking.metric)}`;
  return `, the ${position} of ${ranking.rankedCount} ranked EU states`;
}

/** A country's figure and its rank in `ranking`. Null if the entry has no value. */
export function describeEntry(
  entry: RankingEntry,
  ranking: Ranking,
  context: DisplayContext,
): Figure | null {
  const { country, zone, value } = entry;
  if (value === null || entry.period === null) return null;
  const { title, meaning, periodKind, formatStatement, listSteps } =
    METRIC_DEFINITIONS[ranking.metric];
  const amount = formatAmount(value, ranking.metric, context.priceUnit);
  const period = periodKind.formatFull(entry.period, context.time);
  const areaPhrase = zone ? getPriceAreaPhrase({ country, zone }) : getAreaPhrase(country.code);
  return {
    title,
    areaName: zone ? getPriceAreaName({ country, zone }) : country.name,
    headline: amount,
    period: capitalize(period),
    meaning: entry.reason === 'incomplete' ? appendCoverageNote(meaning, country) : meaning,
    arithmetic: [...listSteps(value, entry), ...listRankSteps(entry, ranking, context)],
    statement:
      formatStatement({ country, areaPhrase, amount, period }) + formatRankClause(entry, ranking),
    qualifiers: listEntryQualifiers(entry),
  };
}
