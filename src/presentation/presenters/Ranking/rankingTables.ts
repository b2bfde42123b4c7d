import type { CsvCell } from '../../../domain/shared/csv';
import type { PriceUnit } from '../../../domain/prices/priceUnit';
import type { Ranking, RankingEntry, RankingMetric } from '../../../domain/ranking/ranking';
import type { DataTable } from '../Common/Figure';
import { formatFullRankingPeriod, listEntryQualifiers, type DisplayContext } from './rankingLabels';
import { getFigureSources, METRIC_DEFINITIONS } from './rankingMetrics';

/** The names of the cells from `listEntryCells`. */
export function listEntryColumns(valueColumn: string): string[] {
  return [
    'country',
    'name',
    'zone',
    'period',
    valueColumn,
    'euRank',
    'qualifier',
    'unrankedReason',
  ];
}

export function listEntryCells(
  entry: RankingEntry,
  metric: RankingMetric,
  priceUnit: PriceUnit,
): CsvCell[] {
  return [
    entry.country.code,
    entry.country.name,
    entry.zone?.code ?? null,
    entry.period,
    METRIC_DEFINITIONS[metric].toCsvValue(entry.value, priceUnit),
    entry.rank,
    listEntryQualifiers(entry).join('; '),
    entry.reason,
  ];
}

export function areAllEstimates({ entries }: Ranking): boolean {
  const valuedEntries = entries.filter((entry) => entry.value !== null);
  return valuedEntries.length > 0 && valuedEntries.every((entry) => entry.estimate);
}

export function tabulateRanking(ranking: Ranking, { priceUnit, time }: DisplayContext): DataTable {
  const { metric, entries } = ranking;
  const { title, getCsvName } = METRIC_DEFINITIONS[metric];
  return {
    title,
    areaName: 'EU member states',
    period: formatFullRankingPeriod(ranking, time) ?? '',
    columns: listEntryColumns(getCsvName(priceUnit)),
    rows: entries.map((entry) => listEntryCells(entry, metric, priceUnit)),
    rowSourceIds: entries.map((entry) => getFigureSources(entry, metric)),
    qualifiers: areAllEstimates(ranking) ? ['estimate'] : [],
  };
}
