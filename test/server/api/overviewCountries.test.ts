import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import pg from 'pg';
import type { OverviewRow } from '../../../src/domain/ranking/OverviewRow';
import { createPrices, storeBatches, TODAY } from './support/storedData';
import { startSeededApi, type SeededApi } from './support/testApi';
import { waitUntil } from './support/waitUntil';

let api: SeededApi;

before(async () => {
  api = await startSeededApi();
});
after(() => api.stop());

const readRows = async (query: string) => (await api.get<OverviewRow[]>(`/overview?${query}`)).data;

it("gives the listed countries' rows of the whole overview", async () => {
  const allRows = await readRows('area=all');
  assert.deepEqual(
    await readRows('country=no,DE,de'),
    allRows.filter(({ country }) => country === 'DE' || country === 'NO'),
  );
});

it('reads no figures again for another list', async (t) => {
  await readRows('country=AT');
  const query = t.mock.method(pg.Pool.prototype, 'query');

  const rows = await readRows('country=FR,PL');

  assert.deepEqual([rows.length, query.mock.callCount()], [2, 0]);
});

it('keeps only the named figures', async () => {
  const [{ country, gasFill, price }] = await readRows('country=DE');
  assert.deepEqual(await readRows('country=DE&figures=price,gasFill'), [
    { country, gasFill, price },
  ]);
});

it('follows a write', async () => {
  assert.equal((await readRows('country=CZ'))[0].price.value, null);
  await storeBatches(api.database.pool, 'energy-charts', [createPrices('CZ', TODAY, 60)]);
  await waitUntil(
    'the price is served',
    async () => (await readRows('country=CZ'))[0].price.value === 60,
  );
});

it('gives a list as CSV', async () => {
  const { data } = await api.get<string>('/overview?country=DE&format=csv');
  assert.match(data, /^country,.*,carbon\.value,.*\r\nDE,.*\s*$/);
});

for (const query of ['country=DE,XX', 'country=', 'figures=wind', 'country=DE&area=all']) {
  it(`rejects ${query}`, async () => {
    assert.equal((await api.get(`/overview?${query}`)).status, 400);
  });
}
