import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { pollEvery } from '../../../server/src/ingest/cadence';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/durations';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { ENERGY_CHARTS_NO_DATA, respondWith } from './support/faultProxy';
import { startHarness, type RecordedCall } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

const formatRange = ({ from, to }: RecordedCall) => `${from.slice(5)}..${to.slice(5)}`;
const listHistoryRanges = (calls: RecordedCall[]) =>
  calls.filter((call) => call.kind === 'history').map(formatRange);

describe('backfill', () => {
  const history = { days: 12, chunkDays: 3 };
  const feeds = [selectFeed('energy-charts generation', ['DE'], { history })];

  test('runs newest first and stops at the history depth', async (t) => {
    const { simulateWorker } = await startHarness(t, database, { feeds });

    const calls = await simulateWorker(HOUR_MS);

    assert.deepEqual(listHistoryRanges(calls), ['11-05..11-07', '11-02..11-04', '10-30..11-01']);
  });

  test('finishes the EU and Germany before it takes the others in turn', async (t) => {
    const overrides = { currentDays: 3, history: { days: 9, chunkDays: 3 } };
    const harness = await startHarness(t, database, {
      feeds: [selectFeed('gie gas', ['AT', 'DE', 'EU', 'FR'], overrides)],
    });

    const calls = await harness.simulateWorker(MINUTE_MS);

    const targets = calls.filter(({ kind }) => kind === 'history').map(({ target }) => target);
    assert.deepEqual(targets, ['EU', 'DE', 'EU', 'DE', 'FR', 'AT', 'FR', 'AT']);
  });

  test('logs how many calls remain', async (t) => {
    const { simulateWorker, logLines } = await startHarness(t, database, { feeds });

    await simulateWorker(10 * MINUTE_MS);

    assert.deepEqual(
      logLines.flatMap((line) => JSON.parse(line).remainingCallCount ?? []),
      [2, 1, 0],
    );
  });

  test('gets every fourth call of a busy bucket, once every target has been tried', async (t) => {
    const targets = ['AT', 'BE', 'CZ', 'DE', 'FR'];
    const overrides = { history: { days: 99, chunkDays: 3 }, cadence: pollEvery(0) };
    const harness = await startHarness(t, database, {
      feeds: [selectFeed('gie gas', targets, overrides)],
    });

    const calls = await harness.simulateWorker(20_000);

    assert.equal(calls.map((call) => call.kind[0]).join(''), 'ccccchccchccch');
  });

  test('refills the gap after downtime, with the days that were open to revision before it', async (t) => {
    const { simulateWorker, clock } = await startHarness(t, database, { feeds });
    await simulateWorker(10 * MINUTE_MS);

    clock.nowMs += 6 * DAY_MS;
    const calls = await simulateWorker(10 * MINUTE_MS);

    assert.deepEqual(calls.map(formatRange), ['11-09..11-16', '11-06..11-08', '11-05..11-05']);
  });

  for (const [name, fault, expectedRanges] of [
    ['fails', respondWith(500, ''), ['11-06..11-07', '11-05..11-05']],
    ['is empty', ENERGY_CHARTS_NO_DATA, ['11-05..11-07']],
  ] as const) {
    test(`passes a range that ${name}, and returns to it later`, async (t) => {
      const { simulateWorker, proxy } = await startHarness(t, database, { feeds });
      proxy.injectFault(/start=2026-11-04/, fault);
      await simulateWorker(HOUR_MS);

      proxy.clearFault();
      const calls = await simulateWorker(2 * HOUR_MS);

      assert.deepEqual(listHistoryRanges(calls), expectedRanges);
    });
  }
});
