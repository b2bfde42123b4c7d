import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/durations';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { ENERGY_CHARTS_NO_DATA, replaceInResponse } from './support/faultProxy';
import { startHarness, type Harness } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';
import { keepDates } from './support/unreliableProvider';

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

async function readHealth({ readStatus }: Harness, feedName: string) {
  const { state, overdueAreas, problem } = await readStatus(feedName);
  return { state, overdueAreas, problem };
}

test('a feed that no worker has called says so', async (t) => {
  const harness = await startHarness(t, database, { feeds: [selectFeed('gie gas')] });

  assert.deepEqual(await readHealth(harness, 'gie gas'), {
    state: 'loading',
    overdueAreas: [],
    problem: 'No worker has called the provider yet',
  });
});

test('a monthly feed is failing after 45 days without a worker', async (t) => {
  const harness = await startHarness(t, database, { feeds: [selectFeed('eurostat coal')] });
  await harness.simulateWorker(0);

  harness.clock.nowMs += 45 * DAY_MS;

  assert.deepEqual(await readHealth(harness, 'eurostat coal'), {
    state: 'failing',
    overdueAreas: ['all'],
    problem: 'No worker has made the calls that are due since 2026-11-11T08:00:00.000Z',
  });
});

test('a feed that repeats old data everywhere is failing', async (t) => {
  const harness = await startHarness(t, database, { feeds: [selectFeed('gie gas', ['DE', 'FR'])] });
  harness.proxy.injectFault(
    /./,
    keepDates((date) => date <= '2026-10-30'),
  );

  await harness.simulateWorker(MINUTE_MS);

  assert.deepEqual(await readHealth(harness, 'gie gas'), {
    state: 'failing',
    overdueAreas: ['DE', 'FR'],
    problem:
      'DE: The provider has sent nothing newer than 2026-10-30T00:00:00.000Z (and 1 more failing)',
  });
});

test('an empty country is overdue until it delivers', async (t) => {
  const feedName = 'energy-charts generation';
  const harness = await startHarness(t, database, { feeds: [selectFeed(feedName, ['DE', 'FR'])] });
  harness.proxy.injectFault(/country=de/, ENERGY_CHARTS_NO_DATA);
  await harness.simulateWorker(MINUTE_MS);
  const healthWhileEmpty = await readHealth(harness, feedName);

  harness.proxy.clearFault();
  await harness.simulateWorker(30 * MINUTE_MS);

  assert.deepEqual(healthWhileEmpty, {
    state: 'ok',
    overdueAreas: ['DE'],
    problem: 'DE: The provider answers with no usable data',
  });
  assert.deepEqual(await readHealth(harness, feedName), {
    state: 'ok',
    overdueAreas: [],
    problem: null,
  });
});

test("tomorrow's prices are overdue from 18:00 CET", async (t) => {
  const feeds = [selectFeed('energy-charts prices', ['FR'])];
  const harness = await startHarness(t, database, { feeds, start: '2026-11-10T16:30Z' });
  harness.proxy.injectFault(
    /./,
    keepDates((date) => date <= '2026-11-10'),
  );

  await harness.simulateWorker(0);
  const { overdueAreas: areasBefore } = await harness.readStatus('energy-charts prices');
  await harness.simulateWorker(HOUR_MS / 2);
  const { overdueAreas: areasAfter } = await harness.readStatus('energy-charts prices');

  assert.deepEqual([areasBefore, areasAfter], [[], ['FR']]);
});

test('a changed licence is a problem although the call succeeded', async (t) => {
  const harness = await startHarness(t, database, {
    feeds: [selectFeed('energy-charts prices', ['FR'])],
  });
  harness.proxy.injectFault(/./, replaceInResponse(/CC BY 4[^"]*/, 'All rights reserved'));

  await harness.simulateWorker(0);

  const { problem } = await harness.readStatus('energy-charts prices');
  assert.equal(problem, 'FR: The licence changed to a restricted one: "All rights reserved"');
});
