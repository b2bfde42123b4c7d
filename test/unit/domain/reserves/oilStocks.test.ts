import {
  roundEmergencyDays,
  selectReportedOilStocks,
} from '../../../../src/domain/reserves/oilStocks';

const MONTH = { country: 'FI', period: '2026-05' };

describe('selectReportedOilStocks', () => {
  it('takes zero emergency days as missing', () => {
    expect(selectReportedOilStocks([{ ...MONTH, thousandTonnes: 4000, emergencyDays: 0 }])).toEqual(
      [{ ...MONTH, thousandTonnes: 4000, emergencyDays: null }],
    );
  });

  it('drops a month that has no measure', () => {
    expect(selectReportedOilStocks([{ ...MONTH, thousandTonnes: null, emergencyDays: 0 }])).toEqual(
      [],
    );
  });
});

test.each([
  [60.7, 60],
  [89.6, 89],
  [90, 90],
  [96.6, 97],
])('%p emergency days round to %p', (days, expected) => {
  expect(roundEmergencyDays(days)).toBe(expected);
});
