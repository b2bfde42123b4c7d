import type { Country } from '../entities/Country';
import {
  ENERGY_SOURCE_NAMES,
  ENERGY_SOURCES,
  type EnergySource,
} from '../entities/GenerationSample';
import { formatNumber, formatPercent, formatQuantity } from '../format/numbers';
import { formatDateRange, formatPeriod } from '../format/periods';
import { capitalize } from '../format/text';
import { formatFullDate, formatFullInstant } from '../format/times';
import { getAreaPhrase } from '../places/areas';
import {
  listMixSlices,
  RENEWABLE_SOURCES,
  sumSources,
  type GenerationInterval,
} from '../rules/generation';
import type { GenerationHistory } from '../rules/generationHistory';
import type { DailyShare, RenewableTrend } from '../rules/renewableTrend';
import { getLowCarbonShare, listGroupShares, type GroupShare } from '../rules/sourceGroups';
import { getEndMs } from '../time/intervals';
import { getMarketDate } from '../time/marketTime';
import { toCsvNumber } from './csvNumber';
import type { DataTable, Figure } from './Figure';
import {
  describeMix,
  formatRenewableShare,
  getCoverageNote,
  getGenerationNoun,
  listGenerationQualifiers,
  tabulateMix,
} from './mixFigures';

/** MW times minutes, in GWh. */
const MW_MINUTES_PER_GWH = 60_000;

export function formatGroupShare({ name, sharePct }: GroupShare): string {
  return name === 'Renewable' ? formatRenewableShare(sharePct) : formatPercent(sharePct);
}

function withCoverageNote(meaning: string, country: Country): string {
  return [meaning, getCoverageNote(country)].filter(Boolean).join(' ');
}

export function describeSourceGroups(
  { startMs, mix }: GenerationInterval,
  country: Country,
  timeZone: string,
): Figure | null {
  const groups = listGroupShares(mix).filter((group) => group.sharePct !== null);
  if (groups.length === 0) return null;

  const period = formatFullInstant(startMs, timeZone);
  const total = formatQuantity(sumSources(mix), 'MW');
  const shares = groups.map((group) => `${formatGroupShare(group)} ${group.name.toLowerCase()}`);
  const arithmetic = groups.map(
    (group) => `${group.name}: ${formatNumber(group.mw)} ÷ ${total} = ${formatGroupShare(group)}`,
  );
  const lowCarbonPct = getLowCarbonShare(mix);
  if (lowCarbonPct !== null)
    arithmetic.push(`Low-carbon: renewable + nuclear = ${formatPercent(lowCarbonPct)}`);

  return {
    title: 'Renewable vs fossil',
    areaName: country.name,
    headline: shares[0]!,
    period,
    meaning: withCoverageNote(
      'Renewable is solar, wind, hydro and biomass. Fossil is gas, coal, lignite and oil. Nuclear is neither, but counts as low-carbon. "Other" holds pumped storage, batteries, waste and geothermal.',
      country,
    ),
    arithmetic,
    statement: `On ${period}, ${getGenerationNoun(country)} in ${getAreaPhrase(country.code)} was ${shares.join(', ')}`,
    qualifiers: listGenerationQualifiers(country),
  };
}

export function tabulateSourceGroups(
  interval: GenerationInterval,
  country: Country,
  timeZone: string,
): DataTable {
  const timestamp = new Date(interval.startMs).toISOString();
  return {
    ...tabulateMix(interval, country, timeZone),
    title: 'Renewable vs fossil',
    columns: ['country', 'timestamp', 'group', 'mw', 'sharePct'],
    rows: listGroupShares(interval.mix).map(({ name, mw, sharePct }) => [
      country.code,
      timestamp,
      name.toLowerCase(),
      toCsvNumber(mw),
      toCsvNumber(sharePct),
    ]),
  };
}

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
    meaning: withCoverageNote(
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

function getEnergyGWh({ mean }: DailyShare, sources?: readonly EnergySource[]): number | null {
  const mw = mean && sumSources(mean.mix, sources);
  return mean === null || mw === null ? null : (mw * mean.minutes) / MW_MINUTES_PER_GWH;
}

export function describeRenewableTrend(
  { headlineDay: day }: RenewableTrend,
  country: Country,
): Figure {
  const headline = formatRenewableShare(day.sharePct);
  const period = formatFullDate(day.date);
  const renewable = formatQuantity(getEnergyGWh(day, RENEWABLE_SOURCES), 'GWh', 2);

  return {
    title: 'Renewable share per day',
    areaName: country.name,
    headline,
    period,
    meaning: withCoverageNote(
      'Energy from solar, wind, hydro and biomass over all energy generated in a Central European day. The average divides the same sums over the whole period. A day with under 90% of its time reported is partial, and is never the lowest or the highest.',
      country,
    ),
    arithmetic: [
      `${renewable} renewable ÷ ${formatQuantity(getEnergyGWh(day), 'GWh', 2)} in all = ${headline}`,
    ],
    statement: `Renewables made up ${headline} of ${getGenerationNoun(country)} in ${getAreaPhrase(country.code)} on ${period}`,
    qualifiers: listGenerationQualifiers(country).concat(day.qualifier ?? []),
  };
}

export function tabulateRenewableTrend({ days }: RenewableTrend, country: Country): DataTable {
  return {
    title: 'Renewable share per day',
    areaName: country.name,
    period: formatDateRange({ from: days[0]!.date, to: days.at(-1)!.date }),
    columns: ['country', 'marketDay', 'renewableGWh', 'totalGWh', 'renewableSharePct', 'qualifier'],
    rows: days.map((day) => [
      country.code,
      day.date,
      toCsvNumber(getEnergyGWh(day, RENEWABLE_SOURCES)),
      toCsvNumber(getEnergyGWh(day)),
      toCsvNumber(day.sharePct),
      day.qualifier,
    ]),
    qualifiers: listGenerationQualifiers(country),
  };
}
