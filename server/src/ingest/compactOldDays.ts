import { addDays, type DateRange } from '../../../src/domain/time/calendar';
import { getMarketDate } from '../../../src/domain/time/marketTime';
import type { Queryable } from '../database/pool';
import { getDataset } from '../datasets/batch';
import { listDatasets } from '../providers/endpoint';
import type { Call } from './FeedTask';
import { DETAIL_DAYS } from './scheduleDays';

function getLastCompactedDate(nowMs: number): string {
  return addDays(getMarketDate(nowMs), -DETAIL_DAYS - 1);
}

/** A backfill call's old days, or those that have become old since the previous current call. */
function getOldRange({ kind, range, state }: Call, lastDate: string, nowMs: number): DateRange {
  if (kind === 'history') return { ...range, to: range.to < lastDate ? range.to : lastDate };
  const previousLastDate = getLastCompactedDate(state.current.succeededMs ?? nowMs);
  return { from: addDays(previousLastDate, 1), to: lastDate };
}

/** Reduces the target's old days to daily means, after the response to `call` has been written. */
export async function compactOldDays(client: Queryable, call: Call, nowMs: number): Promise<void> {
  const lastDate = getLastCompactedDate(nowMs);
  const range = getOldRange(call, lastDate, nowMs);
  if (range.from > range.to) return;

  const { feed, target } = call.state;
  const { provider } = feed.endpoint;
  for (const dataset of listDatasets(feed.endpoint)) {
    await getDataset(dataset).compactDays?.(client, { provider, target, range, lastDate });
  }
}
