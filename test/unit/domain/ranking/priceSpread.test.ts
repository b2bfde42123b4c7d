import { getPriceSpread } from '../../../../src/domain/ranking/priceSpread';
import { getMarketDayStart } from '../../../../src/domain/time/marketTime';

const THIRTY_DAYS = { range: '30d', today: '2027-01-07' } as const;

function buildMeans(...means: [date: string, eurPerMWh: number, hours?: number][]) {
  return means.map(([date, eurPerMWh, hours = 24]) => ({
    country: 'DE',
    start: new Date(getMarketDayStart(date)).toISOString(),
    eurPerMWh,
    minutes: hours * 60,
  }));
}

test('is the first price minus the second', () => {
  const spread = getPriceSpread(
    buildMeans(['2027-01-07', -5.1]),
    buildMeans(['2027-01-07', 10.2]),
    THIRTY_DAYS,
  );

  expect(spread?.mean).toEqual({ first: -5.1, second: 10.2, spread: -15.3 });
});

test('leaves out a day on which one zone misses an hour, and counts the time that remains', () => {
  const spread = getPriceSpread(
    buildMeans(['2027-01-05', 100], ['2027-01-06', 900], ['2027-01-07', 120]),
    buildMeans(['2027-01-05', 80], ['2027-01-06', 50, 23], ['2027-01-07', 80]),
    THIRTY_DAYS,
  );

  expect(spread).toMatchObject({ mean: { spread: 30 }, coveredMinutes: 2880, totalMinutes: 4320 });
});

test('names only the days that both zones cover', () => {
  const spread = getPriceSpread(
    buildMeans(['2027-01-05', 100], ['2027-01-06', 100]),
    buildMeans(['2027-01-06', 80], ['2027-01-07', 80]),
    THIRTY_DAYS,
  );

  expect(spread?.dates).toEqual({ from: '2027-01-06', to: '2027-01-06' });
});

test('weights a 25-hour day by its length', () => {
  const spread = getPriceSpread(
    buildMeans(['2026-10-24', 0], ['2026-10-25', 49, 25]),
    buildMeans(['2026-10-24', 0], ['2026-10-25', 0, 25]),
    { range: '7d', today: '2026-10-25' },
  );

  expect(spread?.mean.spread).toBe(25);
});

test('a week leaves out the older days of its 30-day rows', () => {
  const spread = getPriceSpread(
    buildMeans(['2026-12-31', 900], ['2027-01-01', 20], ['2027-01-07', 20]),
    buildMeans(['2026-12-31', 0], ['2027-01-01', 10], ['2027-01-07', 10]),
    { range: '7d', today: '2027-01-07' },
  );

  expect(spread).toMatchObject({ dates: { from: '2027-01-01' }, mean: { spread: 10 } });
});

test('five years weight the running month by its days so far', () => {
  const spread = getPriceSpread(
    buildMeans(['2026-12-01', 0, 31 * 24], ['2027-01-01', 38, 7 * 24]),
    buildMeans(['2026-12-01', 0, 31 * 24], ['2027-01-01', 0, 7 * 24]),
    { range: '5y', today: '2027-01-07' },
  );

  expect(spread).toMatchObject({
    dates: { from: '2026-12-01', to: '2027-01-07' },
    mean: { spread: 7 },
  });
});

test('is null where one zone has no rows', () => {
  expect(getPriceSpread(buildMeans(['2027-01-07', 100]), [], THIRTY_DAYS)).toBeNull();
});
