import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import type { PricePoint } from '../../../src/domain/prices/PricePoint';
import { createPriceBatch } from '../datasets/batches';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { createPrices, storeBatches } from './support/storedData';
import { startTestApi, type TestApi } from './support/testApi';

let database: TestDatabase;
let api: TestApi;

before(async () => {
  database = await createTestDatabase();
  await storeBatches(database.pool, 'energy-charts', [
    createPriceBatch('DE-LU', '2025-09-30T10:00Z', [-20, 0, 80]),
    createPrices('DE-LU', '2025-10-01', 93),
    // The daily means are 1/300 and 2/300, which no number of decimals holds.
    createPriceBatch('FR', '2025-09-01T10:00Z', [0.01, 0, 0]),
    createPriceBatch('FR', '2025-09-02T10:00Z', [0.02, 0, 0]),
  ]);
  await storeBatches(database.pool, 'energinet', [createPrices('DE-LU', '2025-10-26', -5)]);
  api = await startTestApi(database.url);
});
after(() => api.stop().then(database.drop));

const readGermanPrices = async (query: string) =>
  (await api.get<PricePoint[]>(`/prices?country=DE&${query}`)).data;

describe('/prices with a step', () => {
  it("gives a day's extremes, and does not count 0 as negative", async () => {
    const [day] = await readGermanPrices('step=day&from=2025-09-30');
    assert.deepEqual([day.minEurPerMWh, day.maxEurPerMWh, day.negativeMinutes], [-20, 80, 60]);
  });

  it("weights a Central European month's days by their time", async () => {
    assert.deepEqual(await readGermanPrices('step=month&from=2025-10-01'), [
      {
        country: 'DE',
        start: '2025-09-30T22:00:00.000Z',
        eurPerMWh: (24 * 93 - 25 * 5) / 49,
        zone: 'DE-LU',
        minutes: 49 * 60,
        minEurPerMWh: -5,
        maxEurPerMWh: 93,
        negativeMinutes: 25 * 60,
      },
    ]);
  });

  it('keeps a monthly mean of exactly half a cent', async () => {
    const { data } = await api.get('/prices?country=FR&step=month');
    assert.equal(data[0].eurPerMWh, 0.005);
  });

  it("credits every provider of a month's days", async () => {
    const { headers } = await api.get('/prices?country=DE&step=month&from=2025-10-01');
    assert.deepEqual(headers['data-source'].split(/, ?/).sort(), ['energinet', 'energy-charts']);
  });

  it('ends the last month with "to"', async () => {
    const [month] = await readGermanPrices('step=month&from=2025-10-01&to=2025-10-25');
    assert.deepEqual([month.eurPerMWh, month.minutes], [93, 24 * 60]);
  });

  it('starts the first month with "from", and dates it on its 1st', async () => {
    const { data } = await api.get<PricePoint[]>('/prices?country=FR&step=month&from=2025-09-02');
    assert.deepEqual(
      data.map(({ start, minutes }) => [start, minutes]),
      [['2025-08-31T22:00:00.000Z', 180]],
    );
  });
});

for (const [step, longestFrom, tooLongFrom] of [
  ['interval', '2025-08-01', '2025-07-31'],
  ['day', '2015-11-01', '2015-10-31'],
  ['month', '2015-11-01', '2015-10-31'],
]) {
  it(`step=${step} up to 2025-10-31 reaches back to ${longestFrom}, and no further`, async () => {
    const readStatus = async (from: string) =>
      (await api.get(`/prices?country=DE&step=${step}&from=${from}&to=2025-10-31`)).status;
    assert.deepEqual([await readStatus(longestFrom), await readStatus(tooLongFrom)], [200, 400]);
  });
}
