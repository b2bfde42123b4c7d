import { sum } from 'd3-array';
import type { PricePoint } from '../prices/PricePoint';
import { toPriceIntervals } from '../prices/prices';
import { removeBinaryError } from '../shared/precision';
import type { DateRange } from '../time/calendar';
import { countMinutes } from '../time/marketTime';
import { getPeriodMean, type PeriodMean, type TimedMean } from './periodMean';

export interface PriceMean extends TimedMean {
  eurPerMWh: number;
  /** The time priced below 0. Null where the server does not give it. */
  negativeMinutes: number | null;
}

/** From daily or monthly rows. */
export function listPriceMeans(points: readonly PricePoint[]): PriceMean[] {
  return points.flatMap(({ start, eurPerMWh, minutes, negativeMinutes = null }) =>
    eurPerMWh === null || minutes === undefined
      ? []
      : { startMs: Date.parse(start), minutes, eurPerMWh, negativeMinutes },
  );
}

/** From the auction's own intervals. */
export function listIntervalPrices(points: readonly PricePoint[]): PriceMean[] {
  return toPriceIntervals(points).map((interval) => {
    const { startMs, eurPerMWh } = interval;
    const minutes = countMinutes(interval);
    return { startMs, minutes, eurPerMWh, negativeMinutes: eurPerMWh < 0 ? minutes : 0 };
  });
}

export function rollUpPriceMeans(startMs: number, parts: readonly PriceMean[]): PriceMean {
  const minutes = sum(parts, (part) => part.minutes);
  const hasNegativeMinutes = parts.every((part) => part.negativeMinutes !== null);
  return {
    startMs,
    minutes,
    eurPerMWh: removeBinaryError(sum(parts, (part) => part.eurPerMWh * part.minutes) / minutes),
    negativeMinutes: hasNegativeMinutes ? sum(parts, (part) => part.negativeMinutes) : null,
  };
}

/** The prices of `dates`, or null unless their time below 0 is known. */
export function getNegativeTime(
  prices: readonly PriceMean[],
  dates: DateRange,
): PeriodMean<PriceMean> | null {
  const period = getPeriodMean(prices, dates, rollUpPriceMeans);
  return period?.mean.negativeMinutes === null ? null : period;
}
