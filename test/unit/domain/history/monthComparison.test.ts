import { compareMonth, compareRunningMonth } from '../../../../src/domain/history/monthComparison';
import { rollUpPriceMeans } from '../../../../src/domain/history/priceMeans';
import { getMarketDayStart } from '../../../../src/domain/time/marketTime';

const RUNNING_DATES = { from: '2027-01-01', to: '2027-01-03' };

function buildMean(date: string, eurPerMWh: number, minutes = 1440) {
  return { startMs: getMarketDayStart(date), eurPerMWh, minutes, negativeMinutes: 0 };
}

const YEAR_AGO_DAYS = [
  buildMean('2026-01-01', 10),
  buildMean('2026-01-02', 20),
  buildMean('2026-01-03', 60),
  buildMean('2026-01-04', 900),
];

test('a month is set against the same month a year before', () => {
  const months = [
    buildMean('2025-07-01', 70),
    buildMean('2026-06-01', 80),
    buildMean('2026-07-01', 90),
  ];

  expect(compareMonth(months, '2026-07', rollUpPriceMeans)).toMatchObject({
    current: { mean: { eurPerMWh: 90 } },
    yearAgo: { mean: { eurPerMWh: 70 } },
  });
});

test('a month stands alone where the year before has no data', () => {
  expect(
    compareMonth([buildMean('2026-07-01', 90)], '2026-07', rollUpPriceMeans)?.yearAgo,
  ).toBeNull();
});

test('a running month is set against the same days', () => {
  const days = ['01', '02', '03', '04'].map((day) => buildMean(`2027-01-${day}`, 100));

  expect(
    compareRunningMonth([...YEAR_AGO_DAYS, ...days], RUNNING_DATES, rollUpPriceMeans),
  ).toMatchObject({
    current: { dates: RUNNING_DATES },
    yearAgo: { dates: { to: '2026-01-03' }, mean: { eurPerMWh: 30 } },
  });
});

test('late data ends both years on its newest whole day', () => {
  const days = [
    buildMean('2027-01-01', 100),
    buildMean('2027-01-02', 100),
    buildMean('2027-01-03', 500, 600),
  ];

  expect(
    compareRunningMonth([...YEAR_AGO_DAYS, ...days], RUNNING_DATES, rollUpPriceMeans),
  ).toMatchObject({
    current: { mean: { eurPerMWh: 100 } },
    yearAgo: { mean: { eurPerMWh: 15 } },
  });
});
