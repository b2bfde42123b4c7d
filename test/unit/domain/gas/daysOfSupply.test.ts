import { getDaysOfSupply } from '../../../../src/domain/gas/daysOfSupply';
import { buildGasDays } from '../../../app/support/fixtures';

test.each([
  [undefined, false],
  ['measured', false],
  ['last-year', true],
  ['annual', true],
] as const)('with the consumption basis %p, isEstimate is %p', (consumptionBasis, isEstimate) => {
  expect(getDaysOfSupply(buildGasDays('DE', { consumptionBasis }))).toMatchObject({
    days: 50,
    isEstimate,
  });
});

test('without consumption, withdrawal is the divisor of an estimate', () => {
  const rows = buildGasDays('DE', { consumptionTWhPerDay: null, withdrawalTWh: 4 });
  expect(getDaysOfSupply(rows)).toMatchObject({ days: 25, isEstimate: true });
});

test('one day with a value is enough', () => {
  const rows = buildGasDays('DE', { consumptionTWhPerDay: null });
  rows[3].consumptionTWhPerDay = 5;
  expect(getDaysOfSupply(rows)?.days).toBe(20);
});

test('days before the 30-day window do not count', () => {
  const earlierRows = buildGasDays('DE', { gasDay: '2026-12-06', consumptionTWhPerDay: 90 });
  expect(getDaysOfSupply([...earlierRows, ...buildGasDays('DE')])?.days).toBe(50);
});

test('a divisor of 0 gives no number of days', () => {
  expect(getDaysOfSupply(buildGasDays('DE', { consumptionTWhPerDay: 0 }))?.days).toBeNull();
});
