import fc from 'fast-check';
import {
  isFuelWeekDelayed,
  isGasDayDelayed,
  isGenerationDelayed,
  isStockMonthDelayed,
} from '../../../../src/domain/sources/delay';
import {
  addMonths,
  addYears,
  countDaysInMonth,
  getUtcDate,
} from '../../../../src/domain/time/calendar';
import {
  countMinutes,
  getGasDay,
  getMarketDate,
  getMarketDaySpan,
  getMarketInstant,
  isMarketDayStart,
  MARKET_TIME_ZONE,
} from '../../../../src/domain/time/marketTime';
import { moment } from '../../../../src/domain/time/zonedMoment';

test.each([
  ['2026-03-29', 23],
  ['2026-10-25', 25],
  ['2026-10-26', 24],
])('the market day %s has %d hours', (date, hourCount) => {
  expect(countMinutes(getMarketDaySpan(date))).toBe(hourCount * 60);
});

test('the market date changes at Central European midnight', () => {
  expect(getMarketDate(Date.parse('2026-07-01T22:00Z'))).toBe('2026-07-02');
});

test.each([
  ['2027-01-07T04:59Z', '2027-01-06'],
  ['2027-01-07T05:00Z', '2027-01-07'],
  ['2026-03-29T03:59Z', '2026-03-28'],
  ['2026-03-29T04:00Z', '2026-03-29'],
])('at %s the gas day is %s', (instant, gasDay) => {
  expect(getGasDay(Date.parse(instant))).toBe(gasDay);
});

test.each([
  ['2026-03-28T23:00Z', true],
  ['2026-03-29T22:00Z', true],
  ['2026-03-29T22:15Z', false],
  ['2026-03-29T23:00Z', false],
])('isMarketDayStart at %s is %s', (instant, expected) => {
  expect(isMarketDayStart(Date.parse(instant))).toBe(expected);
});

test('getUtcDate agrees with toISOString in any order of calls', () => {
  const instant = fc.constantFrom(
    '1969-12-31T23:59:59.999Z',
    '2027-12-31T23:59:59.999Z',
    '2028-01-01T00:00:00.000Z',
    '2028-01-31T12:00:00.000Z',
    '2028-02-01T00:00:00.000Z',
    '2028-02-29T23:59:59.999Z',
    '2028-03-01T00:00:00.000Z',
  );
  fc.assert(
    fc.property(fc.array(instant), (instants) =>
      instants.every((text) => getUtcDate(Date.parse(text)) === text.slice(0, 10)),
    ),
    { seed: 1 },
  );
});

test('addMonths crosses years in both directions', () => {
  expect([addMonths('2027-01', -13), addMonths('2026-12', 1)]).toEqual(['2025-12', '2027-01']);
});

test('calendar arithmetic handles a leap day', () => {
  expect([addYears('2028-02-29', -1), countDaysInMonth('2028-02')]).toEqual(['2027-02-28', 29]);
});

test.each([
  [
    'generation',
    (atMs) => isGenerationDelayed(Date.parse('2027-01-07T06:00Z'), atMs),
    '2027-01-07T12:00Z',
  ],
  ['gas', (atMs) => isGasDayDelayed('2027-01-05', atMs), '2027-01-08T05:00Z'],
  ['fuel', (atMs) => isFuelWeekDelayed('2027-01-04', atMs), '2027-01-17T23:00Z'],
  ['stocks', (atMs) => isStockMonthDelayed('2026-06', atMs), '2026-12-31T23:00Z'],
] as [string, (atMs: number) => boolean, string][])(
  '%s data is delayed only past its limit',
  (_name, isDelayed, limit) => {
    expect([isDelayed(Date.parse(limit)), isDelayed(Date.parse(limit) + 1)]).toEqual([false, true]);
  },
);

test('market dates and their starts agree with moment-timezone', () => {
  const instants = fc.integer({ min: Date.UTC(2022, 0), max: Date.UTC(2030, 0) });
  fc.assert(
    fc.property(fc.noBias(instants), (instantMs) => {
      const expected = moment.tz(instantMs, 'Europe/Brussels').startOf('day');
      expect(getMarketDaySpan(getMarketDate(instantMs)).startMs).toBe(expected.valueOf());
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each(['2026-03-29', '2026-10-25', '2027-01-07'])(
  'every hour of %s is the instant that moment gives',
  (date) => {
    const hours = [...Array(24).keys()];
    expect(hours.map((hour) => getMarketInstant(date, hour))).toEqual(
      hours.map((hour) => moment.tz(`${date} ${hour}`, 'YYYY-MM-DD H', MARKET_TIME_ZONE).valueOf()),
    );
  },
);
