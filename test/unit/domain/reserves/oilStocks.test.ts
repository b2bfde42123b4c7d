import {
  formatEmergencyDays,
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
  [60.7, '60 days'],
  [89.6, '89 days'],
  [90, '90 days'],
  [96.6, '97 days'],
])('%p emergency days read %p', (days, expected) => {
  expect(formatEmergencyDays(days)).toBe(expected);
});
