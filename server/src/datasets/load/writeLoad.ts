import { isDeepStrictEqual } from 'node:util';
import { sum } from 'd3-array';
import { splitOverlaps } from '../../../../src/domain/generation/generationIntervals';
import { groupByMarketDate } from '../../../../src/domain/time/intervals';
import type { Queryable } from '../../database/pool';
import type { WriteContext } from '../Dataset';
import { readRollups } from '../rollups/RollupTable';
import { replaceDays } from '../rollups/writeRollups';
import { EMPTY_BATCH_RESULT, listDeliveredDates, type BatchResult } from '../shared/results';
import type { LoadBatch } from './LoadBatch';
import { listLoadIntervals, LOAD_MEANS, type LoadInterval } from './loadMeans';
import { getMarketRangeSpan } from '../../../../src/domain/time/months';

function sumMinutes(intervals: readonly LoadInterval[] = []): number {
  return sum(intervals, ({ minutes }) => minutes);
}

/** Where intervals overlap, the later one in the list gives the value. */
function mergeIntervals(intervals: readonly LoadInterval[]): LoadInterval[] {
  return splitOverlaps(intervals).map(({ items, ...span }) => ({ ...span, mw: items.at(-1)!.mw }));
}

/** A newer value replaces the stored one, and a missing one deletes nothing. */
export async function writeLoad(
  client: Queryable,
  { country, points }: LoadBatch,
  { provider }: WriteContext,
): Promise<BatchResult> {
  const incoming = listLoadIntervals(points);
  if (incoming.length === 0) return EMPTY_BATCH_RESULT;
  const days = [...groupByMarketDate(incoming)].map(([date, intervals]) => ({ date, intervals }));

  const key = { country, provider };
  const selections = [
    { ...key, ...getMarketRangeSpan({ from: days[0]!.date, to: days.at(-1)!.date }) },
  ];
  const storedByDate = groupByMarketDate(
    await readRollups(client, LOAD_MEANS, 'interval', selections),
  );
  const meansByDate = groupByMarketDate(await readRollups(client, LOAD_MEANS, 'day', selections));

  const changedDays = days.flatMap(({ date, intervals }) => {
    const stored = storedByDate.get(date) ?? [];
    const merged = mergeIntervals([...stored, ...intervals]);
    // Possible only for a day of which just the daily mean is kept.
    const isThinner = sumMinutes(merged) < sumMinutes(meansByDate.get(date));
    const isUnchanged = isDeepStrictEqual(merged, mergeIntervals(stored));
    return isThinner || isUnchanged ? [] : { date, intervals: merged };
  });
  await replaceDays(
    client,
    LOAD_MEANS,
    key,
    changedDays.map((day) => day.date),
    changedDays.flatMap((day) => day.intervals),
  );

  return {
    rowCount: incoming.length,
    newestMs: incoming.at(-1)!.startMs,
    hasChanged: changedDays.length > 0,
    deliveredDates: listDeliveredDates(
      days.map(({ date, intervals }) => ({ date, minutes: sumMinutes(intervals) })),
    ),
  };
}
