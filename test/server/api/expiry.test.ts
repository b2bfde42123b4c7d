import assert from 'node:assert/strict';
import { after, before, describe, it, type TestContext } from 'node:test';
import { CLOCK_STEP_MS, getValiditySpan } from '../../../server/src/api/expiry';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { NOW_MS, storeEveryDataset, TODAY, YESTERDAY } from './support/storedData';
import { buildTestApp } from './support/testApp';

const NEXT_QUARTER_HOUR = '2026-03-20T10:15:00Z';
const NEXT_MARKET_DAY = '2026-03-20T23:00:00Z';
const NEXT_GAS_DAY = '2026-03-21T05:00:00Z';

let database: TestDatabase;

before(async () => {
  database = await createTestDatabase();
  await storeEveryDataset(database.pool);
});
after(() => database.drop());

/** Caches `path` at `NOW_MS`. The result tells whether a request at another time queries again. */
async function cacheResponse(context: TestContext, path: string) {
  let nowMs = NOW_MS;
  const app = await buildTestApp(context, { database: database.pool, clock: { now: () => nowMs } });
  assert.equal((await app.inject(path)).statusCode, 200);
  const query = context.mock.method(database.pool, 'query');

  return async function isRebuiltAt(instantMs: number) {
    nowMs = instantMs;
    query.mock.resetCalls();
    await app.inject(path);
    return query.mock.callCount() > 0;
  };
}

describe('a cached response', () => {
  for (const path of [
    `/prices?country=DE&to=${TODAY}`,
    `/generation?country=DE&to=${YESTERDAY}`,
    `/gas?area=DE&to=${TODAY}`,
    `/flows?kind=power&date=${YESTERDAY}`,
    `/flows?kind=gas&date=${YESTERDAY}`,
    '/fuel?country=DE&from=2026-01-01',
    '/facilities?kind=gas_storage',
    '/coal',
    '/oil',
  ]) {
    it(`of ${path} does not expire`, async (context) => {
      const isRebuiltAt = await cacheResponse(context, path);
      assert.equal(await isRebuiltAt(Date.parse('2026-04-20')), false);
    });
  }

  for (const [path, expiresAt] of Object.entries({
    '/prices?country=DE': NEXT_MARKET_DAY,
    '/gas?area=DE': NEXT_MARKET_DAY,
    '/fuel?country=DE': NEXT_MARKET_DAY,
    '/flows?kind=power': NEXT_MARKET_DAY,
    '/flows?kind=gas': NEXT_GAS_DAY,
    '/overview': NEXT_QUARTER_HOUR,
  })) {
    it(`of ${path} expires at ${expiresAt}`, async (context) => {
      const isRebuiltAt = await cacheResponse(context, path);
      assert.equal(await isRebuiltAt(Date.parse(expiresAt) - 1), false);
      assert.equal(await isRebuiltAt(Date.parse(expiresAt)), true);
    });
  }

  it('of the newest generation expires during the next quarter hour', async (context) => {
    const isRebuiltAt = await cacheResponse(context, '/generation?country=DE');
    assert.equal(await isRebuiltAt(Date.parse(NEXT_QUARTER_HOUR)), false);
    assert.equal(await isRebuiltAt(Date.parse(NEXT_QUARTER_HOUR) + CLOCK_STEP_MS), true);
  });

  it('of today is rebuilt when the clock is set back to yesterday', async (context) => {
    const isRebuiltAt = await cacheResponse(context, '/prices?country=DE');
    assert.equal(await isRebuiltAt(Date.parse(YESTERDAY)), true);
  });

  it('of today may stay in a proxy only until midnight', async (context) => {
    const clock = { now: () => Date.parse(NEXT_MARKET_DAY) - 10_000 };
    const app = await buildTestApp(context, { database: database.pool, clock });
    for (const headers of [{}, { 'if-none-match': '*' }]) {
      const response = await app.inject({ url: '/prices?country=DE', headers });
      assert.equal(response.headers['cache-control'], 'public, max-age=0, s-maxage=10');
    }
  });
});

describe('staggered expiry', () => {
  it('spreads over every minute of a quarter hour', () => {
    const expiryMinutes = Array.from({ length: 1000 }, () =>
      Math.floor(getValiditySpan('staggered', NOW_MS).endMs / MINUTE_MS),
    );
    assert.equal(new Set(expiryMinutes).size, 15);
  });
});
