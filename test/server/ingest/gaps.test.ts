import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { pollEvery } from '../../../server/src/ingest/cadence';
import { readAvailability } from '../../../server/src/ingest/feedStatus';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/durations';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { respondWith } from './support/faultProxy';
import { startHarness, type RecordedCall } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';
import { keepDates } from './support/unreliableProvider';

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

const createFeeds = (days: number, chunkDays: number) => [
  selectFeed('gie gas', ['BE'], {
    cadence: pollEvery(DAY_MS),
    currentDays: 5,
    history: { days, chunkDays },
  }),
];
const selectHistoryCalls = (calls: RecordedCall[]) =>
  calls.filter(({ kind }) => kind === 'history');
const listHistoryRanges = (calls: RecordedCall[]) =>
  selectHistoryCalls(calls).map(({ from, to }) => [from, to]);

test('the days that a short response lacked are requested again', async (t) => {
  const { simulateWorker, proxy } = await startHarness(t, database, {
    feeds: createFeeds(70, 100),
  });
  proxy.injectFault(
    /./,
    keepDates((date) => date > '2026-10-20'),
  );
  await simulateWorker(MINUTE_MS);

  proxy.clearFault();
  const calls = await simulateWorker(HOUR_MS);

  assert.deepEqual(listHistoryRanges(calls), [['2026-09-01', '2026-10-20']]);
});

test('a healthy provider needs no backfill call after the first fill', async (t) => {
  const { simulateWorker } = await startHarness(t, database, { feeds: createFeeds(70, 100) });
  await simulateWorker(MINUTE_MS);

  assert.deepEqual(listHistoryRanges(await simulateWorker(8 * DAY_MS)), []);
});

test('true holes share one call, whose delay grows to 30 days', async (t) => {
  const { simulateWorker, proxy } = await startHarness(t, database, {
    feeds: createFeeds(100, 100),
  });
  proxy.injectFault(
    /./,
    keepDates((date) => date !== '2026-10-10' && date !== '2026-10-20'),
  );

  const calls = selectHistoryCalls(await simulateWorker(46 * DAY_MS));

  assert.deepEqual(
    calls.slice(1).map((call, index) => (call.atMs - calls[index].atMs) / HOUR_MS),
    [0.25, 1, 4, 16, 64, 256, 720],
  );
});

test('the days of a stall are requested as soon as the provider resumes', async (t) => {
  const { simulateWorker, proxy } = await startHarness(t, database, {
    feeds: createFeeds(70, 100),
  });
  proxy.injectFault(
    /./,
    keepDates((date) => date <= '2026-11-08'),
  );
  await simulateWorker(20 * DAY_MS + 23 * HOUR_MS);

  proxy.clearFault();
  await simulateWorker(HOUR_MS + MINUTE_MS);

  const { rows } = await database.pool.query(
    "SELECT FROM gas_storage_days WHERE gas_day BETWEEN '2026-11-09' AND '2026-11-29'",
  );
  assert.equal(rows.length, 21);
});

test("only the chunk next to a provider's start of history is retried early", async (t) => {
  const { simulateWorker, proxy } = await startHarness(t, database, {
    feeds: createFeeds(1805, 100),
  });
  proxy.injectFault(
    /./,
    keepDates((date) => date >= '2026-07-28'),
  );

  const firstPassCalls = selectHistoryCalls(await simulateWorker(5 * MINUTE_MS));
  const laterCalls = selectHistoryCalls(await simulateWorker(29 * DAY_MS));

  assert.deepEqual([firstPassCalls.length, laterCalls.length], [18, 6]);
});

test("the days before a provider's start of history are no problem, and have no data", async (t) => {
  const harness = await startHarness(t, database, { feeds: createFeeds(300, 100) });
  harness.proxy.injectFault(
    /./,
    keepDates((date) => date >= '2026-07-28'),
  );

  await harness.simulateWorker(MINUTE_MS);

  const { state, problem } = await harness.readStatus('gie gas');
  const query = { dataset: 'gas', area: 'BE', date: '2026-03-01' } as const;
  const availability = await readAvailability(
    database.pool,
    harness.context.settings,
    query,
    harness.clock.nowMs,
  );
  assert.deepEqual([state, problem, availability], ['ok', null, 'ok']);
});

test('a failing range stays a problem while other ranges succeed', async (t) => {
  const { simulateWorker, proxy, readStatus } = await startHarness(t, database, {
    feeds: createFeeds(300, 100),
  });
  proxy.injectFault(/to=2026-11-04/, respondWith(500, ''));

  await simulateWorker(10 * MINUTE_MS);

  assert.match((await readStatus('gie gas')).problem!, /^BE backfill: HTTP 500/);
});
