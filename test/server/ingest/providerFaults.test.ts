import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { pollEvery } from '../../../server/src/ingest/cadence';
import { PRODUCTION_PACING } from '../../../server/src/ingest/pacing';
import { MAX_RESPONSE_BYTES } from '../../../server/src/providers/limits';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/durations';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import {
  ENERGY_CHARTS_NO_DATA,
  HANG,
  replaceInResponse,
  respondWith,
  type Fault,
} from './support/faultProxy';
import { startHarness } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';
import { readTableDigests } from './support/tableDigests';

interface FaultCase {
  name: string;
  fault: Fault;
  problem: RegExp;
  /** Set for a response that never ends. */
  requestTimeoutMs?: number;
}

const drip: Fault = ({ response }) => {
  const timer = setInterval(() => response.write(' '), 10);
  response.on('close', () => clearInterval(timer));
};

const resetMidBody: Fault = ({ response, body }) => {
  response.writeHead(200, { 'content-length': body.length });
  response.write(body.subarray(0, body.length / 2), () => response.destroy());
};

const truncateBody: Fault = ({ response, body }) => response.end(body.subarray(0, body.length / 2));

const TRANSPORT_FAULTS: FaultCase[] = [
  { name: 'a hang', fault: HANG, problem: /timed out/, requestTimeoutMs: 100 },
  { name: 'a dripping response', fault: drip, problem: /timed out/, requestTimeoutMs: 300 },
  {
    name: 'a reset',
    fault: ({ request }) => request.socket.resetAndDestroy(),
    problem: /ECONNRESET/,
  },
  { name: 'a reset in the body', fault: resetMidBody, problem: /request failed/ },
  { name: 'a response cut short', fault: truncateBody, problem: /JSON|XML|workbook/ },
  { name: 'HTML with 200', fault: respondWith(200, '<html>Maintenance</html>'), problem: /HTML/ },
  { name: 'an empty body with 200', fault: respondWith(200, ''), problem: /empty/ },
  { name: 'status 502', fault: respondWith(502, 'Bad Gateway'), problem: /502/ },
];

const OVERSIZED_BODY = Buffer.alloc(MAX_RESPONSE_BYTES + 1, ' ');

const FEED_CASES: { feedName: string; target: string; contentFaults: FaultCase[] }[] = [
  {
    feedName: 'energy-charts prices',
    target: 'DE-LU',
    contentFaults: [
      { name: 'a changed unit', fault: replaceInResponse(/MWh/g, 'kWh'), problem: /kWh/ },
      {
        name: 'impossible values',
        fault: replaceInResponse(/"day_ahead_price":[-\d.]+/g, '"day_ahead_price":999999'),
        problem: /999999/,
      },
      {
        name: 'an oversized response',
        fault: respondWith(200, OVERSIZED_BODY),
        problem: /exceeds \d+ bytes/,
      },
      {
        name: 'a response that is oversized once decompressed',
        fault: respondWith(200, gzipSync(OVERSIZED_BODY), { 'content-encoding': 'gzip' }),
        problem: /exceeds \d+ bytes/,
      },
    ],
  },
  {
    feedName: 'entsoe prices',
    target: 'PL',
    contentFaults: [
      { name: 'a changed currency', fault: replaceInResponse(/>EUR</g, '>PLN<'), problem: /PLN/ },
    ],
  },
  {
    feedName: 'gie gas',
    target: 'DE',
    contentFaults: [
      {
        name: 'an error with 200',
        fault: respondWith(200, '{"error":"Try/Catch error","data":[]}'),
        problem: /error/,
      },
      {
        name: 'impossible values',
        fault: replaceInResponse(/"full":"[\d.]+"/g, '"full":"8420"'),
        problem: /8420/,
      },
    ],
  },
  {
    feedName: 'entsog flows',
    target: 'all',
    contentFaults: [
      { name: 'a changed unit', fault: replaceInResponse(/kWh\/d/g, 'kWh/h'), problem: /kWh\/h/ },
    ],
  },
  {
    feedName: 'eurostat household-prices',
    target: 'all',
    contentFaults: [
      {
        name: 'a changed currency',
        fault: replaceInResponse(/"EUR"/g, '"NAC"'),
        problem: /currency/,
      },
    ],
  },
  { feedName: 'oil-bulletin fuel', target: 'latest', contentFaults: [] },
];

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

const cadence = pollEvery(HOUR_MS);

for (const { feedName, target, contentFaults } of FEED_CASES) {
  for (const { name, fault, problem, requestTimeoutMs } of [
    ...TRANSPORT_FAULTS,
    ...contentFaults,
  ]) {
    test(`${feedName}: ${name} is reported, changes no data and recovers on retry`, async (t) => {
      const feeds = [selectFeed(feedName, [target], { cadence })];
      const { simulateWorker, readStatus, proxy, context } = await startHarness(t, database, {
        feeds,
      });
      await simulateWorker(0);
      const digestsBefore = await readTableDigests(database.pool);

      proxy.injectFault(/./, fault);
      context.pacing.requestTimeoutMs = requestTimeoutMs ?? PRODUCTION_PACING.requestTimeoutMs;
      await simulateWorker(HOUR_MS);
      const statusDuringFault = await readStatus(feedName);
      const digestsDuringFault = await readTableDigests(database.pool);

      proxy.clearFault();
      context.pacing.requestTimeoutMs = PRODUCTION_PACING.requestTimeoutMs;
      await simulateWorker(HOUR_MS);
      const statusAfterFault = await readStatus(feedName);

      assert.equal(statusDuringFault.state, 'failing');
      assert.match(statusDuringFault.problem!, problem);
      assert.notDeepEqual(digestsBefore, {});
      assert.deepEqual(digestsDuringFault, digestsBefore);
      assert.deepEqual([statusAfterFault.state, statusAfterFault.problem], ['ok', null]);
    });
  }
}

test('a "no data" response deletes nothing', async (t) => {
  const feeds = [selectFeed('energy-charts generation', ['DE'])];
  const { simulateWorker, proxy } = await startHarness(t, database, { feeds });
  await simulateWorker(0);
  const digestsBefore = await readTableDigests(database.pool);

  proxy.injectFault(/./, ENERGY_CHARTS_NO_DATA);
  const calls = await simulateWorker(30 * MINUTE_MS);

  assert.equal(calls.length, 1);
  assert.deepEqual(await readTableDigests(database.pool), digestsBefore);
});

test('rows are rolled back when their feed state cannot be saved', async (t) => {
  const { simulateWorker } = await startHarness(t, database, {
    feeds: [selectFeed('gie gas', ['DE'])],
  });
  await database.pool.query(
    'ALTER TABLE feed_tasks ADD CONSTRAINT no_success CHECK (succeeded_at IS NULL)',
  );
  t.after(() => database.pool.query('ALTER TABLE feed_tasks DROP CONSTRAINT no_success'));

  const calls = await simulateWorker(0);

  assert.equal(calls.length, 1);
  assert.deepEqual(await readTableDigests(database.pool), {});
});
