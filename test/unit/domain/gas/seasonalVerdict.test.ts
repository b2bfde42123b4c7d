import { getGasHistory, getSeasonalGap } from '../../../../src/domain/gas/gasHistory';
import { getSeasonalVerdict } from '../../../../src/domain/gas/seasonalVerdict';
import { buildFills, FIVE_WINTERS } from '../../../app/support/seriesFixtures';

function getVerdict(fillsByDate: Record<string, number>) {
  return getSeasonalVerdict(getSeasonalGap(getGasHistory(buildFills(fillsByDate))!)!);
}

// The five winters have a mean of 72% and a range of 50% to 90%.
test.each([
  [74, 'near', 'inside'],
  [70, 'near', 'inside'],
  [74.1, 'above', 'inside'],
  [69.9, 'below', 'inside'],
  [90, 'above', 'inside'],
  [90.1, 'above', 'above'],
  [49.9, 'below', 'below'],
])('a fill of %s is %s normal and %s the range', (fullPct, level, rangePosition) => {
  expect(getVerdict({ ...FIVE_WINTERS, '2027-01-05': fullPct })).toMatchObject({
    level,
    rangePosition,
  });
});

test('two past years give no verdict', () => {
  expect(getVerdict({ '2025-01-05': 70, '2026-01-05': 66, '2027-01-05': 20 })).toBeNull();
});
