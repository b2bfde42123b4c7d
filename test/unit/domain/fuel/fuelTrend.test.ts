import type { FuelPrice } from '../../../../src/domain/fuel/FuelPrice';
import { FUELS } from '../../../../src/domain/fuel/fuel';
import { getFuelTrend } from '../../../../src/domain/fuel/fuelTrend';

const [PETROL, DIESEL] = FUELS;

function buildPetrolRows(pricesByWeek: Record<string, number>): FuelPrice[] {
  return Object.entries(pricesByWeek).map(([weekDate, petrolEurPerL]) => ({
    country: 'DE',
    weekDate,
    petrolEurPerL,
    dieselEurPerL: null,
  }));
}

function getPetrolTrend(
  pricesByWeek: Record<string, number>,
  euPricesByWeek: Record<string, number> = {},
) {
  return getFuelTrend(
    buildPetrolRows(pricesByWeek),
    buildPetrolRows(euPricesByWeek),
    PETROL,
    '3m',
  )!;
}

describe('getFuelTrend', () => {
  test('compares with the previous week, a year ago and the EU, whatever the range', () => {
    const trend = getPetrolTrend(
      { '2026-01-05': 1.8, '2026-12-28': 1.73, '2027-01-04': 1.742 },
      { '2027-01-04': 1.7 },
    );

    expect(
      [trend.previous, trend.yearAgo, trend.euAverage].map(
        (reference) => reference?.differenceEurPerL,
      ),
    ).toEqual([0.012, -0.058, 0.042]);
  });

  test('draws a skipped week as a gap, and compares with the week before it', () => {
    const trend = getPetrolTrend({ '2026-12-21': 1.73, '2027-01-04': 1.742 });

    expect(trend.weeks.slice(-3).map((week) => week.eurPerL)).toEqual([1.73, null, 1.742]);
    expect(trend.previous?.weekDate).toBe('2026-12-21');
  });

  test('takes a neighbouring week for a year ago, but none further away', () => {
    expect(getPetrolTrend({ '2026-01-12': 1.8, '2027-01-04': 1.7 }).yearAgo?.weekDate).toBe(
      '2026-01-12',
    );
    expect(getPetrolTrend({ '2026-01-19': 1.8, '2027-01-04': 1.7 }).yearAgo).toBeNull();
  });

  test("never compares with another week's EU average", () => {
    expect(getPetrolTrend({ '2027-01-04': 1.7 }, { '2026-12-28': 1.6 }).euAverage).toBeNull();
  });

  test('is null for a fuel without prices', () => {
    expect(getFuelTrend(buildPetrolRows({ '2027-01-04': 1.7 }), [], DIESEL, '1y')).toBeNull();
  });
});
