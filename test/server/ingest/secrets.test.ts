import assert from 'node:assert/strict';
import type { IncomingHttpHeaders } from 'node:http';
import { after, before, test } from 'node:test';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { respondWith, startFaultProxy, type Fault } from './support/faultProxy';
import { startHarness } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';

// The worker uses the injected pool, so nothing connects to this DATABASE_URL.
const environment = {
  GIE_KEY: 'classified-gie',
  ENTSOE_TOKEN: 'classified-entsoe',
  DATABASE_URL: 'postgresql://wattvane:classified-password@localhost/unused',
};
const ALL_SECRETS = 'classified-gie classified-entsoe classified-password';

const gieFeed = selectFeed('gie gas', ['DE']);
const entsoeFeed = selectFeed('entsoe prices', ['FR']);

const resetConnection: Fault = ({ request }) => request.socket.resetAndDestroy();

function decodeWithDefect(): never {
  throw new TypeError(ALL_SECRETS);
}

const LEAK_CASES = [
  {
    name: 'an error that echoes the GIE key',
    feed: gieFeed,
    fault: respondWith(200, JSON.stringify({ error: ALL_SECRETS, message: ALL_SECRETS })),
  },
  {
    name: 'an acknowledgement that echoes the ENTSO-E token',
    feed: entsoeFeed,
    fault: respondWith(
      400,
      `<Acknowledgement_MarketDocument><Reason><code>999</code><text>${ALL_SECRETS}</text></Reason></Acknowledgement_MarketDocument>`,
    ),
  },
  { name: 'a network error at GIE', feed: gieFeed, fault: resetConnection },
  { name: 'a network error at ENTSO-E', feed: entsoeFeed, fault: resetConnection },
  {
    name: 'an unexpected exception',
    feed: { ...gieFeed, endpoint: { ...gieFeed.endpoint, decodeResponse: decodeWithDefect } },
    fault: respondWith(200, '{}'),
  },
];

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

for (const { name, feed, fault } of LEAK_CASES) {
  test(`${name} puts no secret in the log, the tables or the status`, async (t) => {
    const harness = await startHarness(t, database, { feeds: [feed], environment });
    harness.proxy.injectFault(/./, fault);

    const [call] = await harness.simulateWorker(0);

    const status = await harness.readStatus(call.feedName);
    const { rows } = await database.pool.query('SELECT * FROM feed_tasks, rate_buckets');
    assert.equal(status.state, 'failing');
    assert.match(harness.logLines.join(), /Feed call failed/);
    assert.doesNotMatch(JSON.stringify([harness.logLines, rows, status]), /classified/);
  });
}

for (const feed of [gieFeed, entsoeFeed]) {
  test(`${feed.requiredSetting} does not follow a redirect to another origin`, async (t) => {
    const harness = await startHarness(t, database, { feeds: [feed], environment });
    const otherOrigin = await startFaultProxy(harness.providers.settings);
    t.after(() => otherOrigin.stop());
    const receivedHeaders: IncomingHttpHeaders[] = [];
    harness.proxy.injectFault(/./, ({ request, response }) => {
      receivedHeaders.push(request.headers);
      response.writeHead(302, { location: otherOrigin.settings.GIE_URL }).end();
    });
    otherOrigin.injectFault(/./, ({ request, response }) => {
      receivedHeaders.push(request.headers);
      response.end();
    });

    await harness.simulateWorker(0);

    const hasSecret = (headers: IncomingHttpHeaders) => /classified/.test(JSON.stringify(headers));
    assert.deepEqual(receivedHeaders.map(hasSecret), [true, false]);
  });
}
