import assert from 'node:assert/strict';
import { after, before, beforeEach } from 'node:test';
import type pg from 'pg';
import type { Queryable } from '../../../server/src/database/pool';
import { runInTransaction } from '../../../server/src/database/transaction';
import type { Batch } from '../../../server/src/datasets/batch';
import { readOverview } from '../../../server/src/overview/readOverview';
import { writeBatches } from '../../../server/src/datasets/writeBatches';
import type { ProviderId } from '../../../src/domain/sources/Provider';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { SAMPLE_RESPONSES } from './batches';

export const NOW_MS = Date.parse('2026-11-10T12:00Z');

/** A server's default. */
export const OPEN_ACCESS = { includeRestricted: false, withheldProviders: [] };

export function writeResponse(pool: pg.Pool, provider: ProviderId, batches: Batch[]) {
  return runInTransaction(pool, (client) => writeBatches(client, provider, batches, NOW_MS));
}

export async function writeSampleResponses(pool: pg.Pool) {
  const summaries = [];
  for (const { provider, batch } of SAMPLE_RESPONSES) {
    summaries.push(await writeResponse(pool, provider, [batch]));
  }
  return summaries;
}

/** Registers the hooks that give each test of the calling file an empty store. */
export function setUpTestStore() {
  let database: TestDatabase;
  before(async () => {
    database = await createTestDatabase();
  });
  beforeEach(() => database.clear());
  after(() => database.drop());

  return {
    get pool() {
      return database.pool;
    },
    clear: () => database.clear(),
    write: (provider: ProviderId, ...batches: Batch[]) =>
      writeResponse(database.pool, provider, batches),
  };
}

export async function readOverviewRow(
  database: Queryable,
  country: string,
  includeRestricted = false,
) {
  const { rows } = await readOverview(database, {
    nowMs: NOW_MS,
    priceAccess: { ...OPEN_ACCESS, includeRestricted },
  });
  const row = rows.find((candidate) => candidate.country === country);
  assert.ok(row, `The overview has no row for ${country}`);
  return row;
}
