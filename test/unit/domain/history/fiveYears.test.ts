import { getMonthlyGeneration } from '../../../../src/domain/generation/generationHistory';
import { getMonthlyPrices } from '../../../../src/domain/prices/priceSeries';
import { getMarketDayStart } from '../../../../src/domain/time/marketTime';

const LAST_DATE = '2027-01-06';
const DAY_MINUTES = 1440;

/** The first day, the reported days and the mean of each month. */
const MONTHS = [
  ['2026-10-01', 20, 500],
  ['2026-11-01', 30, 80],
  ['2026-12-01', 31, 90],
  ['2027-01-01', 6, 10],
] as const;

const ROWS = MONTHS.map(([date, dayCount, value]) => {
  const start = new Date(getMarketDayStart(date)).toISOString();
  return {
    country: 'DE',
    start,
    timestamp: start,
    minutes: dayCount * DAY_MINUTES,
    eurPerMWh: value,
    source: 'gas' as const,
    mw: value,
  };
});

test('a partial or running month is neither the cheapest nor the dearest', () => {
  expect(getMonthlyPrices(ROWS, LAST_DATE)).toMatchObject({
    lowest: { eurPerMWh: 80 },
    highest: { eurPerMWh: 90 },
  });
});

test('the mean of the months is weighted by their reported time', () => {
  expect(getMonthlyPrices(ROWS, LAST_DATE)?.mean.eurPerMWh).toBeCloseTo(15_250 / 87);
});

test('months of generation are marked as partial or running', () => {
  const { slots } = getMonthlyGeneration(ROWS, LAST_DATE)!;

  expect(slots.slice(-4).map(({ qualifier }) => qualifier)).toEqual([
    'partial',
    null,
    null,
    'running',
  ]);
});
