import assert from 'node:assert/strict';
import { it } from 'node:test';
import { readLoad } from '../../../server/src/datasets/load/readLoad';
import type { GenerationRange } from '../../../src/domain/generation/GenerationSample';
import { createLoadBatch } from './batches';
import { NOW_MS, setUpTestStore } from './testStore';

const store = setUpTestStore();

const storeLoad = (values: (number | null)[], minutes = 15) =>
  store.write('entsoe', createLoadBatch('DE', '2026-11-10T11:00Z', values, minutes));

async function readMeans(range: GenerationRange) {
  const { rows } = await readLoad(store.pool, { country: 'DE', range, toMs: NOW_MS });
  return rows.map(({ mw, minutes }) => `${mw} MW, ${minutes} min`);
}

it('corrects a value, and keeps one that the newer response lacks', async () => {
  await storeLoad([100, 200]);
  await storeLoad([110, null]);
  assert.deepEqual(await readMeans('24h'), ['110 MW, 15 min', '200 MW, 15 min']);
});

it('averages an hour over its reported time', async () => {
  await storeLoad([100, null, 200]);
  assert.deepEqual(await readMeans('7d'), ['150 MW, 30 min']);
});

it('counts an hour once when its step changes', async () => {
  await storeLoad([100], 60);
  await storeLoad([200, 200]);
  assert.deepEqual(await readMeans('1y'), ['150 MW, 60 min']);
});

it('drops intervals in the future', async () => {
  await storeLoad([100, 200], 60);
  assert.deepEqual(await readMeans('24h'), ['100 MW, 60 min']);
});

it('keeps a stored value that a newer response gives as a placeholder', async () => {
  await storeLoad([50_000, 51_000, 52_000]);
  await storeLoad([50_000, 51_000, 1]);
  assert.equal((await readMeans('24h')).at(-1), '52000 MW, 15 min');
});

it("judges a response's first value against the stored one before it", async () => {
  await store.write('entsoe', createLoadBatch('DE', '2026-11-10T10:45Z', [50_000], 15));
  await storeLoad([20_000]);
  assert.deepEqual(await readMeans('24h'), ['50000 MW, 15 min']);
});

it('ends a range before an hour that is reported only after its end', async () => {
  await store.write('entsoe', createLoadBatch('DE', '2026-11-05T10:00Z', [90]));
  await storeLoad([null, null, 100]);
  const toMs = Date.parse('2026-11-10T11:15Z');
  const { rows } = await readLoad(store.pool, { country: 'DE', range: '24h', toMs });
  assert.deepEqual(
    rows.map(({ mw }) => mw),
    [90],
  );
});
