import assert from 'node:assert/strict';
import { after, before, test, type TestContext } from 'node:test';
import { storeImport } from '../../../server/src/commands/storeImport';
import { runInTransaction } from '../../../server/src/database/transaction';
import { readGeneration } from '../../../server/src/datasets/generation/readGeneration';
import { readLoad } from '../../../server/src/datasets/load/readLoad';
import { writeBatches } from '../../../server/src/datasets/writeBatches';
import { pollEvery } from '../../../server/src/ingest/cadence';
import type { GenerationStep } from '../../../src/domain/generation/GenerationSample';
import { groupIntervals } from '../../../src/domain/generation/generation';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/durations';
import { createGenerationBatch, createLoadBatch } from '../datasets/batches';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { ENERGY_CHARTS_NO_DATA } from './support/faultProxy';
import { startHarness } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';
import { getMarketRangeSpan } from '../../../src/domain/time/months';

/** On 2026-11-10, these are 401 and 400 days old. */
const OLD_DAY = '2025-10-05';
const OLDEST_DETAILED_DAY = '2025-10-06';
const BACKFILL_DURATION_MS = HOUR_MS / 5;

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

async function startCountry(t: TestContext, country: string, days: number, start?: string) {
  const overrides = { cadence: pollEvery(DAY_MS), history: { days, chunkDays: 30 } };
  const feeds = [selectFeed('energy-charts generation', [country], overrides)];
  const harness = await startHarness(t, database, { feeds, start });
  // These months would only cost time.
  harness.proxy.injectFault(/start=2026-0/, ENERGY_CHARTS_NO_DATA);
  return harness;
}

async function backfillCountry(t: TestContext, country: string, days: number, start?: string) {
  const harness = await startCountry(t, country, days, start);
  await harness.simulateWorker(BACKFILL_DURATION_MS);
  return harness;
}

async function readFinnishDay(date: string, step: GenerationStep) {
  const query = { country: 'FI', step, ...getMarketRangeSpan({ from: date, to: date }) };
  return {
    generation: groupIntervals((await readGeneration(database.pool, query)).rows),
    load: (await readLoad(database.pool, query)).rows,
  };
}

async function countRows(date: string, step: GenerationStep) {
  return Object.values(await readFinnishDay(date, step)).map((rows) => rows.length);
}

test('a day over 400 days old keeps only its daily means', async (t) => {
  await backfillCountry(t, 'FI', 480);

  assert.deepEqual(await countRows(OLD_DAY, 'day'), [1, 1]);
  assert.deepEqual(await countRows(OLD_DAY, 'hour'), [0, 0]);
  assert.deepEqual(await countRows(OLDEST_DETAILED_DAY, 'hour'), [24, 24]);
});

test('a day that becomes old loses its hours, and its means stay the same', async (t) => {
  const { simulateWorker } = await backfillCountry(t, 'FI', 480);
  const expectedMeans = await readFinnishDay(OLDEST_DETAILED_DAY, 'day');

  await simulateWorker(DAY_MS);

  assert.deepEqual(await countRows(OLDEST_DETAILED_DAY, 'hour'), [0, 0]);
  assert.deepEqual(await readFinnishDay(OLDEST_DETAILED_DAY, 'day'), expectedMeans);
});

test('an imported day keeps its hours when backfill passes it', async (t) => {
  const { clock, simulateWorker } = await startCountry(t, 'FI', 480);
  const start = `${OLD_DAY}T10:00Z`;
  const batches = [
    createGenerationBatch('FI', start, { gas: [0] }),
    createLoadBatch('FI', start, [9000]),
  ];
  process.env.DATABASE_URL = database.url;
  await storeImport('energy-charts', batches, clock.nowMs);

  await simulateWorker(BACKFILL_DURATION_MS);

  assert.deepEqual(await countRows(OLD_DAY, 'hour'), [24, 24]);
});

test("a response with one hour of an old day does not replace the day's means", async (t) => {
  const { clock } = await backfillCountry(t, 'FI', 480);
  const expectedMeans = await readFinnishDay(OLD_DAY, 'day');
  const start = `${OLD_DAY}T10:00Z`;
  const batches = [
    createGenerationBatch('FI', start, { gas: [9000] }),
    createLoadBatch('FI', start, [1]),
  ];

  await runInTransaction(database.pool, (client) =>
    writeBatches(client, 'energy-charts', batches, clock.nowMs),
  );

  assert.deepEqual(await readFinnishDay(OLD_DAY, 'day'), expectedMeans);
});

test('a range that ends on an old day never gives the intervals of an earlier one', async (t) => {
  await backfillCountry(t, 'FI', 480);
  const query = { country: 'FI', toMs: Date.parse(`${OLD_DAY}T12:00Z`) };

  const day = await readGeneration(database.pool, { ...query, range: '24h' });
  const year = await readGeneration(database.pool, { ...query, range: '1y' });

  assert.deepEqual(day.rows, []);
  assert.equal(year.rows.at(-1)?.timestamp, '2025-10-04T22:00:00.000Z');
});

test('the months around a retired series are whole and complete', async (t) => {
  await backfillCountry(t, 'DE', 100, '2023-06-05T12:00Z');
  const span = getMarketRangeSpan({ from: '2023-03-01', to: '2023-05-31' });

  const { rows } = await readGeneration(database.pool, { country: 'DE', step: 'month', ...span });

  assert.deepEqual(
    groupIntervals(rows).map((month) => [
      month.mix.nuclear,
      month.minutes! / 60,
      month.incompleteReason,
    ]),
    [
      [3700, 743, undefined],
      [1850, 720, undefined],
      [undefined, 744, undefined],
    ],
  );
});

for (const feedName of ['energy-charts prices', 'entsoe prices']) {
  test(`${feedName} has a zone's hourly prices from its first day, and no problem before it`, async (t) => {
    const feeds = [selectFeed(feedName, ['IT-Calabria'], { history: { days: 90, chunkDays: 27 } })];
    const harness = await startHarness(t, database, { feeds, start: '2023-01-20T08:00Z' });

    await harness.simulateWorker(HOUR_MS);

    const { rows } = await database.pool.query(
      'SELECT min(start_at) AS start, min(minutes) AS minutes FROM prices',
    );
    assert.deepEqual(rows, [{ start: new Date('2022-12-31T23:00Z'), minutes: 60 }]);
    assert.equal((await harness.readStatus(feedName)).problem, null);
  });
}
