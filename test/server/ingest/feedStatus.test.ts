import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { FEEDS } from '../../../server/src/registry';
import {
  readAvailability,
  readFeedStatuses,
  type AvailabilityQuery,
} from '../../../server/src/ingest/feedStatus';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/durations';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { ENERGY_CHARTS_NO_DATA, respondWith } from './support/faultProxy';
import { startHarness, type Harness } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';
import { listDatasets } from '../../../server/src/providers/endpoint';

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

describe('readFeedStatuses', () => {
  test('every feed of an empty database is loading', async (t) => {
    const { context, clock } = await startHarness(t, database, { feeds: FEEDS });

    const statuses = await readFeedStatuses(database.pool, context.settings, clock.nowMs);

    assert.deepEqual(
      statuses.map(({ state }) => state),
      FEEDS.flatMap(({ endpoint }) => listDatasets(endpoint)).map(() => 'loading'),
    );
  });

  test('a feed is loading until its last target has answered', async (t) => {
    const feeds = [selectFeed('energy-charts prices', ['AT', 'FR'])];
    const { simulateWorker, readStatus } = await startHarness(t, database, { feeds });

    await simulateWorker(0);
    const { state: stateAfterOneCall } = await readStatus('energy-charts prices');
    await simulateWorker(MINUTE_MS);
    const { state, lastSuccessAt, newestAt } = await readStatus('energy-charts prices');

    assert.equal(stateAfterOneCall, 'loading');
    assert.deepEqual(
      { state, lastSuccessAt, newestAt },
      {
        state: 'ok',
        lastSuccessAt: '2026-11-10T08:00:31.000Z',
        newestAt: '2026-11-10T22:45:00.000Z',
      },
    );
  });

  test('a feed without its key names the setting', async (t) => {
    const options = { feeds: FEEDS, environment: { GIE_KEY: undefined } };
    const { readStatus } = await startHarness(t, database, options);

    const { state, problem } = await readStatus('gie gas');

    assert.deepEqual([state, problem], ['not-configured', 'GIE_KEY is not set']);
  });

  test('the problem names one failing target and counts the others', async (t) => {
    const feeds = [selectFeed('gie gas', ['AT', 'BE', 'DE'])];
    const { simulateWorker, readStatus, proxy } = await startHarness(t, database, { feeds });
    proxy.injectFault(/country=(AT|BE)/, respondWith(500, ''));

    await simulateWorker(MINUTE_MS);

    assert.match((await readStatus('gie gas')).problem!, /^AT: HTTP 500.*and 1 more failing/);
  });

  test('a feed that is empty for every target is failing', async (t) => {
    const feeds = [selectFeed('energy-charts prices', ['AT', 'FR'])];
    const { simulateWorker, readStatus, proxy } = await startHarness(t, database, { feeds });
    proxy.injectFault(/./, ENERGY_CHARTS_NO_DATA);

    await simulateWorker(MINUTE_MS);

    const { state, problem } = await readStatus('energy-charts prices');
    assert.equal(state, 'failing');
    assert.match(problem!, /no data/);
  });

  test("ENTSOG's credit has the date of the last download", async (t) => {
    const feeds = [selectFeed('entsog flows')];
    const { simulateWorker, readStatus, clock } = await startHarness(t, database, { feeds });

    await simulateWorker(0);
    clock.nowMs += 2 * DAY_MS;

    const { credit } = await readStatus('entsog flows');
    assert.equal(credit, 'ENTSOG TP [10-11-2026] https://transparency.entsog.eu/');
  });
});

describe('readAvailability', () => {
  const readState = ({ context, clock }: Harness, query: AvailabilityQuery) =>
    readAvailability(database.pool, context.settings, query, clock.nowMs);
  const feeds = [selectFeed('energy-charts prices', ['AT', 'FR'])];
  const environment = { ENTSOE_TOKEN: undefined, GIE_KEY: undefined };

  test('an area that no feed covers has no data', async (t) => {
    const harness = await startHarness(t, database, { feeds, environment });

    assert.equal(await readState(harness, { dataset: 'gas', area: 'MT' }), 'ok');
  });

  test('an area whose only feed lacks its key is not configured', async (t) => {
    const harness = await startHarness(t, database, { feeds, environment });

    assert.equal(await readState(harness, { dataset: 'gas', area: 'DE' }), 'not-configured');
  });

  test('each area has its own state', async (t) => {
    const harness = await startHarness(t, database, { feeds, environment });
    harness.proxy.injectFault(/bzn=AT/, respondWith(500, ''));

    await harness.simulateWorker(MINUTE_MS);

    assert.equal(await readState(harness, { dataset: 'prices', area: 'FR' }), 'ok');
    assert.equal(await readState(harness, { dataset: 'prices', area: 'AT' }), 'failing');
    assert.equal(await readState(harness, { dataset: 'prices', area: 'BE' }), 'loading');
  });

  test('an area that the provider reports as empty has no data', async (t) => {
    const harness = await startHarness(t, database, { feeds, environment });
    harness.proxy.injectFault(/./, ENERGY_CHARTS_NO_DATA);

    await harness.simulateWorker(0);

    assert.equal(await readState(harness, { dataset: 'prices', area: 'FR' }), 'ok');
  });

  test('one working provider outweighs a failing one', async (t) => {
    const harness = await startHarness(t, database, {
      feeds: [...feeds, selectFeed('entsoe prices', ['FR'])],
    });
    harness.proxy.injectFault(/entsoe/, respondWith(503, ''));

    await harness.simulateWorker(0);

    assert.equal(await readState(harness, { dataset: 'prices', area: 'FR' }), 'ok');
  });

  test('a day is loading only while backfill has yet to reach it', async (t) => {
    const harness = await startHarness(t, database, { feeds, environment });
    const readStateOn = (date: string) =>
      readState(harness, { dataset: 'prices', area: 'FR', date });

    await harness.simulateWorker(0);

    assert.equal(await readStateOn('2026-06-01'), 'loading');
    assert.equal(await readStateOn('2020-06-01'), 'ok');
  });
});
