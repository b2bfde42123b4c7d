import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import type { GasStorageReading } from '../../../server/src/datasets/gas/GasStorageBatch';
import { readGasStorage } from '../../../server/src/datasets/gas/readGasStorage';
import { createGasDay } from './batches';
import { setUpTestStore } from './testStore';

const NO_DATA = { gasInStorageTWh: null, fullPct: null, injectionTWh: null, withdrawalTWh: null };

describe('gas storage', () => {
  const store = setUpTestStore();

  const writeDays = (...rows: GasStorageReading[]) => store.write('gie', { dataset: 'gas', rows });
  const readDays = (from: string, to = from) =>
    readGasStorage(store.pool, { area: 'DE', from, to });

  it("serves GIE's figures, with its yearly use as the consumption basis", async () => {
    const day = createGasDay('DE', '2026-11-08', { withdrawalTWh: null });
    await writeDays(day, createGasDay('EU', '2026-11-08'));
    assert.deepEqual(await readDays('2026-11-08'), {
      rows: [{ ...day, consumptionTWhPerDay: 2, consumptionBasis: 'annual', fullPctYearAgo: null }],
      sources: ['gie'],
    });
  });

  it('includes both ends of the range, oldest first', async () => {
    await writeDays(...['04', '03', '02', '01'].map((day) => createGasDay('DE', `2026-11-${day}`)));
    const { rows } = await readDays('2026-11-02', '2026-11-03');
    assert.deepEqual(
      rows.map((row) => row.gasDay),
      ['2026-11-02', '2026-11-03'],
    );
  });

  it("takes each day's consumption from Eurostat's month, or that of a year before", async () => {
    await writeDays(createGasDay('DE', '2025-10-31'), createGasDay('DE', '2025-11-01'));
    await store.write('eurostat', {
      dataset: 'gas-consumption',
      rows: [
        { area: 'DE', period: '2024-10', consumptionTWh: 31 },
        { area: 'FR', period: '2025-10', consumptionTWh: 999 },
        { area: 'DE', period: '2025-11', consumptionTWh: 90 },
      ],
    });
    const { rows, sources } = await readDays('2025-10-31', '2025-11-01');
    assert.deepEqual(
      rows.map((row) => [row.consumptionTWhPerDay, row.consumptionBasis]),
      [
        [1, 'last-year'],
        [3, 'measured'],
      ],
    );
    assert.deepEqual(sources, ['gie', 'eurostat']);
  });

  it('aligns the fill of a year before by month and day', async () => {
    await writeDays(
      createGasDay('DE', '2023-02-28', { fullPct: 70 }),
      createGasDay('DE', '2023-03-01', { fullPct: 69 }),
      createGasDay('DE', '2024-02-29'),
      createGasDay('DE', '2024-03-01'),
    );
    const { rows } = await readDays('2024-02-29', '2024-03-01');
    assert.deepEqual(
      rows.map((row) => row.fullPctYearAgo),
      [70, 69],
    );
  });

  it('replaces an estimate with the confirmed figure', async () => {
    await writeDays(createGasDay('DE', '2026-11-08', { estimated: true }));
    await writeDays(createGasDay('DE', '2026-11-08', { fullPct: 81 }));
    const [row] = (await readDays('2026-11-08')).rows;
    assert.deepEqual([row?.fullPct, row?.estimated], [81, false]);
  });

  for (const [behaviour, stored, update, expected] of [
    ['keeps a confirmed day when a later response has no data', {}, NO_DATA, [[9.1, false]]],
    ['keeps a confirmed fill that a later response lacks', {}, { fullPct: null }, [[9.1, false]]],
    [
      'ignores a thinner estimate of a confirmed day',
      {},
      { fullPct: null, estimated: true },
      [[9.1, false]],
    ],
    ['replaces a confirmed day with a whole estimate', {}, { estimated: true }, [[80, true]]],
    ['withdraws an estimated fill', { estimated: true }, { fullPct: null }, [[null, false]]],
    ['withdraws a whole estimated day', { estimated: true }, NO_DATA, []],
  ] as const) {
    it(behaviour, async () => {
      await writeDays(createGasDay('DE', '2026-11-08', { fullPct: 9.1, ...stored }));
      await writeDays(createGasDay('DE', '2026-11-08', update));
      const { rows } = await readDays('2026-11-08');
      assert.deepEqual(
        rows.map((row) => [row.fullPct, row.estimated]),
        expected,
      );
    });
  }

  it('does not restore a withdrawn estimate from an older revision', async () => {
    await writeDays(createGasDay('DE', '2026-11-08', { ...NO_DATA, revisedAtMs: 2000 }));
    await writeDays(createGasDay('DE', '2026-11-08', { estimated: true, revisedAtMs: 1000 }));
    assert.deepEqual((await readDays('2026-11-08')).rows, []);
  });

  it('counts only a confirmed day as delivered', async () => {
    const { deliveredDates } = await writeDays(
      createGasDay('DE', '2026-11-06'),
      createGasDay('DE', '2026-11-07', { estimated: true }),
      createGasDay('DE', '2026-11-08', NO_DATA),
    );
    assert.deepEqual(deliveredDates, ['2026-11-06']);
  });
});
