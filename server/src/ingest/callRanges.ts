import { greatest } from 'd3-array';
import { addDays, countDaysBetween, type DateRange } from '../../../src/domain/time/calendar';
import { clipRanges, groupIntoChunks, mergeRanges, subtractRanges } from './coverage';
import { getRecentRange, getRevisionWindow } from './Feed';
import { isHealthy, type Call, type TargetState } from './FeedTask';
import { getRetryTime, type Gap } from './gaps';
import { isDataOverdue } from './overdue';

/** An older gap is retried only after all history has been requested once. */
const URGENT_GAP_DAYS = 31;

/**
 * The days that the target's next current call asks for. The first call of a day reads the revision
 * window, and for the last time the day that has just left it. A retry does not, so that a fault in
 * the older days cannot block the newest.
 */
export function getCurrentRange({ feed, current }: TargetState, nowMs: number): DateRange {
  const { from, to } = getRevisionWindow(feed, nowMs);
  const isRevisionDue = isHealthy(current) && feed.getLastDay(current.succeededMs) < to;
  return isRevisionDue
    ? { from: addDays(from, -1), to }
    : getRecentRange(feed, feed.currentDays, nowMs);
}

/**
 * The days before those of a current call that the target lacks, oldest first. A day that was last
 * read inside the revision window is missing again once it has left the window.
 */
export function listMissingHistory(state: TargetState, nowMs: number): DateRange[] {
  const { feed, current, history } = state;
  if (!feed.history) return [];
  const provisionalRanges = [...current.provisionalRanges, ...history.provisionalRanges];
  const range = getRecentRange(feed, feed.history.days, nowMs);
  return subtractRanges(
    clipRanges([range], { ...range, from: feed.history.firstDay ?? range.from }),
    [
      getRecentRange(feed, feed.currentDays, nowMs),
      ...clipRanges(provisionalRanges, getRevisionWindow(feed, nowMs)),
      ...current.coveredRanges,
      ...history.coveredRanges,
    ],
  );
}

/** Whether the provider answers the target's current calls with no data, or with old data only. */
export function isDuringOutage(state: TargetState, nowMs: number): boolean {
  return state.current.emptyCount > 0 || isDataOverdue(state, nowMs);
}

/** The first day of the chunk before the oldest day that the provider has delivered. */
function getProbeStart({ feed, current, history }: TargetState, nowMs: number): string {
  const [oldestRange = getRecentRange(feed, feed.currentDays, nowMs)] = mergeRanges(
    [current, history].flatMap((task) => [...task.coveredRanges, ...task.provisionalRanges]),
  );
  return addDays(oldestRange.from, -(feed.history?.chunkDays ?? 0));
}

/** Whether a backfill call asks only for days before the oldest one that is final. */
export function isBeforeDeliveredHistory({ kind, range, state }: Call): boolean {
  const [oldestRange] = mergeRanges([
    ...state.current.coveredRanges,
    ...state.history.coveredRanges,
  ]);
  return kind === 'history' && oldestRange !== undefined && range.to < oldestRange.from;
}

/** The newest rejected gap, while it has several days. It can hold the provider's first day. */
function listBoundaryGaps(gaps: Gap[]): Gap[] {
  const newestGap = greatest(
    gaps.filter((gap) => gap.isRejected),
    (gap) => gap.to,
  );
  return newestGap && newestGap.from < newestGap.to ? [newestGap] : [];
}

/** The gaps in which some days can be why the provider refuses the others. */
function listRefusedGaps(gaps: Gap[]): Gap[] {
  const failingGaps = gaps.filter(
    ({ problem, attemptCount }) => problem !== null && attemptCount > 1,
  );
  return [...failingGaps, ...listBoundaryGaps(gaps)];
}

function halveRange(range: DateRange): DateRange[] {
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  return groupIntoChunks([range], Math.ceil(dayCount / 2));
}

/** The target's gaps whose retry is not due yet. */
export function listDeferredRanges(
  state: TargetState,
  nowMs: number,
): (DateRange & { dueMs: number })[] {
  const { gaps } = state.history;
  if (gaps.length === 0) return [];
  const context = {
    isDuringOutage: isDuringOutage(state, nowMs),
    probeFrom: getProbeStart(state, nowMs),
  };
  return subtractRanges(gaps, listBoundaryGaps(gaps))
    .map((gap) => ({ from: gap.from, to: gap.to, dueMs: getRetryTime(gap, context) }))
    .filter(({ dueMs }) => dueMs > nowMs);
}

/**
 * The ranges of the backfill calls that are due, newest first. A target is backfilled only while its
 * current calls succeed, and as of the last one, since the next one can cover days too.
 */
export function listHistoryRanges(state: TargetState, nowMs: number): DateRange[] {
  const { feed, current, history } = state;
  if (!feed.history || !isHealthy(current)) return [];
  const missingRanges = listMissingHistory(state, current.succeededMs);
  const isFirstPass = subtractRanges(missingRanges, history.gaps).length > 0;
  const urgentRange = getRecentRange(feed, URGENT_GAP_DAYS, nowMs);
  const dueRanges = subtractRanges(missingRanges, [
    ...listDeferredRanges(state, nowMs),
    ...history.gaps.filter((gap) => isFirstPass && gap.to < urgentRange.from),
  ]);

  const refusedRanges = listRefusedGaps(history.gaps).flatMap((gap) => clipRanges(dueRanges, gap));
  return [
    ...refusedRanges.flatMap(halveRange),
    ...groupIntoChunks(subtractRanges(dueRanges, refusedRanges), feed.history.chunkDays),
  ].sort((a, b) => b.to.localeCompare(a.to));
}
