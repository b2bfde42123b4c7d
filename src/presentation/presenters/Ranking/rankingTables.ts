import { t } from '@lingui/core/macro';
import type { PriceUnit } from '../../../domain/prices/priceUnit';
import type { Ranking, RankingEntry, RankingMetric } from '../../../domain/ranking/ranking';
import type { CsvCell } from '../../../domain/shared/csv';
import type { Formatter } from '../../i18n/Formatter';
import { getEnglishAreaName } from '../../i18n/placeNames';
import type { DataTable } from '../Common/Figure';
import { formatCsvQualifiers } from '../Common/qualifiers';
import { formatFullRankingPeriod, getMetricTitle, listEntryQualifiers } from './rankingLabels';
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
    getEnglishAreaName(entry.country.code),
    entry.zone?.code ?? null,
    entry.period,
    METRIC_DEFINITIONS[metric].toCsvValue(entry.value, priceUnit),
    entry.rank,
    formatCsvQualifiers(listEntryQualifiers(entry)),
    entry.reason,
  ];
}

export function areAllEstimates({ entries }: Ranking): boolean {
  const valuedEntries = entries.filter((entry) => entry.value !== null);
  return valuedEntries.length > 0 && valuedEntries.every((entry) => entry.estimate);
}

export function tabulateRanking(ranking: Ranking, formatter: Formatter): DataTable {
  const { metric, entries } = ranking;
  const { priceUnit } = formatter;
  const { getCsvName } = METRIC_DEFINITIONS[metric];
  return {
    title: getMetricTitle(metric),
    areaName: entries.every(({ country }) => country.isEU)
      ? t`EU member states`
      : t`EU, Norway and Switzerland`,
    period: formatFullRankingPeriod(ranking, formatter) ?? '',
    columns: listEntryColumns(getCsvName(priceUnit)),
    rows: entries.map((entry) => listEntryCells(entry, metric, priceUnit)),
    rowSourceIds: entries.map((entry) => getFigureSources(entry, metric)),
    qualifiers: areAllEstimates(ranking) ? ['estimate'] : [],
    rowPriceZones: entries.map(({ zone }) => zone?.code),
  };
}
