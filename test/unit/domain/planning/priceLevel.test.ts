import { getPriceLevel } from '../../../../src/domain/planning/priceLevel';
import { HOUR_MS } from '../../../../src/domain/time/durations';

const toInstant = (hour: number) => Date.parse('2027-01-07T00:00+01:00') + hour * HOUR_MS;

function buildDay(getPrice: (hour: number) => number) {
  return Array.from({ length: 24 }, (_, hour) => ({
    startMs: toInstant(hour),
    endMs: toInstant(hour + 1),
    eurPerMWh: getPrice(hour),
  }));
}

const RISING_DAY = buildDay((hour) => 10 * hour);

test.each([
  [7, 'cheap'],
  [8, 'normal'],
  [15, 'normal'],
  [16, 'expensive'],
])('hour %s of a rising day is %s', (hour, expected) => {
  expect(getPriceLevel(RISING_DAY, null, toInstant(hour))).toBe(expected);
});

test('the own price decides where there is one', () => {
  expect(
    getPriceLevel(
      RISING_DAY,
      buildDay((hour) => 500 - 10 * hour),
      toInstant(23),
    ),
  ).toBe('cheap');
});

test('a day that spans under 2 ct/kWh is steady', () => {
  expect(
    getPriceLevel(
      buildDay((hour) => (hour === 18 ? 119.9 : 100)),
      null,
      toInstant(18),
    ),
  ).toBe('steady');
});

test('a negative wholesale price is never expensive', () => {
  expect(
    getPriceLevel(
      buildDay((hour) => 10 * hour - 300),
      RISING_DAY,
      toInstant(23),
    ),
  ).toBe('normal');
});

test('a partial day has no level', () => {
  expect(getPriceLevel(RISING_DAY.slice(0, 12), null, toInstant(11))).toBeNull();
});
