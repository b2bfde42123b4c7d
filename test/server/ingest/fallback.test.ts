import assert from 'node:assert/strict';
import { after, before, test, type TestContext } from 'node:test';
import { decodePrices } from '../../../server/src/providers/energy-charts/decodePrices';
import type { Endpoint } from '../../../server/src/providers/endpoint';
import { HOUR_MS } from '../../../src/domain/time/durations';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { ENERGY_CHARTS_NO_DATA } from './support/faultProxy';
import { startHarness } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';

const SPACING_MS = 5;

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

/** Makes one call for DE-LU, which is empty and falls back on two other requests. */
async function runEmptyCall(t: TestContext) {
  const { endpoint } = selectFeed('energy-charts prices', ['DE-LU']);
  const decodedZones: string[][] = [];
  const fallback: Partial<Endpoint> = {
    needsFallback: undefined,
    buildFallbackRequests: (_target, range, settings) =>
      ['AT', 'FR'].map((zone) => endpoint.buildRequest(zone, range, settings)),
    decodeFallbackResponses(responses, context) {
      decodedZones.push(responses.map(({ body }) => JSON.parse(body.toString()).bidding_zone));
      return decodePrices(responses[0], { ...context, target: 'AT' });
    },
  };
  const harness = await startHarness(t, database, {
    feeds: [
      selectFeed('energy-charts prices', ['DE-LU'], { endpoint: { ...endpoint, ...fallback } }),
    ],
    pacing: { getCallSpacingMs: () => SPACING_MS },
  });
  harness.proxy.injectFault(/bzn=DE-LU/, ENERGY_CHARTS_NO_DATA);
  await harness.simulateWorker(0);
  return { ...harness, decodedZones };
}

test('the fallback responses of an empty target are decoded together and stored', async (t) => {
  const { decodedZones, readStatus } = await runEmptyCall(t);

  assert.deepEqual(decodedZones, [['AT', 'FR']]);
  assert.equal((await readStatus('energy-charts prices')).newestAt, '2026-11-10T22:45:00.000Z');
});

test('each fallback request takes a slot of the rate bucket', async (t) => {
  const { clock } = await runEmptyCall(t);

  const { rows } = await database.pool.query('SELECT next_slot_at FROM rate_buckets');
  assert.equal(rows[0].next_slot_at - clock.nowMs, 3 * SPACING_MS);
});

test('the fallback is not sent once the main request has data again', async (t) => {
  const { proxy, simulateWorker } = await runEmptyCall(t);

  proxy.clearFault();
  await simulateWorker(3 * HOUR_MS);

  assert.deepEqual(
    proxy.requestUrls.slice(3).map((url) => /bzn=([^&]+)/.exec(url)![1]),
    ['DE-LU'],
  );
});
