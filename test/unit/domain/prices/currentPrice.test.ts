import { getCurrentPrice, toPriceIntervals } from '../../../../src/domain/prices/prices';
import { buildPrices } from '../../../app/support/fixtures';

function getPriceAt(instant: string, ...pointLists: ReturnType<typeof buildPrices>[]) {
  return getCurrentPrice(toPriceIntervals(pointLists.flat()), Date.parse(instant));
}

const hourIndexes = Array.from({ length: 72 }, (_, index) => index);

test("the hour's price is the exact mean of its quarters", () => {
  const quarters = buildPrices('FR', '2026-10-09T00:00Z', [0.1, 0.2, 0.3, 0.42, 99], 15);
  expect(getPriceAt('2026-10-09T00:30Z', quarters).price?.eurPerMWh).toBe(0.255);
});

test('intervals of different length are weighted by time', () => {
  const points = [
    { country: 'IE', start: '2026-10-09T00:00Z', eurPerMWh: 100, minutes: 45 },
    { country: 'IE', start: '2026-10-09T00:45Z', eurPerMWh: 20, minutes: 15 },
  ];
  expect(getPriceAt('2026-10-09T00:30Z', points).price?.eurPerMWh).toBe(80);
});

test('an hour with a missing quarter is partial', () => {
  const quarters = buildPrices('FR', '2026-10-09T00:00Z', [30, null, 30, 30], 15);
  expect(getPriceAt('2026-10-09T00:30Z', quarters).price).toMatchObject({
    eurPerMWh: 30,
    isPartial: true,
  });
});

test('the last known price does not outlast its hour', () => {
  expect(
    getPriceAt('2026-10-09T01:00Z', buildPrices('FR', '2026-10-09T00:00Z', [50])).price,
  ).toBeNull();
});

test('a price of zero is a price', () => {
  expect(
    getPriceAt('2026-10-09T00:10Z', buildPrices('FR', '2026-10-09T00:00Z', [0])).price?.eurPerMWh,
  ).toBe(0);
});

test.each([
  ['2026-03-28T00:00Z', '2026-03-29T12:00Z', 23],
  ['2026-10-24T00:00Z', '2026-10-25T12:00Z', 25],
])(
  'the change compares wall-clock hours across the clock change after %s',
  (firstStart, instant, hourCount) => {
    expect(getPriceAt(instant, buildPrices('DE', firstStart, hourIndexes)).changeEurPerMWh).toBe(
      hourCount,
    );
  },
);

test('there is no change against the hour that the spring clock change skipped', () => {
  const points = buildPrices('DE', '2026-03-28T00:00Z', hourIndexes);
  expect(getPriceAt('2026-03-30T00:30Z', points).changeEurPerMWh).toBeNull();
});
