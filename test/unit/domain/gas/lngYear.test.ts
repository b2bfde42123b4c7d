import { getLngYear } from '../../../../src/domain/gas/lngYear';
import { buildLngDay } from '../../../app/support/gasSupplyFixtures';

test.each([
  [0.5, 0.4, 125],
  [0, 0.4, 0],
  [0.1, 0, null],
  [null, 0.4, null],
])(
  'a send-out of %s TWh at a capacity of %s is a percentage of %s',
  (sendOutTWh, sendOutCapacityTWh, expectedPct) => {
    expect(
      getLngYear([buildLngDay('DE', { sendOutTWh, sendOutCapacityTWh })])?.utilisationPct,
    ).toBe(expectedPct);
  },
);

test('an unreported day is a gap', () => {
  const lngYear = getLngYear([buildLngDay('DE', { gasDay: '2027-01-03' }), buildLngDay('DE')]);

  expect(lngYear?.days.slice(-3).map((day) => day.sendOutTWh)).toEqual([0.1, null, 0.1]);
});

test('the newest day is the last with a figure', () => {
  const emptyDay = buildLngDay('DE', { gasDay: '2027-01-06', fullPct: null, sendOutTWh: null });

  expect(getLngYear([buildLngDay('DE'), emptyDay])?.newest.gasDay).toBe('2027-01-05');
});
