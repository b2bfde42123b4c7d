import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readFuel } from '../../../server/src/datasets/fuel/fuelStore';
import { NOW_MS, setUpTestStore } from './testStore';

describe('fuel', () => {
  const store = setUpTestStore();

  const writeWeek = (
    weekDate: string,
    petrolEurPerL: number | null,
    dieselEurPerL: number | null,
  ) =>
    store.write('oil-bulletin', {
      dataset: 'fuel',
      rows: [{ country: 'DE', weekDate, petrolEurPerL, dieselEurPerL }],
    });
  const readWeeks = async () => (await readFuel(store.pool, { country: 'DE', nowMs: NOW_MS })).rows;

  it('serves the last five years, oldest first', async () => {
    for (const weekDate of ['2026-11-02', '2021-11-15', '2021-11-08'])
      await writeWeek(weekDate, 1.8, 1.7);
    assert.deepEqual(
      (await readWeeks()).map((row) => row.weekDate),
      ['2021-11-15', '2026-11-02'],
    );
  });

  it('revises one price and keeps the one that a response lacks', async () => {
    await writeWeek('2026-11-02', 1.8, 1.7);
    await writeWeek('2026-11-02', 1.85, null);
    assert.deepEqual(await readWeeks(), [
      { country: 'DE', weekDate: '2026-11-02', petrolEurPerL: 1.85, dieselEurPerL: 1.7 },
    ]);
  });

  it('stores no week without a price', async () => {
    await writeWeek('2026-11-02', null, null);
    assert.deepEqual(await readWeeks(), []);
  });
});
