import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { GasFlowReading } from '../../../server/src/datasets/flows/FlowBatch';
import type { GasImport } from '../../../src/domain/gas/GasImport';
import { buildImportFlows, DORNUM } from '../../support/gasImportFlows';
import { setUpEmptyApi } from './support/emptyApi';
import { YESTERDAY } from './support/storedData';

const api = setUpEmptyApi();

const storeImports = (...rows: GasFlowReading[][]) =>
  api.store('entsog', { dataset: 'gas-imports', rows: rows.flat() });

async function getNorway(query: string) {
  const { data } = await api.get<GasImport[]>(`/gas-imports?${query}`);
  return data.filter((row) => row.route === 'norway');
}

test('the default range is the 30 days up to the newest whole day', async () => {
  await storeImports(
    buildImportFlows('2026-02-01', '2026-03-18'),
    buildImportFlows(YESTERDAY, YESTERDAY, { [DORNUM]: null }),
  );

  const rows = await getNorway('');

  assert.equal(rows.length, 30);
  assert.deepEqual(rows.at(-1), {
    route: 'norway',
    date: '2026-03-18',
    gwhPerDay: 700,
    partial: false,
  });
});

test('a point that last reported long before the range makes its route partial', async () => {
  await storeImports(
    buildImportFlows('2026-01-01', '2026-01-01'),
    buildImportFlows('2026-01-02', YESTERDAY, { [DORNUM]: null }),
  );

  assert.deepEqual(await getNorway(`from=${YESTERDAY}`), [
    { route: 'norway', date: YESTERDAY, gwhPerDay: 600, partial: true },
  ]);
});

test('step=month gives every month since January 2025, with its whole days', async () => {
  await storeImports(buildImportFlows('2024-12-30', '2025-02-10'));

  assert.deepEqual(await getNorway('step=month'), [
    { route: 'norway', date: '2025-01-01', gwhPerDay: 700, partial: false, days: 31 },
    { route: 'norway', date: '2025-02-01', gwhPerDay: 700, partial: true, days: 10 },
  ]);
});

test('a day of import points only is no day of /flows', async () => {
  await storeImports(buildImportFlows(YESTERDAY, YESTERDAY));

  const { data } = await api.get(`/flows?kind=gas&date=${YESTERDAY}`);

  assert.match(data.detail, /^Nothing is stored/);
});

test('a revision that arrives with the flows reaches the imports', async () => {
  await storeImports(buildImportFlows(YESTERDAY, YESTERDAY));
  await api.store('entsog', {
    dataset: 'flows',
    kind: 'gas',
    rows: buildImportFlows(YESTERDAY, YESTERDAY, { [DORNUM]: 150 }),
  });

  assert.equal((await getNorway(''))[0]!.gwhPerDay, 750);
});

test('nothing stored is a 503 while the feed loads', async () => {
  assert.equal((await api.get('/gas-imports')).status, 503);
});

test('a reversed range is a 400 that names "from"', async () => {
  assert.equal(
    (await api.get('/gas-imports?from=2026-03-02&to=2026-03-01')).data.parameter,
    'from',
  );
});
