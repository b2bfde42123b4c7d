import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import Papa from 'papaparse';
import type { OverviewRow } from '../../../src/domain/ranking/OverviewRow';
import { RESTRICTED } from '../datasets/batches';
import { createPrices, storeBatches, TODAY } from './support/storedData';
import { startSeededApi, type SeededApi } from './support/testApi';

const RESTRICTED_PRICE = 987.65;

let api: SeededApi;

before(async () => {
  api = await startSeededApi();
  await storeBatches(api.database.pool, 'energy-charts', [
    createPrices('DK1', TODAY, 60),
    createPrices('DK2', TODAY, 120),
    createPrices('NO2', TODAY, 30),
  ]);
  await storeBatches(api.database.pool, 'entsoe', [
    { ...createPrices('NO3', TODAY, RESTRICTED_PRICE), ...RESTRICTED },
  ]);
});
after(() => api.stop());

async function getZonePrice(country: string, zone: string) {
  const { data } = await api.get<OverviewRow[]>('/overview?area=all');
  return data
    .find((row) => row.country === country)
    ?.zonePrices?.find((price) => price.zone === zone);
}

describe('area', () => {
  it('adds Norway and Switzerland with `all`, and leaves the states unchanged', async () => {
    const { data: stateRows } = await api.get<OverviewRow[]>('/overview');
    const { data: allRows } = await api.get<OverviewRow[]>('/overview?area=all');
    assert.equal(allRows.length, 29);
    assert.deepEqual(
      allRows.filter(({ country }) => country !== 'NO' && country !== 'CH'),
      stateRows,
    );
  });

  it('rejects a country', async () => {
    assert.equal((await api.get('/overview?area=DE')).status, 400);
  });
});

describe('zonePrices', () => {
  it('has the zones beside the default', async () => {
    assert.equal((await getZonePrice('DK', 'DK2'))?.value, 120);
    assert.equal((await getZonePrice('NO', 'NO2'))?.value, 30);
  });

  it('withholds a restricted zone in JSON and CSV', async () => {
    const price = await getZonePrice('NO', 'NO3');
    assert.deepEqual([price?.value, price?.reason], [null, 'withheld']);
    const { data: csv } = await api.get<string>('/overview?area=all&format=csv');
    assert.ok(!csv.includes(String(RESTRICTED_PRICE)));
  });

  it('is one CSV column, as JSON', async () => {
    const { data: csv } = await api.get<string>('/overview?format=csv');
    const denmark = Papa.parse<Record<string, string>>(csv, { header: true }).data.find(
      ({ country }) => country === 'DK',
    )!;
    assert.deepEqual(JSON.parse(denmark.zonePrices)[1], await getZonePrice('DK', 'DK2'));
  });
});
