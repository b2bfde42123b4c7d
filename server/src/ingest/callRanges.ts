import { addDays, type DateRange } from '../../../src/domain/time/calendar';
import { getMarketDate } from '../../../src/domain/time/marketTime';
import { listMissingChunks } from './coverage';
import { getRecentRange } from './Feed';
import type { TargetState } from './FeedTask';

/**
 * The days that the target's next current call asks for. The first call of a day reaches further
 * back for revisions. A retry does not, so that a fault in the older days cannot block the newest.
 */
export function getCurrentRange({ feed, current }: TargetState, nowMs: number): DateRange {
  const { currentDays, revisionDays = currentDays } = feed;
  const isRevisionDue =
    current.failureCount === 0 &&
    current.succeededMs !== null &&
    getMarketDate(current.succeededMs) < getMarketDate(nowMs);
  return getRecentRange(feed, isRevisionDue ? revisionDays : currentDays, nowMs);
}

/** The ranges that backfill still has to fetch for the target, newest first. */
export function listMissingHistory(state: TargetState, nowMs: number): DateRange[] {
  const { feed, current, history } = state;
  if (!feed.history) return [];
  const { from, to } = getRecentRange(feed, feed.history.days, nowMs);
  return listMissingChunks(
    { from, to: addDays(to, -feed.currentDays) },
    [...current.coveredRanges, ...history.coveredRanges],
    feed.history.chunkDays,
  );
}

/**
 * The newest missing range. Each failed or empty call moves on to the next one, so that a range
 * which the provider cannot supply does not block those before it.
 */
export function findHistoryRange(state: TargetState, nowMs: number): DateRange | undefined {
  const chunks = listMissingHistory(state, nowMs);
  if (chunks.length === 0) return undefined;
  return chunks[(state.history.failureCount + state.history.emptyCount) % chunks.length];
}
