import type { Ranking, RankingEntry } from '../../../../domain/ranking/ranking';
import type { Formatter } from '../../../i18n/Formatter';
import { getAreaName } from '../../../i18n/placeNames';
import { listEntryNotes } from '../../../presenters/Ranking/rankingLabels';
import { METRIC_DEFINITIONS } from '../../../presenters/Ranking/rankingMetrics';
import { estimateTextWidth } from '../../theme/textWidth';
import { fontFamilies } from '../../theme/typography';

/** An entry as the list and the exported image draw it. */
export interface RankingItem extends Pick<RankingEntry, 'country' | 'rank' | 'value'> {
  valueText: string;
  /** Where `valueText` leaves it out. A missing value has none. */
  unit: string | undefined;
  /** Null for an unranked entry. */
  barFraction: number | null;
  notes: string[];
}

export function listRankingItems(
  ranking: Ranking,
  nowMs: number,
  formatter: Formatter,
): RankingItem[] {
  const { metric, entries, rankedCount } = ranking;
  const { formatValue, getUnit, getBarMaximum } = METRIC_DEFINITIONS[metric];
  const largestValue = Math.max(
    ...entries.slice(0, rankedCount).flatMap(({ value }) => value ?? []),
  );
  const barMaximum = getBarMaximum?.(largestValue) ?? largestValue;

  function getBarFraction({ rank, value }: RankingEntry): number | null {
    if (rank === null || value === null) return null;
    return value > 0 ? value / barMaximum : 0;
  }

  return entries.map((entry) => ({
    country: entry.country,
    rank: entry.rank,
    value: entry.value,
    valueText: formatValue(entry.value, formatter),
    unit: entry.value === null ? undefined : getUnit?.(formatter),
    barFraction: getBarFraction(entry),
    notes: listEntryNotes(entry, ranking, 'long', nowMs, formatter),
  }));
}

/** The width of a bold digit as a fraction of the font size, and the extra width of a "%". */
const DIGIT_WIDTH_EM = 0.56;
const PERCENT_EXTRA_WIDTH_EM = 0.6;

/** The width of the longest value. Every row reserves it, so that all bars have one scale. */
export function getValueColumnWidth(items: readonly RankingItem[], fontSize: number): number {
  const characterCount = Math.max(...items.map((item) => item.valueText.length));
  return Math.ceil((characterCount * DIGIT_WIDTH_EM + PERCENT_EXTRA_WIDTH_EM) * fontSize);
}

/** The width of the longest name, so that all bars of an image start in line. */
export function getNameColumnWidth(items: readonly RankingItem[], fontSize: number): number {
  const style = { fontFamily: fontFamilies.bold, fontSize };
  const widths = items.map(({ country }) => estimateTextWidth(getAreaName(country.code), style));
  return Math.ceil(Math.max(...widths));
}
