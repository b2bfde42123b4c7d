import {
  getNegativeTime,
  listIntervalPrices,
  listPriceMeans,
} from '../../../../src/domain/history/priceMeans';
import { MINUTE_MS } from '../../../../src/domain/time/durations';

const DATES = { from: '2027-01-06', to: '2027-01-07' };
const DAY = { country: 'DE', start: '2027-01-05T23:00:00Z', eurPerMWh: 40, minutes: 1440 };

test('each negative quarter hour counts 15 minutes, and a price of zero none', () => {
  const points = [-0.01, 0, -20, 5].map((eurPerMWh, index) => ({
    ...DAY,
    start: new Date(Date.parse(DAY.start) + index * 15 * MINUTE_MS).toISOString(),
    eurPerMWh,
    minutes: 15,
  }));

  expect(getNegativeTime(listIntervalPrices(points), DATES)?.mean.negativeMinutes).toBe(30);
});

test('a total with a missing day says how much time it covers', () => {
  expect(getNegativeTime(listPriceMeans([{ ...DAY, negativeMinutes: 75 }]), DATES)).toMatchObject({
    mean: { negativeMinutes: 75 },
    coveredMinutes: 1440,
    totalMinutes: 2880,
  });
});

test('daily rows without negativeMinutes give no total', () => {
  expect(getNegativeTime(listPriceMeans([DAY]), DATES)).toBeNull();
});
