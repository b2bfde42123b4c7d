import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time/durations';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { ENERGY_CHARTS_NO_DATA, respondWith, type Fault } from './support/faultProxy';
import { startHarness, type RecordedCall } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

const formatTime = ({ atMs }: RecordedCall) => new Date(atMs).toISOString().slice(5, 16);
const formatRange = ({ from, to }: RecordedCall) => `${from.slice(5)}..${to.slice(5)}`;
const listGapsInMinutes = (calls: RecordedCall[]) =>
  calls.slice(1).map((call, index) => (call.atMs - calls[index].atMs) / MINUTE_MS);

const germanPrices = selectFeed('energy-charts prices', ['DE-LU']);

test('the first pass starts with Germany and ends with zones that are no default', async (t) => {
  const feeds = [selectFeed('energy-charts prices', ['SE1', 'SE3', 'BG', 'AT', 'DE-LU'])];
  const { simulateWorker } = await startHarness(t, database, { feeds });

  const calls = await simulateWorker(HOUR_MS);

  assert.deepEqual(
    calls.map((call) => call.target),
    ['DE-LU', 'AT', 'BG', 'SE3', 'SE1'],
  );
});

test('prices are polled from 13:00 CET until tomorrow is whole, then every three hours and at 23:15', async (t) => {
  const { simulateWorker, proxy } = await startHarness(t, database, { feeds: [germanPrices] });
  const dropLastInterval: Fault = ({ response, body }) => {
    const chart = JSON.parse(body.toString());
    response.end(JSON.stringify({ ...chart, data: chart.data.slice(0, -1) }));
  };

  const morningCalls = await simulateWorker(3 * HOUR_MS);
  proxy.injectFault(/price/, dropLastInterval);
  const incompleteCalls = await simulateWorker(80 * MINUTE_MS);
  proxy.clearFault();
  const laterCalls = await simulateWorker(DAY_MS);

  assert.deepEqual([...morningCalls, ...incompleteCalls, ...laterCalls].map(formatTime), [
    '11-10T08:00',
    '11-10T11:00',
    '11-10T12:00',
    '11-10T12:15',
    '11-10T12:30',
    '11-10T15:30',
    '11-10T18:30',
    '11-10T21:30',
    '11-10T22:15',
    '11-11T01:15',
    '11-11T04:15',
    '11-11T07:15',
    '11-11T10:15',
    '11-11T12:00',
  ]);
});

for (const [hourCount, start] of [
  [23, '2026-03-28T15:00Z'],
  [25, '2026-10-24T15:00Z'],
] as const) {
  test(`a tomorrow of ${hourCount} hours counts as whole`, async (t) => {
    const { simulateWorker } = await startHarness(t, database, { feeds: [germanPrices], start });

    assert.equal((await simulateWorker(2 * HOUR_MS)).length, 1);
  });
}

test('the first call of a day reads further back for revisions', async (t) => {
  const feeds = [selectFeed('energy-charts generation', ['DE'])];
  const { simulateWorker } = await startHarness(t, database, {
    feeds,
    start: '2026-11-10T22:45Z',
  });

  const calls = await simulateWorker(HOUR_MS);

  assert.deepEqual(calls.map(formatRange), ['11-08..11-10', '11-04..11-11', '11-09..11-11']);
});

test('an area that stays empty is asked less and less often', async (t) => {
  const { simulateWorker, proxy } = await startHarness(t, database, { feeds: [germanPrices] });
  proxy.injectFault(/price/, ENERGY_CHARTS_NO_DATA);

  const calls = await simulateWorker(DAY_MS);

  assert.deepEqual(listGapsInMinutes(calls), [15, 30, 60, 120, 240, 360, 360]);
});

test('a transient failure is retried with a doubling delay of at most 30 minutes', async (t) => {
  const { simulateWorker, proxy } = await startHarness(t, database, {
    feeds: [selectFeed('gie gas', ['DE'])],
  });
  proxy.injectFault(/gie/, respondWith(500, ''));

  const calls = await simulateWorker(100 * MINUTE_MS);

  assert.deepEqual(listGapsInMinutes(calls), [0.5, 1, 2, 4, 8, 16, 30, 30]);
});

test('a retry waits for the working targets that are due', async (t) => {
  const feeds = [selectFeed('gie gas', ['DE', 'FR'])];
  const { simulateWorker, proxy, clock } = await startHarness(t, database, { feeds });
  proxy.injectFault(/country=DE/, respondWith(500, ''));
  await simulateWorker(10 * SECOND_MS);

  clock.nowMs += 3 * HOUR_MS;
  const calls = await simulateWorker(10 * SECOND_MS);

  assert.deepEqual(
    calls.map((call) => call.target),
    ['FR', 'DE'],
  );
});

test('a rejected key is retried once an hour', async (t) => {
  const options = {
    feeds: [selectFeed('gie gas', ['DE'])],
    environment: { GIE_KEY: 'wrong-key' },
  };
  const { simulateWorker } = await startHarness(t, database, options);

  assert.deepEqual(listGapsInMinutes(await simulateWorker(2 * HOUR_MS)), [60, 60]);
});

test('a feed without its key is never called', async (t) => {
  const options = { feeds: [selectFeed('gie gas')], environment: { GIE_KEY: undefined } };
  const { simulateWorker, proxy } = await startHarness(t, database, options);

  await simulateWorker(DAY_MS);

  assert.deepEqual(proxy.requestUrls, []);
});
