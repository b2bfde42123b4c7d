import type { Country } from '../../../domain/places/Country';
import { ENERGY_SOURCE_NAMES, ENERGY_SOURCES } from '../../../domain/generation/GenerationSample';
import { formatPercent } from '../../../domain/format/numbers';
import { formatPeriod } from '../../../domain/format/periods';
import { capitalize } from '../../../domain/format/text';
import { getAreaPhrase } from '../../../domain/places/areas';
import { listMixSlices } from '../../../domain/generation/generation';
import type { GenerationHistory } from '../../../domain/generation/generationHistory';
import { getEndMs } from '../../../domain/time/intervals';
import { getMarketDate } from '../../../domain/time/marketTime';
import type { DataTable, Figure } from '../Common/Figure';
import {
  describeMix,
  getGenerationNoun,
  listGenerationQualifiers,
  appendCoverageNote,
} from './mixFigures';

function formatHistoryPeriod(
  { mean, reportedUntilMs }: GenerationHistory,
  timeZone: string,
): string {
  return formatPeriod({ startMs: mean.startMs, endMs: reportedUntilMs }, timeZone);
}

export function describeGenerationHistory(
  history: GenerationHistory,
  country: Country,
  timeZone: string,
): Figure {
  const { mean, reportedUntilMs } = history;
  const mixFigure = describeMix(mean, country, timeZone);
  const period = formatHistoryPeriod(history, timeZone);
  const [largest] = listMixSlices(mean.mix);
  const lead = largest
    ? `, led by ${ENERGY_SOURCE_NAMES[largest.source].toLowerCase()} with ${formatPercent(largest.sharePct)}`
    : '';
  const hasGaps = getEndMs(mean) < reportedUntilMs;

  return {
    ...mixFigure,
    title: 'Average generation',
    period,
    meaning: appendCoverageNote(
      'What each source fed into the public grid on average over the period. Time without a full report is a gap in the chart, and is left out of the average.',
      country,
    ),
    statement: `${capitalize(getGenerationNoun(country))} in ${getAreaPhrase(country.code)} for ${period} averaged ${mixFigure.headline}${lead}`,
    qualifiers: hasGaps ? [...mixFigure.qualifiers, 'partial'] : mixFigure.qualifiers,
  };
}

export function tabulateGenerationHistory(
  history: GenerationHistory,
  country: Country,
  timeZone: string,
): DataTable {
  const sources = ENERGY_SOURCES.filter((source) => source in history.mean.mix);
  return {
    title: 'Generation by source',
    areaName: country.name,
    period: formatHistoryPeriod(history, timeZone),
    columns: [
      'country',
      'marketDay',
      'timestamp',
      'minutes',
      ...sources.map((source) => `${source}_mw`),
      'qualifier',
    ],
    rows: history.slots.map(({ startMs, mean, qualifier }) => [
      country.code,
      getMarketDate(startMs),
      new Date(startMs).toISOString(),
      mean && mean.minutes,
      ...sources.map((source) => mean?.mix[source] ?? null),
      qualifier,
    ]),
    qualifiers: listGenerationQualifiers(country),
  };
}
