import fc from 'fast-check';
import { formatter } from '../../../support/englishFormatter';
import {
  mergePrices,
  PRICE_PROVIDERS,
  selectServedPrices,
  type LicensedPrice,
} from '../../../../src/domain/prices/priceMerge';
import { splitSpan } from '../../../../src/domain/prices/prices';
import { MINUTE_MS } from '../../../../src/domain/time/durations';
import { rollUpPrices } from '../../../../src/domain/prices/priceRollup';
import { getMarketDaySpan } from '../../../../src/domain/time/marketTime';

const DAY = getMarketDaySpan('2026-06-10');

function createPrice(
  fromMinute: number,
  toMinute: number,
  eurPerMWh: number,
  overrides: Partial<LicensedPrice> = {},
): LicensedPrice {
  return {
    startMs: DAY.startMs + fromMinute * MINUTE_MS,
    endMs: DAY.startMs + toMinute * MINUTE_MS,
    eurPerMWh,
    provider: 'energy-charts',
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

  describe('among restricted prices', () => {
    const STORED = { isOpen: false };
    const OTHER_PROVIDER = { isOpen: false, provider: 'entsoe' } as const;

    it("keeps shorter intervals against another provider's hour", () => {
      const halves = [createPrice(0, 30, 40, STORED), createPrice(30, 60, 60, STORED)];
      expect(mergePrices(halves, [createPrice(0, 60, 50, OTHER_PROVIDER)])).toEqual(halves);
    });

    it('keeps the stored provider when another one confirms its price', () => {
      const stored = [createPrice(0, 15, 50, STORED)];
      expect(mergePrices(stored, [createPrice(0, 15, 50, OTHER_PROVIDER)])).toEqual(stored);
    });
  });

  describe('after any sequence of responses', () => {
    const pricesArbitrary = fc.array(
      fc
        .record({
          quarter: fc.nat(12),
          minutes: fc.constantFrom(15, 30, 60),
          eurPerMWh: fc.integer({ min: -3, max: 3 }),
          provider: fc.constantFrom(...PRICE_PROVIDERS),
          isOpen: fc.boolean(),
        })
        .map(({ quarter, minutes, eurPerMWh, ...origin }) =>
          createPrice(quarter * 15, quarter * 15 + minutes, eurPerMWh, origin),
        ),
    );
    const mergeAndServe = (
      prices: LicensedPrice[],
      withheldProviders: LicensedPrice['provider'][] = [],
    ) =>
      selectServedPrices(
        prices.reduce<LicensedPrice[]>((stored, price) => mergePrices(stored, [price]), []),
        { includeRestricted: true, withheldProviders },
      );
    const listQuarterStarts = (prices: LicensedPrice[]) =>
      prices.flatMap((price) => splitSpan(price, 15 * MINUTE_MS)).map((span) => span.startMs);

    it('covers each reported quarter exactly once', () => {
      const property = fc.property(pricesArbitrary, (prices) => {
        const expected = [...new Set(listQuarterStarts(prices))].sort((a, b) => a - b);
        expect(listQuarterStarts(mergeAndServe(prices))).toEqual(expected);
      });
      fc.assert(property, { seed: 1 });
    });

    it('serves the newest open price of the first provider that is not withheld', () => {
      const property = fc.property(
        pricesArbitrary,
        fc.subarray([...PRICE_PROVIDERS]),
        (prices, withheld) => {
          const mapOpenQuarters = (list: LicensedPrice[]) =>
            new Map(
              list
                .filter((price) => price.isOpen)
                .flatMap((price) =>
                  listQuarterStarts([price]).map(
                    (startMs) => [startMs, [price.provider, price.eurPerMWh]] as const,
                  ),
                ),
            );
          const winnersLast = PRICE_PROVIDERS.filter((provider) => !withheld.includes(provider))
            .reverse()
            .flatMap((provider) => prices.filter((price) => price.provider === provider));
          expect(mapOpenQuarters(mergeAndServe(prices, withheld))).toEqual(
            mapOpenQuarters(winnersLast),
          );
        },
      );
      fc.assert(property, { seed: 1 });
    });

    it('is open exactly where some response was', () => {
      const getOpenStarts = (prices: LicensedPrice[]) =>
        new Set(listQuarterStarts(prices.filter((price) => price.isOpen)));
      const property = fc.property(pricesArbitrary, (prices) => {
        expect(getOpenStarts(mergeAndServe(prices))).toEqual(getOpenStarts(prices));
      });
      fc.assert(property, { seed: 1 });
    });
  });
});

describe('rollUpPrices', () => {
  it('weights each price by its time', () => {
    const prices = [createPrice(0, 60, 100), createPrice(60, 75, 0, { provider: 'entsoe' })];
    expect(rollUpPrices(prices, DAY)).toEqual({
      startMs: DAY.startMs,
      minutes: 75,
      eurPerMWh: 80,
      minEurPerMWh: 0,
      maxEurPerMWh: 100,
      negativeMinutes: 0,
      providers: ['energy-charts', 'entsoe'],
    });
  });

  it('never moves a mean up to the next cent', () => {
    const mean = rollUpPrices([createPrice(0, 60, 70.2849999)], DAY);
    expect(formatter.formatPrice(mean!.eurPerMWh, 'eur_mwh')).toBe('70.28');
  });
});
