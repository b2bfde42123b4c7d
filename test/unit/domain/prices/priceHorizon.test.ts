import { selectPricesUpToTomorrow } from '../../../../src/domain/prices/priceHorizon';

it('keeps prices until the Central European midnight that ends tomorrow', () => {
  const points = ['2026-11-12T22:45Z', '2026-11-12T23:00Z'].map((start) => ({
    startMs: Date.parse(start),
  }));

  expect(selectPricesUpToTomorrow(points, Date.parse('2026-11-10T23:30Z'))).toEqual([points[0]]);
});
