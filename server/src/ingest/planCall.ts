// Decides, without I/O, which call a rate bucket makes next.
import { getCurrentRange, listHistoryRanges } from './callRanges';
import { hasBeenClaimed, isLeased, type Call, type TargetState, type TaskKind } from './FeedTask';
import { getTargetRank, isBackfilledFirst } from './targetRank';

const CURRENT_CALLS_PER_HISTORY_CALL = 3;

/**
 * Longest overdue first, which takes the targets in turn. Retries come last, because many that each
 * run into the timeout would otherwise delay the working targets.
 */
function listDueStates(states: TargetState[], kind: TaskKind, nowMs: number): TargetState[] {
  return states
    .filter((state) => state[kind].dueMs <= nowMs && !isLeased(state[kind], nowMs))
    .sort(
      (a, b) =>
        Math.sign(a[kind].failureCount) - Math.sign(b[kind].failureCount) ||
        a[kind].dueMs - b[kind].dueMs ||
        getTargetRank(a.target) - getTargetRank(b.target),
    );
}

function planCurrentCall(states: TargetState[], nowMs: number): Call | undefined {
  const [state] = listDueStates(states, 'current', nowMs);
  return state && { state, kind: 'current', range: getCurrentRange(state, nowMs) };
}

function planHistoryCall(states: TargetState[], nowMs: number): Call | undefined {
  const isFirst = ({ target, history }: TargetState): boolean =>
    isBackfilledFirst(target) && history.failureCount === 0;
  const dueStates = listDueStates(states, 'history', nowMs).sort(
    (a, b) => Number(isFirst(b)) - Number(isFirst(a)),
  );
  for (const state of dueStates) {
    const [range] = listHistoryRanges(state, nowMs);
    if (range) return { state, kind: 'history', range };
  }
  return undefined;
}

/**
 * Prefers current data. After each target's first attempt, backfill gets one call in four, and any
 * call that current data does not need.
 */
export function planCall(
  states: TargetState[],
  callsSinceHistory: number,
  nowMs: number,
): Call | undefined {
  const isEveryTargetTried = states.every(({ current }) => hasBeenClaimed(current));
  const isHistoryTurn = isEveryTargetTried && callsSinceHistory >= CURRENT_CALLS_PER_HISTORY_CALL;
  return isHistoryTurn
    ? (planHistoryCall(states, nowMs) ?? planCurrentCall(states, nowMs))
    : (planCurrentCall(states, nowMs) ?? planHistoryCall(states, nowMs));
}
