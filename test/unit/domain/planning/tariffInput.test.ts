import {
  parseTariff,
  type PeriodDraft,
  type TariffDraft,
} from '../../../../src/domain/planning/tariffInput';
import { parseTimeOfDay } from '../../../../src/domain/planning/typedValues';

function parseDraft(changes: Partial<TariffDraft>) {
  return parseTariff({ currency: 'EUR', baseFee: '1', vatPct: '19', periods: [], ...changes });
}

function buildPeriod(startMinute: string, endMinute: string, days: PeriodDraft['days'] = 'all') {
  return { startMinute, endMinute, days, fee: '5' };
}

test.each([
  ['EUR', '17,2', 17.2],
  ['EUR', '17.2', 17.2],
  ['EUR', ' 19 ', 19],
  ['EUR', '0', 0],
  ['EUR', ',5', 0.5],
  ['EUR', '7.', 7],
  ['EUR', '100', 100],
  ['EUR', '17,2 ct', 17.2],
  ['EUR', '17.2 Cent/kWh', 17.2],
  ['EUR', '0,172 €', 17.2],
  ['EUR', '€0.172/kWh', 17.2],
  ['DKK', '92,5 øre', 92.5],
  ['DKK', '1,10 kr.', 110],
  ['SEK', '1\u00a0050,5 öre', 1050.5],
  ['SEK', '1.050,5', 1050.5],
  ['NOK', '1,050.5', 1050.5],
  ['CHF', '14.2 Rp./kWh', 14.2],
  ['HUF', '135,5 Ft', 135.5],
  ['PLN', '0,3456 zł', 0.3456],
  ['CZK', '2,345 Kč', 2.345],
] as const)('a fee in %s of "%s" is %s', (currency, baseFee, expected) => {
  expect(parseDraft({ currency, baseFee }).value?.baseFee).toBe(expected);
});

test.each(['19', '19%', '19 %', '19,0\u202f%'])('VAT of "%s" is 19', (vatPct) => {
  expect(parseDraft({ vatPct }).value?.vatPct).toBe(19);
});

test.each([
  ['', 'missing'],
  ['abc', 'not-a-number'],
  ['17,2,1', 'not-a-number'],
  ['1e1', 'not-a-number'],
  ['0x10', 'not-a-number'],
  ['1 7', 'not-a-number'],
  [',', 'not-a-number'],
  ['Infinity', 'not-a-number'],
  ['1.234,5', 'out-of-range'],
  ['-3', 'out-of-range'],
  ['100.01', 'out-of-range'],
  ['0.172', 'too-precise'],
  ['1,234', 'ambiguous'],
  ['17.200', 'ambiguous'],
  ['92 øre', 'unknown-unit'],
  ['85 EUR/MWh', 'unknown-unit'],
])('a fee in cents of "%s" is refused as %s', (baseFee, code) => {
  expect(parseDraft({ baseFee }).errors?.baseFee?.code).toBe(code);
});

test.each([
  ['7', 420],
  ['07:30', 450],
  ['7.30', 450],
  ['7,30', 450],
  ['730', 450],
  ['0730', 450],
  ['7h30', 450],
  ['07:30 ч.', 450],
  ['7 pm', 1140],
  ['12 am', 0],
  ['24:00', 0],
])('the time "%s" is minute %s', (text, expected) => {
  expect(parseTimeOfDay(text).value).toBe(expected);
});

test.each(['25', '24:15', '7:60', '7,5', '13 pm', 'noon'])('"%s" is no time', (text) => {
  expect(parseTimeOfDay(text).error).toEqual({ code: 'not-a-time' });
});

test('an overlap across midnight names the earlier period', () => {
  const periods = [
    buildPeriod('12', '14'),
    buildPeriod('22', '6'),
    buildPeriod('5', '8', 'weekends'),
  ];

  expect(parseDraft({ periods }).errors).toEqual({
    'periods.2.days': { code: 'overlap', periodIndex: 1 },
  });
});

test('periods that touch, or lie on other days, do not overlap', () => {
  const periods = [
    buildPeriod('22', '6', 'weekdays'),
    buildPeriod('6', '8', 'weekdays'),
    buildPeriod('0', '24', 'weekends'),
  ];

  expect(parseDraft({ periods }).value?.periods).toHaveLength(3);
});

test('a period must start on a quarter hour', () => {
  expect(parseDraft({ periods: [buildPeriod('6:10', '8')] }).errors).toEqual({
    'periods.0.startMinute': { code: 'not-a-quarter-hour' },
  });
});
