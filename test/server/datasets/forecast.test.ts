import assert from 'node:assert/strict';
import { it } from 'node:test';
import { readForecast, writeForecast } from '../../../server/src/datasets/forecast/forecastStore';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/durations';
import { createPoints } from './batches';
import { NOW_MS, setUpTestStore } from './testStore';

const TODAY_START = '2026-11-09T23:00Z';
const YESTERDAY_START = '2026-11-08T23:00Z';

const store = setUpTestStore();

function storeForecast(start: string, shares: number[], nowMs = NOW_MS) {
  const points = createPoints(start, 60, shares);
  const context = { provider: 'energy-charts', nowMs } as const;
  return writeForecast(store.pool, { dataset: 'forecast', country: 'DE', points }, context);
}

async function readShares(atMs = NOW_MS) {
  const { rows } = await readForecast(store.pool, 'DE', atMs);
  return rows.map((row) => row.renewablePctOfLoad);
}

it('replaces a forecast whole with a newer one', async () => {
  await storeForecast(TODAY_START, [10, 20, 30], NOW_MS - HOUR_MS);
  await storeForecast(TODAY_START, [40, 50]);
  assert.deepEqual(await readShares(), [40, 50]);
});

it("keeps today's forecast when yesterday's is imported", async () => {
  await storeForecast(TODAY_START, [10, 20], NOW_MS - HOUR_MS);
  await storeForecast(YESTERDAY_START, [40, 50]);
  assert.deepEqual(await readShares(), [10, 20]);
});

it('serves a forecast until it is a day old', async () => {
  await storeForecast(TODAY_START, [10]);
  assert.deepEqual(await readShares(NOW_MS + DAY_MS - 1), [10]);
  assert.deepEqual(await readShares(NOW_MS + DAY_MS), []);
});

it('does not renew a forecast that the provider repeats', async () => {
  await storeForecast(TODAY_START, [10]);
  await storeForecast(TODAY_START, [10], NOW_MS + HOUR_MS);
  assert.deepEqual(await readShares(NOW_MS + DAY_MS), []);
});
