import assert from 'node:assert/strict';
import { after, before, describe, test, type TestContext } from 'node:test';
import { readDailyImports } from '../../../server/src/datasets/gas-imports/readGasImports';
import { readLng } from '../../../server/src/datasets/lng/lngStore';
import { readLngTerminals } from '../../../server/src/datasets/lng-terminals/lngTerminalStore';
import { entsogGasImportsFeed } from '../../../server/src/providers/entsog/gasImportsFeed';
import { listMonthlyImports } from '../../../src/domain/gas/monthlyImports';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { buildLngRow } from '../providers/support/gieAlsiFixtures';
import { buildReport } from '../providers/support/gieFixtures';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { replaceInResponse, respondWith, type Fault } from './support/faultProxy';
import { startHarness, type Harness } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

/** The ranges that backfill requests again after its first responses had `fault`. */
async function listRepeatedRanges({ proxy, simulateWorker }: Harness, fault: Fault) {
  proxy.injectFault(/./, fault);
  await simulateWorker(5 * MINUTE_MS);
  proxy.clearFault();
  const calls = await simulateWorker(20 * MINUTE_MS);
  return calls.filter((call) => call.kind === 'history').map(({ from, to }) => `${from}..${to}`);
}

describe('gas imports', () => {
  test('are backfilled to 1 January 2025 by filtered requests', async (t) => {
    const harness = await startHarness(t, database, {
      feeds: [entsogGasImportsFeed],
      start: '2025-02-10T20:00Z',
    });

    const calls = await harness.simulateWorker(5 * MINUTE_MS);

    const january = listMonthlyImports(
      await readDailyImports(database.pool, { from: '2025-01-01', to: '2025-01-31' }),
    );
    assert.deepEqual(
      january.map((row) => row.days),
      Array(9).fill(31),
    );
    assert.equal(calls.map((call) => call.from).sort()[0], '2025-01-01');
    assert.ok(harness.proxy.requestUrls.every((url) => url.includes('pointDirection=')));
  });

  const feeds = [
    selectFeed('entsog gas-imports', ['east'], { history: { days: 10, chunkDays: 31 } }),
  ];

  for (const [name, pointId, expectedRanges] of [
    [
      'are requested again when a response lacks a large point',
      'ITP-00549',
      ['2026-10-31..2026-11-05'],
    ],
    ['are not requested again for a small point', 'ITP-00046', []],
  ] as const) {
    test(name, async (t) => {
      const harness = await startHarness(t, database, { feeds });
      await harness.simulateWorker(0);

      const ranges = await listRepeatedRanges(
        harness,
        replaceInResponse(new RegExp(pointId, 'g'), 'DIS-00001'),
      );

      assert.deepEqual(ranges, expectedRanges);
    });
  }
});

test('Energy-Charts flows are requested again when a response lacks one border throughout', async (t) => {
  const feeds = [selectFeed('energy-charts flows', ['DE'], { history: { days: 5, chunkDays: 3 } })];
  const harness = await startHarness(t, database, { feeds });

  const ranges = await listRepeatedRanges(
    harness,
    replaceInResponse(/"france":[-\d.e]+/g, '"france":null'),
  );

  assert.deepEqual(ranges, ['2026-11-06..2026-11-08']);
});

describe('LNG terminals', () => {
  async function fetchWithTreeFault(t: TestContext, fault: Fault) {
    const harness = await startHarness(t, database, {
      feeds: [selectFeed('gie-alsi lng', ['DE']), selectFeed('gie-alsi lng-terminals')],
      pacing: { getCallSpacingMs: () => 1 },
    });
    harness.proxy.injectFault(/date=/, fault);
    await harness.simulateWorker(1000);
    const { rows } = await readLngTerminals(database.pool);
    return { ...harness, levelCount: rows.filter((row) => row.level !== null).length };
  }

  test('fail without the national figures', async (t) => {
    const { readStatus } = await fetchWithTreeFault(t, respondWith(500, ''));

    assert.equal((await readStatus('gie-alsi lng-terminals')).state, 'failing');
    assert.equal((await readStatus('gie-alsi lng')).state, 'ok');
    assert.equal((await readLng(database.pool, { area: 'DE', to: '2026-11-10' })).rows.length, 30);
  });

  test('are requested one by one when the tree has no children', async (t) => {
    const rootsOnly = JSON.stringify(buildReport([buildLngRow('eu')]));

    const { levelCount } = await fetchWithTreeFault(t, respondWith(200, rootsOnly));

    assert.equal(levelCount, 31);
  });
});
