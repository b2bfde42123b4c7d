import type { FeedStatus } from '../../../../src/domain/sources/FeedStatus';
import { getProviderState } from '../../../../src/domain/sources/providerState';

test.each([
  [['ok', 'ok'], 'ok'],
  [['ok', 'loading'], 'loading'],
  [['loading', 'failing', 'ok'], 'failing'],
  [['not-configured'], 'not-configured'],
  [[], null],
])('feeds in the states %j give the provider the state %s', (states, expected) => {
  expect(getProviderState(states.map((state) => ({ state }) as FeedStatus))).toBe(expected);
});
