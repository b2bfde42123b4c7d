import { after, afterEach, before, beforeEach } from 'node:test';
import type { Batch } from '../../../../server/src/datasets/batch';
import type { ProviderId } from '../../../../src/domain/sources/Provider';
import { createTestDatabase, type TestDatabase } from '../../support/testDatabase';
import { storeBatches } from './storedData';
import { startTestApi, type TestApi } from './testApi';

/** Registers the hooks that give each test of the calling file an API on an empty database. */
export function setUpEmptyApi() {
  let database: TestDatabase;
  let api: TestApi;
  before(async () => {
    database = await createTestDatabase();
  });
  beforeEach(async () => {
    await database.clear();
    api = await startTestApi(database.url);
  });
  afterEach(() => api.stop());
  after(() => database.drop());

  return {
    get: <Body = any>(path: string) => api.get<Body>(path),
    store: (provider: ProviderId, ...batches: Batch[]) =>
      storeBatches(database.pool, provider, batches),
  };
}
