import { getGasHistory, getSeasonalGap } from '../../../../../src/domain/gas/gasHistory';
import type { TargetNote } from '../../../../../src/domain/gas/storageTarget';
import { formatYearGapNote } from '../../../../../src/presentation/presenters/Gas/fillGaps';
import { describeSeasonalGap } from '../../../../../src/presentation/presenters/Gas/gasHistoryFigures';
import { formatDaysOfSupply } from '../../../../../src/presentation/presenters/Gas/gasLabels';
import {
  formatTargetNote,
  listStatusCells,
} from '../../../../../src/presentation/presenters/Gas/targetStatus';
import { buildFills, FIVE_WINTERS } from '../../../../app/support/seriesFixtures';
import { formatter } from '../../../../support/englishFormatter';

test.each([
  [1.2, '1 day'],
  [365, '365 days'],
  [365.1, 'over a year'],
])('%p days read %p', (days, expected) => {
  expect(formatDaysOfSupply(days)).toBe(expected);
});

test('a mean of fewer years is named by their number', () => {
  const gap = getSeasonalGap(getGasHistory(buildFills({ ...FIVE_WINTERS, '2022-01-05': null }))!)!;

  expect(describeSeasonalGap(gap, formatter).headline).toBe(
    '15.7 points below the four-year average',
  );
});

test.each([
  [4.2, '4.2 points above last year'],
  [-4.2, '4.2 points below last year'],
  [0.04, 'level with last year'],
])('a gap of %p reads %p', (points, expected) => {
  expect(formatYearGapNote(points, formatter)).toBe(expected);
});

test.each<[TargetNote, string]>([
  [{ kind: 'reached', gasDay: '2026-10-03' }, 'Reached 90% on 3 Oct.'],
  [{ kind: 'window' }, 'The 90% target is due between 1 Oct and 1 Dec.'],
])('the target note %p reads %p on screen and in CSV', (note, expected) => {
  expect(formatTargetNote(note, formatter)).toBe(expected);
  expect(listStatusCells({ level: 'below', tone: 'neutral', note })).toEqual([
    'Below target',
    expected,
  ]);
});
