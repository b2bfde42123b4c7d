import {
  getFacilityFill,
  listCoalReserves,
  listOilReserves,
} from '../../../../src/domain/reserves/reserves';
import {
  buildCoalStock,
  buildOilStocks,
  buildOilTerminal,
  buildStorageSite,
} from '../../../app/support/mapFixtures';

describe('gas storage', () => {
  test('the fill of several sites leaves out the capacity of one with no level', () => {
    expect(getFacilityFill([buildStorageSite(), buildStorageSite({ level: null })])).toBe(75);
  });

  test.each([{ level: null }, { capacity: null }, { capacity: 0 }])(
    '%p gives no fill',
    (overrides) => {
      expect(getFacilityFill([buildStorageSite(overrides)])).toBeNull();
    },
  );
});

describe('oil', () => {
  const terminals = [buildOilTerminal(), buildOilTerminal({ id: 'rostock' })];
  const reserves = listOilReserves(terminals, buildOilStocks('DE', 33_700));

  test('each terminal carries the undivided national figures, each at its own month', () => {
    const oil = {
      thousandTonnes: { value: 33_700, period: '2026-10' },
      emergencyDays: { value: 98, period: '2026-09' },
    };

    expect(reserves.slice(1)).toMatchObject([{ oil }, { oil }]);
  });

  test('0 emergency days are not reported', () => {
    const rows = [
      ...buildOilStocks('CZ', 2190),
      { country: 'CZ', period: '2026-11', thousandTonnes: null, emergencyDays: 0 },
    ];

    expect(listOilReserves([], rows)).toMatchObject([{ oil: { emergencyDays: { value: 98 } } }]);
  });
});

describe('coal', () => {
  const reserves = listCoalReserves([
    buildCoalStock({ country: 'DE', period: '2026-08', thousandTonnes: 5443 }),
    buildCoalStock({ period: '2026-09', thousandTonnes: 11_000 }),
    buildCoalStock({ country: 'DE', thousandTonnes: null }),
    buildCoalStock(),
  ]);

  test('each country shows its own newest month with a stock, largest first', () => {
    expect(reserves).toMatchObject([
      { country: 'PL', coal: { period: '2026-10' } },
      { country: 'DE', coal: { period: '2026-08' } },
    ]);
  });
});
