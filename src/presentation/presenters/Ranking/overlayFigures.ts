import { t } from '@lingui/core/macro';
import { extent } from 'd3-array';
import type { ComparedCountry } from '../../../domain/ranking/comparison';
import type { RankingMetric } from '../../../domain/ranking/ranking';
import {
  findNewestWholeIndex,
  isWholePoint,
  type TrendMetric,
  type TrendOverlay,
} from '../../../domain/ranking/trendOverlay';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import { getMonth } from '../../../domain/time/calendar';
import { formatRange } from '../../i18n/dateFormatter';
import type { Formatter } from '../../i18n/Formatter';
import { getAreaName } from '../../i18n/placeNames';
import type { DataTable, Figure } from '../Common/Figure';
import { formatCsvQualifiers, getQualifierLabel } from '../Common/qualifiers';
import { listCarbonFactorSteps } from '../Generation/carbonFigures';
import { formatCountryNames } from './comparisonFigures';
import type { MetricDefinition } from './MetricDefinition';
import { formatMetricValue, groupNotes } from './rankingLabels';
import { METRIC_DEFINITIONS } from './rankingMetrics';

/** The same measure under a title and CSV name that do not say "daily". */
const MONTHLY_METRICS: Partial<Record<TrendMetric, RankingMetric>> = {
  renewableShareYesterday: 'renewableShare',
  carbonYesterday: 'carbon',
};

export function getOverlayDefinition({ metric, step }: TrendOverlay): MetricDefinition {
  return METRIC_DEFINITIONS[step === 'month' ? (MONTHLY_METRICS[metric] ?? metric) : metric];
}

/** "France", or "Denmark (DK2)" for the price of one among several zones. */
export function getLineName({ country, zone }: ComparedCountry): string {
  const name = getAreaName(country.code);
  return zone && country.zones.length > 1 ? `${name} (${zone.code})` : name;
}

export function formatOverlayPeriod({ dates, step }: TrendOverlay, formatter: Formatter): string {
  const [from, to] = [dates[0]!, dates.at(-1)!];
  return step === 'month'
    ? formatRange(formatter.formatMonth(getMonth(from)), formatter.formatMonth(getMonth(to)))
    : formatter.formatDateRange({ from, to });
}

/** "France: 55.7% to 80.2%", for each line. Only whole days or months count. */
export function listLineRanges({ metric, lines }: TrendOverlay, formatter: Formatter): string[] {
  return lines.map((line) => {
    const [minimum = null, maximum = null] = extent(
      line.points.filter(isWholePoint),
      (point) => point.value,
    );
    const area = getLineName(line);
    const lowest = formatMetricValue(minimum, metric, formatter);
    const highest = formatMetricValue(maximum, metric, formatter);
    return t`${area}: ${lowest} to ${highest}`;
  });
}

/** `amounts` is a list such as "Germany 50.0%, France 30.0%". */
function formatDayStatement(metric: TrendMetric, date: string, amounts: string): string {
  switch (metric) {
    case 'price':
      return t`Electricity price (wholesale mean, before taxes) on ${date}: ${amounts}`;
    case 'renewableShareYesterday':
      return t`Daily renewable share on ${date}: ${amounts}`;
    case 'carbonYesterday':
      return t`Life-cycle carbon intensity of generation on ${date}: ${amounts}`;
    case 'gasFill':
      return t`Gas storage fill on gas day ${date}: ${amounts}`;
  }
}

function formatMonthStatement(metric: TrendMetric, month: string, amounts: string): string {
  if (metric === 'price')
    return t`Electricity price (wholesale mean, before taxes), ${month}: ${amounts}`;
  return metric === 'carbonYesterday'
    ? t`Life-cycle carbon intensity of generation, ${month}: ${amounts}`
    : t`Renewable share, ${month}: ${amounts}`;
}

