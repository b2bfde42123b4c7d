import type { ProviderId } from '../../../src/domain/sources/Provider';
import { resolveDatabaseUrl } from '../database/databases';
import { migrateDatabase } from '../database/migrate';
import { createPool } from '../database/pool';
import { runInTransaction } from '../database/transaction';
import { loadSettings } from '../settings';
import type { Batch } from '../datasets/batch';
import { writeBatches, type WriteSummary } from '../datasets/writeBatches';

/** Migrates the configured database and writes the batches in one transaction. */
export async function storeImport(
  provider: ProviderId,
  batches: Batch[],
  nowMs: number,
): Promise<WriteSummary> {
  const databaseUrl = await resolveDatabaseUrl(loadSettings().DATABASE_URL);
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl);
  try {
    return await runInTransaction(pool, (client) => writeBatches(client, provider, batches, nowMs));
  } finally {
    await pool.end();
  }
}
