import { addDailyConsumption } from '../../../../src/domain/gas/gasConsumption';

function getConsumption(
  gasDay: string,
  monthlyTWh: Record<string, number>,
  yearlyUseTWh: number | null,
) {
  const [day] = addDailyConsumption(
    [{ gasDay, yearlyUseTWh }],
    new Map(Object.entries(monthlyTWh)),
  );
  return [day?.consumptionTWhPerDay, day?.consumptionBasis];
}

describe('addDailyConsumption', () => {
  it("divides the day's own month by its days", () => {
    expect(getConsumption('2026-07-10', { '2026-07': 62, '2025-07': 31 }, 365)).toEqual([
      2,
      'measured',
    ]);
  });

  it("falls back on the same month a year before, with that month's length", () => {
    expect(getConsumption('2025-02-10', { '2025-01': 31, '2024-02': 87 }, 365)).toEqual([
      3,
      'last-year',
    ]);
  });

  it('falls back on the yearly figure over 365', () => {
    expect(getConsumption('2026-07-10', {}, 730)).toEqual([2, 'annual']);
  });

  it('is null when nothing is known', () => {
    expect(getConsumption('2026-07-10', {}, null)).toEqual([null, null]);
  });

  it('takes a month of zero as not reported', () => {
    expect(getConsumption('2026-07-10', { '2026-07': 0, '2025-07': 31 }, null)).toEqual([
      1,
      'last-year',
    ]);
  });
});
