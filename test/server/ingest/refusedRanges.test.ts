import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { pollEvery } from '../../../server/src/ingest/cadence';
import { listDates, type DateRange } from '../../../src/domain/time/calendar';
import { DAY_MS } from '../../../src/domain/time/durations';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import type { Fault } from './support/faultProxy';
import { startHarness } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

const feeds = [
  selectFeed('gie gas', ['BE'], {
    cadence: pollEvery(DAY_MS),
    currentDays: 5,
    history: { days: 300, chunkDays: 60 },
  }),
];

function refuseRanges(status: number, isRefused: (range: DateRange) => boolean): Fault {
  return ({ request, response, body }) => {
    const { from, to } = Object.fromEntries(new URLSearchParams(request.url!.split('?')[1]));
    if (isRefused({ from, to })) response.writeHead(status).end('Refused');
    else response.end(body);
  };
}

async function listMissingDays(range: DateRange) {
  const { rows } = await database.pool.query('SELECT gas_day FROM gas_storage_days');
  return listDates(range).filter((date) => !rows.some((row) => row.gas_day === date));
}

for (const status of [400, 500]) {
  test(`a day that always gives ${status} is the only one lost, and stays a problem`, async (t) => {
    const refusedDay = '2026-08-11';
    const { proxy, simulateWorker, readStatus } = await startHarness(t, database, { feeds });
    proxy.injectFault(
      /./,
      refuseRanges(status, ({ from, to }) => from <= refusedDay && to >= refusedDay),
    );

    await simulateWorker(3 * DAY_MS);

    assert.deepEqual(await listMissingDays({ from: '2026-02-01', to: '2026-11-01' }), [refusedDay]);
    assert.match((await readStatus('gie gas')).problem!, /^BE backfill: HTTP/);
  });
}

for (const status of [400, 404]) {
  const firstDay = '2026-06-17';
  const refuseOlderDays = refuseRanges(status, ({ from }) => from < firstDay);

  test(`a ${status} before the start of history loses no day and is no problem`, async (t) => {
    const { proxy, simulateWorker, readStatus } = await startHarness(t, database, { feeds });
    proxy.injectFault(/./, refuseOlderDays);

    await simulateWorker(3 * DAY_MS);

    assert.deepEqual(await listMissingDays({ from: firstDay, to: '2026-11-01' }), []);
    assert.equal((await readStatus('gie gas')).problem, null);
  });

  test(`a ${status} before the start of history costs few calls once that is found`, async (t) => {
    const { proxy, simulateWorker } = await startHarness(t, database, { feeds });
    proxy.injectFault(/./, refuseOlderDays);
    await simulateWorker(5 * DAY_MS);

    const calls = await simulateWorker(20 * DAY_MS);

    assert.ok(calls.filter(({ kind }) => kind === 'history').length <= 5);
  });
}
