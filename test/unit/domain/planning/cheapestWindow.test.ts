import fc from 'fast-check';
import { MAX_CHARGE_HOURS } from '../../../../src/domain/preferences/Preferences';
import {
  findCheapestWindow,
  getWindowSaving,
} from '../../../../src/domain/planning/cheapestWindow';
import { toPriceIntervals } from '../../../../src/domain/prices/prices';
import { QUARTER_HOUR_MS } from '../../../../src/domain/prices/priceSeries';
import { DAY_MS, MINUTE_MS } from '../../../../src/domain/time/durations';
import { getMarketDayStart } from '../../../../src/domain/time/marketTime';
import { buildPrices } from '../../../app/support/fixtures';
import { buildDayPrices } from '../../../app/support/seriesFixtures';
import { formatter } from '../../../support/englishFormatter';

const START = '2027-01-07T20:00:00Z';
const START_MS = Date.parse(START);

function toIntervals(prices: (number | null)[], minutes: number) {
  return toPriceIntervals(
    buildPrices('DE', START, prices, minutes).map((point) => ({ ...point, minutes })),
  );
}

/** Tries every start, on whole cents. */
function findByBruteForce(quarterCents: (number | null)[], firstIndex: number, runLength: number) {
  let best: { index: number; sum: number } | null = null;
  for (let index = firstIndex; index + runLength <= quarterCents.length; index += 1) {
    const run = quarterCents.slice(index, index + runLength);
    if (run.includes(null)) continue;
    const sum = run.reduce<number>((total, cents) => total + cents!, 0);
    if (!best || sum < best.sum) best = { index, sum };
  }
  return best;
}

describe('findCheapestWindow', () => {
  test.each([
    ['any prices', fc.integer({ min: -50_000, max: 400_000 })],
    ['prices with many ties', fc.constantFrom(10, 20, 30)],
  ])('agrees with brute force on %s', (_, cents) => {
    const property = fc.property(
      fc.array(fc.option(cents, { freq: 30 }), { maxLength: 100, size: 'max' }),
      fc.constantFrom(15, 30, 60),
      fc.integer({ min: 0, max: 600 }),
      fc.integer({ min: 1, max: MAX_CHARGE_HOURS }),
      (priceCents, stepMinutes, elapsedMinutes, hourCount) => {
        const quarterCents = priceCents.flatMap((price) =>
          Array<number | null>(stepMinutes / 15).fill(price),
        );
        const expected = findByBruteForce(
          quarterCents,
          Math.floor(elapsedMinutes / 15),
          hourCount * 4,
        );
        const intervals = toIntervals(
          priceCents.map((price) => price && price / 100),
          stepMinutes,
        );

        const actual = findCheapestWindow(
          intervals,
          START_MS + elapsedMinutes * MINUTE_MS,
          hourCount,
        );

        expect(actual && actual.price.startMs).toBe(
          expected && START_MS + expected.index * QUARTER_HOUR_MS,
        );
        if (expected)
          expect(actual?.price.eurPerMWh).toBeCloseTo(expected.sum / (hourCount * 400), 9);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('runs across midnight', () => {
    const window = findCheapestWindow(toIntervals([90, 80, 10, 20, 70], 60), START_MS, 2);

    expect(formatter.formatSpan(window!.price)).toBe('23:00–01:00');
  });

  test('starts no earlier than the running quarter', () => {
    const window = findCheapestWindow(toIntervals([10, 50, 90], 60), START_MS + 37 * MINUTE_MS, 1);

    expect(window).toMatchObject({
      isRunning: true,
      price: { startMs: START_MS + 30 * MINUTE_MS, eurPerMWh: 30 },
    });
  });

  test('is null once all prices have passed', () => {
    expect(findCheapestWindow(toIntervals([10, 20], 60), START_MS + DAY_MS, 1)).toBeNull();
  });

  test.each([
    ['spring', '2027-03-28', '01:00 CET–05:00 CEST'],
    ['autumn', '2026-10-25', '01:00 CEST–03:00 CET'],
  ])('counts elapsed hours across the %s clock change', (_, date, expectedSpan) => {
    const points = buildDayPrices(date, date, (index) => (index >= 1 && index <= 3 ? 10 : 50));

    const window = findCheapestWindow(toPriceIntervals(points), getMarketDayStart(date), 3);

    expect(formatter.formatSpan(window!.price)).toBe(expectedSpan);
  });
});

test('the saving is the difference between the two prices as shown', () => {
  const window = findCheapestWindow(toIntervals([85.44, 48.06], 60), START_MS, 1)!;

  expect(getWindowSaving(window, 'ct')).toBe(3.73);
  expect(getWindowSaving(window, 'eur_mwh')).toBe(37.38);
});
