import type { MetricComparison } from './comparison';
import { getRankingOrder, isRankable, type RankingEntry, type RankingMetric } from './ranking';

export type SortKey = RankingMetric | 'name';

export interface ComparisonSort {
  key: SortKey;
  isAscending: boolean;
}

/** A column first sorts as its ranking does. */
export function createSort(key: SortKey): ComparisonSort {
  return { key, isAscending: key === 'name' || getRankingOrder(key) !== 'highest' };
}

/** The sort after a press on the heading of `key`. */
export function toggleSort(sort: ComparisonSort, key: SortKey): ComparisonSort {
  return key === sort.key ? { key, isAscending: !sort.isAscending } : createSort(key);
}

/** In either direction, figures that cannot be ranked follow the others, and missing ones are last. */
function getGroupIndex(entry: RankingEntry): number {
  if (entry.value === null) return 2;
  return isRankable(entry) ? 0 : 1;
}

/** Puts the entries of every comparison into the same, sorted order. */
export function sortComparisons(
  comparisons: readonly MetricComparison[],
  { key, isAscending }: ComparisonSort,
  compareNames: (firstCode: string, secondCode: string) => number,
): MetricComparison[] {
  const direction = isAscending ? 1 : -1;
  const compareEntries = (a: RankingEntry, b: RankingEntry): number =>
    key === 'name'
      ? direction * compareNames(a.country.code, b.country.code)
      : getGroupIndex(a) - getGroupIndex(b) || direction * ((a.value ?? 0) - (b.value ?? 0));
  const sortedColumn = comparisons.find(({ ranking }) => key === 'name' || ranking.metric === key)!;
  const indexes = [...sortedColumn.entries]
    .sort(compareEntries)
    .map((entry) => sortedColumn.entries.indexOf(entry));
  return comparisons.map(({ ranking, entries }) => ({
    ranking,
    entries: indexes.map((index) => entries[index]!),
  }));
}
