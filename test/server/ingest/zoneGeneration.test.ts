import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readGeneration } from '../../../server/src/datasets/generation/readGeneration';
import { getEic } from '../../../server/src/providers/entsoe/eics';
import { groupIntervals } from '../../../src/domain/generation/generation';
import {
  buildAcknowledgement,
  buildGenerationDocument,
  buildPsrSeries,
} from '../providers/support/entsoeFixtures';
import { createTestDatabase } from '../support/testDatabase';
import { startHarness } from './support/ingestHarness';
import { selectFeed } from './support/selectFeed';

const DOCUMENTS_BY_EIC = {
  [getEic('DK')]: buildAcknowledgement('No matching data found'),
  [getEic('DK1')]: buildGenerationDocument(
    'DK1',
    buildPsrSeries('B19', 2000),
    buildPsrSeries('B04', 500),
  ),
  [getEic('DK2')]: buildGenerationDocument(
    'DK2',
    buildPsrSeries('B19', 400),
    buildPsrSeries('B04', 300),
  ),
};

test("the worker stores the sum of Denmark's zones when its country code has no data", async (t) => {
  const database = await createTestDatabase();
  t.after(() => database.drop());
  const feeds = [selectFeed('entsoe generation', ['DK'])];
  const { simulateWorker, proxy, clock } = await startHarness(t, database, { feeds });
  proxy.injectFault(/A75/, ({ request, response }) => {
    const eic = new URL(request.url!, 'http://localhost').searchParams.get('in_Domain')!;
    response.end(DOCUMENTS_BY_EIC[eic]);
  });

  await simulateWorker(0);

  const { rows } = await readGeneration(database.pool, {
    country: 'DK',
    range: '24h',
    toMs: clock.nowMs,
  });
  assert.deepEqual(groupIntervals(rows).at(-1)?.mix, { wind_onshore: 2400, gas: 800 });
});
