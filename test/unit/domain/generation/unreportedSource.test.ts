import { groupIntervals } from '../../../../src/domain/generation/generation';

const NOON = '2027-01-07T12:00:00Z';
const NIGHT = '2027-01-07T02:00:00Z';

test.each([
  ['NL', NIGHT, 50, 'unreported-source'],
  ['IE', NOON, 0, 'unreported-source'],
  ['IE', NOON, 50, undefined],
  ['IE', NIGHT, 0, undefined],
  ['DE', NOON, 0, undefined],
])(
  'an unmarked row of %s at %s with %i MW of solar has the reason %p',
  (country, timestamp, mw, expected) => {
    expect(groupIntervals([{ country, timestamp, source: 'solar', mw }])[0].incompleteReason).toBe(
      expected,
    );
  },
);

test('Irish daily means without minutes or solar are marked', () => {
  const rows = ['2027-01-04T23:00:00Z', '2027-01-05T23:00:00Z'].map((timestamp) => ({
    country: 'IE',
    timestamp,
    source: 'gas' as const,
    mw: 900,
  }));

  expect(groupIntervals(rows)[1].incompleteReason).toBe('unreported-source');
});
