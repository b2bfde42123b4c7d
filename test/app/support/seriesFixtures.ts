import type { GasStorageDay } from '../../../src/domain/gas/GasStorageDay';
import type { GenerationMix } from '../../../src/domain/generation/generation';
import { addDays } from '../../../src/domain/time/calendar';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/durations';
import { getMarketDayStart } from '../../../src/domain/time/marketTime';
import { buildGasDays, buildGeneration, buildPrices } from './fixtures';

/** Hourly prices for whole Central European days. `getPrice` takes the hour's index from `from`. */
export function buildDayPrices(
  from: string,
  to: string,
  getPrice: (hourIndex: number) => number | null,
  country = 'DE',
) {
  const startMs = getMarketDayStart(from);
  const hourCount = (getMarketDayStart(addDays(to, 1)) - startMs) / HOUR_MS;
  const prices = Array.from({ length: hourCount }, (_, index) => getPrice(index));
  return buildPrices(country, new Date(startMs).toISOString(), prices);
}

/** One interval per mix. Null leaves a gap. */
export function buildMixSeries(
  firstStart: string,
  mixes: (GenerationMix | null)[],
  stepMinutes = 60,
  country = 'DE',
) {
  return mixes.flatMap((mix, index) => {
    const timestamp = new Date(
      Date.parse(firstStart) + index * stepMinutes * MINUTE_MS,
    ).toISOString();
    return mix ? buildGeneration(country, mix, timestamp) : [];
  });
}

/** One row per entry of `fillsByDate`, oldest first. */
export function buildFills(
  fillsByDate: Record<string, number | null>,
  area = 'DE',
): GasStorageDay[] {
  const template = buildGasDays(area)[0]!;
  return Object.keys(fillsByDate)
    .sort()
    .map((gasDay) => ({ ...template, gasDay, fullPct: fillsByDate[gasDay] ?? null }));
}

/** 61.8% on 5 January 2027, after winters that drew 20, 25, 30, 35 and 40 points from there. */
export const FIVE_WINTERS = {
  '2022-01-05': 50,
  '2022-03-31': 30,
  '2023-01-05': 90,
  '2023-03-31': 65,
  '2024-01-05': 84,
  '2024-03-31': 54,
  '2025-01-05': 70,
  '2025-03-31': 35,
  '2026-01-05': 66,
  '2026-03-31': 26,
  '2027-01-05': 61.8,
};
