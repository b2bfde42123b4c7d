import assert from 'node:assert/strict';
import { after, before, describe, test, type TestContext } from 'node:test';
import { readPrices } from '../../../server/src/datasets/prices/readPrices';
import type { Feed } from '../../../server/src/ingest/Feed';
import { readAvailability } from '../../../server/src/ingest/feedStatus';
import { energinetPricesFeed } from '../../../server/src/providers/energinet/pricesFeed';
import { omiePricesFeed } from '../../../server/src/providers/omie/pricesFeed';
import type { ProviderId } from '../../../src/domain/sources/Provider';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time/durations';
import { getMarketDaySpan } from '../../../src/domain/time/marketTime';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import {
  ENERGY_CHARTS_NO_DATA,
  replaceInResponse,
  respondWith,
  type Fault,
} from './support/faultProxy';
import { startHarness } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';

const TODAY = '2026-11-10';

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

async function runFirstCalls(
  t: TestContext,
  feeds: Feed[],
  { fault, start }: { fault?: [RegExp, Fault]; start?: string } = {},
) {
  const harness = await startHarness(t, database, { feeds, start });
  if (fault) harness.proxy.injectFault(...fault);
  await harness.simulateWorker(0);
  return harness;
}

async function readOpenPrices(zone: string, date = TODAY, withheldProviders: ProviderId[] = []) {
  const priceAccess = { includeRestricted: false, withheldProviders };
  const span = getMarketDaySpan(date);
  return (await readPrices(database.pool, { country: zone.slice(0, 2), zone, span, priceAccess }))
    .rows;
}

describe('Energy-Charts', () => {
  const PRIVATE_LICENCE = replaceInResponse(/CC BY 4\.0/, 'For private and internal use only');
  const selectZone = (zone: string) => [selectFeed('energy-charts prices', [zone])];

  test('serves a zone from v1 when only v2 calls it private', async (t) => {
    await runFirstCalls(t, selectZone('PL'), { fault: [/v2/, PRIVATE_LICENCE] });
    assert.equal((await readOpenPrices('PL')).length, 96);
  });

  test('withholds a zone that both versions call private', async (t) => {
    await runFirstCalls(t, selectZone('PL'), { fault: [/price/, PRIVATE_LICENCE] });
    assert.deepEqual(await readOpenPrices('PL'), []);
  });

  for (const [description, zone] of [
    ['v2 calls open', 'PL'],
    ['is always private', 'FI'],
    ['has no data', 'DK1'],
  ]) {
    test(`does not request v1 for a zone that ${description}`, async (t) => {
      const { proxy } = await runFirstCalls(t, selectZone(zone), {
        fault: [/DK1/, ENERGY_CHARTS_NO_DATA],
      });
      assert.equal(proxy.requestUrls.length, 1);
    });
  }
});

describe('OMIE', () => {
  const feeds = [selectFeed('omie prices')];
  const TRUNCATE = replaceInResponse(/\*/, '');

  test('finds a reissued day under its version number', async (t) => {
    await runFirstCalls(t, feeds, { start: '2026-10-30T14:00:00Z' });
    assert.equal((await readOpenPrices('ES', '2026-10-30')).length, 96);
  });

  test('reports no problem while tomorrow is not published', async (t) => {
    const { readStatus } = await runFirstCalls(t, feeds);
    const { state, problem } = await readStatus('omie prices');
    assert.deepEqual({ state, problem }, { state: 'ok', problem: null });
  });

  test('takes a slot of the rate bucket for each request', async (t) => {
    const { clock, proxy } = await runFirstCalls(t, feeds);
    const { rows } = await database.pool.query('SELECT next_slot_at FROM rate_buckets');
    assert.equal(rows[0].next_slot_at - clock.nowMs, proxy.requestUrls.length * SECOND_MS);
  });

  test('stores nothing of a truncated file, and all of the next day', async (t) => {
    await runFirstCalls(t, feeds, { fault: [/20261109/, TRUNCATE] });
    assert.deepEqual(await readOpenPrices('ES', '2026-11-09'), []);
    assert.equal((await readOpenPrices('ES')).length, 96);
  });

  test('names the day of a refused file in /sources', async (t) => {
    const { readStatus } = await runFirstCalls(t, feeds, { fault: [/20261109/, TRUNCATE] });
    assert.match((await readStatus('omie prices')).problem!, /truncated.*2026-11-09/);
  });

  test('requests no further day after a rate limit', async (t) => {
    const { proxy } = await runFirstCalls(t, feeds, { fault: [/./, respondWith(429, '')] });
    assert.equal(proxy.requestUrls.length, 1);
  });

  test('names its own zones when it is overdue', async (t) => {
    const { readStatus } = await runFirstCalls(t, feeds, { fault: [/./, respondWith(404, '')] });
    assert.deepEqual((await readStatus('omie prices')).overdueAreas, ['PT', 'ES']);
  });

  test('counts as failing only for its own zones', async (t) => {
    const { clock, context } = await runFirstCalls(t, feeds, {
      fault: [/./, respondWith(503, '')],
    });
    const readState = (area: string) =>
      readAvailability(
        database.pool,
        context.settings,
        { dataset: 'prices', area },
        clock.nowMs,
        feeds,
      );
    assert.deepEqual([await readState('ES'), await readState('FR')], ['failing', 'ok']);
  });
});

test('Energinet is requested again while one of its zones is absent', async (t) => {
  const { proxy, simulateWorker } = await runFirstCalls(t, [selectFeed('energinet prices')], {
    fault: [/./, replaceInResponse(/\{[^{}]*"SE3"[^{}]*\},/g, '')],
  });
  proxy.clearFault();
  await simulateWorker(15 * MINUTE_MS);
  assert.equal((await readOpenPrices('SE3')).length, 96);
});

test("the stand-ins of Energinet and Energy-Charts agree on a zone's prices", async (t) => {
  await runFirstCalls(t, [
    selectFeed('energinet prices'),
    selectFeed('energy-charts prices', ['DK1']),
  ]);
  const energinetPrices = await readOpenPrices('DK1', TODAY, ['energy-charts']);
  assert.equal(energinetPrices.length, 96);
  assert.deepEqual(energinetPrices, await readOpenPrices('DK1', TODAY, ['energinet']));
});

for (const [feed, zone, firstDay, start] of [
  [omiePricesFeed, 'PT', '2023-01-01', '2023-01-14T14:00:00Z'],
  [energinetPricesFeed, 'SE3', '2025-10-01', '2025-10-08T14:00:00Z'],
] as const) {
  test(`${feed.endpoint.provider} is backfilled to ${firstDay}, and no further`, async (t) => {
    const { simulateWorker } = await runFirstCalls(t, [feed], { start });
    const calls = await simulateWorker(30 * MINUTE_MS);
    assert.equal(calls.at(-1)!.from, firstDay);
    assert.notDeepEqual(await readOpenPrices(zone, firstDay), []);
  });
}
