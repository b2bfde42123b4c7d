import { getReserveDetails } from '../../../../src/presentation/presenters/Reserves/reserveDetails';
import {
  describeCoalStock,
  describeStorageLevel,
} from '../../../../src/presentation/presenters/Reserves/reserveFigures';
import { formatReservePeriod } from '../../../../src/presentation/presenters/Reserves/reserveSummary';
import { tabulateReserves } from '../../../../src/presentation/presenters/Reserves/reserveTables';
import {
  getFacilityFill,
  listCoalReserves,
  listGasReserves,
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

  test('an empty store is 0% full', () => {
    expect(describeStorageLevel(buildStorageSite({ level: 0 }))?.headline).toBe('0.0% full');
  });

  test('an estimated level carries its qualifier', () => {
    expect(describeStorageLevel(buildStorageSite({ estimated: true }))?.qualifiers).toEqual([
      'estimate',
    ]);
  });

  test("a pool's list of sites moves from its title to its note", () => {
    const name = 'VGS HUB1 (Bordolano, Minerbio, Settala)';
    const [pool] = listGasReserves([buildStorageSite({ name, pooled: true })]);

    expect(pool?.name).toBe('VGS HUB1');
    expect(getReserveDetails(pool!).note).toBe(
      `${name}. This entry stands for several sites, with one level for all.`,
    );
  });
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

  test('the table counts a national stock once', () => {
    const { columns, rows } = tabulateReserves('oil', reserves, '');

    expect(rows.map((row) => row[columns.indexOf('thousandTonnes')])).toEqual([33_700, null, null]);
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

  test('mixed months are not labelled as one month', () => {
    expect(formatReservePeriod(reserves)).toBe('Up to Oct 2026');
  });

  test('the sentence names the only reported fuel', () => {
    expect(describeCoalStock(buildCoalStock({ fuels: ['brown'] }))?.statement).toBe(
      'At the end of October 2026, Poland held 11,697 thousand tonnes of brown coal',
    );
  });
});
