import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { claimCall } from '../../../server/src/ingest/claimCall';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time/durations';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { respondWith } from './support/faultProxy';
import { startHarness } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';
import { gieGasFeed } from '../../../server/src/providers/gie/feeds';

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

test('of many simultaneous claims, one gets the slot', async (t) => {
  const { context } = await startHarness(t, database, { feeds: [selectFeed('gie gas')] });

  const claims = await Promise.all(
    Array.from({ length: 8 }, () => claimCall(context, gieGasFeed.bucket)),
  );

  assert.equal(claims.filter((claim) => claim.call).length, 1);
});

test('a bucket leases different targets, up to its limit of concurrent calls', async (t) => {
  const options = { feeds: [selectFeed('gie gas')], pacing: { getCallSpacingMs: () => 0 } };
  const { context } = await startHarness(t, database, options);

  const claims = await Promise.all(
    Array.from({ length: 8 }, () => claimCall(context, gieGasFeed.bucket)),
  );

  assert.deepEqual(claims.flatMap(({ call }) => call?.state.target ?? []).sort(), [
    'DE',
    'EU',
    'FR',
  ]);
});

test('the task of a call that never ends can be claimed again after three minutes', async (t) => {
  const { context, clock } = await startHarness(t, database, {
    feeds: [selectFeed('gie gas', ['DE'])],
  });
  await claimCall(context, gieGasFeed.bucket);

  clock.nowMs += 3 * MINUTE_MS - 1;
  const earlyClaim = await claimCall(context, gieGasFeed.bucket);
  clock.nowMs += 1;
  const lateClaim = await claimCall(context, gieGasFeed.bucket);

  assert.equal(earlyClaim.call, undefined);
  assert.equal(lateClaim.call?.state.target, 'DE');
});

const PAUSE_CASES = [
  { status: 429, retryAfter: '120', expectedSeconds: 120 },
  { status: 429, retryAfter: 'Tue, 10 Nov 2026 08:05:00 GMT', expectedSeconds: 300 },
  { status: 503, retryAfter: '200', expectedSeconds: 200 },
  { status: 429, retryAfter: '', expectedSeconds: 65 },
  { status: 429, retryAfter: 'soon', expectedSeconds: 65 },
];

for (const { status, retryAfter, expectedSeconds } of PAUSE_CASES) {
  test(`${status} with Retry-After "${retryAfter}" pauses the whole bucket for ${expectedSeconds} s`, async (t) => {
    const feeds = [selectFeed('gie gas', ['DE']), selectFeed('gie facilities')];
    const { simulateWorker, proxy } = await startHarness(t, database, { feeds });
    proxy.injectFault(/country=DE/, respondWith(status, '', { 'retry-after': retryAfter }));

    const [refusedCall, nextCall] = await simulateWorker(5 * MINUTE_MS);

    assert.equal(nextCall.atMs - refusedCall.atMs, expectedSeconds * SECOND_MS);
  });
}
