import type { Country } from '../../../domain/places/Country';
import { formatPercent } from '../../../domain/format/numbers';
import { formatFullInstant } from '../../../domain/format/times';
import { getAreaPhrase } from '../../../domain/places/areas';
import type { GenerationInterval } from '../../../domain/generation/generation';
import {
  getLowCarbonShare,
  listGroupShares,
  type GroupShare,
} from '../../../domain/generation/sourceGroups';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable, Figure } from '../Common/Figure';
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
