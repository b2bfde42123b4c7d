import type { CoalFuel } from '../../../../src/domain/reserves/CoalStock';
import { listCoalStocks, type CoalReading } from '../../../../src/domain/reserves/coalStocks';
import { addMonths } from '../../../../src/domain/time/calendar';

const PERIOD = '2026-06';

/** A stock in June 2026, and the same deliveries in each of the `monthCount` months up to it. */
function createReadings(
  fuel: CoalFuel,
  stock: number | null,
  deliveries: number | null,
  monthCount = 12,
): CoalReading[] {
  return Array.from({ length: monthCount }, (_, age) => ({
    country: 'PL',
    period: addMonths(PERIOD, -age),
    fuel,
    stockThousandTonnes: age === 0 ? stock : null,
    deliveriesThousandTonnes: deliveries,
  }));
}

describe('listCoalStocks', () => {
  it('adds up hard and brown coal, and their deliveries', () => {
    const readings = [...createReadings('hard', 500, 75), ...createReadings('brown', 100, 25)];
    expect(listCoalStocks(readings)).toEqual([
      {
        country: 'PL',
        period: PERIOD,
        thousandTonnes: 600,
        daysCover: 182.5,
        fuels: ['hard', 'brown'],
        stockEstimated: false,
        coverEstimated: false,
        coverThousandTonnes: 600,
        deliveriesThousandTonnesPerDay: 3.287671,
      },
    ]);
  });

  it('leaves out a fuel whose stock is zero beside real deliveries', () => {
    const readings = [...createReadings('hard', 0, 900), ...createReadings('brown', 120, 10)];
    expect(listCoalStocks(readings)).toMatchObject([
      { thousandTonnes: 120, daysCover: 365, fuels: ['brown'] },
    ]);
  });

  it('takes a zero stock as missing while deliveries are unknown', () => {
    expect(listCoalStocks(createReadings('hard', 0, null))).toMatchObject([
      { thousandTonnes: null, fuels: [] },
    ]);
  });

  it('keeps the zero stock of a fuel that is not used', () => {
    expect(listCoalStocks(createReadings('brown', 0, 0))).toMatchObject([
      { thousandTonnes: 0, daysCover: null, fuels: ['brown'] },
    ]);
  });

  it("does not give an unused fuel's zero as the stock of a country that omits the other", () => {
    const readings = [...createReadings('hard', 0, 300), ...createReadings('brown', 0, 0)];
    expect(listCoalStocks(readings)).toMatchObject([{ thousandTonnes: null, fuels: [] }]);
  });

  it('leaves a fuel without deliveries out of the cover', () => {
    const readings = [...createReadings('hard', 120, 10), ...createReadings('brown', 900, null)];
    expect(listCoalStocks(readings)).toMatchObject([
      { thousandTonnes: 1020, coverThousandTonnes: 120, daysCover: 365 },
    ]);
  });

  it('gives no cover from under twelve months of deliveries', () => {
    expect(listCoalStocks(createReadings('hard', 120, 10, 11))).toMatchObject([
      { daysCover: null },
    ]);
  });

  it('ignores deliveries from over twelve months before', () => {
    expect(listCoalStocks(createReadings('hard', 120, 10, 20))).toMatchObject([{ daysCover: 365 }]);
  });

  it('flags both stock and cover for an estimated stock', () => {
    const readings = createReadings('hard', 120, 10);
    readings[0]!.stockEstimated = true;
    expect(listCoalStocks(readings)).toMatchObject([
      { stockEstimated: true, coverEstimated: true },
    ]);
  });

  it('flags only the cover for one month of estimated deliveries', () => {
    const readings = createReadings('hard', 120, 10);
    readings[5]!.deliveriesEstimated = true;
    expect(listCoalStocks(readings)).toMatchObject([
      { stockEstimated: false, coverEstimated: true },
    ]);
  });

  it('ignores the flag of a fuel that is not counted', () => {
    const readings = [...createReadings('hard', 0, 900), ...createReadings('brown', 120, 10)];
    readings[0]!.stockEstimated = true;
    expect(listCoalStocks(readings)).toMatchObject([
      { stockEstimated: false, coverEstimated: false },
    ]);
  });
});
