import { t } from '@lingui/core/macro';
import type { MetricComparison } from '../../../domain/ranking/comparison';
import type { Ranking, RankingEntry, RankingMetric } from '../../../domain/ranking/ranking';
import type { Formatter } from '../../i18n/Formatter';
import { getAreaName } from '../../i18n/placeNames';
import { getColumnTitle } from './columnLabels';
import { formatMetricValue, getMetricTitle, listEntryNotes } from './rankingLabels';
import { METRIC_DEFINITIONS } from './rankingMetrics';

interface ComparisonCell {
  hasValue: boolean;
  valueText: string;
  details: string[];
  /** The whole cell, for screen readers. */
  label: string;
}

interface ComparisonColumn {
  metric: RankingMetric;
  headings: [title: string];
  /** One for each country. */
  cells: ComparisonCell[];
}

export function listComparisonColumns(
  comparisons: readonly MetricComparison[],
  { ownCode, nowMs }: { ownCode?: string; nowMs: number },
  formatter: Formatter,
): ComparisonColumn[] {
  function describeCell(entry: RankingEntry, ranking: Ranking): ComparisonCell {
    const { country, value } = entry;
    const { metric } = ranking;
    const labelParts = [
      getAreaName(country.code),
      country.code === ownCode && t`your country`,
      value !== null && formatMetricValue(value, metric, formatter),
      ...listEntryNotes(entry, ranking, 'long', nowMs, formatter),
    ];
    return {
      hasValue: value !== null,
      valueText: METRIC_DEFINITIONS[metric].formatValue(value, formatter),
      details: listEntryNotes(entry, ranking, 'short', nowMs, formatter),
      label: `${getMetricTitle(metric)}: ${labelParts.filter(Boolean).join(', ')}`,
    };
  }

  return comparisons.map(({ ranking, entries }) => ({
    metric: ranking.metric,
    headings: [getColumnTitle(ranking.metric, formatter)],
    cells: entries.map((entry) => describeCell(entry, ranking)),
  }));
}
