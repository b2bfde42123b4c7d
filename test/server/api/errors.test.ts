import assert from 'node:assert/strict';
import { after, before, describe, it, type TestContext } from 'node:test';
import type { AxiosResponse } from 'axios';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { DATA_PATHS } from './support/storedData';
import { startTestApi, type TestApi } from './support/testApi';

const EMPTY_PATH = '/prices?country=MT';

let database: TestDatabase;
let api: TestApi;

before(async () => {
  database = await createTestDatabase();
  api = await startTestApi(database.url);
});
after(() => api.stop().then(database.drop));

function assertProblem({ status, headers, data }: AxiosResponse, expectedStatus: number) {
  assert.equal(status, expectedStatus);
  assert.equal(data.status, expectedStatus);
  assert.equal(headers['content-type'], 'application/problem+json');
  assert.equal(headers['cache-control'], 'no-store');
  assert.equal(headers['access-control-allow-origin'], '*');
}

describe('an empty database', () => {
  for (const path of DATA_PATHS.filter((dataPath) => !dataPath.startsWith('/sources'))) {
    it(`answers ${path} with 503`, async () => {
      const response = await api.get(path);
      assertProblem(response, 503);
      assert.ok(Number(response.headers['retry-after']) > 0);
    });
  }

  it('tells a loading feed from one that is not configured', async () => {
    assert.match((await api.get('/fuel?country=DE')).data.detail, /fuel feed is still loading/);
    assert.match((await api.get('/gas?area=DE')).data.detail, /gas feed is not configured/);
  });

  for (const path of [
    EMPTY_PATH,
    '/generation?country=MT',
    '/gas?area=FI',
    '/fuel?country=NO',
    '/flows?kind=power&country=CY',
  ]) {
    it(`answers ${path}, for which no data exists, with []`, async () => {
      const { status, data } = await api.get(path);
      assert.deepEqual([status, data], [200, []]);
    });
  }

  it('is healthy and ready', async () => {
    assert.deepEqual((await api.get('/health')).data, { status: 'ok' });
    assert.deepEqual((await api.get('/ready')).data, { status: 'ok' });
  });
});

describe('a problem document', () => {
  it('answers a missing parameter', async () => assertProblem(await api.get('/prices'), 400));

  it('answers an unknown route', async () => assertProblem(await api.get('/unknown'), 404));

  it('answers a malformed path', async () => assertProblem(await api.get('/%zz'), 400));

  it('answers an unsupported method', async () => {
    assertProblem(await api.request({ method: 'POST', url: '/prices', data: {} }), 404);
  });
});

describe('the rate limit', () => {
  async function startLimitedApi(context: TestContext, variables = {}) {
    const limitedApi = await startTestApi(database.url, {
      RATE_LIMIT_PER_MINUTE: '1',
      ...variables,
    });
    context.after(limitedApi.stop);
    return limitedApi;
  }

  async function listStatuses(limitedApi: TestApi, forwardedForValues: string[]) {
    const statuses = [];
    for (const value of forwardedForValues) {
      const response = await limitedApi.get(EMPTY_PATH, { headers: { 'X-Forwarded-For': value } });
      statuses.push(response.status);
    }
    return statuses;
  }

  it('answers 429 with Retry-After, counting all routes together', async (context) => {
    const limitedApi = await startLimitedApi(context);
    await limitedApi.get('/unknown');
    const response = await limitedApi.get(EMPTY_PATH);
    assertProblem(response, 429);
    assert.ok(Number(response.headers['retry-after']) > 0);
  });

  it('exempts the probes', async (context) => {
    const limitedApi = await startLimitedApi(context);
    await limitedApi.get(EMPTY_PATH);
    assert.equal((await limitedApi.get('/health')).status, 200);
    assert.equal((await limitedApi.get('/ready')).status, 200);
  });

  it('ignores X-Forwarded-For by default', async (context) => {
    const limitedApi = await startLimitedApi(context);
    assert.deepEqual(await listStatuses(limitedApi, ['192.0.2.1', '192.0.2.2']), [200, 429]);
  });

  it('ignores X-Forwarded-For from a peer that is not the trusted proxy', async (context) => {
    const limitedApi = await startLimitedApi(context, { TRUST_PROXY: '198.51.100.0/24' });
    assert.deepEqual(await listStatuses(limitedApi, ['192.0.2.1', '192.0.2.2']), [200, 429]);
  });

  it('counts the clients of a trusted proxy apart', async (context) => {
    const limitedApi = await startLimitedApi(context, { TRUST_PROXY: 'loopback' });
    assert.deepEqual(await listStatuses(limitedApi, ['192.0.2.1', '192.0.2.2']), [200, 200]);
  });

  it("ignores entries that a client put before the trusted proxy's", async (context) => {
    const limitedApi = await startLimitedApi(context, { TRUST_PROXY: 'loopback' });
    const values = ['203.0.113.1, 192.0.2.1', '203.0.113.2, 192.0.2.1'];
    assert.deepEqual(await listStatuses(limitedApi, values), [200, 429]);
  });
});
