import type { Country } from '../entities/Country';
import { formatPercent } from '../format/numbers';
import { formatFullInstant } from '../format/times';
import { getAreaPhrase } from '../places/areas';
import type { GenerationInterval } from '../rules/generation';
import { getLowCarbonShare, listGroupShares, type GroupShare } from '../rules/sourceGroups';
import { toCsvNumber } from './csvNumber';
import type { DataTable, Figure } from './Figure';
import {
  explainMixShare,
  formatRenewableShare,
  getGenerationNoun,
  listGenerationQualifiers,
  tabulateMix,
  appendCoverageNote,
} from './mixFigures';

export function formatGroupShare({ name, sharePct }: GroupShare): string {
  return name === 'Renewable' ? formatRenewableShare(sharePct) : formatPercent(sharePct);
}

export function describeSourceGroups(
  { startMs, mix }: GenerationInterval,
  country: Country,
  timeZone: string,
): Figure | null {
  const groups = listGroupShares(mix).filter((group) => group.sharePct !== null);
  if (groups.length === 0) return null;

  const period = formatFullInstant(startMs, timeZone);
  const shares = groups.map((group) => `${formatGroupShare(group)} ${group.name.toLowerCase()}`);
  const arithmetic = groups.map(({ name, mw, sharePct }) => {
    const formatShare = (pct: number): string => formatGroupShare({ name, mw, sharePct: pct });
    return `${name}: ${explainMixShare({ mw: mw!, sharePct: sharePct! }, mix, formatShare)}`;
  });
  const lowCarbonPct = getLowCarbonShare(mix);
  if (lowCarbonPct !== null)
    arithmetic.push(`Low-carbon: renewable + nuclear = ${formatPercent(lowCarbonPct)}`);

  return {
    title: 'Renewable vs fossil',
    areaName: country.name,
    headline: shares[0]!,
    period,
    meaning: appendCoverageNote(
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
