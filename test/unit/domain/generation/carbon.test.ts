import {
  getCarbonIntensity,
  hasLargeOtherShare,
  roundCarbonIntensity,
} from '../../../../src/domain/generation/carbon';

describe('getCarbonIntensity', () => {
  it('weights the factors by generation', () => {
    expect(getCarbonIntensity({ lignite: 100, nuclear: 300 }, 'DE')?.gPerKWh).toBe(259);
  });

  it('leaves `other` out of both sums, and gives its share', () => {
    expect(getCarbonIntensity({ hydro: 300, other: 100 }, 'CH')).toEqual({
      gPerKWh: 24,
      countedMw: 300,
      otherPct: 25,
    });
  });

  it.each([
    ['EE', 1000],
    ['CY', 650],
  ])('counts the oil of %s at %d g', (country, expected) => {
    expect(getCarbonIntensity({ oil: 100 }, country)?.gPerKWh).toBe(expected);
  });

  it.each([{}, { other: 100 }, { gas: 0 }])('is null for %j', (mix) => {
    expect(getCarbonIntensity(mix, 'DE')).toBeNull();
  });
});

it('rounds to the nearest 10 g', () => {
  expect([676.2, 27.3, 24.9].map(roundCarbonIntensity)).toEqual([680, 30, 20]);
});

it('mentions `other` only above 10%', () => {
  expect([{ otherPct: 10 }, { otherPct: 10.1 }].map(hasLargeOtherShare)).toEqual([false, true]);
});
