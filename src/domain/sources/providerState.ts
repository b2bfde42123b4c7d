import type { FeedStatus } from './FeedStatus';

export type FeedState = FeedStatus['state'];

const STATES_WORST_FIRST: FeedState[] = ['failing', 'not-configured', 'loading', 'ok'];

/** `ok` for an empty list. */
export function getWorstState(states: readonly FeedState[]): FeedState {
  return STATES_WORST_FIRST.find((state) => states.includes(state)) ?? 'ok';
}
