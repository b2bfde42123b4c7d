// Decides, without I/O, which call a rate bucket makes next.
import { EU_AREA } from '../../../src/domain/places/areas';
import { COUNTRIES } from '../../../src/domain/places/countries';
import { findHistoryRange, getCurrentRange } from './callRanges';
import { isHealthy, isLeased, type Call, type TargetState, type TaskKind } from './FeedTask';

const CURRENT_CALLS_PER_HISTORY_CALL = 3;

/** The targets that a Dashboard shows by default. A country and its default zone rank equally. */
const DASHBOARD_RANKS = new Map<string | null, number>([
  [EU_AREA, -1],
  ...COUNTRIES.flatMap((country, index) => [
    [country.code, index] as const,
    [country.biddingZone, index] as const,
    // A zone that two countries share keeps the earlier rank.
  ]).reverse(),
]);

function getRank({ target }: TargetState): number {
  return DASHBOARD_RANKS.get(target) ?? COUNTRIES.length;
}

/** Longest overdue first, which takes the targets in turn. */
function listDueStates(states: TargetState[], kind: TaskKind, nowMs: number): TargetState[] {
  return states
    .filter((state) => state[kind].dueMs <= nowMs && !isLeased(state[kind], nowMs))
    .sort((a, b) => a[kind].dueMs - b[kind].dueMs || getRank(a) - getRank(b));
}

function planCurrentCall(states: TargetState[], nowMs: number): Call | undefined {
  const [state] = listDueStates(states, 'current', nowMs);
  return state && { state, kind: 'current', range: getCurrentRange(state, nowMs) };
}

/** A target is backfilled only while its current calls succeed. */
function planHistoryCall(states: TargetState[], nowMs: number): Call | undefined {
  for (const state of listDueStates(states, 'history', nowMs)) {
    const range = isHealthy(state.current) && findHistoryRange(state, nowMs);
    if (range) return { state, kind: 'history', range };
  }
  return undefined;
}

/**
 * Current data comes first. Once every target has been tried, every fourth call goes to history,
 * as does any call that current data does not need.
 */
export function planCall(
  states: TargetState[],
  callsSinceHistory: number,
  nowMs: number,
): Call | undefined {
  const isEveryTargetTried = states.every(({ current }) => current.dueMs > 0);
  const isHistoryTurn = isEveryTargetTried && callsSinceHistory >= CURRENT_CALLS_PER_HISTORY_CALL;
  return isHistoryTurn
    ? (planHistoryCall(states, nowMs) ?? planCurrentCall(states, nowMs))
    : (planCurrentCall(states, nowMs) ?? planHistoryCall(states, nowMs));
}
