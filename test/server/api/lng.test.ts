import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gieAlsiLng } from '../../../server/src/providers/gie-alsi/lngFeed';
import { gieAlsiLngTerminals } from '../../../server/src/providers/gie-alsi/lngTerminalsFeed';
import type { Facility } from '../../../src/domain/reserves/Facility';
import { listDates } from '../../../src/domain/time/calendar';
import { createDecoder } from '../providers/support/decode';
import { buildLngRow, buildLngTree, ZEEBRUGGE_EIC } from '../providers/support/gieAlsiFixtures';
import { buildReport } from '../providers/support/gieFixtures';
import { setUpEmptyApi } from './support/emptyApi';

const api = setUpEmptyApi();

async function storeBelgium(...rowOverrides: object[]) {
  const report = buildReport(rowOverrides.map((overrides) => buildLngRow('BE', overrides)));
  await api.store('gie-alsi', await createDecoder(gieAlsiLng, 'lng').decodeOne(report));
}

async function storeZeebrugge(overrides: object) {
  const tree = buildLngTree(buildLngRow(ZEEBRUGGE_EIC, overrides));
  await api.store(
    'gie-alsi',
    await createDecoder(gieAlsiLngTerminals, 'lng-terminals').decodeOne(tree),
  );
}

const getBelgium = async () => (await api.get('/lng?area=BE')).data;
const getTerminals = async () => (await api.get<Facility[]>('/facilities?kind=lng_terminal')).data;

test('/lng gives TWh and the fill', async () => {
  await storeBelgium({});

  assert.deepEqual(await getBelgium(), [
    {
      area: 'BE',
      gasDay: '2026-03-17',
      inventoryTWh: 1.0005,
      capacityTWh: 4,
      fullPct: 25.01,
      sendOutTWh: 0.3001,
      sendOutCapacityTWh: 0.5,
      estimated: false,
    },
  ]);
});

test('/lng defaults to the newest 30 ended gas days', async () => {
  await storeBelgium(
    ...listDates({ from: '2026-01-01', to: '2026-03-21' }).map((gasDayStart) => ({ gasDayStart })),
  );

  const rows = await getBelgium();

  assert.deepEqual([rows.length, rows.at(-1).gasDay], [30, '2026-03-19']);
});

test('a confirmed row keeps no value of the estimate that it replaces', async () => {
  await storeBelgium({ status: 'E' });
  await storeBelgium({ sendOut: '-' });

  assert.equal((await getBelgium())[0].sendOutTWh, null);
});

test('"no data" deletes no confirmed value', async () => {
  await storeBelgium({});
  await storeBelgium({ status: 'N' });

  assert.equal((await getBelgium())[0].sendOutTWh, 0.3001);
});

test('/lng is empty for a state that reports no terminal', async () => {
  assert.deepEqual((await api.get('/lng?area=SE')).data, []);
});

test('/lng is a 503 without a key', async () => {
  assert.match((await getBelgium()).detail, /lng feed is not configured/);
});

test('every terminal is listed while no level is stored', async () => {
  assert.deepEqual(
    (await getTerminals()).map(({ level, capacity, sendOutTWh }) => [level, capacity, sendOutTWh]),
    Array(32).fill([null, null, null]),
  );
});

test("a terminal has the values of its newest gas day, and no earlier day's", async () => {
  await storeZeebrugge({});
  await storeZeebrugge({ gasDayStart: '2026-03-18', inventory: { gwh: '-' }, sendOut: '250' });
  await storeZeebrugge({});

  const { level, capacity, sendOutTWh, levelDate } = (await getTerminals()).find(
    ({ id }) => id === ZEEBRUGGE_EIC,
  )!;

  assert.deepEqual([level, capacity, sendOutTWh, levelDate], [null, 4, 0.25, '2026-03-18']);
});
