import { max } from 'd3-array';
import type { GasStorageDay } from '../gas/GasStorageDay';
import type { GenerationSample } from '../generation/GenerationSample';
import { isIncomplete, isRepresentative } from '../generation/generation';
import { getRenewableTrend } from '../generation/renewableTrend';
import type { PricePoint } from '../prices/PricePoint';
import { getPriceHistory } from '../prices/priceSeries';
import type { ComparedCountry } from './comparison';
import type { RankingMetric } from './ranking';
import type { Qualifier } from '../shared/Qualifier';
import { addDays, listDates } from '../time/calendar';

export const MAX_OVERLAID_COUNTRIES = 4;
const OVERLAY_DAY_COUNT = 30;

export type TrendMetric = Extract<RankingMetric, 'price' | 'renewableShareYesterday' | 'gasFill'>;

export interface DailyValue {
  date: string;
  /** Null is a gap. */
  value: number | null;
  qualifiers: Qualifier[];
  /** Whether the day misses generation that the country normally reports. */
  isUnrepresentative?: boolean;
}

/** `zone` is set for prices only. */
export interface CountryTrend extends ComparedCountry {
  days: DailyValue[];
  sourceIds: readonly string[];
}

export interface TrendOverlay {
  metric: TrendMetric;
  dates: string[];
  /** The trends that have a value on any of `dates`, each with one day per date. */
  lines: CountryTrend[];
}

export function listDailyPrices(points: readonly PricePoint[], today: string): DailyValue[] {
  const history = getPriceHistory(points, today, OVERLAY_DAY_COUNT);
  if (!history) return [];
  return history.slots.map(({ price }, index) => ({
    date: history.dates[index]!,
    value: price && price.eurPerMWh,
    qualifiers: price?.isPartial ? ['partial'] : [],
  }));
}

export function listDailyShares(samples: readonly GenerationSample[], today: string): DailyValue[] {
  const days = getRenewableTrend(samples, '30d', today)?.days ?? [];
  return days.map(({ date, sharePct, qualifier, mean }) => ({
    date,
    value: sharePct,
    qualifiers: [mean && isIncomplete(mean) ? ('incomplete' as const) : null, qualifier].filter(
      (item) => item !== null,
    ),
    isUnrepresentative: mean !== null && !isRepresentative(mean),
  }));
}

export function listDailyFills(rows: readonly GasStorageDay[]): DailyValue[] {
  return rows.map(({ gasDay, fullPct, estimated }) => ({
    date: gasDay,
    value: fullPct,
    qualifiers: estimated ? ['estimate'] : [],
  }));
}

export function listReportedDays({ days }: CountryTrend): DailyValue[] {
  return days.filter((day) => day.value !== null);
}

export function isWholeDay({ value, qualifiers, isUnrepresentative }: DailyValue): boolean {
  if (value === null || isUnrepresentative) return false;
  return !qualifiers.includes('running') && !qualifiers.includes('partial');
}

/** The index of the newest date that is whole on every line, or -1. */
export function findNewestWholeDayIndex({ dates, lines }: TrendOverlay): number {
  return dates.findLastIndex((_date, index) =>
    lines.every((line) => isWholeDay(line.days[index]!)),
  );
}

/** Aligns trends by date, on the 30 days up to the newest value. Null if none has a value. */
export function overlayTrends(
  metric: TrendMetric,
  trends: readonly CountryTrend[],
): TrendOverlay | null {
  const lastDate = max(trends.flatMap(listReportedDays), (day) => day.date);
  if (lastDate === undefined) return null;

  const dates = listDates({ from: addDays(lastDate, 1 - OVERLAY_DAY_COUNT), to: lastDate });
  const alignedTrends = trends.map((trend) => {
    const daysByDate = new Map(listReportedDays(trend).map((day) => [day.date, day]));
    const days = dates.map((date) => daysByDate.get(date) ?? { date, value: null, qualifiers: [] });
    return { ...trend, days };
  });
  const lines = alignedTrends.filter((trend) => listReportedDays(trend).length > 0);
  return { metric, dates, lines };
}
