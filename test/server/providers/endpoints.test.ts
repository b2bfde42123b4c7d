import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { AUTUMN_CLOCK_CHANGE, SETTINGS, matchError, toBuffer } from './support/decode';
import { SAMPLE_RESPONSES } from './cases/allCases';

const HTML_PAGE = '<!DOCTYPE html><html><body>Down for maintenance</body></html>';

const FAILURES = [
  ['HTTP 429', 429, 'Slow down', 'rate-limited', /Too many requests/],
  ['a saved 429 body', null, 'Too Many Requests', 'rate-limited', /Too many requests/],
  ['HTTP 401', 401, HTML_PAGE, 'permanent', /401/],
  ['HTTP 503', 503, HTML_PAGE, 'transient', /503/],
  ['an HTML 404', 404, HTML_PAGE, 'transient', /404/],
  ['HTML with HTTP 200', 200, HTML_PAGE, 'transient', /HTML/],
  ['an empty body', 200, '', 'transient', /empty/],
] as const;

for (const { name, endpoint, target, buildBody } of SAMPLE_RESPONSES) {
  const decodeBody = async (status: number | null, body: string | Buffer) =>
    endpoint.decodeResponse({ status, body: toBuffer(body) }, { target, logWarning: () => {} });

  describe(name, () => {
    it('builds a distinct URL without a secret for each target', () => {
      const urls = endpoint.targets.map(
        (each) => endpoint.buildRequest(each, AUTUMN_CLOCK_CHANGE, SETTINGS).url,
      );
      assert.equal(new Set(urls).size, endpoint.targets.length);
      assert.doesNotMatch(urls.join(), /secret/);
    });

    it('decodes its sample response', async () => {
      assert.notDeepEqual(await decodeBody(200, await buildBody()), []);
    });

    it('refuses a truncated response', async () => {
      const body = await buildBody();
      await assert.rejects(
        decodeBody(200, body.subarray(0, body.length / 2)),
        matchError('transient', /truncated/),
      );
    });

    it('classifies the failures that all providers share', async () => {
      for (const [description, status, body, kind, message] of FAILURES) {
        // OMIE answers with this page for a day that it has not published.
        if (endpoint.provider === 'omie' && status === 404) continue;
        await assert.rejects(decodeBody(status, body), matchError(kind, message), description);
      }
    });
  });
}
