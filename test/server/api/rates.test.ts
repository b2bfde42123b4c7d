import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { addDays } from '../../../src/domain/time/calendar';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { storeBatches, TODAY, TOMORROW } from './support/storedData';
import { startTestApi, type TestApi } from './support/testApi';

const SERVED_RATES = [
  { date: addDays(TODAY, -89), currency: 'DKK', perEuro: 7.46 },
  { date: TODAY, currency: 'DKK', perEuro: 7.47 },
  { date: TODAY, currency: 'PLN', perEuro: 4.3 },
];

let database: TestDatabase;
let api: TestApi;

before(async () => {
  database = await createTestDatabase();
  const rows = [
    { date: addDays(TODAY, -90), currency: 'DKK', perEuro: 7.45 },
    ...SERVED_RATES,
    { date: TOMORROW, currency: 'DKK', perEuro: 7.48 },
  ];
  await storeBatches(database.pool, 'ecb', [{ dataset: 'rates', rows }]);
  api = await startTestApi(database.url);
});
after(() => api.stop().then(database.drop));

describe('/rates', () => {
  it('gives the newest 90 days, and none in the future', async () => {
    assert.deepEqual((await api.get('/rates')).data, SERVED_RATES);
  });

  it('selects one currency, in either letter case', async () => {
    assert.deepEqual((await api.get('/rates?currency=pln')).data, [SERVED_RATES[2]]);
  });

  it('credits the ECB', async () => {
    assert.equal((await api.get('/rates')).headers['data-source'], 'ecb');
  });

  it('lists the known currencies for an unknown one', async () => {
    const { status, data } = await api.get('/rates?currency=BGN');
    assert.equal(status, 400);
    assert.match(data.detail, /expected one of CHF, CZK, DKK/);
  });
});
