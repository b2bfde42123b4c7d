import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { previewBatches } from '../../../server/src/datasets/previewBatches';
import { createGenerationBatch, createPriceBatch, SAMPLE_RESPONSES } from './batches';
import { SAMPLE_READERS } from './sampleReaders';
import { NOW_MS, setUpTestStore } from './testStore';
import { getBatchTopic } from '../../../server/src/datasets/batch';

const START = '2026-11-10T10:00:00.000Z';

describe('previewBatches', () => {
  const store = setUpTestStore();

  for (const { provider, batch } of SAMPLE_RESPONSES) {
    const readSample = SAMPLE_READERS[getBatchTopic(batch)];
    if (!readSample) continue;
    it(`gives the ${getBatchTopic(batch)} rows that an empty store would serve`, async () => {
      await store.write(provider, batch);
      const { rows } = await readSample(store.pool);
      assert.notEqual(rows.length, 0);
      assert.deepEqual(previewBatches([batch], NOW_MS), rows);
    });
  }

  it('lists the zone of Germany and Luxembourg under Germany', () => {
    assert.deepEqual(previewBatches([createPriceBatch('DE-LU', START, [85.4])], NOW_MS), [
      { country: 'DE', start: START, eurPerMWh: 85.4, zone: 'DE-LU', minutes: 60 },
    ]);
  });

  it('leaves out an incomplete generation interval', () => {
    const batch = createGenerationBatch('DE', START, { solar: [40, null], gas: [60, 60] });
    assert.deepEqual(previewBatches([batch], NOW_MS), [
      { country: 'DE', timestamp: START, source: 'solar', mw: 40, minutes: 60 },
      { country: 'DE', timestamp: START, source: 'gas', mw: 60, minutes: 60 },
    ]);
  });

  it('leaves out a running gas day', () => {
    const rows = [
      { pointId: 'ITP-00140', fromArea: 'DE', toArea: 'AT', gasDay: '2026-11-10', gwhPerDay: 5 },
    ];
    assert.deepEqual(previewBatches([{ dataset: 'flows', kind: 'gas', rows }], NOW_MS), []);
  });
});
