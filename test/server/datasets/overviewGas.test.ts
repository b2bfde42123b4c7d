import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import type { GasStorageReading } from '../../../server/src/datasets/gas/GasStorageBatch';
import { readGasStorage } from '../../../server/src/datasets/gas/readGasStorage';
import { getDaysOfSupply } from '../../../src/domain/gas/daysOfSupply';
import { removeBinaryError } from '../../../src/domain/shared/precision';
import { listDates } from '../../../src/domain/time/calendar';
import { createGasDay } from './batches';
import { readOverviewRow, setUpTestStore } from './testStore';

describe("readOverview's gas figures", () => {
  const store = setUpTestStore();

  const readRow = (country: string) => readOverviewRow(store.pool, country);
  const writeDays = (...rows: GasStorageReading[]) => store.write('gie', { dataset: 'gas', rows });

  it('takes a state that is ahead at the gas day that most share', async () => {
    await writeDays(
      createGasDay('AT', '2026-11-08'),
      createGasDay('DE', '2026-11-08', {
        fullPct: 84.2,
        gasInStorageTWh: 210.5,
        workingGasVolumeTWh: 250,
        estimated: true,
      }),
      createGasDay('DE', '2026-11-09'),
    );
    assert.deepEqual((await readRow('DE')).gasFill, {
      value: 84.2,
      period: '2026-11-08',
      estimate: true,
      reason: null,
      dividend: 210.5,
      divisor: 250,
    });
  });

  it('leaves a state that is over three gas days behind unranked', async () => {
    await writeDays(
      createGasDay('AT', '2026-11-08'),
      createGasDay('DE', '2026-11-08'),
      createGasDay('FR', '2026-11-04'),
    );
    const { gasFill, daysOfSupply } = await readRow('FR');
    assert.deepEqual(
      [gasFill.period, gasFill.reason, daysOfSupply.reason],
      ['2026-11-04', 'other-period', 'other-period'],
    );
  });

  it('gives the days of supply that the app computes from the gas rows', async () => {
    const gasDays = listDates({ from: '2026-08-01', to: '2026-11-08' });
    await writeDays(...gasDays.map((gasDay) => createGasDay('DE', gasDay)));
    const months = [
      { area: 'DE', period: '2025-11', consumptionTWh: 97.3 },
      { area: 'DE', period: '2026-10', consumptionTWh: 61.7 },
    ];
    await store.write('eurostat', { dataset: 'gas-consumption', rows: months });
    const { rows } = await readGasStorage(store.pool, {
      area: 'DE',
      from: '2026-10-10',
      to: '2026-11-10',
    });
    const supply = getDaysOfSupply(rows)!;
    assert.deepEqual((await readRow('DE')).daysOfSupply, {
      value: supply.days,
      period: '2026-11-08',
      change: -0.787161918,
      previousPeriod: '2026-11-07',
      estimate: true,
      reason: null,
      sources: ['gie', 'eurostat'],
      dividend: supply.gasInStorageTWh,
      divisor: removeBinaryError(supply.divisorTWhPerDay),
    });
  });

  it("does not credit Eurostat for days of supply from GIE's yearly figure", async () => {
    await writeDays(createGasDay('DE', '2026-11-08'));
    assert.deepEqual((await readRow('DE')).daysOfSupply.sources, ['gie']);
  });

  it('gives no days of supply for a divisor of zero', async () => {
    await writeDays(createGasDay('DE', '2026-11-08', { yearlyUseTWh: null, withdrawalTWh: 0 }));
    assert.deepEqual((await readRow('DE')).daysOfSupply, {
      value: null,
      period: null,
      estimate: false,
      reason: 'no-consumption',
    });
  });

  it('compares the fill with that of a year before', async () => {
    await writeDays(
      createGasDay('DE', '2025-11-08', { fullPct: 84.2 }),
      createGasDay('DE', '2026-11-08', { fullPct: 80 }),
    );
    assert.equal((await readRow('DE')).gasFillVsYearAgo.value, -4.2);
  });

  it('gives the first day at 90% in the target window', async () => {
    await writeDays(
      createGasDay('DE', '2026-09-30', { fullPct: 91 }),
      createGasDay('DE', '2026-10-01', { fullPct: 90.5 }),
      createGasDay('DE', '2026-11-08'),
    );
    const { value, period } = (await readRow('DE')).gasTargetReached;
    assert.deepEqual({ value, period }, { value: 90.5, period: '2026-10-01' });
  });
});
