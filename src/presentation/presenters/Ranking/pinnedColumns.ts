import { t } from '@lingui/core/macro';
import { convertPrice, PRICE_DECIMALS } from '../../../domain/prices/priceUnit';
import type { MetricComparison } from '../../../domain/ranking/comparison';
import type { Ranking, RankingEntry, RankingMetric } from '../../../domain/ranking/ranking';
import type { DeviceTime } from '../../../domain/time/DeviceTime';
import { getMarketDate } from '../../../domain/time/marketTime';
import { getRelativeDay } from '../../../domain/time/relativeDay';
import type { Formatter } from '../../i18n/Formatter';
import { getColumnTitle } from './columnLabels';
import { formatMetricValue, getMetricTitle, listEntryNotes } from './rankingLabels';
import { METRIC_DEFINITIONS } from './rankingMetrics';

interface PinnedCell {
  valueText: string;
  /** The change, then the notes. */
  details: string[];
  /** The whole cell, for screen readers. */
  label: string;
}

export interface PinnedColumn {
  metric: RankingMetric;
  /** The title, then the day. */
  headings: string[];
  /** One for each country. */
  cells: PinnedCell[];
}

const POINT_DECIMALS = 1;

function formatDay(date: string, time: DeviceTime, formatter: Formatter): string {
  return getRelativeDay(date, time) === null
    ? formatter.formatRecentDate(date, time.nowMs)
    : formatter.formatRelativeDate(date, getMarketDate(time.nowMs));
}

/** A price changes in its own unit, and a percentage in points. */
function describeChange(
  difference: number,
  metric: RankingMetric,
  formatter: Formatter,
): { text: string; label: string } {
  if (metric !== 'price') {
    const points = formatter.formatSigned(difference, POINT_DECIMALS);
    return {
      text: formatter.formatChange(difference, POINT_DECIMALS),
      label: t({
        message: `${points} points from the day before`,
        comment: 'Percentage points, always with a sign and one decimal',
      }),
    };
  }
  const amount = convertPrice(difference, formatter.priceUnit)!;
  const change = `${formatter.formatSigned(amount, PRICE_DECIMALS)} ${formatter.getPriceUnitLabel()}`;
  return {
    text: formatter.formatChange(amount, PRICE_DECIMALS),
    label: t({ message: `${change} from the day before`, comment: 'change is "+0.35 ct/kWh"' }),
  };
}

function describeCell(
  entry: RankingEntry,
  ranking: Ranking,
  time: DeviceTime,
  formatter: Formatter,
): PinnedCell {
  const { metric } = ranking;
  const { value, period } = entry;
  const change =
    entry.change === undefined ? null : describeChange(entry.change, metric, formatter);
  const notes = listEntryNotes(entry, ranking, 'short', time.nowMs, formatter);
  const labelParts = [
    value !== null && formatMetricValue(value, metric, formatter),
    period !== null && period === ranking.period && formatDay(period, time, formatter),
    ...listEntryNotes(entry, ranking, 'long', time.nowMs, formatter),
    change?.label,
  ];
  return {
    valueText: METRIC_DEFINITIONS[metric].formatValue(value, formatter),
    details: change ? [change.text, ...notes] : notes,
    label: `${getMetricTitle(metric)}: ${labelParts.filter(Boolean).join(', ')}`,
  };
}

export function listPinnedColumns(
  comparisons: readonly MetricComparison[],
  time: DeviceTime,
  formatter: Formatter,
): PinnedColumn[] {
  return comparisons.map(({ ranking, entries }) => {
    const { metric, period } = ranking;
    const title = getColumnTitle(metric, formatter);
    return {
      metric,
      headings: period === null ? [title] : [title, formatDay(period, time, formatter)],
      cells: entries.map((entry) => describeCell(entry, ranking, time, formatter)),
    };
  });
}
