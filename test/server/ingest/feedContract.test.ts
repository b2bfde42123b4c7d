// What every feed must do, from its request through its decoder to the tables.
import assert from 'node:assert/strict';
import { after, before, describe, test, type TestContext } from 'node:test';
import { pollEvery } from '../../../server/src/ingest/cadence';
import { getFeedName } from '../../../server/src/ingest/Feed';
import { listDatasets } from '../../../server/src/providers/endpoint';
import { FEEDS } from '../../../server/src/registry';
import type { Batch } from '../../../server/src/datasets/batch';
import { addDays, listDates } from '../../../src/domain/time/calendar';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import type { Fault } from './support/faultProxy';
import { FEED_CONTRACTS } from '../providers/cases/allCases';
import { startHarness } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';
import { readTableDigests } from './support/tableDigests';

const CLOCK_CHANGE_DAYS = [
  { date: '2026-03-29', hourCount: 23 },
  { date: '2026-10-25', hourCount: 25 },
];

/** The fields that identify a row, its time first. */
const KEY_FIELDS = [
  'gasDay',
  'weekDate',
  'period',
  'id',
  'area',
  'country',
  'fuel',
  'pointId',
  'fromArea',
];

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

/** For each series or table in the batch, the keys of its entries in the order decoded. */
function listKeySequences(batch: Batch, keyFields = KEY_FIELDS): string[][] {
  if ('rows' in batch) {
    return [batch.rows.map((row) => keyFields.map((field) => Reflect.get(row, field)).join())];
  }
  const seriesList = 'series' in batch ? batch.series : [batch];
  return seriesList.map(({ points }) =>
    points.map(({ startMs }) => new Date(startMs).toISOString()),
  );
}

for (const feedName of FEEDS.map(getFeedName)) {
  describe(feedName, () => {
    const contract = FEED_CONTRACTS[feedName];
    assert.ok(contract, `Add "${feedName}" to its provider's file in providers/cases`);
    const { target, measureSql, omitMeasure, zeroMeasure, dayMinutesSql, gasDaysSql } = contract;

    async function fetchOnce(
      t: TestContext,
      { fault, start }: { fault?: Fault; start?: string } = {},
    ) {
      const feed = selectFeed(feedName, [target], {
        cadence: pollEvery(MINUTE_MS),
        currentDays: 6,
      });
      const decodeResponse = t.mock.method(feed.endpoint, 'decodeResponse');
      const harness = await startHarness(t, database, { feeds: [feed], start });
      if (fault) harness.proxy.injectFault(/./, fault);
      await harness.simulateWorker(0);
      assert.notEqual((await harness.readStatus(feedName)).lastSuccessAt, null);
      return { ...harness, batches: await decodeResponse.mock.calls[0].result! };
    }

    async function readDistinctValues(): Promise<number[]> {
      const { rows } = await database.pool.query(measureSql);
      return [...new Set(rows.flatMap((row) => row.value ?? []))];
    }

    test('decodes rows oldest first and without duplicates', async (t) => {
      const { batches } = await fetchOnce(t);
      const keySequences = batches.flatMap((batch) => listKeySequences(batch, contract.keyFields));

      assert.ok(keySequences.flat().length > 1);
      assert.deepEqual(
        keySequences,
        keySequences.map((keys) => [...new Set(keys)].sort()),
      );
    });

    test('decodes exactly the datasets that it declares', async (t) => {
      const { batches } = await fetchOnce(t);

      assert.deepEqual(
        new Set(batches.map(({ dataset }) => dataset)),
        new Set(listDatasets(selectFeed(feedName).endpoint)),
      );
    });

    test('changes nothing when the same response arrives again', async (t) => {
      const { simulateWorker } = await fetchOnce(t);
      const firstDigests = await readTableDigests(database.pool);

      const repeatedCalls = await simulateWorker(MINUTE_MS);

      assert.equal(repeatedCalls.length, 1);
      assert.notDeepEqual(await readDistinctValues(), []);
      assert.deepEqual(await readTableDigests(database.pool), firstDigests);
    });

    test('stores no number for a missing value', async (t) => {
      await fetchOnce(t, { fault: omitMeasure });

      assert.deepEqual(await readDistinctValues(), []);
    });

    if (zeroMeasure) {
      test('stores 0 as a value', async (t) => {
        await fetchOnce(t, { fault: zeroMeasure });

        assert.deepEqual(await readDistinctValues(), [0]);
      });
    }

    for (const { date, hourCount } of CLOCK_CHANGE_DAYS) {
      const start = `${addDays(date, 3)}T20:00:00Z`;

      if (dayMinutesSql) {
        test(`covers all of a ${hourCount}-hour day`, async (t) => {
          await fetchOnce(t, { start });

          const { rows } = await database.pool.query(dayMinutesSql, [date]);
          assert.deepEqual(rows, [{ minutes: hourCount * 60 }]);
        });
      }

      if (gasDaysSql) {
        test(`has every gas day around a ${hourCount}-hour day`, async (t) => {
          const expectedDays = listDates({ from: addDays(date, -2), to: addDays(date, 1) });

          await fetchOnce(t, { start });

          const { rows } = await database.pool.query(`${gasDaysSql} WHERE gas_day = ANY($1)`, [
            expectedDays,
          ]);
          assert.deepEqual(rows.map((row) => row.gas_day).sort(), expectedDays);
        });
      }
    }
  });
}
