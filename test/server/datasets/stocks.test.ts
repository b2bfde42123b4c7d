import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readCoal } from '../../../server/src/datasets/coal/coalStore';
import { readOil } from '../../../server/src/datasets/oil/oilStore';
import type { OilStock } from '../../../src/domain/reserves/OilStock';
import type { CoalReading } from '../../../src/domain/reserves/coalStocks';
import { addMonths } from '../../../src/domain/time/calendar';
import { setUpTestStore } from './testStore';

function listMonths(lastMonth: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => addMonths(lastMonth, index + 1 - count));
}

function listPeriods(rows: { country: string; period: string }[], country: string): string[] {
  return rows.filter((row) => row.country === country).map((row) => row.period);
}

describe('coal', () => {
  const store = setUpTestStore();

  function writeMonths(
    country: string,
    months: string[],
    stock: number | null,
    deliveries: number | null,
    flags: Pick<CoalReading, 'stockEstimated' | 'deliveriesEstimated'> = {},
  ) {
    const rows = months.map((period) => ({
      country,
      period,
      fuel: 'hard' as const,
      stockThousandTonnes: stock,
      deliveriesThousandTonnes: deliveries,
      ...flags,
    }));
    return store.write('eurostat', { dataset: 'coal', rows });
  }

  it("serves each country's own last twelve months, without the EU's total", async () => {
    await writeMonths('PL', listMonths('2026-07', 30), 120, 10);
    await writeMonths('CZ', listMonths('2026-04', 30), 120, 10);
    await writeMonths('EU', listMonths('2026-04', 30), 120, 10);
    const { rows } = await readCoal(store.pool, {});
    assert.deepEqual(listPeriods(rows, 'PL'), listMonths('2026-07', 12));
    assert.deepEqual(listPeriods(rows, 'CZ'), listMonths('2026-04', 12));
    assert.deepEqual(listPeriods(rows, 'EU'), []);
  });

  it('serves five years for one country', async () => {
    await writeMonths('PL', listMonths('2026-07', 80), 120, 10);
    const { rows } = await readCoal(store.pool, { country: 'PL' });
    assert.deepEqual(listPeriods(rows, 'PL'), listMonths('2026-07', 60));
  });

  it("computes every month's cover from deliveries that came in another response", async () => {
    await writeMonths('PL', listMonths('2026-07', 12), 120, null);
    await writeMonths('PL', listMonths('2026-08', 24), null, 10);
    const { rows } = await readCoal(store.pool, {});
    assert.deepEqual(
      rows.map((row) => row.daysCover),
      Array(12).fill(365),
    );
  });

  it('keeps the flag of deliveries when a later response holds only the stock', async () => {
    await writeMonths('PL', listMonths('2026-07', 12), null, 10, { deliveriesEstimated: true });
    await writeMonths('PL', ['2026-07'], 120, null);
    const [row] = (await readCoal(store.pool, {})).rows;
    assert.deepEqual([row?.stockEstimated, row?.coverEstimated], [false, true]);
  });
});

describe('oil', () => {
  const store = setUpTestStore();

  function writeMonths(country: string, months: string[], measures: Partial<OilStock>) {
    const rows = months.map((period) => ({
      country,
      period,
      thousandTonnes: null,
      emergencyDays: null,
      ...measures,
    }));
    return store.write('eurostat', { dataset: 'oil', rows });
  }

  it('joins the two measures, which end in different months', async () => {
    await writeMonths('FR', ['2026-07', '2026-08'], { thousandTonnes: 20000 });
    await writeMonths('FR', ['2026-07'], { emergencyDays: 95 });
    const flags = { stockEstimated: false, coverEstimated: false };
    assert.deepEqual((await readOil(store.pool, { country: 'FR' })).rows, [
      { country: 'FR', period: '2026-07', thousandTonnes: 20000, emergencyDays: 95, ...flags },
      { country: 'FR', period: '2026-08', thousandTonnes: 20000, emergencyDays: null, ...flags },
    ]);
  });

  it("keeps one measure's flag when the other measure arrives", async () => {
    await writeMonths('FR', ['2026-07'], { thousandTonnes: 20000, stockEstimated: true });
    await writeMonths('FR', ['2026-07'], { emergencyDays: 95, coverEstimated: false });
    const [row] = (await readOil(store.pool, { country: 'FR' })).rows;
    assert.deepEqual([row?.stockEstimated, row?.coverEstimated], [true, false]);
  });

  it('clears the flag when the same value becomes final', async () => {
    await writeMonths('FR', ['2026-07'], { emergencyDays: 95, coverEstimated: true });
    await writeMonths('FR', ['2026-07'], { emergencyDays: 95, coverEstimated: false });
    const { rows } = await readOil(store.pool, { country: 'FR' });
    assert.equal(rows[0]?.coverEstimated, false);
  });

  it('does not replace emergency days with a zero', async () => {
    await writeMonths('FI', ['2026-05'], { emergencyDays: 180 });
    await writeMonths('FI', ['2026-05'], { emergencyDays: 0 });
    const { rows } = await readOil(store.pool, { country: 'FI' });
    assert.equal(rows[0]?.emergencyDays, 180);
  });

  it("serves each country's own last twelve months", async () => {
    await writeMonths('FR', listMonths('2026-08', 20), { thousandTonnes: 20000 });
    await writeMonths('FI', listMonths('2026-05', 20), { thousandTonnes: 4000 });
    const { rows } = await readOil(store.pool, {});
    assert.deepEqual(listPeriods(rows, 'FR'), listMonths('2026-08', 12));
    assert.deepEqual(listPeriods(rows, 'FI'), listMonths('2026-05', 12));
  });
});
