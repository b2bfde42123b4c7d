import type { GasImport } from '../../../../src/domain/gas/GasImport';
import {
  getImportComparison,
  getOriginImports,
  isIncompleteImportPeriod,
  listImportMonths,
  type ImportOrigin,
} from '../../../../src/domain/gas/importShares';
import { buildImportDays, buildImportRows } from '../../../app/support/gasSupplyFixtures';

function getRecentImports(rows: GasImport[], origin: ImportOrigin) {
  return getOriginImports(getImportComparison(rows)!.recent, origin);
}

describe('the last 30 days', () => {
  test('Algeria and Libya are North Africa', () => {
    const rows = buildImportDays({ lng: 600, algeria: 350, libya: 50 });

    expect(getRecentImports(rows, 'north-africa')).toMatchObject({ gwhPerDay: 400, sharePct: 40 });
  });

  test('gas from the Turkish grid is not counted as Russian', () => {
    const rows = buildImportDays({
      'russia-turkstream': 70,
      'russia-other': 5,
      'turkiye-mixed': 25,
    });

    expect(getRecentImports(rows, 'russia-pipeline').sharePct).toBe(75);
  });

  test('a share is of energy, not a mean of daily shares', () => {
    const rows = [
      ...buildImportRows('2027-01-04', { lng: 100, norway: 0 }),
      ...buildImportRows('2027-01-05', { lng: 100, norway: 800 }),
    ];

    expect(getRecentImports(rows, 'lng').sharePct).toBe(20);
  });

  test('a day with one partial route is left out for every route', () => {
    const rows = buildImportDays({ lng: 600, norway: 400 }).map((row) =>
      row.date === '2027-01-01' && row.route === 'norway'
        ? { ...row, gwhPerDay: 1, partial: true }
        : row,
    );

    expect(getImportComparison(rows)?.recent).toMatchObject({
      wholeDayCount: 29,
      totalGwhPerDay: 1000,
    });
  });

  test('a net export to the UK stays outside the shares', () => {
    const rows = buildImportDays({ lng: 600, norway: 400, uk: -200 });

    expect(getRecentImports(rows, 'uk')).toMatchObject({ gwhPerDay: -200, sharePct: null });
    expect(getRecentImports(rows, 'lng').sharePct).toBe(60);
  });

  test('an unreported route is missing, not 0', () => {
    expect(getRecentImports(buildImportDays({ lng: 1 }), 'norway').sharePct).toBeNull();
  });

  test('there is no comparison without a whole day', () => {
    expect(
      getImportComparison(buildImportRows('2027-01-05', { lng: 1 }, { partial: true })),
    ).toBeNull();
  });

  test('the year before covers the same dates', () => {
    const rows = [...buildImportDays({ lng: 100 }, '2026-01-05'), ...buildImportDays({ lng: 300 })];

    expect(getImportComparison(rows)?.yearAgo).toMatchObject({
      from: '2025-12-07',
      to: '2026-01-05',
      totalGwhPerDay: 100,
    });
  });
});

test('a month without rows is a gap', () => {
  const months = listImportMonths([
    ...buildImportRows('2025-01-01', { lng: 10, norway: 5 }, { days: 31 }),
    ...buildImportRows('2025-03-01', { lng: 20 }, { days: 6, partial: true }),
  ]);

  expect(months.map((month) => [month.totalGwhPerDay, month.wholeDayCount])).toEqual([
    [15, 31],
    [null, 0],
    [20, 6],
  ]);
});

test.each([
  [27, false],
  [26, true],
])('April with %d whole days is incomplete: %s', (days, isExpectedIncomplete) => {
  const [april] = listImportMonths(buildImportRows('2025-04-01', { lng: 1 }, { days }));

  expect(isIncompleteImportPeriod(april!)).toBe(isExpectedIncomplete);
});
