import BigNumber from 'bignumber.js';
import type { PricePoint } from './PricePoint';
import { subtractDecimal } from '../shared/decimal';
import { floorInstant, HOUR_MS, MINUTE_MS } from '../time/durations';
import { countMinutes, getSameTimeYesterday, type TimeSpan } from '../time/marketTime';

export interface PriceInterval extends TimeSpan {
  eurPerMWh: number;
}

export interface MeanPrice extends PriceInterval {
  /** The intervals that were averaged, clipped to the span. */
  parts: PriceInterval[];
  coveredMinutes: number;
  isPartial: boolean;
}

export interface CurrentPrice {
  hour: TimeSpan;
  price: MeanPrice | null;
  priceYesterday: MeanPrice | null;
  changeEurPerMWh: number | null;
}

/**
 * The intervals that have a price. `points` run oldest first. A point without `minutes` lasts
 * until the next one, an hour at most.
 */
export function toPriceIntervals(points: readonly PricePoint[]): PriceInterval[] {
  return points.flatMap(({ start, minutes, eurPerMWh }, index) => {
    if (eurPerMWh === null) return [];
    const startMs = Date.parse(start);
    if (minutes !== undefined) return { startMs, endMs: startMs + minutes * MINUTE_MS, eurPerMWh };
    const nextPoint = points[index + 1];
    const nextStartMs = nextPoint ? Date.parse(nextPoint.start) : Infinity;
    return { startMs, endMs: Math.min(nextStartMs, startMs + HOUR_MS), eurPerMWh };
  });
}

/** The time-weighted mean over the priced part of `span`, or null if none of it has a price. */
export function getMeanPrice(
  intervals: readonly PriceInterval[],
  { startMs, endMs }: TimeSpan,
): MeanPrice | null {
  const parts = intervals
    .filter((interval) => interval.startMs < endMs && interval.endMs > startMs)
    .map((interval) => ({
      startMs: Math.max(interval.startMs, startMs),
      endMs: Math.min(interval.endMs, endMs),
      eurPerMWh: interval.eurPerMWh,
    }));
  if (parts.length === 0) return null;

  let weightedSum = new BigNumber(0);
  let coveredMinutes = 0;
  for (const part of parts) {
    weightedSum = weightedSum.plus(new BigNumber(part.eurPerMWh).times(countMinutes(part)));
    coveredMinutes += countMinutes(part);
  }
  return {
    startMs,
    endMs,
    eurPerMWh: weightedSum.div(coveredMinutes).toNumber(),
    parts,
    coveredMinutes,
    isPartial: coveredMinutes < countMinutes({ startMs, endMs }),
  };
}

export function getHourSpan(instantMs: number): TimeSpan {
  const startMs = floorInstant(instantMs, HOUR_MS);
  return { startMs, endMs: startMs + HOUR_MS };
}

/** Cuts `span` into consecutive slots of `stepMs`. */
export function splitSpan({ startMs, endMs }: TimeSpan, stepMs: number): TimeSpan[] {
  return Array.from({ length: Math.ceil((endMs - startMs) / stepMs) }, (_, index) => ({
    startMs: startMs + index * stepMs,
    endMs: Math.min(endMs, startMs + (index + 1) * stepMs),
  }));
}

/** The running hour's price, never an earlier one, and its change against yesterday. */
export function getCurrentPrice(intervals: readonly PriceInterval[], nowMs: number): CurrentPrice {
  const hour = getHourSpan(nowMs);
  const price = getMeanPrice(intervals, hour);
  const yesterdayMs = getSameTimeYesterday(hour.startMs);
  const meanYesterday =
    yesterdayMs === null ? null : getMeanPrice(intervals, getHourSpan(yesterdayMs));
  const priceYesterday = meanYesterday?.isPartial ? null : meanYesterday;
  return {
    hour,
    price,
    priceYesterday,
    changeEurPerMWh: subtractDecimal(price?.eurPerMWh ?? null, priceYesterday?.eurPerMWh ?? null),
  };
}
