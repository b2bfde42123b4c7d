import assert from 'node:assert/strict';
import { describe, it, type TestContext } from 'node:test';
import { setImmediate as nextIteration } from 'node:timers/promises';
import { MAX_CLIENT_BUILDS } from '../../../server/src/api/buildQueue';
import {
  createRequestScheduler,
  MAX_DEFERRED_REQUESTS,
  MAX_REQUESTS_PER_ITERATION,
} from '../../../server/src/api/requestScheduler';
import type { Queryable } from '../../../server/src/database/pool';
import { addDays } from '../../../src/domain/time/calendar';
import { TODAY } from './support/storedData';
import { buildTestApp } from './support/testApp';

describe('a client at its limit of builds', () => {
  const BUSY_ADDRESS = '2001:db8:0:1::1';
  const OTHER_ADDRESS = '2001:db8:0:2::1';

  // These three need no database.
  const CACHED_PATH = '/facilities?kind=oil_terminal';
  const QUEUED_PATH = '/gas?area=FI';
  const UNCACHED_PATH = '/fuel?country=NO';

  /** Fills the queue of `BUSY_ADDRESS` with blocked builds, followed by that of `QUEUED_PATH`. */
  async function fillClientQueue(context: TestContext) {
    let failQueries = (_error: Error) => {};
    const blockedQuery = new Promise((_resolve, reject) => (failQueries = reject));
    context.after(() => failQueries(new Error('The test has ended')));
    const database = { query: () => blockedQuery } as unknown as Queryable;
    const app = await buildTestApp(context, { database });
    const sendRequest = async (remoteAddress: string, url: string) =>
      app.inject({ url, remoteAddress });

    await sendRequest(BUSY_ADDRESS, CACHED_PATH);
    for (let index = 1; index < MAX_CLIENT_BUILDS; index += 1) {
      void sendRequest(BUSY_ADDRESS, `/fuel?country=DE&from=${addDays(TODAY, -index)}`);
    }
    void sendRequest(BUSY_ADDRESS, QUEUED_PATH);
    return sendRequest;
  }

  it('gets a 429 with Retry-After for a further miss, without waiting', async (context) => {
    const sendRequest = await fillClientQueue(context);
    const { statusCode, headers } = await sendRequest(BUSY_ADDRESS, UNCACHED_PATH);
    assert.deepEqual([statusCode, headers['retry-after']], [429, '5']);
  });

  it('is the same client from another address of its IPv6 subnet', async (context) => {
    const sendRequest = await fillClientQueue(context);
    assert.equal((await sendRequest('2001:db8:0:1::2', UNCACHED_PATH)).statusCode, 429);
  });

  it('still gets cached responses', async (context) => {
    const sendRequest = await fillClientQueue(context);
    assert.equal((await sendRequest(BUSY_ADDRESS, CACHED_PATH)).statusCode, 200);
  });

  it("does not delay another client's miss", async (context) => {
    const sendRequest = await fillClientQueue(context);
    assert.equal((await sendRequest(OTHER_ADDRESS, UNCACHED_PATH)).statusCode, 200);
  });

  it('does not delay another client that requests one of its queued builds', async (context) => {
    const sendRequest = await fillClientQueue(context);
    assert.equal((await sendRequest(OTHER_ADDRESS, QUEUED_PATH)).statusCode, 200);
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
