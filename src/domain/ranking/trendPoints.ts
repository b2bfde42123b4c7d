// One country's values for Compare's chart.
import type { GasStorageDay } from '../gas/GasStorageDay';
import { getCarbonIntensity } from '../generation/carbon';
import type { GenerationSample } from '../generation/GenerationSample';
import {
  getRenewableShare,
  isIncomplete,
  isRepresentative,
  type GenerationMix,
} from '../generation/generation';
import { getDailyGeneration, getMonthlyGeneration } from '../generation/generationHistory';
import type { PricePoint } from '../prices/PricePoint';
import { getMonthlyPrices, getPriceHistory, type PriceSlot } from '../prices/priceSeries';
import type { Qualifier } from '../shared/Qualifier';
import { addDays } from '../time/calendar';
import { isMonthRunning } from '../time/months';
import { RANGE_DAY_COUNTS } from '../time/ranges';

export type TrendRange = '7d' | '30d' | '1y' | '5y';

export interface TrendPeriod {
  range: TrendRange;
  today: string;
}

export interface TrendPoint {
  /** The day, or the first day of the month. */
  date: string;
  /** Null is a gap. */
  value: number | null;
  qualifiers: Qualifier[];
  /** Whether the point misses generation that the country normally reports. */
  isUnrepresentative?: boolean;
  /** The share of generation that a carbon intensity leaves out. */
  otherPct?: number;
}

/** A week is cut from the 30 days' rows, which give daily means and are usually loaded already. */
export function getRequestRange(range: TrendRange): Exclude<TrendRange, '7d'> {
  return range === '7d' ? '30d' : range;
}

/** A slot per day, or per month for five years. */
export function listTrendPriceSlots(
  rows: readonly PricePoint[],
  { range, today }: TrendPeriod,
): (PriceSlot & { date: string })[] {
  const requestRange = getRequestRange(range);
  const series =
    requestRange === '5y'
      ? getMonthlyPrices(rows, today)
      : getPriceHistory(rows, today, RANGE_DAY_COUNTS[requestRange]);
  const slots = series?.slots.map((slot, index) => ({ ...slot, date: series.dates[index]! })) ?? [];
  return range === '7d' ? slots.slice(-RANGE_DAY_COUNTS[range]) : slots;
}

export function listPricePoints(rows: readonly PricePoint[], period: TrendPeriod): TrendPoint[] {
  return listTrendPriceSlots(rows, period).map((slot) => {
    const qualifiers: Qualifier[] = slot.price?.isPartial ? ['partial'] : [];
    if (period.range === '5y' && isMonthRunning(slot)) qualifiers.push('running');
    return { date: slot.date, value: slot.price && slot.price.eurPerMWh, qualifiers };
  });
}

function listMixPoints(
  rows: readonly GenerationSample[],
  { range, today }: TrendPeriod,
  measureMix: (mix: GenerationMix) => Pick<TrendPoint, 'value' | 'otherPct'>,
): TrendPoint[] {
  const requestRange = getRequestRange(range);
  const history =
    requestRange === '5y'
      ? getMonthlyGeneration(rows, addDays(today, -1))
      : getDailyGeneration(rows, requestRange, today);
  return (history?.slots ?? []).map(({ date, mean, qualifier }) => {
    if (!mean) return { date, value: null, qualifiers: [] };
    const qualifiers: Qualifier[] = isIncomplete(mean) ? ['incomplete'] : [];
    if (qualifier) qualifiers.push(qualifier);
    return {
      date,
      ...measureMix(mean.mix),
      qualifiers,
      isUnrepresentative: !isRepresentative(mean),
    };
  });
}

export function listSharePoints(
  rows: readonly GenerationSample[],
  period: TrendPeriod,
): TrendPoint[] {
  return listMixPoints(rows, period, (mix) => ({ value: getRenewableShare(mix) }));
}

/** `rows` are one country's. */
export function listCarbonPoints(
  rows: readonly GenerationSample[],
  period: TrendPeriod,
): TrendPoint[] {
  return listMixPoints(rows, period, (mix) => {
    const intensity = getCarbonIntensity(mix, rows[0]!.country);
    return { value: intensity && intensity.gPerKWh, otherPct: intensity?.otherPct };
  });
}

export function listFillPoints(rows: readonly GasStorageDay[]): TrendPoint[] {
  return rows.map(({ gasDay, fullPct, estimated }) => ({
    date: gasDay,
    value: fullPct,
    qualifiers: estimated ? ['estimate'] : [],
  }));
}
