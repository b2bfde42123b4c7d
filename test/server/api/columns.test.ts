import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { toRows } from '../../../src/domain/shared/columns';
import { DATA_PATHS } from './support/storedData';
import { startSeededApi, type SeededApi } from './support/testApi';

let api: SeededApi;

before(async () => {
  api = await startSeededApi();
});
after(() => api.stop());

for (const path of [...DATA_PATHS, '/overview?country=DE,FR', '/prices?country=MT']) {
  it(`layout=columns holds the rows of ${path}`, async () => {
    const { data: table } = await api.get(`${path}&layout=columns`);
    assert.deepEqual(toRows(table), (await api.get(path)).data);
  });
}

it('refuses layout=columns with format=csv', async () => {
  const { status, data } = await api.get('/gas?area=DE&layout=columns&format=csv');
  assert.deepEqual([status, data.parameter], [400, 'layout']);
});
