import { t } from '@lingui/core/macro';
import { listSlotDemand } from '../../../domain/generation/demand';
import {
  isIncomplete,
  listMixSlices,
  type GenerationInterval,
} from '../../../domain/generation/generation';
import type { GenerationHistory } from '../../../domain/generation/generationHistory';
import { ENERGY_SOURCES } from '../../../domain/generation/GenerationSample';
import type { LoadSample } from '../../../domain/generation/LoadSample';
import type { Country } from '../../../domain/places/Country';
import { getMarketDate } from '../../../domain/time/marketTime';
import type { Formatter } from '../../i18n/Formatter';
import { getAreaName } from '../../i18n/placeNames';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable, Figure } from '../Common/Figure';
import { formatCsvQualifiers } from '../Common/qualifiers';
import { appendCoverageNote, listSharedQualifiers, listSlotQualifiers } from './coverage';
import { formatCoveredHistoryPeriod, formatHistoryPeriod, getHistoryTime } from './historyPeriods';
import { describeMix } from './mixFigures';
import { getInlineSourceName } from './sourceNames';

function formatHistoryStatement(
  mean: GenerationInterval,
  { area, period, total }: Record<'area' | 'period' | 'total', string>,
  formatter: Formatter,
): string {
  const [largest] = listMixSlices(mean.mix);
  if (!largest) return t`${area}: reported generation for ${period} averaged ${total}`;

  const source = getInlineSourceName(largest.source);
  const share = formatter.formatPercent(largest.sharePct);
  return isIncomplete(mean)
    ? t({
        message: `${area}: reported generation for ${period} averaged ${total}, led by ${source} with ${share}`,
        comment: '{source} is in the nominative',
      })
    : t({
        message: `${area}: electricity generation for ${period} averaged ${total}, led by ${source} with ${share}`,
        comment: '{source} is in the nominative',
      });
}

export function describeGenerationHistory(
  history: GenerationHistory,
  country: Country,
  formatter: Formatter,
): Figure {
  const { mean } = history;
  const mixFigure = describeMix(mean, country, formatter);
  const time = getHistoryTime(history);
  const period = formatCoveredHistoryPeriod(history, formatter);
  const hasGaps = time.coveredMinutes < time.totalMinutes;

  return {
    title: t`Average generation`,
    areaName: mixFigure.areaName,
    headline: mixFigure.headline,
    period,
    get meaning() {
      return appendCoverageNote(
        t`What each source fed into the public grid on average over the period. Time without a full report is a gap in the chart, and is left out of the average.`,
        country,
        mean.incompleteReason,
      );
    },
    get arithmetic() {
      return mixFigure.arithmetic;
    },
    statement: formatHistoryStatement(
      mean,
      { area: mixFigure.areaName, period, total: mixFigure.headline },
      formatter,
    ),
    qualifiers: hasGaps ? [...mixFigure.qualifiers, 'partial'] : mixFigure.qualifiers,
  };
}

export function tabulateGenerationHistory(
  history: GenerationHistory,
  country: Country,
  formatter: Formatter,
  load: readonly LoadSample[] = [],
): DataTable {
  const hasDemand = load.length > 0;
  const demand = listSlotDemand(load, history.slots);
  const sources = ENERGY_SOURCES.filter((source) => source in history.mean.mix);
  return {
    title: hasDemand ? t`Generation and demand` : t`Generation by source`,
    areaName: getAreaName(country.code),
    period: formatHistoryPeriod(history, formatter),
    columns: [
      'country',
      'marketDay',
      'timestamp',
      'minutes',
      ...sources.map((source) => `${source}_mw`),
      'qualifier',
      ...(hasDemand ? ['demand_mw'] : []),
    ],
    rows: history.slots.map((slot, index) => [
      country.code,
      getMarketDate(slot.startMs),
      new Date(slot.startMs).toISOString(),
      slot.mean && slot.mean.minutes,
      ...sources.map((source) => slot.mean?.mix[source] ?? null),
      formatCsvQualifiers(listSlotQualifiers(slot)),
      ...(hasDemand ? [toCsvNumber(demand[index])] : []),
    ]),
    qualifiers: listSharedQualifiers(history.slots),
  };
}

/** A table of `history.mean`, with the end and the reported time of the period that it averages. */
export function toMeanTable(
  table: DataTable,
  history: GenerationHistory,
  formatter: Formatter,
): DataTable {
  const until = new Date(history.reportedUntilMs).toISOString();
  return {
    ...table,
    period: formatCoveredHistoryPeriod(history, formatter),
    columns: [...table.columns, 'until', 'minutes'],
    rows: table.rows.map((row) => [...row, until, history.mean.minutes]),
  };
}
