import pg from 'pg';
import type { ProviderId } from '../../../src/domain/sources/Provider';
import { resolveDatabaseUrl } from '../database/databases';
import { migrateDatabase } from '../database/migrate';
import { createPool } from '../database/pool';
import { runInTransaction } from '../database/transaction';
import { loadSettings } from '../settings';
import { getDataset, type Batch } from '../datasets/batch';
import { writeBatches, type WriteSummary } from '../datasets/writeBatches';

export interface StoredImport extends WriteSummary {
  /** The database's name, host and port. */
  destination: string;
}

/** pg resolves the address as it does to connect, with the PG* variables and its defaults. */
function describeDatabase(databaseUrl: string): string {
  const { database, host, port } = new pg.Client({ connectionString: databaseUrl });
  return `database "${database}" on ${host}, port ${port}`;
}

/** Migrates the configured database and writes the batches in one transaction. */
export async function storeImport(
  provider: ProviderId,
  batches: Batch[],
  nowMs: number,
): Promise<StoredImport> {
  const databaseUrl = await resolveDatabaseUrl(loadSettings().DATABASE_URL);
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl);
  try {
    return await runInTransaction(pool, async (client) => {
      const summary = await writeBatches(client, provider, batches, nowMs);
      for (const batch of batches) {
        await getDataset(batch.dataset).retainDays?.(client, batch, provider);
      }
      return { ...summary, destination: describeDatabase(databaseUrl) };
    });
  } finally {
    await pool.end();
  }
}
