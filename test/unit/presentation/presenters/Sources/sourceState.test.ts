import type { FeedStatus } from '../../../../../src/domain/sources/FeedStatus';
import {
  describeFeedState,
  getSourceState,
} from '../../../../../src/presentation/presenters/Sources/sourceState';

const buildFeed = (fields: Partial<FeedStatus>) => ({ state: 'ok', ...fields }) as FeedStatus;

test.each([
  ['generation', ['IT', 'DE'], 'Germany; Italy'],
  ['prices', ['DE-LU', 'IT-North'], 'Germany and Luxembourg; North Italy, Milan'],
  ['flows', ['DE>FR', 'FR>DE'], 'France–Germany'],
  ['gas', ['EU'], 'EU'],
])('overdue areas of %s are named: %j', (dataset, overdueAreas, expected) => {
  expect(describeFeedState(buildFeed({ dataset, overdueAreas }))).toBe(
    `New data is overdue: ${expected}.`,
  );
});

test('a feed that is overdue as a whole names no area', () => {
  expect(describeFeedState(buildFeed({ state: 'failing', overdueAreas: ['all'] }))).toMatch(
    /^New data is overdue\. /,
  );
});

test('a working feed needs no description', () => {
  expect(describeFeedState(buildFeed({}))).toBeNull();
});

test.each([
  [[], 'unknown'],
  [[{}, { overdueAreas: ['IT'] }], 'overdue'],
  [[{ state: 'failing' }, { overdueAreas: ['IT'] }], 'failing'],
])('the feeds %j have the state %s', (feeds, expected) => {
  expect(getSourceState(feeds.map(buildFeed))).toBe(expected);
});