function getOverlayMeaning({ metric, step }: TrendOverlay): string {
  if (step === 'month' && metric === 'price') {
    return t`The mean day-ahead exchange price over one month. For a country with several zones it is the named zone alone. A bill adds grid fees, levies and VAT.`;
  }
  if (step === 'month' && metric === 'renewableShareYesterday') {
    return t`Energy from solar, wind, hydro and biomass over all the electricity generated in the country in one month. Imports do not count.`;
  }
  return METRIC_DEFINITIONS[metric].getMeaning();
}

function listOverlayQualifiers({ metric }: TrendOverlay): Qualifier[] {
  return METRIC_DEFINITIONS[metric].isEstimateByBasis ? ['estimate'] : [];
}

/** The factors that the lines share, and then by name those in which a country differs. */
function listFactorSteps({ metric, lines }: TrendOverlay, formatter: Formatter): string[] {
  if (metric !== 'carbonYesterday') return [];
  const stepsByLine = lines.map(({ country }) => listCarbonFactorSteps(country.code, formatter));
  const isShared = (step: string): boolean => stepsByLine.every((steps) => steps.includes(step));
  const ownSteps = lines.flatMap((line, index) =>
    stepsByLine[index]!.filter((step) => !isShared(step)).map((note) => ({
      name: getLineName(line),
      note,
    })),
  );
  return [...stepsByLine[0]!.filter(isShared), ...groupNotes(ownSteps)];
}

/** The newest day or month that is whole on every line. Null if there is none. */
export function describeOverlay(overlay: TrendOverlay, formatter: Formatter): Figure | null {
  const { metric, step, dates, lines } = overlay;
  const index = findNewestWholeIndex(overlay);
  if (index === -1) return null;

  const { getTitle, periodKind } = getOverlayDefinition(overlay);
  const isMonthly = step === 'month';
  const date = dates[index]!;
  const month = formatter.formatMonth(getMonth(date));
  const period = formatOverlayPeriod(overlay, formatter);
  const amounts = lines.map((line) => {
    const { value, qualifiers } = line.points[index]!;
    const note = qualifiers.length > 0 ? ` (${qualifiers.map(getQualifierLabel).join(', ')})` : '';
    return `${getLineName(line)} ${formatMetricValue(value, metric, formatter)}${note}`;
  });
  return {
    title: getTitle(),
    areaName: formatCountryNames(lines),
    headline: amounts.join('\n'),
    period: isMonthly ? month : periodKind.formatFull(date, formatter),
    meaning: getOverlayMeaning(overlay),
    arithmetic: [
      isMonthly
        ? t`Lowest and highest whole month, ${period}:`
        : t`Lowest and highest whole day, ${period}:`,
      ...listLineRanges(overlay, formatter),
      ...listFactorSteps(overlay, formatter),
    ],
    statement: isMonthly
      ? formatMonthStatement(metric, month, amounts.join(', '))
      : formatDayStatement(metric, formatter.formatFullDate(date), amounts.join(', ')),
    qualifiers: listOverlayQualifiers(overlay),
    priceZones: lines.flatMap(({ zone }) => zone?.code ?? []),
  };
}

export function tabulateOverlay(overlay: TrendOverlay, formatter: Formatter): DataTable {
  const { priceUnit } = formatter;
  const { step, lines } = overlay;
  const { getTitle, getCsvName, toCsvValue } = getOverlayDefinition(overlay);
  return {
    title: getTitle(),
    areaName: formatCountryNames(lines),
    period: formatOverlayPeriod(overlay, formatter),
    columns: ['country', 'zone', step, getCsvName(priceUnit), 'qualifier'],
    rows: lines.flatMap(({ country, zone, points }) =>
      points.map(({ date, value, qualifiers }) => [
        country.code,
        zone?.code ?? null,
        step === 'month' ? getMonth(date) : date,
        toCsvValue(value, priceUnit),
        formatCsvQualifiers(
          value === null ? [] : [...listOverlayQualifiers(overlay), ...qualifiers],
        ),
      ]),
    ),
    rowSourceIds: lines.flatMap(({ points, sourceIds }) => points.map(() => sourceIds)),
    qualifiers: listOverlayQualifiers(overlay),
    rowPriceZones: lines.flatMap(({ points, zone }) => points.map(() => zone?.code)),
  };
}
