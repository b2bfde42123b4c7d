import { t } from '@lingui/core/macro';
import {
  getRenewableShare,
  getShare,
  listMixSlices,
  sumSources,
  type GenerationMix,
} from '../../../domain/generation/generation';
import type { MixInterval } from '../../../domain/generation/generationRollup';
import type { EnergySource } from '../../../domain/generation/GenerationSample';
import type { MonthComparison } from '../../../domain/history/monthComparison';
import type { PeriodMean } from '../../../domain/history/periodMean';
import type { Country } from '../../../domain/places/Country';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import type { Formatter } from '../../i18n/Formatter';
import { getAreaName } from '../../i18n/placeNames';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable, Figure } from '../Common/Figure';
import { formatCsvQualifiers } from '../Common/qualifiers';
import { appendCoverageNote, listIntervalQualifiers } from '../Generation/coverage';
import { explainMixShare, formatRenewableShare } from '../Generation/mixFigures';
import { choosePowerUnit, formatPower } from '../Generation/powerUnit';
import { getInlineSourceName, getSourceName } from '../Generation/sourceNames';
import {
  formatMonthPeriod,
  formatMonthTitles,
  getMonthComparisonRule,
  getMonthComparisonTitle,
  listComparedPeriods,
  listMonthQualifiers,
} from './monthLabels';
import type { SideBySide, SideBySideRow } from './SideBySide';

type MonthMixes = MonthComparison<MixInterval>;

const QUOTED_SOURCE_COUNT = 5;

/** The sources of either month, by their size in the later one. */
function listComparedSources(comparison: MonthMixes): EnergySource[] {
  const slices = listComparedPeriods(comparison).flatMap(({ mean }) => listMixSlices(mean.mix));
  return [...new Set(slices.map(({ source }) => source))];
}

function listMixQualifiers(comparison: MonthMixes, period: PeriodMean<MixInterval>): Qualifier[] {
  return [...listIntervalQualifiers(period.mean), ...listMonthQualifiers(comparison, period)];
}

export function arrangeMonthMixes(comparison: MonthMixes, formatter: Formatter): SideBySide {
  const { current, yearAgo } = comparison;
  const unit = choosePowerUnit(sumSources(current.mean.mix));
  const createRow = (
    id: string,
    label: string,
    formatMix: (mix: GenerationMix) => string,
  ): SideBySideRow => ({
    id,
    label,
    reference: formatMix(yearAgo?.mean.mix ?? {}),
    value: formatMix(current.mean.mix),
  });

  return {
    ...formatMonthTitles(comparison, formatter),
    rows: [
      ...listComparedSources(comparison).map((source) => ({
        ...createRow(source, getSourceName(source), (mix) =>
          formatter.formatPercent(getShare(mix, [source])),
        ),
        source,
      })),
      createRow('renewable', t`Renewable share`, (mix) =>
        formatRenewableShare(getRenewableShare(mix), formatter),
      ),
      createRow('total', t`Average output, ${unit}`, (mix) =>
        formatPower(sumSources(mix), unit, formatter),
      ),
    ],
  };
}

function formatMixStatement(comparison: MonthMixes, area: string, formatter: Formatter): string {
  const { current, yearAgo } = comparison;
  const sources = listComparedSources(comparison).slice(0, QUOTED_SOURCE_COUNT);
  const formatShares = ({ mix }: MixInterval): string =>
    sources
      .map(
        (source) =>
          `${getInlineSourceName(source)} ${formatter.formatPercent(getShare(mix, [source]))}`,
      )
      .join(', ');
  const period = formatMonthPeriod(current, formatter);
  const shares = formatShares(current.mean);
  if (!yearAgo) {
    return t({
      message: `${area}: reported generation for ${period} was led by ${shares}`,
      comment: '{shares} is a list in the nominative: "gas 60%, solar 10%"',
    });
  }
  const yearAgoPeriod = formatMonthPeriod(yearAgo, formatter);
  const yearAgoShares = formatShares(yearAgo.mean);
  return t({
    message: `${area}: reported generation for ${period} was led by ${shares}, against ${yearAgoShares} for ${yearAgoPeriod}`,
    comment: 'Both shares are lists in the nominative: "gas 60%, solar 10%"',
  });
}

export function describeMonthMixes(
  comparison: MonthMixes,
  country: Country,
  formatter: Formatter,
): Figure {
  const { current } = comparison;
  const periods = listComparedPeriods(comparison);
  const areaName = getAreaName(country.code);
  const share = formatRenewableShare(getRenewableShare(current.mean.mix), formatter);
  return {
    title: getMonthComparisonTitle(),
    areaName,
    headline: t({ message: `${share} renewable`, comment: 'A share of generation' }),
    period: formatMonthPeriod(current, formatter),
    meaning: appendCoverageNote(
      `${t`Each share is a source's energy over all energy generated in the month.`} ${getMonthComparisonRule()}`,
      country,
      periods.map(({ mean }) => mean.incompleteReason).find(Boolean),
    ),
    arithmetic: periods.flatMap(({ dates, mean: { mix } }) =>
      listMixSlices(mix).map(
        (slice) =>
          `${getSourceName(slice.source)}, ${formatter.formatDate(dates.from, 'year')}: ${explainMixShare(slice, mix, formatter)}`,
      ),
    ),
    statement: formatMixStatement(comparison, areaName, formatter),
    qualifiers: [...new Set(periods.flatMap((period) => listMixQualifiers(comparison, period)))],
  };
}

export function tabulateMonthMixes(
  comparison: MonthMixes,
  country: Country,
  formatter: Formatter,
): DataTable {
  return {
    title: t`Generation mix against a year before`,
    areaName: getAreaName(country.code),
    period: formatMonthPeriod(comparison.current, formatter),
    columns: ['country', 'from', 'to', 'minutes', 'source', 'mw', 'sharePct', 'qualifier'],
    rows: listComparedPeriods(comparison).flatMap((period) =>
      listMixSlices(period.mean.mix).map(({ source, mw, sharePct }) => [
        country.code,
        period.dates.from,
        period.dates.to,
        period.coveredMinutes,
        source,
        mw,
        toCsvNumber(sharePct),
        formatCsvQualifiers(listMixQualifiers(comparison, period)),
      ]),
    ),
    qualifiers: [],
  };
}
