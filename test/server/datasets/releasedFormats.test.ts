import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, it, type TestContext } from 'node:test';
import { version } from '../../../server/package.json';
import { runWithConnection } from '../../../server/src/database/connection';
import { migrateDatabase } from '../../../server/src/database/migrate';
import type { Queryable } from '../../../server/src/database/pool';
import { compactGeneration } from '../../../server/src/datasets/generation/compactedDays';
import { FEEDS } from '../../../server/src/registry';
import { readTargetStates } from '../../../server/src/ingest/taskStore';
import {
  createEmptyTestDatabase,
  createTestDatabase,
  type TestDatabase,
} from '../support/testDatabase';
import { createGenerationBatch } from './batches';
import { SAMPLE_READERS } from './sampleReaders';
import { writeResponse, writeSampleResponses } from './testStore';

const FIXTURES_DIRECTORY = path.join(__dirname, '../../fixtures');
const FIXTURE_NAMES = readdirSync(FIXTURES_DIRECTORY).filter((name) =>
  /^database-.+\.sql$/.test(name),
);

async function openFixture(context: TestContext, fixtureName: string) {
  const database = await createEmptyTestDatabase();
  context.after(() => database.drop());
  const dump = readFileSync(path.join(FIXTURES_DIRECTORY, fixtureName), 'utf8');
  await runWithConnection(database.url, (client) => client.query(dump));
  await migrateDatabase(database.url);
  return database.pool;
}

async function listColumns(database: Queryable) {
  const { rows } = await database.query(
    `SELECT table_name, column_name, data_type, is_nullable FROM information_schema.columns
     WHERE table_schema = 'public' ORDER BY table_name, column_name`,
  );
  return rows;
}

function readSamples(database: Queryable) {
  return Promise.all(Object.values(SAMPLE_READERS).map((readSample) => readSample(database)));
}

describe('released database formats (written by test/fixtures/dumpDatabase.ts)', () => {
  let newDatabase: TestDatabase;
  before(async () => {
    newDatabase = await createTestDatabase();
    await writeSampleResponses(newDatabase.pool);
  });
  after(() => newDatabase.drop());

  it('include the current version', () => {
    assert.ok(FIXTURE_NAMES.includes(`database-${version}.sql`));
  });

  it('keep the generation intervals of release 1.0.0 at any age', async (context) => {
    const pool = await openFixture(context, 'database-1.0.0.sql');
    const readSample = SAMPLE_READERS['generation:DE']!;
    const range = { from: '2026-01-01', to: '2026-12-31' };
    const oldestDay = createGenerationBatch('DE', '2026-01-01T11:00Z', { gas: [6000] });
    await writeResponse(pool, 'energy-charts', [oldestDay]);

    await compactGeneration(pool, {
      provider: 'energy-charts',
      target: 'DE',
      range,
      lastDate: range.to,
    });

    assert.deepEqual(await readSample(pool), await readSample(newDatabase.pool));
  });

  for (const fixtureName of FIXTURE_NAMES) {
    it(`${fixtureName} migrates to the columns of a new database`, async (context) => {
      const pool = await openFixture(context, fixtureName);
      assert.deepEqual(await listColumns(pool), await listColumns(newDatabase.pool));
    });

    it(`${fixtureName} serves every dataset`, async (context) => {
      const pool = await openFixture(context, fixtureName);
      assert.deepEqual(await readSamples(pool), await readSamples(newDatabase.pool));
    });

    it(`${fixtureName} still knows which generation series are required`, async (context) => {
      const pool = await openFixture(context, fixtureName);
      const withoutSolar = createGenerationBatch('DE', '2026-11-10T11:00Z', { gas: [6000] });
      assert.equal((await writeResponse(pool, 'energy-charts', [withoutSolar])).rowCount, 0);
    });

    it(`${fixtureName} keeps its feed tasks`, async (context) => {
      const states = await readTargetStates(await openFixture(context, fixtureName), FEEDS);
      // Release 1.0.0 also covered undelivered days, so its history is read again.
      const expectedRanges =
        fixtureName === 'database-1.0.0.sql' ? [] : [{ from: '2026-10-01', to: '2026-10-31' }];
      assert.deepEqual(
        states
          .filter(({ history }) => history.succeededMs !== null)
          .map(({ target, history }) => [target, history.coveredRanges]),
        [['FR', expectedRanges]],
      );
    });
  }
});
