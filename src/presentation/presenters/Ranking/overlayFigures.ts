import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { extent } from 'd3-array';
import type { ComparedCountry } from '../../../domain/ranking/comparison';
import {
  findNewestWholeDayIndex,
  isWholeDay,
  type TrendMetric,
  type TrendOverlay,
} from '../../../domain/ranking/trendOverlay';
import type { Formatter } from '../../i18n/Formatter';
import { getAreaName } from '../../i18n/placeNames';
import { translate } from '../../i18n/translate';
import type { DataTable, Figure } from '../Common/Figure';
import { formatCsvQualifiers, getQualifierLabel } from '../Common/qualifiers';
import { formatCountryNames } from './comparisonFigures';
import { formatMetricValue, getMetricTitle } from './rankingLabels';
import { METRIC_DEFINITIONS } from './rankingMetrics';

/** "France", or "Denmark (DK2)" for the price of one among several zones. */
export function getLineName({ country, zone }: ComparedCountry): string {
  const name = getAreaName(country.code);
  return zone && country.zones.length > 1 ? `${name} (${zone.code})` : name;
}

export function formatOverlayPeriod({ dates }: TrendOverlay, formatter: Formatter): string {
  return formatter.formatDateRange({ from: dates[0]!, to: dates.at(-1)! });
}

/** "France: 55.7% to 80.2%", for each line. Only whole days count. */
export function listLineRanges({ metric, lines }: TrendOverlay, formatter: Formatter): string[] {
  return lines.map((line) => {
    const [minimum = null, maximum = null] = extent(
      line.days.filter(isWholeDay),
      (day) => day.value,
    );
    const area = getLineName(line);
    const lowest = formatMetricValue(minimum, metric, formatter);
    const highest = formatMetricValue(maximum, metric, formatter);
    return t`${area}: ${lowest} to ${highest}`;
  });
}

/** `amounts` is a list such as "Germany 50.0%, France 30.0%". */
function formatOverlayStatement(metric: TrendMetric, date: string, amounts: string): string {
  switch (metric) {
    case 'price':
      return t`Electricity price (wholesale mean, before taxes) on ${date}: ${amounts}`;
    case 'renewableShareYesterday':
      return t`Daily renewable share on ${date}: ${amounts}`;
    case 'gasFill':
      return t`Gas storage fill on gas day ${date}: ${amounts}`;
  }
}

/** The newest day that is whole on every line. Null if there is none. */
export function describeOverlay(overlay: TrendOverlay, formatter: Formatter): Figure | null {
  const { metric, dates, lines } = overlay;
  const dayIndex = findNewestWholeDayIndex(overlay);
  if (dayIndex === -1) return null;

  const { dataset, getMeaning, periodKind } = METRIC_DEFINITIONS[metric];
  const date = dates[dayIndex]!;
  const period = formatOverlayPeriod(overlay, formatter);
  const amounts = lines.map((line) => {
    const { value, qualifiers } = line.days[dayIndex]!;
    const note = qualifiers.length > 0 ? ` (${qualifiers.map(getQualifierLabel).join(', ')})` : '';
    return `${getLineName(line)} ${formatMetricValue(value, metric, formatter)}${note}`;
  });
  return {
    title: getMetricTitle(metric),
    areaName: formatCountryNames(lines),
    headline: amounts.join('\n'),
    period: periodKind.formatFull(date, formatter),
    meaning: getMeaning(),
    arithmetic: [
      t`Lowest and highest whole day, ${period}:`,
      ...listLineRanges(overlay, formatter),
    ],
    statement: formatOverlayStatement(metric, formatter.formatFullDate(date), amounts.join(', ')),
    qualifiers: [],
    dataset,
  };
}

const TABLE_TITLES: Record<TrendMetric, MessageDescriptor> = {
  price: msg`Electricity price over 30 days`,
  renewableShareYesterday: msg`Daily renewable share over 30 days`,
  gasFill: msg`Gas storage fill over 30 days`,
};

export function tabulateOverlay(overlay: TrendOverlay, formatter: Formatter): DataTable {
  const { priceUnit } = formatter;
  const { dataset, getCsvName, toCsvValue } = METRIC_DEFINITIONS[overlay.metric];
  return {
    title: translate(TABLE_TITLES[overlay.metric]),
    areaName: formatCountryNames(overlay.lines),
    period: formatOverlayPeriod(overlay, formatter),
    columns: ['country', 'zone', 'day', getCsvName(priceUnit), 'qualifier'],
    rows: overlay.lines.flatMap(({ country, zone, days }) =>
      days.map(({ date, value, qualifiers }) => [
        country.code,
        zone?.code ?? null,
        date,
        toCsvValue(value, priceUnit),
        formatCsvQualifiers(qualifiers),
      ]),
    ),
    rowSourceIds: overlay.lines.flatMap(({ days, sourceIds }) => days.map(() => sourceIds)),
    qualifiers: [],
    dataset,
  };
}
