import { selectServedPrices, type PriceAccess } from '../../../../src/domain/prices/priceMerge';
import type { PricePoint } from '../../../../src/domain/prices/PricePoint';
import { floorInstant, HOUR_MS } from '../../../../src/domain/time/durations';
import { countMinutes, type TimeSpan } from '../../../../src/domain/time/marketTime';
import type { Queryable } from '../../database/pool';
import { toReadResult, type ReadResult } from '../shared/results';
import { toTimestamp } from '../shared/upsert';
import { readStoredPrices } from './priceIntervals';
import { readPriceRollups, readZonesWithPrices, type RollupQuery } from './priceRollups';

export interface PriceQuery {
  /** Copied into each row, since two countries can share a zone. */
  country: string;
  zone: string;
  /** Selects the intervals or Central European days that start inside it. */
  span: TimeSpan;
  /** The providers' own intervals by default. */
  step?: 'interval' | RollupQuery['step'];
  priceAccess: PriceAccess;
}

export interface PriceResult extends ReadResult<PricePoint> {
  /** Whether the span has prices, none of which `priceAccess` allows. */
  isWithheld: boolean;
}

async function readIntervals(
  database: Queryable,
  { country, zone, span, priceAccess }: PriceQuery,
): Promise<PriceResult> {
  // Whole hours, so that the bounds of `span` never change which of two overlapping prices wins.
  const stored = await readStoredPrices(database, zone, {
    startMs: floorInstant(span.startMs, HOUR_MS),
    endMs: floorInstant(span.endMs - 1, HOUR_MS) + HOUR_MS,
  });
  const startsInSpan = ({ startMs }: TimeSpan): boolean =>
    startMs >= span.startMs && startMs < span.endMs;
  const prices = selectServedPrices(stored, priceAccess).filter(startsInSpan);
  const rows = prices.map((price) => ({
    country,
    start: toTimestamp(price.startMs),
    eurPerMWh: price.eurPerMWh,
    zone,
    minutes: countMinutes(price),
  }));
  const providers = prices.map((price) => price.provider);
  const isWithheld = rows.length === 0 && stored.some(startsInSpan);
  return { ...toReadResult(rows, providers), isWithheld };
}

async function readPeriods(
  database: Queryable,
  { country, zone, span, priceAccess }: PriceQuery,
  step: RollupQuery['step'],
): Promise<PriceResult> {
  const rollups = await readPriceRollups(database, { zones: [zone], span, step, priceAccess });
  const rows = rollups.map((rollup) => ({
    country,
    start: toTimestamp(rollup.startMs),
    eurPerMWh: rollup.eurPerMWh,
    zone,
    minutes: rollup.minutes,
    minEurPerMWh: rollup.minEurPerMWh,
    maxEurPerMWh: rollup.maxEurPerMWh,
    negativeMinutes: rollup.negativeMinutes,
  }));
  const providers = rollups.flatMap((rollup) => rollup.providers);
  const isWithheld =
    rows.length === 0 && (await readZonesWithPrices(database, [zone], span)).length > 0;
  return { ...toReadResult(rows, providers), isWithheld };
}

export function readPrices(database: Queryable, query: PriceQuery): Promise<PriceResult> {
  const { step = 'interval' } = query;
  return step === 'interval' ? readIntervals(database, query) : readPeriods(database, query, step);
}
