import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import type { OverviewRow } from '../../../src/domain/ranking/OverviewRow';
import { addDays } from '../../../src/domain/time/calendar';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { createPrices, storeBatches, TODAY } from './support/storedData';
import { startTestApi, type TestApi } from './support/testApi';

let database: TestDatabase;
let api: TestApi;

before(async () => {
  database = await createTestDatabase();
  await storeBatches(database.pool, 'energy-charts', [
    createPrices('RO', addDays(TODAY, -10), 50),
    createPrices('SK', addDays(TODAY, -60), 50),
  ]);
  await storeBatches(
    database.pool,
    'entsoe',
    ['DE-LU', 'RO', 'SK'].map((zone) => createPrices(zone, TODAY, 70, false)),
  );
  api = await startTestApi(database.url);
});
after(() => api.stop().then(database.drop));

for (const { description, country, status, reason } of [
  { description: 'is always open', country: 'DE', status: 503, reason: 'no-data' },
  { description: 'was open ten days ago', country: 'RO', status: 503, reason: 'no-data' },
  { description: 'was last open 60 days ago', country: 'SK', status: 403, reason: 'withheld' },
]) {
  it(`answers ${status} for restricted prices of a zone that ${description}`, async () => {
    assert.equal((await api.get(`/prices?country=${country}`)).status, status);
  });

  it(`gives the overview reason ${reason} to a zone that ${description}`, async () => {
    const { data } = await api.get<OverviewRow[]>('/overview');
    assert.equal(data.find((row) => row.country === country)?.price.reason, reason);
  });
}
