import { findTargetReachedDay, getTargetStatus } from '../../../../src/domain/gas/storageTarget';
import { buildGasDays } from '../../../app/support/fixtures';

const BELOW_IN_WINDOW = {
  gasDay: '2026-11-15',
  fullPct: 70,
  gasInStorageTWh: 20,
  yearlyUseTWh: 100,
  reachedOn: null,
};

test.each([
  [79.96, 'below'],
  [80, 'met-lower'],
  [89.96, 'met-lower'],
  [90, 'met-upper'],
  [103, 'met-upper'],
])('a fill of %p is %p', (fullPct, level) => {
  expect(getTargetStatus({ ...BELOW_IN_WINDOW, fullPct }).level).toBe(level);
});

test.each([
  ['2026-09-30', 'neutral'],
  ['2026-10-01', 'bad'],
  ['2026-12-01', 'bad'],
  ['2026-12-02', 'neutral'],
])('"Below target" on %s is %s', (gasDay, tone) => {
  expect(getTargetStatus({ ...BELOW_IN_WINDOW, gasDay }).tone).toBe(tone);
});

test('"Below target" is neutral once 90% was reached in the window', () => {
  expect(getTargetStatus({ ...BELOW_IN_WINDOW, reachedOn: '2026-10-03' })).toMatchObject({
    tone: 'neutral',
    note: { kind: 'reached', gasDay: '2026-10-03' },
  });
});

test('"Below target" is neutral where storage holds 35% of yearly use', () => {
  expect(getTargetStatus({ ...BELOW_IN_WINDOW, gasInStorageTWh: 35 }).tone).toBe('neutral');
});

test('90% counts as reached only from 1 October', () => {
  const rows = buildGasDays('DE', { gasDay: '2026-10-10', fullPct: 92 });
  expect(findTargetReachedDay(rows, '2026-10-10')?.gasDay).toBe('2026-10-01');
});
