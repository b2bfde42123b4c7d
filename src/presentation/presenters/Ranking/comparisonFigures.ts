import { t } from '@lingui/core/macro';
import { max } from 'd3-array';
import type { PriceUnit } from '../../../domain/prices/priceUnit';
import type { ComparedCountry, MetricComparison } from '../../../domain/ranking/comparison';
import { getAreaName } from '../../i18n/placeNames';
import type { DataTable, Figure } from '../Common/Figure';
import { getFigureSources, listMetricSources, METRIC_DEFINITIONS } from './rankingMetrics';
import { listEntryCells, listEntryColumns } from './rankingTables';
import type { ComparisonSort } from '../../../domain/ranking/comparisonSort';
import type { Formatter } from '../../i18n/Formatter';
import { describeEntry } from './rankingFigures';

export function formatCountryNames(countries: readonly ComparedCountry[]): string {
  return countries.map(({ country }) => getAreaName(country.code)).join(', ');
}

/** The providers of the compared figures, among all that their response names. */
export function listComparisonSources(
  comparisons: readonly MetricComparison[],
  responseSourceIds: readonly string[],
): string[] {
  const sourceIds = comparisons.flatMap(({ ranking, entries }) =>
    listMetricSources(ranking.metric, entries, responseSourceIds),
  );
  return [...new Set(sourceIds)];
}

/** The first row's figure in the sorted column, or in the first column when sorted by name. */
export function describeFirstRow(
  comparisons: readonly MetricComparison[],
  sort: ComparisonSort,
  formatter: Formatter,
): Figure | null {
  const { ranking, entries } =
    comparisons.find((column) => column.ranking.metric === sort.key) ?? comparisons[0]!;
  return describeEntry(entries[0]!, ranking, formatter);
}

/** One row for each measure and country. Each row has its own period, so the table has none. */
export function tabulateComparison(
  comparisons: readonly MetricComparison[],
  priceUnit: PriceUnit,
): DataTable {
  return {
    title: t`Energy figures`,
    areaName: formatCountryNames(comparisons[0]?.entries ?? []),
    period: '',
    fileDate: max(comparisons, ({ ranking }) => ranking.period?.slice(0, 10)),
    columns: ['measure', ...listEntryColumns('value')],
    rows: comparisons.flatMap(({ ranking: { metric }, entries }) =>
      entries.map((entry) => [
        METRIC_DEFINITIONS[metric].getCsvName(priceUnit),
        ...listEntryCells(entry, metric, priceUnit),
      ]),
    ),
    rowSourceIds: comparisons.flatMap(({ ranking, entries }) =>
      entries.map((entry) => getFigureSources(entry, ranking.metric)),
    ),
    rowPriceZones: comparisons.flatMap(({ entries }) => entries.map(({ zone }) => zone?.code)),
    qualifiers: [],
  };
}
