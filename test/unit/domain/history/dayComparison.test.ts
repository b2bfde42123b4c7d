import {
  compareDay,
  findExtreme,
  needsEarlierDays,
} from '../../../../src/domain/history/dayComparison';
import { addDays } from '../../../../src/domain/time/calendar';

const DATE = '2026-12-29';

/** Consecutive days that end with `DATE`. Null is a day without data. */
function buildDays(values: (number | null)[]) {
  return values.flatMap((value, index) =>
    value === null
      ? []
      : {
          date: addDays(DATE, index + 1 - values.length),
          value,
          minutes: 1440,
          isWhole: true,
          isIncomplete: false,
        },
  );
}

const repeat = (value: number | null, count: number) => Array(count).fill(value);

describe('compareDay', () => {
  test('averages the 30 days before, without the day itself or earlier ones', () => {
    const days = buildDays([900, ...repeat(90, 15), ...repeat(110, 15), 214]);

    expect(compareDay(days, DATE)).toMatchObject({
      day: { value: 214 },
      usualValue: 100,
      referenceDayCount: 30,
    });
  });

  test.each([
    [20, 100],
    [19, null],
  ])('with %i whole days the usual value is %p', (dayCount, expected) => {
    expect(compareDay(buildDays([...repeat(100, dayCount), 214]), DATE)?.usualValue).toBe(expected);
  });

  test('leaves a partial day out of the usual value', () => {
    const days = buildDays([5000, ...repeat(100, 29), 214]);
    days[0].isWhole = false;

    expect(compareDay(days, DATE)?.usualValue).toBe(100);
  });
});

describe('findExtreme', () => {
  test('names the newest earlier day with a higher mean', () => {
    const days = buildDays([300, 250, ...repeat(100, 29), 214]);

    expect(findExtreme(days, DATE)).toEqual({
      direction: 'highest',
      sinceDate: '2026-11-29',
      isStartOfData: false,
    });
  });

  test('names the newest earlier day with a lower mean', () => {
    const days = buildDays([-5, ...repeat(100, 40), 0]);

    expect(findExtreme(days, DATE)).toMatchObject({ direction: 'lowest', sinceDate: '2026-11-18' });
  });

  test('makes no claim for a day that is 29 days back', () => {
    expect(findExtreme(buildDays([100, 250, ...repeat(100, 28), 214]), DATE)).toBeNull();
  });

  test.each([
    [2, true],
    [3, false],
  ])('with %i of 100 days between missing, a claim is made: %p', (gapCount, isClaimed) => {
    const days = buildDays([250, ...repeat(null, gapCount), ...repeat(100, 100 - gapCount), 214]);

    expect(findExtreme(days, DATE) !== null).toBe(isClaimed);
  });

  test('gives the start of the data where no day was higher', () => {
    expect(findExtreme(buildDays([...repeat(100, 40), 214]), DATE)).toEqual({
      direction: 'highest',
      sinceDate: '2026-11-19',
      isStartOfData: true,
    });
  });

  test.each([{ isWhole: false }, { isIncomplete: true }])(
    'makes no claim for a day with %p',
    (flags) => {
      const days = buildDays([...repeat(100, 40), 214]);
      Object.assign(days.at(-1), flags);

      expect(findExtreme(days, DATE)).toBeNull();
    },
  );

  test('makes no claim for a value that never changed', () => {
    expect(findExtreme(buildDays(repeat(0, 40)), DATE)).toBeNull();
  });
});

test('the highest of 30 days with a gap needs earlier days, among which the gap weighs less', () => {
  expect(needsEarlierDays(buildDays([...repeat(100, 29), null, 214]), DATE)).toBe(true);
});
