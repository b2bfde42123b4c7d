import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { getValiditySpan } from '../../../server/src/api/expiry';
import { createResponseCache, MAX_STALENESS_MS } from '../../../server/src/api/responseCache';

interface BuildOptions {
  key?: string;
  isVolatile?: boolean;
  byteCount?: number;
  /** The build finishes when this settles. */
  completion?: Promise<void>;
}

function createFixture(maxBytes?: number) {
  let nowMs = 0;
  let buildCount = 0;
  const cache = createResponseCache({ maxBytes, monotonicClock: { now: () => nowMs } });

  /** Resolves to the sequence number of the build that answered. */
  async function getBuildNumber({
    key = 'key',
    isVolatile = false,
    byteCount = 1,
    completion = Promise.resolve(),
  }: BuildOptions = {}) {
    const { response } = await cache.getOrBuild(key, nowMs, () => {
      const body = Buffer.alloc(byteCount, ++buildCount);
      const result = { response: { statusCode: 200, headers: [], body }, isVolatile };
      return {
        topics: ['gas'],
        validity: getValiditySpan('never', nowMs),
        result: completion.then(() => result),
      };
    }).result;
    await flushPromises();
    return response.body[0];
  }

  function advanceClock(durationMs: number) {
    nowMs += durationMs;
    return nowMs;
  }

  return { cache, getBuildNumber, advanceClock };
}

describe('the response cache', () => {
  it('builds once for concurrent requests', async () => {
    const { getBuildNumber } = createFixture();
    const buildNumbers = await Promise.all(Array.from({ length: 100 }, () => getBuildNumber()));
    assert.deepEqual(new Set(buildNumbers), new Set([1]));
  });

  it('keeps a response while delivery is confirmed', async () => {
    const { cache, getBuildNumber, advanceClock } = createFixture();
    await getBuildNumber();
    cache.confirmDelivery(advanceClock(100 * MAX_STALENESS_MS));
    assert.equal(await getBuildNumber(), 1);
  });

  it('rebuilds two seconds after the last confirmation', async () => {
    const { cache, getBuildNumber, advanceClock } = createFixture();
    await getBuildNumber();
    cache.confirmDelivery(advanceClock(1000));
    advanceClock(2000);
    assert.equal(await getBuildNumber(), 2);
  });

  it('rebuilds an older response at once after a change to its topic', async () => {
    const { cache, getBuildNumber, advanceClock } = createFixture();
    await getBuildNumber();
    cache.confirmDelivery(advanceClock(MAX_STALENESS_MS));
    cache.invalidateTopic('gas');
    assert.equal(await getBuildNumber(), 2);
  });

  it('rebuilds once in a burst of changes that lasts two seconds', async () => {
    const { cache, getBuildNumber, advanceClock } = createFixture();
    for (let changeIndex = 0; changeIndex < 20; changeIndex += 1) {
      await getBuildNumber();
      cache.invalidateTopic('gas');
      cache.confirmDelivery(advanceClock(100));
    }
    assert.equal(await getBuildNumber(), 2);
  });

  it('ignores a change to another topic', async () => {
    const { cache, getBuildNumber } = createFixture();
    await getBuildNumber();
    cache.invalidateTopic('fuel');
    assert.equal(await getBuildNumber(), 1);
  });

  it('does not keep a response whose topic changed during the build', async () => {
    const { cache, getBuildNumber, advanceClock } = createFixture();
    const firstRequest = getBuildNumber();
    cache.invalidateTopic('gas');
    await firstRequest;
    cache.confirmDelivery(advanceClock(MAX_STALENESS_MS));
    assert.equal(await getBuildNumber(), 2);
  });

  it('does not keep a response that was being built when the listener reconnected', async () => {
    const { cache, getBuildNumber } = createFixture();
    const firstRequest = getBuildNumber();
    cache.invalidateAll();
    await firstRequest;
    assert.equal(await getBuildNumber(), 2);
  });

  it('does not let a slow, outdated build replace a newer one', async () => {
    const { cache, getBuildNumber, advanceClock } = createFixture();
    let finishSlowBuild = () => {};
    const slowRequest = getBuildNumber({
      completion: new Promise((resolve) => (finishSlowBuild = resolve)),
    });
    cache.invalidateTopic('gas');
    advanceClock(MAX_STALENESS_MS);
    await getBuildNumber();
    finishSlowBuild();
    await slowRequest;
    assert.equal(await getBuildNumber(), 2);
  });

  it('rebuilds a volatile response although delivery is confirmed', async () => {
    const { cache, getBuildNumber, advanceClock } = createFixture();
    await getBuildNumber({ isVolatile: true });
    cache.confirmDelivery(advanceClock(MAX_STALENESS_MS));
    assert.equal(await getBuildNumber(), 2);
  });

  it('does not keep a rejected build', async () => {
    const { getBuildNumber } = createFixture();
    await assert.rejects(getBuildNumber({ completion: Promise.reject(new Error('Build failed')) }));
    await flushPromises();
    assert.equal(await getBuildNumber(), 2);
  });

  it('evicts the least recently used response beyond maxBytes', async () => {
    const { getBuildNumber } = createFixture(250_000);
    for (const key of ['first', 'second', 'third'])
      await getBuildNumber({ key, byteCount: 100_000 });
    assert.equal(await getBuildNumber({ key: 'second' }), 2);
    assert.equal(await getBuildNumber({ key: 'first' }), 4);
  });

  it('serves but does not keep a response larger than maxBytes', async () => {
    const { getBuildNumber } = createFixture(10_000);
    assert.equal(await getBuildNumber({ byteCount: 20_000 }), 1);
    assert.equal(await getBuildNumber(), 2);
  });
});
