import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { formatRowsAsCsv } from '../../../server/src/api/csvTable';
import { readGeneration } from '../../../server/src/datasets/generation/readGeneration';
import { previewBatches } from '../../../server/src/datasets/previewBatches';
import {
  generationSampleSchema,
  type GenerationRange,
} from '../../../src/domain/generation/GenerationSample';
import { createGenerationBatch, repeatValue } from './batches';
import { NOW_MS, readOverviewRow, setUpTestStore } from './testStore';

const YESTERDAY_START = '2026-11-08T23:00Z';

/** Italy from the start of yesterday: 25% renewable, and then a partial total that is 65%. */
function createItalianBatch(completeHourCount: number, partialHourCount: number) {
  return createGenerationBatch('IT', YESTERDAY_START, {
    gas: [...repeatValue(15_000, completeHourCount), ...repeatValue(1400, partialHourCount)],
    hydro: [...repeatValue(5000, completeHourCount), ...repeatValue(2600, partialHourCount)],
  });
}

describe('incomplete generation', () => {
  const store = setUpTestStore();

  const readRange = (country: string, range: GenerationRange) =>
    readGeneration(store.pool, { country, range, toMs: NOW_MS });

  it('is exported with its mark', async () => {
    await store.write('entsoe', createItalianBatch(1, 1));
    const { rows } = await readRange('IT', '24h');
    const csv = formatRowsAsCsv(generationSampleSchema, rows);
    assert.match(csv, /gas,15000,60,,,,\r?\n/);
    assert.match(csv, /gas,1400,60,true,sudden-drop,60/);
  });

  it('has the same marks in a dry run', async () => {
    const batch = createItalianBatch(3, 1);
    await store.write('entsoe', batch);
    assert.deepEqual(previewBatches([batch], NOW_MS), (await readRange('IT', '24h')).rows);
  });

  for (const { partialHourCount, reason } of [
    { partialHourCount: 2, reason: null },
    { partialHourCount: 3, reason: 'incomplete' },
  ]) {
    it(`gives a day with ${partialHourCount} such hours the unranked reason ${reason}`, async () => {
      await store.write('entsoe', createItalianBatch(24 - partialHourCount, partialHourCount));
      const { renewableShareYesterday } = await readOverviewRow(store.pool, 'IT');
      assert.equal(renewableShareYesterday.reason, reason);
    });
  }

  it('is passed over in the ranking for a recent complete hour', async () => {
    await store.write('entsoe', createItalianBatch(30, 2));
    const { value, reason } = (await readOverviewRow(store.pool, 'IT')).renewableShare;
    assert.deepEqual({ value, reason }, { value: 25, reason: null });
  });

  it('is shown unranked once it has lasted over six hours', async () => {
    await store.write('entsoe', createItalianBatch(28, 7));
    const { value, reason } = (await readOverviewRow(store.pool, 'IT')).renewableShare;
    assert.deepEqual({ value, reason }, { value: 65, reason: 'incomplete' });
  });

  it("loses to the other provider's complete intervals", async () => {
    await store.write('entsoe', createItalianBatch(28, 7));
    await store.write('energy-charts', createItalianBatch(35, 0));
    assert.deepEqual((await readRange('IT', '24h')).sources, ['energy-charts']);
  });

  it('leaves its day undelivered', async () => {
    const { deliveredDates } = await store.write('entsoe', createItalianBatch(23, 1));
    assert.deepEqual(deliveredDates, []);
  });

  it("counts as delivered with only the country table's mark", async () => {
    const batch = createGenerationBatch('NL', YESTERDAY_START, { gas: repeatValue(50, 24) });
    assert.deepEqual((await store.write('entsoe', batch)).deliveredDates, ['2026-11-09']);
  });

  it('is a problem of the feed if an unknown series causes it', async () => {
    const batch = createGenerationBatch('DE', YESTERDAY_START, { gas: [50] });
    batch.series.push({ ...batch.series[0]!, name: 'Onshore wind', source: null });
    const { problems } = await store.write('energy-charts', batch);
    assert.match(problems.join(), /unknown series "Onshore wind"/);
  });

  it('is marked weeks later, when older history reveals the missing series', async () => {
    await store.write(
      'entsoe',
      createGenerationBatch('DK', '2026-10-01T00:00Z', { coal: repeatValue(1500, 40 * 24) }),
    );
    await store.write(
      'entsoe',
      createGenerationBatch('DK', '2026-09-30T12:00Z', { coal: [1500], wind_offshore: [2000] }),
    );
    assert.equal((await readRange('DK', '24h')).rows.at(-1)?.incompleteReason, 'missing-series');
  });
});
