import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { startTestApi, type TestApi } from './support/testApi';

const CLIENT_ADDRESS = '203.0.113.7';
const REQUEST_OPTIONS = { headers: { 'x-forwarded-for': CLIENT_ADDRESS } };

describe("the privacy policy's statements on logging", () => {
  let database: TestDatabase;
  let api: TestApi;
  before(async () => {
    database = await createTestDatabase();
    api = await startTestApi(database.url, { TRUST_PROXY: 'loopback' });
  });
  after(() => api.stop().then(database.drop));

  it('a successful request is not logged', async () => {
    const oldLineCount = api.logLines.length;
    assert.equal((await api.get('/sources', REQUEST_OPTIONS)).status, 200);
    assert.deepEqual(api.logLines.slice(oldLineCount), []);
  });

  it("a failed request is logged without the client's address", async () => {
    await database.pool.query('DROP TABLE gas_storage_days CASCADE');
    await api.get('/gas?area=EU', REQUEST_OPTIONS);
    const log = api.logLines.join('');
    assert.match(log, /Cannot read the data/);
    assert.ok(!log.includes(CLIENT_ADDRESS));
  });
});
