import type { Country } from '../../../domain/places/Country';
import { ENERGY_SOURCE_NAMES } from '../../../domain/generation/GenerationSample';
import { formatNumber, formatPercent, formatQuantity } from '../../../domain/format/numbers';
import { capitalize } from '../../../domain/format/text';
import { formatFullInstant } from '../../../domain/format/times';
import { getAreaPhrase } from '../../../domain/places/areas';
import {
  getRenewableShare,
  listMixSlices,
  RENEWABLE_SOURCES,
  RENEWABLE_THRESHOLDS,
  sumSources,
  type GenerationInterval,
  type GenerationMix,
} from '../../../domain/generation/generation';
import { computePercent, explainCalculation } from '../Common/calculation';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable, Figure } from '../Common/Figure';
import type { Qualifier } from '../../../domain/shared/Qualifier';

const QUOTED_SOURCE_COUNT = 3;

export function formatRenewableShare(sharePct: number | null): string {
  return formatPercent(sharePct, RENEWABLE_THRESHOLDS);
}

export function listGenerationQualifiers(country: Country): Qualifier[] {
  return country.unreportedSource ? ['incomplete'] : [];
}

/** "reported generation" where the sources miss a major part of it. */
export function getGenerationNoun(country: Country): string {
  return country.unreportedSource ? 'reported generation' : 'electricity generation';
}

/** A sentence on what the sources miss, or null where they miss nothing major. */
export function getCoverageNote(country: Country): string | null {
  if (!country.unreportedSource) return null;
  const sourceName = ENERGY_SOURCE_NAMES[country.unreportedSource].toLowerCase();
  return `The official sources miss most ${sourceName} power in ${getAreaPhrase(country.code)}.`;
}

export function appendCoverageNote(meaning: string, country: Country): string {
  return [meaning, getCoverageNote(country)].filter(Boolean).join(' ');
}

export function formatShareStatement(country: Country, amount: string, period: string): string {
  return `Renewables made up ${amount} of ${getGenerationNoun(country)} in ${getAreaPhrase(country.code)} on ${period}`;
}

export function explainRenewableShare(
  renewable: number,
  total: number,
  sharePct: number,
  unit: 'MW' | 'GWh' = 'MW',
): string {
  return explainCalculation({
    operands: [renewable, total],
    formatOperand: (amount) => formatNumber(amount, unit === 'GWh' ? 2 : 0),
    formatExpression: (part, whole) => `${part} ${unit} renewable ÷ ${whole} ${unit} in all`,
    compute: computePercent,
    result: sharePct,
    formatResult: formatRenewableShare,
  });
}

/** "1,200 ÷ 4,000 MW = 30.0%", for a source or a group of sources. */
export function explainMixShare(
  { mw, sharePct }: { mw: number; sharePct: number },
  mix: GenerationMix,
  formatShare: (sharePct: number) => string = formatPercent,
): string {
  return explainCalculation({
    operands: [mw, sumSources(mix)!],
    formatOperand: formatNumber,
    formatExpression: (part, total) => `${part} ÷ ${total} MW`,
    compute: computePercent,
    result: sharePct,
    formatResult: formatShare,
  });
}

export function describeRenewableShare(
  { startMs, mix }: GenerationInterval,
  country: Country,
  timeZone: string,
): Figure | null {
  const sharePct = getRenewableShare(mix);
  if (sharePct === null) return null;
  const headline = formatRenewableShare(sharePct);
  const period = formatFullInstant(startMs, timeZone);
  const verdictNote =
    getCoverageNote(country) ?? 'The light is green from 50%, amber from 30% and red below that.';
  return {
    title: 'Renewable share',
    areaName: country.name,
    headline,
    period,
    meaning: `The part of the electricity generated in the country that comes from solar, wind, hydro and biomass. Pumped storage, geothermal and waste are not counted as renewable, and imports do not count at all. ${verdictNote}`,
    arithmetic: [
      explainRenewableShare(sumSources(mix, RENEWABLE_SOURCES)!, sumSources(mix)!, sharePct),
    ],
    statement: formatShareStatement(country, headline, period),
    qualifiers: listGenerationQualifiers(country),
  };
}

export function describeMix(
  { startMs, mix }: GenerationInterval,
  country: Country,
  timeZone: string,
): Figure {
  const slices = listMixSlices(mix);
  const total = formatQuantity(sumSources(mix), 'MW');
  const period = formatFullInstant(startMs, timeZone);
  const largestShares = slices
    .filter(({ mw }) => mw > 0)
    .slice(0, QUOTED_SOURCE_COUNT)
    .map(
      ({ source, sharePct }) =>
        `${ENERGY_SOURCE_NAMES[source].toLowerCase()} ${formatPercent(sharePct)}`,
    );
  const meaning =
    'What each source fed into the public grid in the newest fully reported interval. "Other" holds pumped storage, batteries, waste and geothermal.';
  return {
    title: 'Generation mix',
    areaName: country.name,
    headline: total,
    period,
    meaning: appendCoverageNote(meaning, country),
    arithmetic: slices.map(
      (slice) => `${ENERGY_SOURCE_NAMES[slice.source]}: ${explainMixShare(slice, mix)}`,
    ),
    statement: `${capitalize(getGenerationNoun(country))} in ${getAreaPhrase(country.code)} was ${total} on ${period}, led by ${largestShares.join(', ')}`,
    qualifiers: listGenerationQualifiers(country),
  };
}

export function tabulateMix(
  { startMs, mix }: GenerationInterval,
  country: Country,
  timeZone: string,
): DataTable {
  const timestamp = new Date(startMs).toISOString();
  return {
    title: 'Generation mix',
    areaName: country.name,
    period: formatFullInstant(startMs, timeZone),
    columns: ['country', 'timestamp', 'source', 'mw', 'sharePct'],
    rows: listMixSlices(mix).map(({ source, mw, sharePct }) => [
      country.code,
      timestamp,
      source,
      mw,
      toCsvNumber(sharePct),
    ]),
    qualifiers: listGenerationQualifiers(country),
  };
}
