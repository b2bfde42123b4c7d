import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { ENERGY_CHARTS_NO_DATA } from './support/faultProxy';
import { startHarness } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';

const FEED_NAME = 'energy-charts forecast';

/** The stand-in has no forecast for Cyprus, and a substitute for Luxembourg. */
const feeds = [selectFeed(FEED_NAME, ['DE', 'CY', 'LU'])];

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

test('a country without a forecast is neither overdue nor a problem', async (t) => {
  const { simulateWorker, readStatus } = await startHarness(t, database, { feeds });

  await simulateWorker(MINUTE_MS);

  const { state, problem, overdueAreas } = await readStatus(FEED_NAME);
  assert.deepEqual([state, problem, overdueAreas], ['ok', null, []]);
});

test('the feed fails when no country has a forecast', async (t) => {
  const { simulateWorker, readStatus, proxy } = await startHarness(t, database, { feeds });
  proxy.injectFault(/./, ENERGY_CHARTS_NO_DATA);

  await simulateWorker(MINUTE_MS);

  assert.equal((await readStatus(FEED_NAME)).state, 'failing');
});
