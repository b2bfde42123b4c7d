import type { FeedStatus } from './FeedStatus';

export type FeedState = FeedStatus['state'];

const STATES_WORST_FIRST: FeedState[] = ['failing', 'not-configured', 'loading', 'ok'];

/** The worst state among one provider's feeds, or null if it has none. */
export function getProviderState(feeds: readonly FeedStatus[]): FeedState | null {
  return STATES_WORST_FIRST.find((state) => feeds.some((feed) => feed.state === state)) ?? null;
}
