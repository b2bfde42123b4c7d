import type { Country } from '../../../domain/places/Country';
import type { EnergySource } from '../../../domain/generation/GenerationSample';
import { formatDateRange } from '../../../domain/format/periods';
import { formatFullDate } from '../../../domain/format/times';
import { RENEWABLE_SOURCES, sumSources } from '../../../domain/generation/generation';
import type { DailyShare, RenewableTrend } from '../../../domain/generation/renewableTrend';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable, Figure } from '../Common/Figure';
import {
  explainRenewableShare,
  formatRenewableShare,
  formatShareStatement,
  listGenerationQualifiers,
  appendCoverageNote,
} from './mixFigures';

/** MW times minutes, in GWh. */
const MW_MINUTES_PER_GWH = 60_000;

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
  const renewableGWh = getEnergyGWh(day, RENEWABLE_SOURCES)!;

  return {
    title: 'Renewable share per day',
    areaName: country.name,
    headline,
    period,
    meaning: appendCoverageNote(
      'Energy from solar, wind, hydro and biomass over all energy generated in a Central European day. The average divides the same sums over the whole period. A day with under 90% of its time reported is partial, and is never the lowest or the highest.',
      country,
    ),
    arithmetic: [explainRenewableShare(renewableGWh, getEnergyGWh(day)!, day.sharePct!, 'GWh')],
    statement: formatShareStatement(country, headline, period),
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
