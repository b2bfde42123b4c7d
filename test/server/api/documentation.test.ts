import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { DATA_PATHS } from './support/storedData';
import { startSeededApi, type SeededApi } from './support/testApi';

let api: SeededApi;

before(async () => {
  api = await startSeededApi();
});
after(() => api.stop());

describe('/openapi.json', () => {
  it('lists every route', async () => {
    const { data } = await api.get('/openapi.json');
    const dataRoutes = DATA_PATHS.map((path) => path.split('?')[0]);
    assert.deepEqual(Object.keys(data.paths), [...dataRoutes, '/health', '/ready']);
  });

  it('says which parameters are required', async () => {
    const { data } = await api.get('/openapi.json');
    const parameters: { name: string; required: boolean }[] = data.paths['/flows'].get.parameters;
    assert.deepEqual(Object.fromEntries(parameters.map(({ name, required }) => [name, required])), {
      kind: true,
      country: false,
      date: false,
      from: false,
      to: false,
      format: false,
      layout: false,
    });
  });

  it('describes the fields that a route sends', async () => {
    const { data: document } = await api.get('/openapi.json');
    const { data: rows } = await api.get('/gas?area=DE');
    const { schema } = document.paths['/gas'].get.responses[200].content['application/json'];
    assert.deepEqual(Object.keys(schema.items.properties), Object.keys(rows[0]));
  });

  it('describes the error statuses', async () => {
    const { data } = await api.get('/openapi.json');
    assert.deepEqual(Object.keys(data.paths['/prices'].get.responses), [
      '200',
      '400',
      '403',
      '429',
      '503',
    ]);
  });
});

describe('/docs', () => {
  it('loads every asset from this server', async () => {
    const { data: html, headers } = await api.get<string>('/docs');
    const assetUrls = [...html.matchAll(/(?:src|href)="([^"]+)"/g)].map(
      (match) => new URL(match[1]!, `${api.url}/docs`),
    );
    assert.match(headers['content-security-policy'], /default-src 'self'/);
    assert.ok(assetUrls.length > 0);
    for (const { origin, pathname } of assetUrls) {
      assert.equal(origin, api.url);
      assert.equal((await api.get(pathname)).status, 200, pathname);
    }
  });
});
