import {
  getFillStatus,
  getGasHistory,
  getSeasonalGap,
} from '../../../../src/domain/gas/gasHistory';
import { getGasOutlook, getOutlookEndDate } from '../../../../src/domain/gas/gasOutlook';
import { getYearOverYear, type YearOverYear } from '../../../../src/domain/gas/gasYears';
import { getStorageRates } from '../../../../src/domain/gas/storageRates';
import { buildGasDays } from '../../../app/support/fixtures';
import { buildFills, FIVE_WINTERS } from '../../../app/support/seriesFixtures';

const buildHistory = (fillsByDate: Record<string, number | null>) =>
  getGasHistory(buildFills(fillsByDate))!;

test('recent days win over an older copy of the history', () => {
  const history = getGasHistory(buildFills(FIVE_WINTERS), buildFills({ '2027-01-05': 62 }));

  expect(history?.newest).toMatchObject({ fullPct: 62, pointsVsYearAgo: -4 });
});

describe('getSeasonalGap', () => {
  test('compares with last year and the five-year mean', () => {
    expect(getSeasonalGap(buildHistory(FIVE_WINTERS))).toMatchObject({
      fill: { pointsVsYearAgo: -4.2 },
      meanPct: 72,
      pointsVsMean: -10.2,
    });
  });

  test('is null without earlier years', () => {
    expect(getSeasonalGap(buildHistory({ '2027-01-05': 61.8 }))).toBeNull();
  });
});

describe('getGasOutlook', () => {
  test("adds each past year's change to the newest fill", () => {
    expect(getGasOutlook(buildHistory(FIVE_WINTERS))).toMatchObject({
      endDate: '2027-03-31',
      lowPct: 21.8,
      highPct: 41.8,
      yearCount: 5,
    });
  });

  test('stops at 0', () => {
    expect(getGasOutlook(buildHistory({ ...FIVE_WINTERS, '2027-01-05': 30 }))).toMatchObject({
      lowPct: 0,
      highPct: 10,
    });
  });

  test('passes 100 where storage is over its stated capacity', () => {
    const history = buildHistory({
      '2024-01-05': 100,
      '2024-03-31': 99.1,
      '2025-01-05': 100,
      '2025-03-31': 99.3,
      '2026-01-05': 100,
      '2026-03-31': 99.5,
      '2027-01-05': 101.8,
    });

    expect(getGasOutlook(history)).toMatchObject({ lowPct: 100.9, highPct: 101.3 });
  });

  test("stops at the past years' highest final fill if that is over 100", () => {
    expect(getGasOutlook(buildHistory({ ...FIVE_WINTERS, '2022-03-31': 104 }))?.highPct).toBe(104);
  });

  test('stops at 100', () => {
    expect(getGasOutlook(buildHistory({ ...FIVE_WINTERS, '2022-03-31': 95 }))?.highPct).toBe(100);
  });

  test('needs three years', () => {
    const threeWinters = { ...FIVE_WINTERS, '2022-03-31': null, '2023-01-05': null };

    expect(getGasOutlook(buildHistory(threeWinters))?.yearCount).toBe(3);
    expect(getGasOutlook(buildHistory({ ...threeWinters, '2024-03-31': null }))).toBeNull();
  });

  test('pairs a December day with the following March', () => {
    const history = buildHistory({
      '2023-12-10': 90,
      '2024-03-31': 60,
      '2024-12-10': 80,
      '2025-03-31': 30,
      '2025-12-10': 70,
      '2026-03-31': 30,
      '2026-12-10': 75,
    });

    expect(getGasOutlook(history)?.years.map((year) => year.resultPct)).toEqual([35, 25, 45]);
  });

  test.each([
    ['2027-03-30', '2027-03-31'],
    ['2027-03-31', '2027-11-01'],
    ['2027-10-31', '2027-11-01'],
    ['2027-11-01', '2028-03-31'],
  ])('runs from %s to %s', (gasDay, expectedEndDate) => {
    expect(getOutlookEndDate(gasDay)).toBe(expectedEndDate);
  });
});

describe('getYearOverYear', () => {
  function listFillsOn({ dates, years }: YearOverYear, date: string) {
    return years.map((year) => year.fillsPct[dates.indexOf(date)]);
  }

  test('aligns a past leap year by month and day', () => {
    const history = buildHistory({ '2024-02-29': 61, '2024-03-01': 60, '2025-03-01': 40 });

    expect(listFillsOn(getYearOverYear(history, 'calendar'), '2025-03-01')).toEqual([40, 60, null]);
  });

  test('compares a leap day with 28 February', () => {
    const comparison = getYearOverYear(
      buildHistory({ '2027-02-28': 45, '2027-03-01': 44, '2028-02-29': 50 }),
      'calendar',
    );

    expect(comparison.dates).toHaveLength(366);
    expect(listFillsOn(comparison, '2028-02-29')).toEqual([50, 45, null]);
  });

  test('runs a gas year from October to September', () => {
    const { dates, years } = getYearOverYear(buildHistory(FIVE_WINTERS), 'gas-year');

    expect([dates[0], dates.at(-1)]).toEqual(['2026-10-01', '2027-09-30']);
    expect(years.map((year) => year.name)).toEqual(['2026/27', '2025/26', '2024/25']);
  });

  test('keeps the running year out of the five-year range', () => {
    const { pastRanges } = getYearOverYear(
      buildHistory({ ...FIVE_WINTERS, '2027-01-05': 10 }),
      'calendar',
    );

    expect(pastRanges[4]).toEqual({ lowPct: 50, highPct: 90, yearCount: 5 });
  });
});

describe('getFillStatus inside the target window', () => {
  test('names the first day at 90%', () => {
    const history = buildHistory({ '2026-10-03': 90.2, '2026-10-04': 91, '2026-11-30': 78 });

    expect(getFillStatus(history.newest, history)).toEqual({
      level: 'below',
      tone: 'neutral',
      note: { kind: 'reached', gasDay: '2026-10-03' },
    });
  });

  test('is bad only once the history shows that 90% was not reached', () => {
    const history = buildHistory({ '2026-10-03': 85, '2026-11-30': 78 });

    expect(getFillStatus(history.newest, null).tone).toBe('neutral');
    expect(getFillStatus(history.newest, history).tone).toBe('bad');
  });
});

test('getStorageRates keeps an unreported day as a gap', () => {
  const rows = buildGasDays('DE').filter((row) => row.gasDay !== '2027-01-04');

  const { days } = getStorageRates(rows)!;

  expect(days).toHaveLength(30);
  expect(days.slice(-3).map((day) => day.netTWh)).toEqual([-1, null, -1]);
});
