import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { COMMON_HEADERS } from '../../../server/src/api/commonHeaders';
import { DATA_PATHS } from './support/storedData';
import { startSeededApi, startTestApi, type SeededApi } from './support/testApi';

const PATH = '/generation?country=DE';

let api: SeededApi;

before(async () => {
  api = await startSeededApi();
});
after(() => api.stop());

function getEncoded(acceptEncoding: string) {
  return api.get<Buffer>(PATH, {
    headers: { 'Accept-Encoding': acceptEncoding },
    responseType: 'arraybuffer',
  });
}

describe('revalidation', () => {
  for (const path of DATA_PATHS) {
    it(`answers 304 to the current ETag of ${path}`, async () => {
      const { headers } = await api.get(path);
      const response = await api.get(path, { headers: { 'If-None-Match': headers.etag } });
      assert.deepEqual([response.status, response.data], [304, '']);
      assert.equal(response.headers['data-source'], headers['data-source']);
    });
  }

  it('finds the ETag in a list, also without its weak prefix', async () => {
    const { headers } = await api.get(PATH);
    const response = await api.get(PATH, {
      headers: { 'If-None-Match': `"other", ${headers.etag.replace('W/', '')}` },
    });
    assert.equal(response.status, 304);
  });

  it("does not accept the JSON response's ETag for CSV", async () => {
    const { headers } = await api.get(PATH);
    const response = await api.get(`${PATH}&format=csv`, {
      headers: { 'If-None-Match': headers.etag },
    });
    assert.equal(response.status, 200);
  });

  it('never turns an error into a 304', async () => {
    const response = await api.get('/prices?country=FI', { headers: { 'If-None-Match': '*' } });
    assert.equal(response.status, 403);
  });

  it('gives the same ETag from a second server', async (context) => {
    const secondApi = await startTestApi(api.database.url);
    context.after(secondApi.stop);
    for (const path of DATA_PATHS) {
      assert.equal((await secondApi.get(path)).headers.etag, (await api.get(path)).headers.etag);
    }
  });

  it('allows 60 seconds in a shared cache and none in a private one', async () => {
    const { headers } = await api.get(PATH);
    assert.equal(headers['cache-control'], 'public, max-age=0, s-maxage=60');
    assert.equal(headers.vary, 'Accept-Encoding');
  });
});

describe('compression', () => {
  for (const [encoding, decompress] of Object.entries({
    br: brotliDecompressSync,
    gzip: gunzipSync,
  })) {
    it(`sends the same content with ${encoding}`, async () => {
      const { data, headers } = await getEncoded(encoding);
      assert.equal(headers['content-encoding'], encoding);
      assert.deepEqual(decompress(data), (await getEncoded('identity')).data);
    });
  }

  for (const [acceptEncoding, expected] of Object.entries({
    'gzip, deflate, br': 'br',
    'br;q=0, gzip': 'gzip',
    zstd: undefined,
  })) {
    it(`chooses ${expected ?? 'no encoding'} for "${acceptEncoding}"`, async () => {
      assert.equal((await getEncoded(acceptEncoding)).headers['content-encoding'], expected);
    });
  }

  it('answers HEAD with the length of the GET body', async () => {
    const { headers } = await api.request({ method: 'HEAD', url: PATH });
    assert.equal(Number(headers['content-length']), (await getEncoded('identity')).data.length);
  });
});

describe('CORS and security headers', () => {
  it('let any origin read Data-Source', async () => {
    const { headers } = await api.get(PATH, { headers: { Origin: 'https://example.org' } });
    assert.equal(headers['access-control-allow-origin'], '*');
    assert.match(headers['access-control-expose-headers'], /Data-Source/);
  });

  it('allow a conditional request in a preflight', async () => {
    const { status, headers } = await api.request({
      method: 'OPTIONS',
      url: PATH,
      headers: {
        Origin: 'https://example.org',
        'Access-Control-Request-Method': 'GET',
        'Access-Control-Request-Headers': 'if-none-match',
      },
    });
    assert.equal(status, 204);
    assert.equal(headers['access-control-allow-headers'], 'if-none-match');
  });

  it('keep a browser from running a data response', async () => {
    const { headers } = await api.get(PATH);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.match(headers['content-security-policy'], /default-src 'none'/);
  });

  for (const [description, request] of Object.entries({
    'a data response': { url: PATH },
    'a 304': { url: PATH, headers: { 'If-None-Match': '*' } },
    'an invalid parameter': { url: '/generation' },
    'an unknown route': { url: '/unknown' },
    'a malformed path': { url: '/%zz' },
    'a probe': { url: '/health' },
    'a preflight': { url: PATH, method: 'OPTIONS' },
  })) {
    it(`are all sent for ${description}`, async () => {
      const { headers } = await api.request(request);
      for (const [name, expected] of Object.entries(COMMON_HEADERS)) {
        assert.equal(headers[name], expected);
      }
    });
  }
});
