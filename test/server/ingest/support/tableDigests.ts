import type pg from 'pg';

const NON_DATA_TABLES = ['migrations', 'feed_tasks', 'rate_buckets'];

/** A row count and checksum for each table of energy data that has rows. */
export async function readTableDigests(pool: pg.Pool): Promise<Record<string, string>> {
  const tables = await pool.query<{ name: string }>(
    `SELECT quote_ident(tablename) AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> ALL($1)`,
    [NON_DATA_TABLES],
  );
  const digests: Record<string, string> = {};
  for (const { name } of tables.rows) {
    const { rows } = await pool.query<{ digest: string | null }>(
      `SELECT count(*) || ' rows, ' || md5(string_agg(stored::text, '' ORDER BY stored::text)) AS digest
       FROM ${name} AS stored`,
    );
    if (rows[0].digest) digests[name] = rows[0].digest;
  }
  return digests;
}
