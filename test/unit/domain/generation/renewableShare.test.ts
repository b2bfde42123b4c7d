import {
  getRenewableShare,
  getTrafficLight,
  groupIntervals,
  listMixSlices,
} from '../../../../src/domain/generation/generation';

test('the share counts solar, wind, hydro and biomass', () => {
  const mix = {
    solar: 1,
    wind_onshore: 1,
    wind_offshore: 1,
    hydro: 1,
    biomass: 1,
    nuclear: 3,
    other: 2,
  };
  expect(getRenewableShare(mix)).toBe(50);
});

test('exactly half is green, although its floating-point quotient is below 50', () => {
  expect(getTrafficLight(getRenewableShare({ solar: 1000.3, hydro: 2000.1, gas: 3000.4 })!)).toBe(
    'green',
  );
});

test('there is no share without generation', () => {
  expect(getRenewableShare({ solar: 0, gas: 0 })).toBeNull();
});

test('unreported renewables are missing, and reported zeros are 0%', () => {
  expect([getRenewableShare({ gas: 5 }), getRenewableShare({ gas: 5, solar: 0 })]).toEqual([
    null,
    0,
  ]);
});

test.each([
  [29.99, 'red'],
  [30, 'amber'],
  [49.96, 'amber'],
  [50, 'green'],
])('a share of %p is %s', (sharePct, light) => {
  expect(getTrafficLight(sharePct)).toBe(light);
});

test('a null sample is left out of its interval', () => {
  const sample = { country: 'DE', timestamp: '2027-01-07T12:00:00Z' };
  const intervals = groupIntervals([
    { ...sample, source: 'solar', mw: null },
    { ...sample, source: 'gas', mw: 7 },
  ]);
  expect(intervals.map((interval) => interval.mix)).toEqual([{ gas: 7 }]);
});

test('slices run from the largest source', () => {
  expect(listMixSlices({ solar: 25, gas: 75 })).toEqual([
    { source: 'gas', mw: 75, sharePct: 75 },
    { source: 'solar', mw: 25, sharePct: 25 },
  ]);
});
