import { isDeepStrictEqual } from 'node:util';
import { sum } from 'd3-array';
import { splitOverlaps } from '../../../../src/domain/generation/generationIntervals';
import {
  LOAD_REFERENCE_DAYS,
  selectPlausibleLoad,
  type LoadInterval,
} from '../../../../src/domain/generation/plausibleLoad';
import { getCountry } from '../../../../src/domain/places/countries';
import { addDays } from '../../../../src/domain/time/calendar';
import { groupByMarketDate } from '../../../../src/domain/time/intervals';
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import { getMarketRangeSpan } from '../../../../src/domain/time/months';
import type { Queryable } from '../../database/pool';
import type { WriteContext } from '../Dataset';
import { readRollups } from '../rollups/RollupTable';
import { replaceDays } from '../rollups/writeRollups';
import { EMPTY_BATCH_RESULT, listDeliveredDates, type BatchResult } from '../shared/results';
import { upsertRows } from '../shared/upsert';
import type { LoadBatch } from './LoadBatch';
import { listLoadIntervals, LOAD_MEANS } from './loadMeans';
import { LOAD_REPORTS, readLoadIntervals } from './loadReports';

function sumMinutes(intervals: readonly LoadInterval[] = []): number {
  return sum(intervals, ({ minutes }) => minutes);
}

/** Where intervals overlap, the later one in the list gives the value. */
function mergeIntervals(intervals: readonly LoadInterval[]): LoadInterval[] {
  return splitOverlaps(intervals).map(({ items, ...span }) => ({ ...span, mw: items.at(-1)!.mw }));
}

/** A newer value replaces the stored one, and a missing or implausible one deletes nothing. */
export async function writeLoad(
  client: Queryable,
  { country, points }: LoadBatch,
  { provider }: WriteContext,
): Promise<BatchResult> {
  const reported = listLoadIntervals(points);
  const [oldest, newest] = [reported.at(0), reported.at(-1)];
  if (!oldest || !newest) return EMPTY_BATCH_RESULT;

  const key = { country, provider };
  const range = { from: getMarketDate(oldest.startMs), to: getMarketDate(newest.startMs) };
  const storedIntervals = await readLoadIntervals(client, key, {
    ...range,
    from: addDays(range.from, -LOAD_REFERENCE_DAYS),
  });
  const storedByDate = groupByMarketDate(storedIntervals);
  const meansByDate = groupByMarketDate(
    await readRollups(client, LOAD_MEANS, 'day', [{ ...key, ...getMarketRangeSpan(range) }]),
  );

  const earlier = storedIntervals.filter(({ startMs }) => startMs < oldest.startMs);
  const incoming = selectPlausibleLoad(reported, getCountry(country), earlier);
  const days = [...groupByMarketDate(incoming)].map(([date, intervals]) => ({ date, intervals }));
  const changedDays = days.flatMap(({ date, intervals }) => {
    const stored = storedByDate.get(date) ?? [];
    const merged = mergeIntervals([...stored, ...intervals]);
    // Possible only for a day of which just the daily mean is kept.
    const isThinner = sumMinutes(merged) < sumMinutes(meansByDate.get(date));
    const isUnchanged = isDeepStrictEqual(merged, mergeIntervals(stored));
    return isThinner || isUnchanged ? [] : { ...key, date, intervals: merged };
  });
  await upsertRows(client, LOAD_REPORTS, changedDays);
  await replaceDays(
    client,
    LOAD_MEANS,
    key,
    changedDays.map((day) => day.date),
    changedDays.flatMap((day) => day.intervals),
  );

  return {
    rowCount: incoming.length,
    newestMs: incoming.at(-1)?.startMs ?? null,
    hasChanged: changedDays.length > 0,
    deliveredDates: listDeliveredDates(
      days.map(({ date, intervals }) => ({ date, minutes: sumMinutes(intervals) })),
    ),
  };
}
