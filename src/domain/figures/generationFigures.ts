import type { Country } from '../entities/Country';
import { ENERGY_SOURCE_NAMES, ENERGY_SOURCES } from '../entities/GenerationSample';
import { formatPercent } from '../format/numbers';
import { formatPeriod } from '../format/periods';
import { capitalize } from '../format/text';
import { getAreaPhrase } from '../places/areas';
import { listMixSlices } from '../rules/generation';
import type { GenerationHistory } from '../rules/generationHistory';
import { getEndMs } from '../time/intervals';
import { getMarketDate } from '../time/marketTime';
import type { DataTable, Figure } from './Figure';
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
