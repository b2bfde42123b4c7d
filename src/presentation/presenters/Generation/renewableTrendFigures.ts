import { t } from '@lingui/core/macro';
import type { Country } from '../../../domain/places/Country';
import type { EnergySource } from '../../../domain/generation/GenerationSample';
import { isIncomplete, RENEWABLE_SOURCES, sumSources } from '../../../domain/generation/generation';
import type { DailyShare, RenewableTrend } from '../../../domain/generation/renewableTrend';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable, Figure } from '../Common/Figure';
import { explainRenewableShare, formatRenewableShare, formatShareStatement } from './mixFigures';
import { appendCoverageNote, listSharedQualifiers, listSlotQualifiers } from './coverage';
import { formatCsvQualifiers } from '../Common/qualifiers';
import { appendCoveredTime } from '../Common/coveredTime';
import { getAreaName } from '../../i18n/placeNames';
import type { Formatter } from '../../i18n/Formatter';
import { countMinutes } from '../../../domain/time/marketTime';

/** MW times minutes, in GWh. */
const MW_MINUTES_PER_GWH = 60_000;

function getEnergyGWh({ mean }: DailyShare, sources?: readonly EnergySource[]): number | null {
  const mw = mean && sumSources(mean.mix, sources);
  return mean === null || mw === null ? null : (mw * mean.minutes) / MW_MINUTES_PER_GWH;
}

/** The date, with the cut-off of a running day or the reported time of a partial one. */
function formatDayPeriod(day: DailyShare, cutOffMs: number | null, formatter: Formatter): string {
  if (day.qualifier === null) return formatter.formatFullDate(day.date);

  const hasCutOff = day.qualifier === 'running' && cutOffMs !== null;
  const span = hasCutOff ? { startMs: day.startMs, endMs: cutOffMs } : day;
  const period = hasCutOff ? formatter.formatPeriod(span) : formatter.formatFullDate(day.date);
  const time = { coveredMinutes: day.mean!.minutes, totalMinutes: countMinutes(span) };
  return appendCoveredTime(period, time, formatter);
}

export function describeRenewableTrend(
  { headlineDay: day, cutOffMs }: RenewableTrend,
  country: Country,
  formatter: Formatter,
): Figure {
  const mean = day.mean!;
  const area = getAreaName(country.code);
  const share = formatRenewableShare(day.sharePct, formatter);
  const period = formatDayPeriod(day, cutOffMs, formatter);
  const renewableGWh = getEnergyGWh(day, RENEWABLE_SOURCES)!;

  return {
    title: t`Renewable share per day`,
    areaName: area,
    headline: share,
    period,
    meaning: appendCoverageNote(
      t`Energy from solar, wind, hydro and biomass over all energy generated in a Central European day. The average divides the same sums over the whole period. A day with under 90% of its time reported is partial, and is never the lowest or the highest.`,
      country,
      mean.incompleteReason,
    ),
    arithmetic: [
      explainRenewableShare(renewableGWh, getEnergyGWh(day)!, day.sharePct!, formatter, 'GWh'),
    ],
    statement: formatShareStatement({ area, share, period }, isIncomplete(mean)),
    qualifiers: listSlotQualifiers(day),
  };
}

export function tabulateRenewableTrend(
  { days }: RenewableTrend,
  country: Country,
  formatter: Formatter,
): DataTable {
  return {
    title: t`Renewable share per day`,
    areaName: getAreaName(country.code),
    period: formatter.formatDateRange({ from: days[0]!.date, to: days.at(-1)!.date }),
    columns: ['country', 'marketDay', 'renewableGWh', 'totalGWh', 'renewableSharePct', 'qualifier'],
    rows: days.map((day) => [
      country.code,
      day.date,
      toCsvNumber(getEnergyGWh(day, RENEWABLE_SOURCES)),
      toCsvNumber(getEnergyGWh(day)),
      toCsvNumber(day.sharePct),
      formatCsvQualifiers(listSlotQualifiers(day)),
    ]),
    qualifiers: listSharedQualifiers(days),
  };
}
