import { EURO_CONVERSION } from '../../../../src/domain/money/conversion';
import { applyTariff } from '../../../../src/domain/planning/ownPrice';
import {
  getFeeAt,
  isTariffComplete,
  type CompleteTariff,
} from '../../../../src/domain/planning/tariff';
import { HOUR_MS } from '../../../../src/domain/time/durations';

const TARIFF: CompleteTariff = { currency: 'EUR', baseFee: 17.2, vatPct: 19, periods: [] };

function listQuarterPrices(
  eurPerMWh: number,
  changes: Partial<CompleteTariff>,
  conversion = EURO_CONVERSION,
) {
  const hour = { startMs: 0, endMs: HOUR_MS, eurPerMWh };
  return applyTariff([hour], { ...TARIFF, ...changes }, conversion, 'UTC').map(
    (quarter) => quarter.eurPerMWh,
  );
}

describe('the own price', () => {
  test('adds the fees before VAT', () => {
    expect(listQuarterPrices(85.4, {})[0]).toBe(306.306);
  });

  test('can be negative', () => {
    expect(listQuarterPrices(-200, { baseFee: 10, vatPct: 25 })[0]).toBe(-125);
  });

  test('takes zero as a value', () => {
    expect(listQuarterPrices(85.4, { baseFee: 0, vatPct: 0 })[0]).toBe(85.4);
  });

  test('converts fees in øre', () => {
    const conversion = { currency: 'DKK', perEuro: 7.5, rateDate: '2027-01-06' } as const;

    expect(
      listQuarterPrices(100, { currency: 'DKK', baseFee: 75, vatPct: 25 }, conversion)[0],
    ).toBe(250);
  });

  test('changes within an hourly price where a period starts', () => {
    const periods = [{ startMinute: 30, endMinute: 120, days: 'all' as const, fee: 5 }];

    expect(listQuarterPrices(100, { baseFee: 10, vatPct: 0, periods })).toEqual([
      200, 200, 150, 150,
    ]);
  });
});

test('a tariff is incomplete while VAT is not entered', () => {
  expect(isTariffComplete({ ...TARIFF, vatPct: null })).toBe(false);
});

test.each([
  ['Friday 21:45', '2027-01-08T21:45+02:00', 17.2],
  ['Friday 22:00', '2027-01-08T22:00+02:00', 5],
  ['Saturday 00:00', '2027-01-09T00:00+02:00', 17.2],
  ['Monday 05:45', '2027-01-11T05:45+02:00', 5],
  ['Monday 06:00', '2027-01-11T06:00+02:00', 17.2],
  ['22:00 in summer', '2027-07-01T22:00+03:00', 5],
])("a weekday night period, at %s on the country's clock", (_name, instant, expectedFee) => {
  const periods = [{ startMinute: 22 * 60, endMinute: 6 * 60, days: 'weekdays' as const, fee: 5 }];

  expect(getFeeAt({ ...TARIFF, periods }, Date.parse(instant), 'Europe/Helsinki')).toBe(
    expectedFee,
  );
});
