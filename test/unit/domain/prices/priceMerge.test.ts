import fc from 'fast-check';
import { formatPrice } from '../../../../src/domain/format/prices';
import {
  listDailyMeanPrices,
  mergePrices,
  type LicensedPrice,
} from '../../../../src/domain/prices/priceMerge';
import { splitSpan } from '../../../../src/domain/prices/prices';
import { MINUTE_MS } from '../../../../src/domain/time/durations';

const DAY_START_MS = Date.parse('2026-06-09T22:00Z');

function createPrice(
  fromMinute: number,
  toMinute: number,
  eurPerMWh: number,
  overrides: Partial<LicensedPrice> = {},
): LicensedPrice {
  return {
    startMs: DAY_START_MS + fromMinute * MINUTE_MS,
    endMs: DAY_START_MS + toMinute * MINUTE_MS,
    eurPerMWh,
    provider: 'energy-charts',
    licence: 'CC BY 4.0',
    isOpen: true,
    ...overrides,
  };
}

describe('mergePrices', () => {
  it('lets a provider revise its own price', () => {
    expect(mergePrices([createPrice(0, 15, 50)], [createPrice(0, 15, 55)])).toEqual([
      createPrice(0, 15, 55),
    ]);
  });

  it('replaces a restricted price with an open one', () => {
    const restricted = createPrice(0, 15, 50, { isOpen: false });
    expect(mergePrices([restricted], [createPrice(0, 15, 50)])).toEqual([createPrice(0, 15, 50)]);
  });

  it('keeps an open quarter under a restricted hour', () => {
    const merged = mergePrices(
      [createPrice(0, 15, 50)],
      [createPrice(0, 60, 70, { isOpen: false })],
    );
    expect(merged).toEqual([createPrice(0, 15, 50), createPrice(15, 60, 70, { isOpen: false })]);
  });

  it('keeps the rest of an hour of which one quarter is replaced', () => {
    expect(mergePrices([createPrice(0, 60, 50)], [createPrice(15, 30, 80)])).toEqual([
      createPrice(0, 15, 50),
      createPrice(15, 30, 80),
      createPrice(30, 60, 50),
    ]);
  });

  it("keeps shorter intervals against another provider's hour", () => {
    const halves = [createPrice(0, 30, 40), createPrice(30, 60, 60)];
    expect(mergePrices(halves, [createPrice(0, 60, 50, { provider: 'entsoe' })])).toEqual(halves);
  });

  it('keeps the stored provider when another one confirms its price', () => {
    const stored = [createPrice(0, 15, 50)];
    expect(mergePrices(stored, [createPrice(0, 15, 50, { provider: 'entsoe' })])).toEqual(stored);
  });

  describe('after any sequence of replies', () => {
    const pricesArbitrary = fc.array(
      fc
        .record({
          quarter: fc.nat(12),
          minutes: fc.constantFrom(15, 30, 60),
          eurPerMWh: fc.integer({ min: -3, max: 3 }),
          provider: fc.constantFrom('entsoe', 'energy-charts'),
          isOpen: fc.boolean(),
        })
        .map(({ quarter, minutes, eurPerMWh, ...origin }) =>
          createPrice(quarter * 15, quarter * 15 + minutes, eurPerMWh, origin),
        ),
    );
    const mergeInTurn = (prices: LicensedPrice[]) =>
      prices.reduce<LicensedPrice[]>((stored, price) => mergePrices(stored, [price]), []);
    const listQuarterStarts = (prices: LicensedPrice[]) =>
      prices.flatMap((price) => splitSpan(price, 15 * MINUTE_MS)).map((span) => span.startMs);

    it('covers each reported quarter exactly once', () => {
      const property = fc.property(pricesArbitrary, (prices) => {
        const expected = [...new Set(listQuarterStarts(prices))].sort((a, b) => a - b);
        expect(listQuarterStarts(mergeInTurn(prices))).toEqual(expected);
      });
      fc.assert(property, { seed: 1 });
    });

    it('is open exactly where some reply was', () => {
      const getOpenStarts = (prices: LicensedPrice[]) =>
        new Set(listQuarterStarts(prices.filter((price) => price.isOpen)));
      const property = fc.property(pricesArbitrary, (prices) => {
        expect(getOpenStarts(mergeInTurn(prices))).toEqual(getOpenStarts(prices));
      });
      fc.assert(property, { seed: 1 });
    });
  });
});

describe('listDailyMeanPrices', () => {
  it('weights each price by its time', () => {
    const prices = [createPrice(0, 60, 100), createPrice(60, 75, 0, { provider: 'entsoe' })];
    expect(listDailyMeanPrices(prices)).toEqual([
      { startMs: DAY_START_MS, minutes: 75, eurPerMWh: 80, providers: ['energy-charts', 'entsoe'] },
    ]);
  });

  it('never moves a mean up to the next cent', () => {
    const [mean] = listDailyMeanPrices([createPrice(0, 60, 70.2849999)]);
    expect(formatPrice(mean!.eurPerMWh, 'eur_mwh')).toBe('70.28');
  });
});
