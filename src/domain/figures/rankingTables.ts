import type { CsvCell } from '../format/csv';
import { capitalize } from '../format/text';
import type { DeviceTime } from '../format/times';
import type { Ranking, RankingEntry, RankingMetric } from '../rules/ranking';
import type { DataTable } from './Figure';
import { listEntryQualifiers } from './rankingLabels';
import { METRIC_DEFINITIONS } from './rankingMetrics';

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

export function listEntryCells(entry: RankingEntry, metric: RankingMetric): CsvCell[] {
  return [
    entry.country.code,
    entry.country.name,
    entry.zone?.code ?? null,
    entry.period,
    entry.value === null ? null : METRIC_DEFINITIONS[metric].toCsvValue(entry.value),
    entry.rank,
    listEntryQualifiers(entry).join('; '),
    entry.reason,
  ];
}

export function areAllEstimates({ entries }: Ranking): boolean {
  const valuedEntries = entries.filter((entry) => entry.value !== null);
  return valuedEntries.length > 0 && valuedEntries.every((entry) => entry.estimate);
}

export function tabulateRanking(ranking: Ranking, time: DeviceTime): DataTable {
  const { metric, period, entries } = ranking;
  const { title, csvName, periodKind } = METRIC_DEFINITIONS[metric];
  return {
    title,
    areaName: 'EU member states',
    period: period === null ? '' : capitalize(periodKind.formatFull(period, time)),
    columns: listEntryColumns(csvName),
    rows: entries.map((entry) => listEntryCells(entry, metric)),
    qualifiers: areAllEstimates(ranking) ? ['estimate'] : [],
  };
}
