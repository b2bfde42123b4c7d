// An endpoint that yields two datasets: France's generation, and prices made up from its intervals.
import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test, type TestContext } from 'node:test';
import { importResponse } from '../../../server/src/commands/importResponse';
import { probeFeeds } from '../../../server/src/commands/probeFeeds';
import type { GenerationBatch } from '../../../server/src/datasets/generation/GenerationBatch';
import type { PriceBatch } from '../../../server/src/datasets/prices/PriceBatch';
import type { Feed } from '../../../server/src/ingest/Feed';
import { readAvailability } from '../../../server/src/ingest/feedStatus';
import { decodeGeneration } from '../../../server/src/providers/energy-charts/decodeGeneration';
import { HOUR_MS } from '../../../src/domain/time/durations';
import { buildV1Chart } from '../providers/support/energyChartsFixtures';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { respondWith } from './support/faultProxy';
import { startHarness, type Harness } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

/** One price, for the oldest interval. */
function derivePrices({ country, series }: GenerationBatch): PriceBatch[] {
  const points = [{ ...series[0].points[0], value: 42 }];
  return [{ dataset: 'prices', zone: country, licence: 'CC BY 4.0', isOpen: true, points }];
}

function createFeed(deriveBatches = derivePrices, history?: Feed['history']): Feed {
  const feed = selectFeed('energy-charts generation', ['FR'], { history });
  feed.endpoint.secondaryDatasets = ['prices'];
  feed.endpoint.decodeResponse = (response, context) =>
    decodeGeneration(response, context)
      .filter((batch) => batch.dataset === 'generation')
      .flatMap((batch) => [batch, ...deriveBatches(batch)]);
  return feed;
}

const start = (t: TestContext, feed = createFeed()) => startHarness(t, database, { feeds: [feed] });

/** Any state but `ok` makes an empty result a 503. */
function readPriceAvailability({ context: { pool, settings, feeds }, clock }: Harness) {
  return readAvailability(pool, settings, { dataset: 'prices', area: 'FR' }, clock.nowMs, feeds);
}

test('one request stores both datasets', async (t) => {
  const { simulateWorker, proxy } = await start(t);

  await simulateWorker(0);

  assert.equal(proxy.requestUrls.length, 1);
  assert.deepEqual((await database.pool.query('SELECT eur_per_mwh FROM prices')).rows, [
    { eur_per_mwh: 42 },
  ]);
  assert.ok((await database.pool.query('SELECT FROM generation_mixes')).rowCount);
});

test('each dataset has a status with its own newest row', async (t) => {
  const { simulateWorker, readStatus } = await start(t);

  await simulateWorker(0);

  assert.equal((await readStatus('energy-charts prices')).newestAt, '2026-11-07T23:00:00.000Z');
  assert.match((await readStatus('energy-charts generation')).newestAt!, /^2026-11-10/);
});

test('a missing secondary dataset fails alone', async (t) => {
  const { simulateWorker, readStatus } = await start(
    t,
    createFeed(() => []),
  );

  await simulateWorker(0);

  assert.equal((await readStatus('energy-charts prices')).state, 'failing');
  assert.equal((await readStatus('energy-charts generation')).state, 'ok');
});

test('a partial secondary dataset repeats no backfill call', async (t) => {
  const { simulateWorker } = await start(t, createFeed(derivePrices, { days: 5, chunkDays: 5 }));

  const calls = await simulateWorker(HOUR_MS);

  assert.equal(calls.filter(({ kind }) => kind === 'history').length, 1);
});

test('a secondary dataset is loading until the feed has answered', async (t) => {
  const harness = await start(t);
  assert.equal(await readPriceAvailability(harness), 'loading');

  await harness.simulateWorker(0);

  assert.equal(await readPriceAvailability(harness), 'ok');
});

test('a secondary dataset is failing while the feed is', async (t) => {
  const harness = await start(t);
  harness.proxy.injectFault(/./, respondWith(503, ''));

  await harness.simulateWorker(0);

  assert.equal(await readPriceAvailability(harness), 'failing');
  assert.match((await harness.readStatus('energy-charts prices')).problem!, /HTTP 503/);
});

test('check-sources reports both datasets from one request', async (t) => {
  const { context, proxy } = await start(t);

  const probes = await probeFeeds(context.feeds, context);

  assert.deepEqual(
    probes.map(({ dataset, outcome }) => `${dataset} ${outcome}`),
    ['generation ok', 'prices ok'],
  );
  assert.equal(proxy.requestUrls.length, 1);
});

for (const [dataset, field, expected] of [
  ['generation', 'mw', [40_000, 41_000]],
  ['prices', 'eurPerMWh', [42]],
] as const) {
  test(`import gives only the rows of ${dataset} when that is named`, async (t) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'wattvane-import-'));
    t.after(() => rm(directory, { recursive: true }));
    const filePath = path.join(directory, 'response.json');
    await writeFile(
      filePath,
      JSON.stringify(buildV1Chart('production_types', { Nuclear: [40_000, 41_000] })),
    );

    const args = ['energy-charts', dataset, filePath, '--area', 'FR', '--dry-run'];
    const { output } = await importResponse(args, Date.parse('2027-01-01'), [createFeed()]);

    assert.deepEqual(
      JSON.parse(output).map((row: object) => Reflect.get(row, field)),
      expected,
    );
  });
}
