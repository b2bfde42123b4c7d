import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getBatchTopic, type Batch } from '../../../server/src/datasets/batch';
import { createFacility, createGasDay } from './batches';
import { setUpTestStore } from './testStore';

const OLDER_MS = Date.parse('2026-11-09T18:00Z');
const NEWER_MS = Date.parse('2026-11-09T22:00Z');

/** Batch factories, by the SQL that selects the value. */
const DATED_MEASURES: Record<string, (value: number, revisedAtMs?: number) => Batch> = {
  'gwh_per_day FROM gas_flow_days': (gwhPerDay, revisedAtMs) => ({
    dataset: 'flows',
    kind: 'gas',
    rows: [
      {
        pointId: 'ITP-00140',
        fromArea: 'DE',
        toArea: 'AT',
        gasDay: '2026-11-08',
        gwhPerDay,
        revisedAtMs,
      },
    ],
  }),
  'full_pct FROM gas_storage_days': (fullPct, revisedAtMs) => ({
    dataset: 'gas',
    rows: [createGasDay('DE', '2026-11-08', { fullPct, revisedAtMs })],
  }),
  'level FROM gas_storage_facilities': (level, revisedAtMs) => ({
    dataset: 'facilities',
    rows: [{ ...createFacility({ level }), revisedAtMs }],
    closedIds: [],
  }),
  'consumption_twh FROM gas_consumption_months': (consumptionTWh, revisedAtMs) => ({
    dataset: 'gas-consumption',
    rows: [{ area: 'DE', period: '2026-07', consumptionTWh }],
    revisedAtMs,
  }),
  'stock_thousand_tonnes FROM coal_months': (stockThousandTonnes, revisedAtMs) => ({
    dataset: 'coal',
    rows: [
      {
        country: 'PL',
        period: '2026-07',
        fuel: 'hard',
        stockThousandTonnes,
        deliveriesThousandTonnes: null,
      },
    ],
    revisedAtMs,
  }),
  'thousand_tonnes FROM oil_months': (thousandTonnes, revisedAtMs) => ({
    dataset: 'oil',
    rows: [{ country: 'FR', period: '2026-07', thousandTonnes, emergencyDays: null }],
    revisedAtMs,
  }),
  'eur_per_kwh FROM household_prices': (eurPerKWh, revisedAtMs) => ({
    dataset: 'household-prices',
    rows: [{ country: 'ES', period: '2025-S2', eurPerKWh, estimated: false }],
    revisedAtMs,
  }),
};

describe('revisions', () => {
  const store = setUpTestStore();

  async function readValues(selection: string) {
    return (await store.pool.query({ text: `SELECT ${selection}`, rowMode: 'array' })).rows.flat();
  }

  for (const [selection, createBatch] of Object.entries(DATED_MEASURES)) {
    for (const [behaviour, firstMs, secondMs, expected] of [
      ['takes a newer revision', OLDER_MS, NEWER_MS, 2],
      ['ignores an older revision', NEWER_MS, OLDER_MS, 1],
      ['takes a correction with the same revision time', NEWER_MS, NEWER_MS, 2],
      ['revises an undated row', undefined, OLDER_MS, 2],
      ['revises a row whose revision time was in the future', Date.parse('2062'), NEWER_MS, 2],
    ] as const) {
      it(`${getBatchTopic(createBatch(1))} ${behaviour}`, async () => {
        await store.write('gie', createBatch(1, firstMs));
        await store.write('gie', createBatch(2, secondMs));
        assert.deepEqual(await readValues(selection), [expected]);
      });
    }
  }

  it("dates each of oil's two datasets on its own", async () => {
    const month = { country: 'FR', period: '2026-07', thousandTonnes: null, emergencyDays: null };
    await store.write(
      'eurostat',
      { dataset: 'oil', rows: [{ ...month, thousandTonnes: 20_000 }], revisedAtMs: NEWER_MS },
      { dataset: 'oil', rows: [{ ...month, emergencyDays: 95 }], revisedAtMs: OLDER_MS },
    );
    assert.deepEqual(
      await readValues('thousand_tonnes, emergency_days FROM oil_months'),
      [20_000, 95],
    );
  });
});
