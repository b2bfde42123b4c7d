import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { runWithConnection } from '../../../server/src/database/connection';
import { migrateDatabase } from '../../../server/src/database/migrate';
import { readFacilities } from '../../../server/src/datasets/facilities/facilityStore';
import { readFlows } from '../../../server/src/datasets/flows/readFlows';
import type { FlowKind } from '../../../src/domain/flows/Flow';
import { createEmptyTestDatabase, type TestDatabase } from '../support/testDatabase';
import { NOW_MS } from './testStore';

const RELEASED_DATABASE = path.join(__dirname, '../../fixtures/database-1.0.0.sql');

const INSERT_FAULTS = `
  SET search_path = public;
  INSERT INTO gas_storage_facilities VALUES
    ('misdated', 'Misdated', NULL, 'DE', 52, 8, 10, 'TWh', 5, '2062-11-08', false, false, false),
    ('no-data', 'No data', NULL, 'DE', 52, 8, 10, 'TWh', 6, '2026-11-07', false, false, true),
    ('retired', 'Retired', NULL, 'DE', 52, 8, 10, 'TWh', 7, '2026-01-01', false, false, true);
  INSERT INTO power_flow_days VALUES
    ('2026-11-07', 'energy-charts', 'DE', 'NL', 0, 1440, '2026-11-07 23:00Z'),
    ('2026-11-07', 'energy-charts', 'NL', 'DE', 0, 1440, '2026-11-07 23:00Z'),
    ('2026-11-07', 'energy-charts', 'DE', 'NO', 0, 1440, '2026-11-07 23:00Z'),
    ('2026-11-07', 'energy-charts', 'NO', 'DE', 0, 1440, '2026-11-07 23:00Z'),
    ('2026-11-07', 'energy-charts', 'DE', 'FR', 0, 1440, '2026-11-07 23:00Z'),
    ('2026-11-07', 'energy-charts', 'FR', 'DE', 1500, 1440, '2026-11-07 23:00Z'),
    ('2099-01-02', 'entsoe', 'SE', 'DK', 0, 1440, '2099-01-02 23:00Z');
  INSERT INTO gas_flow_days VALUES
    ('2026-11-08', 'ITP-00495', 'GB', 'IE', 260), ('2026-11-08', 'ITP-00495', 'IE', 'GB', 0);
  INSERT INTO gas_storage_days VALUES ('DE', '2062-11-08', 1, 2, 50, 0, 0, 730, false);
  INSERT INTO fuel_prices VALUES ('DE', '2062-11-06', 1.8, 1.7);
  INSERT INTO gas_consumption_months VALUES ('DE', '2062-11', 90);
  INSERT INTO coal_months VALUES ('PL', '2062-07', 'hard', 1, 1, false, false);
  INSERT INTO oil_months VALUES ('FR', '2062-07', 1, 1, false, false);
  INSERT INTO household_prices VALUES ('ES', '2062-S1', 0.25, false);`;

describe('a 1.0.0 database that holds placeholders, once migrated', () => {
  let database: TestDatabase;
  before(async () => {
    database = await createEmptyTestDatabase();
    const dump = readFileSync(RELEASED_DATABASE, 'utf8');
    await runWithConnection(database.url, (client) => client.query(dump + INSERT_FAULTS));
    await migrateDatabase(database.url);
  });
  after(() => database.drop());

  async function readFlowRows(kind: FlowKind, date: string) {
    return (await readFlows(database.pool, { kind, date, nowMs: NOW_MS })).rows;
  }

  it('lists the sites that a future date or a day without data had hidden', async () => {
    const { rows } = await readFacilities(database.pool);
    assert.deepEqual(Object.fromEntries(rows.map(({ id, level }) => [id, level])), {
      misdated: null,
      'no-data': 6,
      'site-1': 30,
    });
  });

  for (const [description, toArea, expected] of [
    ['a meshed border that was 0 all day', 'NL', null],
    ['an idle sea cable', 'NO', 0],
    ['the idle direction of a reported border', 'FR', 0],
  ] as const) {
    it(`serves ${expected} for ${description}`, async () => {
      const rows = await readFlowRows('power', '2026-11-07');
      assert.equal(
        rows.find((row) => row.fromArea === 'DE' && row.toArea === toArea)?.value,
        expected,
      );
    });
  }

  it('serves Moffat as missing until it is read again', async () => {
    const rows = await readFlowRows('gas', '2026-11-08');
    assert.deepEqual(
      rows.filter((row) => row.pointId === 'ITP-00495').map((row) => row.value),
      [null],
    );
  });

  for (const table of [
    'power_flow_days',
    'gas_storage_days',
    'fuel_prices',
    'gas_consumption_months',
    'coal_months',
    'oil_months',
    'household_prices',
  ]) {
    it(`keeps only the past rows of ${table}`, async () => {
      const { rows } = await database.pool.query(
        `SELECT DISTINCT stored::text ~ '2062|2099' AS "isFuture" FROM ${table} AS stored`,
      );
      assert.deepEqual(rows, [{ isFuture: false }]);
    });
  }
});
