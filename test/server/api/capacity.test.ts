import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate as nextIteration } from 'node:timers/promises';
import { buildApp } from '../../../server/src/api/buildApp';
import { MAX_CONCURRENT_BUILDS, MAX_WAITING_BUILDS } from '../../../server/src/api/buildQueue';
import { createReplyCache } from '../../../server/src/api/responseCache';
import {
  createRequestScheduler,
  MAX_DEFERRED_REQUESTS,
  MAX_REQUESTS_PER_ITERATION,
} from '../../../server/src/api/requestScheduler';
import type { Queryable } from '../../../server/src/database/pool';
import { createLogger } from '../../../server/src/logger';
import { parseSettings } from '../../../server/src/settings';
import { addDays } from '../../../src/domain/time/calendar';
import { NOW_MS, TODAY } from './support/storedData';

describe('a full build queue', () => {
  it('refuses a further miss without waiting, and still serves cached replies', async (context) => {
    let failQueries = (_error: Error) => {};
    const blockedQuery = new Promise((_resolve, reject) => (failQueries = reject));
    const settings = parseSettings({});
    const clock = { now: () => NOW_MS };
    const app = await buildApp({
      database: { query: () => blockedQuery } as unknown as Queryable,
      settings,
      clock,
      cache: createReplyCache({ monotonicClock: clock }),
      logger: createLogger(settings, { level: 'silent' }),
    });
    context.after(() => failQueries(new Error('The test has ended')));
    const cachedPath = '/facilities?kind=oil_terminal';
    await app.inject(cachedPath);

    const requestCount = MAX_CONCURRENT_BUILDS + MAX_WAITING_BUILDS + 1;
    const firstReply = await Promise.race(
      Array.from({ length: requestCount }, (_, index) =>
        app.inject(`/fuel?country=DE&from=${addDays(TODAY, -index)}`),
      ),
    );

    assert.deepEqual(
      [firstReply.statusCode, firstReply.json().detail],
      [503, 'The server is at capacity.'],
    );
    assert.equal((await app.inject(cachedPath)).statusCode, 200);
  });
});

describe('the request scheduler', () => {
  function scheduleRequests(requestCount: number) {
    const scheduleRequest = createRequestScheduler();
    const startedIndexes: number[] = [];
    for (let index = 0; index < requestCount; index++)
      scheduleRequest(() => startedIndexes.push(index));
    return startedIndexes;
  }

  it('starts one batch per event loop iteration, in order', async () => {
    const requestCount = MAX_REQUESTS_PER_ITERATION + 1;
    const startedIndexes = scheduleRequests(requestCount);
    await nextIteration();
    assert.equal(startedIndexes.length, MAX_REQUESTS_PER_ITERATION);
    await nextIteration();
    assert.deepEqual(startedIndexes, [...Array(requestCount).keys()]);
  });

  it('defers no more than MAX_DEFERRED_REQUESTS', () => {
    assert.deepEqual(scheduleRequests(MAX_DEFERRED_REQUESTS + 1), [MAX_DEFERRED_REQUESTS]);
  });
});
