import type { PricePoint } from '../../../../src/domain/prices/PricePoint';
import { toPriceIntervals } from '../../../../src/domain/prices/prices';
import {
  getDayAheadSeries,
  getPricedDates,
  getPriceHistory,
  listDayAheadMeans,
} from '../../../../src/domain/prices/priceSeries';
import { listDates } from '../../../../src/domain/time/calendar';
import { HOUR_MS } from '../../../../src/domain/time/durations';
import { getMarketDaySpan, getMarketDayStart } from '../../../../src/domain/time/marketTime';
import { listMarketDays } from '../../../../src/domain/time/slots';
import { buildPrices } from '../../../app/support/fixtures';
import { buildDayPrices } from '../../../app/support/seriesFixtures';

const TODAY = '2027-01-07';
const TOMORROW = '2027-01-08';

function getHourlySeries(points: PricePoint[], today = TODAY) {
  return getDayAheadSeries(toPriceIntervals(points), today, HOUR_MS)!;
}

test('listMarketDays agrees with getMarketDaySpan over both clock changes and a leap day', () => {
  const days = listMarketDays('2028-12-31', 366);

  expect(days).toEqual(
    listDates({ from: '2028-01-01', to: '2028-12-31' }).map((date) => ({
      date,
      ...getMarketDaySpan(date),
    })),
  );
});

describe('getDayAheadSeries', () => {
  test('covers today and tomorrow, without yesterday', () => {
    const series = getHourlySeries(buildDayPrices('2027-01-06', TOMORROW, (index) => index));

    expect(series).toMatchObject({
      dates: [TODAY, TOMORROW],
      lowest: { eurPerMWh: 24 },
      highest: { eurPerMWh: 71 },
      mean: { eurPerMWh: 47.5, isPartial: false },
    });
  });

  test.each([
    ['2027-03-28', 23],
    ['2026-10-25', 25],
    ['2028-02-29', 24],
  ])('gives %s its %i hours', (date, hourCount) => {
    const series = getHourlySeries(
      buildDayPrices(date, date, () => 50),
      date,
    );

    expect(series.slots.map((slot) => slot.price?.eurPerMWh)).toEqual(Array(hourCount).fill(50));
  });

  test('averages the quarters of an hour', () => {
    const points = buildPrices('DE', '2027-01-06T23:00:00Z', [10, 20, 30, 41, 0], 15);

    expect(getHourlySeries(points).slots[0]?.price?.eurPerMWh).toBe(25.25);
  });

  test('keeps a missing hour as a gap, outside the mean', () => {
    const series = getHourlySeries(
      buildDayPrices(TODAY, TODAY, (index) => (index === 5 ? null : 80)),
    );

    expect(series.slots[5]?.price).toBeNull();
    expect(series.mean).toMatchObject({ eurPerMWh: 80, isPartial: true });
  });

  test('marks the mean partial while only some hours of tomorrow have a price', () => {
    const points = buildDayPrices(TODAY, TOMORROW, () => 50).slice(0, 25);

    expect(getHourlySeries(points).mean.isPartial).toBe(true);
  });

  test('finds the extremes of an all-negative day', () => {
    const { lowest, highest } = getHourlySeries(
      buildDayPrices(TODAY, TODAY, (index) => -1 - index),
    );

    expect([lowest.eurPerMWh, highest.eurPerMWh]).toEqual([-24, -1]);
  });

  test('shows the last priced day of an old cache', () => {
    expect(
      getHourlySeries(
        buildDayPrices(TODAY, TOMORROW, () => 50),
        '2027-01-12',
      ).dates,
    ).toEqual([TOMORROW]);
  });
});

describe('listDayAheadMeans', () => {
  test.each([
    ['whole', 48, 60],
    ['an hour short', 47, undefined],
  ])("gives tomorrow's mean only when the day is whole: %s", (_, hourCount, expectedMean) => {
    const points = buildDayPrices(TODAY, TOMORROW, (index) => (index < 24 ? 40 : 60)).slice(
      0,
      hourCount,
    );

    const means = listDayAheadMeans(toPriceIntervals(points), TODAY);

    expect(means.map((mean) => mean.price?.eurPerMWh)).toEqual([40, expectedMean]);
  });
});

describe('getPriceHistory', () => {
  const buildDailyMean = (date: string, eurPerMWh: number, minutes?: number) => ({
    country: 'DE',
    start: new Date(getMarketDayStart(date)).toISOString(),
    eurPerMWh,
    minutes,
  });

  test('weights daily means without minutes by the length of their day', () => {
    const points = [buildDailyMean('2026-10-24', 0), buildDailyMean('2026-10-25', 49)];

    expect(getPriceHistory(points, '2026-10-25', 30)?.mean).toMatchObject({
      eurPerMWh: 25,
      isPartial: false,
    });
  });

  test('marks a day partial only under 90% coverage', () => {
    const points = [buildDailyMean('2027-01-06', 50, 1380), buildDailyMean(TODAY, 50, 600)];

    const { slots } = getPriceHistory(points, TODAY, 30)!;

    expect(slots.slice(-2).map((slot) => slot.price?.isPartial)).toEqual([false, true]);
  });

  test('never takes a partial day as the cheapest', () => {
    const points = [buildDailyMean('2027-01-06', 5, 120), buildDailyMean(TODAY, 50, 1440)];

    expect(getPriceHistory(points, TODAY, 30)?.lowest.eurPerMWh).toBe(50);
  });

  test('names only the days that have prices as its period', () => {
    const series = getPriceHistory(
      buildDayPrices('2027-01-05', TODAY, () => 50),
      TODAY,
      365,
    )!;

    expect(series.slots).toHaveLength(365);
    expect(getPricedDates(series)).toEqual({ from: '2027-01-05', to: TODAY });
  });

  test('is null without prices', () => {
    expect(getPriceHistory([], TODAY, 7)).toBeNull();
  });
});
