import { getFeedName, type Feed } from '../../../../server/src/ingest/Feed';
import { FEEDS } from '../../../../server/src/registry';

/** A production feed by name, limited to `targets` and without backfill unless `overrides` adds it. */
export function selectFeed(name: string, targets?: string[], overrides: Partial<Feed> = {}): Feed {
  const feed = FEEDS.find((candidate) => getFeedName(candidate) === name);
  if (!feed) throw new Error(`Unknown feed name: ${name}`);
  const endpoint = { ...feed.endpoint, targets: targets ?? feed.endpoint.targets };
  return { ...feed, endpoint, history: undefined, ...overrides };
}
