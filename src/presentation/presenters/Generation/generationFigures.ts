import { t } from '@lingui/core/macro';
import type { Country } from '../../../domain/places/Country';
import { ENERGY_SOURCES } from '../../../domain/generation/GenerationSample';
import {
  isIncomplete,
  listMixSlices,
  type GenerationInterval,
} from '../../../domain/generation/generation';
import type { GenerationHistory } from '../../../domain/generation/generationHistory';
import { countMinutes, getMarketDate } from '../../../domain/time/marketTime';
import type { DataTable, Figure } from '../Common/Figure';
import { describeMix } from './mixFigures';
import { appendCoverageNote, listSharedQualifiers, listSlotQualifiers } from './coverage';
import { formatCsvQualifiers } from '../Common/qualifiers';
import { appendCoveredTime } from '../Common/coveredTime';
import { getInlineSourceName } from './sourceNames';
import { getAreaName } from '../../i18n/placeNames';
import type { Formatter } from '../../i18n/Formatter';

function formatHistoryPeriod(
  { mean, reportedUntilMs }: GenerationHistory,
  formatter: Formatter,
): string {
  return formatter.formatPeriod({ startMs: mean.startMs, endMs: reportedUntilMs });
}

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
  const { mean, reportedUntilMs } = history;
  const mixFigure = describeMix(mean, country, formatter);
  const time = {
    coveredMinutes: mean.minutes,
    totalMinutes: countMinutes({ startMs: mean.startMs, endMs: reportedUntilMs }),
  };
  const period = appendCoveredTime(formatHistoryPeriod(history, formatter), time, formatter);
  const hasGaps = time.coveredMinutes < time.totalMinutes;

  return {
    ...mixFigure,
    title: t`Average generation`,
    period,
    meaning: appendCoverageNote(
      t`What each source fed into the public grid on average over the period. Time without a full report is a gap in the chart, and is left out of the average.`,
      country,
      mean.incompleteReason,
    ),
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
): DataTable {
  const sources = ENERGY_SOURCES.filter((source) => source in history.mean.mix);
  return {
    title: t`Generation by source`,
    areaName: getAreaName(country.code),
    period: formatHistoryPeriod(history, formatter),
    columns: [
      'country',
      'marketDay',
      'timestamp',
      'minutes',
      ...sources.map((source) => `${source}_mw`),
      'qualifier',
    ],
    rows: history.slots.map((slot) => [
      country.code,
      getMarketDate(slot.startMs),
      new Date(slot.startMs).toISOString(),
      slot.mean && slot.mean.minutes,
      ...sources.map((source) => slot.mean?.mix[source] ?? null),
      formatCsvQualifiers(listSlotQualifiers(slot)),
    ]),
    qualifiers: listSharedQualifiers(history.slots),
  };
}
