import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getBatchTopic, type Batch } from '../../../server/src/datasets/batch';
import { previewBatches } from '../../../server/src/datasets/previewBatches';
import { readTableDigests } from '../ingest/support/tableDigests';
import { createGasDay, createPowerFlowBatch } from './batches';
import { NOW_MS, setUpTestStore } from './testStore';

/** Each has the first period that ends after `NOW_MS`. */
const FUTURE_BATCHES: Batch[] = [
  createPowerFlowBatch('SE', 'DK', '2026-11-10T12:00Z', [0]),
  { dataset: 'gas', rows: [createGasDay('DE', '2026-11-10')] },
  { dataset: 'gas-consumption', rows: [{ area: 'DE', period: '2026-11', consumptionTWh: 90 }] },
  {
    dataset: 'coal',
    rows: [
      {
        country: 'PL',
        period: '2026-11',
        fuel: 'hard',
        stockThousandTonnes: 9000,
        deliveriesThousandTonnes: null,
      },
    ],
  },
  {
    dataset: 'oil',
    rows: [{ country: 'FR', period: '2026-11', thousandTonnes: 1, emergencyDays: 1 }],
  },
  {
    dataset: 'household-prices',
    rows: [{ country: 'ES', period: '2026-S2', eurPerKWh: 0.25, estimated: false }],
  },
  {
    dataset: 'fuel',
    rows: [{ country: 'DE', weekDate: '2026-11-16', petrolEurPerL: 1.8, dieselEurPerL: 1.7 }],
  },
];

describe('a measure whose period has not ended', () => {
  const store = setUpTestStore();

  for (const batch of FUTURE_BATCHES) {
    it(`is not stored for ${getBatchTopic(batch)}`, async () => {
      await store.write('entsoe', batch);
      assert.deepEqual(await readTableDigests(store.pool), {});
    });

    it(`is not previewed for ${getBatchTopic(batch)}`, () => {
      assert.deepEqual(previewBatches([batch], NOW_MS), []);
    });
  }

  it("does not lower the mean of today's power flow", () => {
    const batch = createPowerFlowBatch('SE', 'DK', '2026-11-10T11:00Z', [600, 0, 0]);
    assert.equal(Reflect.get(previewBatches([batch], NOW_MS)[0]!, 'value'), 600);
  });
});
