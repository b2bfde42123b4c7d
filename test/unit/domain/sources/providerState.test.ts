import { getWorstState } from '../../../../src/domain/sources/providerState';

test.each([
  [['ok', 'ok'], 'ok'],
  [['ok', 'loading'], 'loading'],
  [['loading', 'failing', 'ok'], 'failing'],
  [['not-configured'], 'not-configured'],
  [[], 'ok'],
] as const)('the worst of the states %j is %s', (states, expected) => {
  expect(getWorstState(states)).toBe(expected);
});
