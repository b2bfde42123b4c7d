import { findConversion } from '../../../../src/domain/money/conversion';
import { applyConversion } from '../../../../src/presentation/i18n/Formatter';
import { formatter } from '../../../support/englishFormatter';

const RATES = [
  { date: '2026-12-31', currency: 'DKK', perEuro: 7.46 },
  { date: '2027-01-04', currency: 'DKK', perEuro: 7.47 },
];

test.each([
  ['2026-12-30', undefined],
  ['2027-01-03', 7.46],
  ['2027-01-04', 7.47],
  ['2027-01-14', 7.47],
  ['2027-01-15', undefined],
])('the rate for %s is %s', (date, expected) => {
  expect(findConversion(RATES, 'DKK', date)?.perEuro).toBe(expected);
});

test.each([
  ['DKK', 7.47, '106 øre/kWh', '37.35 kr'],
  ['NOK', 11.5, '163 øre/kWh', '57.50 kr'],
  ['SEK', 11, '156 öre/kWh', '55.00 kr'],
  ['CHF', 0.93, '13.21 Rp./kWh', '4.65 CHF'],
  ['CZK', 24.3, '3.45 Kč/kWh', '121.50 Kč'],
  ['HUF', 390, '55.4 Ft/kWh', '1,950 Ft'],
  ['PLN', 4.25, '0.604 zł/kWh', '21.25 zł'],
  ['RON', 5.1, '0.724 lei/kWh', '25.50 lei'],
] as const)(
  'in %s at %s, 142 EUR/MWh reads %s and €5 reads %s',
  (currency, perEuro, price, amount) => {
    const converted = applyConversion(formatter, { currency, perEuro, rateDate: '2027-01-06' });

    expect(converted.formatPriceWithUnit(142)).toBe(price);
    expect(converted.formatMoney(converted.toShownAmount(5))).toBe(amount);
  },
);
