import { extent } from 'd3-array';
import { formatDateRange } from '../../../domain/format/periods';
import type { PriceUnit } from '../../../domain/prices/priceUnit';
import { capitalize } from '../../../domain/format/text';
import { formatDate } from '../../../domain/format/times';
import type { ComparedCountry, MetricComparison } from '../../../domain/ranking/comparison';
import {
  isWholeDay,
  listReportedDays,
  type CountryTrend,
  type TrendOverlay,
} from '../../../domain/ranking/trendOverlay';
import type { DataTable, Figure } from '../Common/Figure';
import { formatAmount, groupNotes, type DisplayContext } from './rankingLabels';
import { getFigureSources, METRIC_DEFINITIONS } from './rankingMetrics';
import { listEntryCells, listEntryColumns } from './rankingTables';

const LINE_QUALIFIERS = ['incomplete', 'partial', 'estimate'] as const;

function formatCountryNames(countries: readonly ComparedCountry[]): string {
  return countries.map(({ country }) => country.name).join(', ');
}

/** One row for each measure and country. Each row has its own period, so the table has none. */
export function tabulateComparison(
  comparisons: readonly MetricComparison[],
  priceUnit: PriceUnit,
): DataTable {
  return {
    title: 'Energy figures',
    areaName: formatCountryNames(comparisons[0]?.entries ?? []),
    period: '',
    columns: ['measure', ...listEntryColumns('value')],
    rows: comparisons.flatMap(({ ranking: { metric }, entries }) =>
      entries.map((entry) => [
        METRIC_DEFINITIONS[metric].getCsvName(priceUnit),
        ...listEntryCells(entry, metric, priceUnit),
      ]),
    ),
    rowSourceIds: comparisons.flatMap(({ ranking, entries }) =>
      entries.map((entry) => getFigureSources(entry, ranking.metric)),
    ),
    qualifiers: [],
  };
}

/** "France", or "Denmark (DK2)" for the price of one among several zones. */
export function getLineName({ country, zone }: ComparedCountry): string {
  return zone && country.zones.length > 1 ? `${country.name} (${zone.code})` : country.name;
}

/** "incomplete" where it holds throughout, and else "partial on 3 Jan" or "estimate on 2 days". */
function listLineQualifiers(line: CountryTrend): string[] {
  const days = listReportedDays(line);
  return LINE_QUALIFIERS.flatMap((qualifier) => {
    const [first, ...others] = days.filter((day) => day.qualifiers.includes(qualifier));
    if (!first) return [];
    const dayCount = others.length + 1;
    if (dayCount === days.length) return qualifier;
    return `${qualifier} on ${dayCount === 1 ? formatDate(first.date) : `${dayCount} days`}`;
  });
}

/** What qualifies the chart's values: "Netherlands: incomplete", "7 Jan: so far". */
export function listOverlayNotes({ lines }: TrendOverlay): string[] {
  const notes = groupNotes(
    lines.flatMap((line) =>
      listLineQualifiers(line).map((note) => ({ name: line.country.name, note })),
    ),
  );
  const runningDay = lines
    .flatMap((line) => line.days)
    .find((day) => day.qualifiers.includes('running'));
  return runningDay ? [...notes, `${formatDate(runningDay.date)}: so far`] : notes;
}

export function formatOverlayPeriod({ dates }: TrendOverlay): string {
  return formatDateRange({ from: dates[0]!, to: dates.at(-1)! });
}

/** "France: 55.7% to 80.2%", for each line. Only whole days count. */
export function listLineRanges(
  { metric, lines }: TrendOverlay,
  { priceUnit }: DisplayContext,
): string[] {
  return lines.map((line) => {
    const [lowest = null, highest = null] = extent(
      line.days.filter(isWholeDay),
      (day) => day.value,
    );
    const range = [lowest, highest].map((value) => formatAmount(value, metric, priceUnit));
    return `${getLineName(line)}: ${range.join(' to ')}`;
  });
}

/** The newest day that is whole on every line. Null if there is none. */
export function describeOverlay(overlay: TrendOverlay, context: DisplayContext): Figure | null {
  const { metric, dates, lines } = overlay;
  const dayIndex = dates.findLastIndex((_date, index) =>
    lines.every((line) => isWholeDay(line.days[index]!)),
  );
  if (dayIndex === -1) return null;

  const { title, basis, meaning, periodKind } = METRIC_DEFINITIONS[metric];
  const period = periodKind.formatFull(dates[dayIndex]!, context.time);
  const amounts = lines.map((line) => {
    const { value, qualifiers } = line.days[dayIndex]!;
    const note = qualifiers.length > 0 ? ` (${qualifiers.join(', ')})` : '';
    return `${getLineName(line)} ${formatAmount(value, metric, context.priceUnit)}${note}`;
  });
  return {
    title,
    areaName: formatCountryNames(lines),
    headline: amounts.join('\n'),
    period: capitalize(period),
    meaning,
    arithmetic: [
      `Lowest and highest whole day, ${formatOverlayPeriod(overlay)}:`,
      ...listLineRanges(overlay, context),
    ],
    statement: `${title}${basis ? ` (${basis})` : ''} on ${period}: ${amounts.join(', ')}`,
    qualifiers: [],
  };
}

export function tabulateOverlay(overlay: TrendOverlay, priceUnit: PriceUnit): DataTable {
  const { title, getCsvName, toCsvValue } = METRIC_DEFINITIONS[overlay.metric];
  return {
    title: `${title} over ${overlay.dates.length} days`,
    areaName: formatCountryNames(overlay.lines),
    period: formatOverlayPeriod(overlay),
    columns: ['country', 'zone', 'day', getCsvName(priceUnit), 'qualifier'],
    rows: overlay.lines.flatMap(({ country, zone, days }) =>
      days.map(({ date, value, qualifiers }) => [
        country.code,
        zone?.code ?? null,
        date,
        toCsvValue(value, priceUnit),
        qualifiers.join('; '),
      ]),
    ),
    rowSourceIds: overlay.lines.flatMap(({ days, sourceIds }) => days.map(() => sourceIds)),
    qualifiers: [],
  };
}
