// The `problem` of /sources. No I/O.
import { listMissingHistory } from './callRanges';
import { clipRanges } from './coverage';
import { getNewestMs, hasBeenClaimed, isHealthy, type TargetState } from './FeedTask';
import { isCallOverdue, isDataOverdue } from './overdue';

/** Gives one kind of problem of a target, or null if it does not have it. */
type ProblemDescriber = (state: TargetState, nowMs: number) => string | null;

function isEmpty({ current }: TargetState): boolean {
  return isHealthy(current) && current.emptyCount > 0;
}

const describeFailure: ProblemDescriber = ({ target, current }) =>
  current.failureCount > 0 ? `${target}: ${current.problem}` : null;

const describeResponseFault: ProblemDescriber = ({ target, current }) =>
  current.problem && `${target}: ${current.problem}`;

const describeOverdueCall: ProblemDescriber = (state, nowMs) =>
  isCallOverdue(state, nowMs)
    ? `${state.target}: No worker has made the call that was due at ${new Date(state.current.dueMs).toISOString()}`
    : null;

const describeMissingData: ProblemDescriber = (state, nowMs) => {
  if (isEmpty(state)) return `${state.target}: The provider answers with no usable data`;
  if (!isDataOverdue(state, nowMs)) return null;
  const newestMs = getNewestMs(state);
  return newestMs === null
    ? `${state.target}: The provider has sent no dated data`
    : `${state.target}: The provider has sent nothing newer than ${new Date(newestMs).toISOString()}`;
};

const describeBackfillFailure: ProblemDescriber = (state, nowMs) => {
  const failedGaps = state.history.gaps.filter(({ problem }) => problem !== null);
  if (failedGaps.length === 0) return null;
  const [gap] = listMissingHistory(state, nowMs).flatMap((range) => clipRanges(failedGaps, range));
  return gap ? `${state.target} backfill: ${gap.problem}` : null;
};

/** Causes come before their effects. */
const DESCRIBERS = [
  describeFailure,
  describeOverdueCall,
  describeResponseFault,
  describeMissingData,
  describeBackfillFailure,
];

function describeFeedWideProblem(states: TargetState[], nowMs: number): string | null {
  const claimedStates = states.filter(({ current }) => hasBeenClaimed(current));
  if (claimedStates.length === 0) return 'No worker has called the provider yet';
  if (claimedStates.every((state) => isCallOverdue(state, nowMs))) {
    const dueMs = Math.min(...claimedStates.map(({ current }) => current.dueMs));
    return `No worker has made the calls that are due since ${new Date(dueMs).toISOString()}`;
  }
  // More likely a wrong address or a changed query than a lack of data.
  const isEveryTargetEmpty = states.every(
    (state) => isEmpty(state) && state.current.problem === null,
  );
  return isEveryTargetEmpty ? 'The provider answers every request with "no data"' : null;
}

/** Names the cause that all of a feed's `states` share, or else the worst one, and counts the rest. */
export function describeFeedProblem(states: TargetState[], nowMs: number): string | null {
  const feedWideProblem = describeFeedWideProblem(states, nowMs);
  if (feedWideProblem) return feedWideProblem;
  for (const describeProblem of DESCRIBERS) {
    const [firstProblem, ...others] = states.flatMap(
      (state) => describeProblem(state, nowMs) ?? [],
    );
    if (!firstProblem) continue;
    return others.length > 0 ? `${firstProblem} (and ${others.length} more failing)` : firstProblem;
  }
  return null;
}
