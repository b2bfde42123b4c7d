import { z } from 'zod';
import { parseDataSourceIds } from '../../domain/sources/Provider';
import type { CacheRepository } from '../ports/CacheRepository';
import type { Query, QueryData } from '../queries/Query';

/** Reads a query's last reply from the device cache. An invalid payload counts as absent. */
export class ReadCachedQueryUseCase {
  constructor(private readonly cache: CacheRepository) {}

  async execute<Row>(query: Query<Row>): Promise<QueryData<Row> | null> {
    const entry = await this.cache.readEntry(query.key);
    if (!entry) return null;
    const payload = z
      .object({ rows: query.rowSchema.array(), isWithheld: z.boolean().optional() })
      .safeParse(entry.payload);
    if (!payload.success) return null;
    return {
      ...payload.data,
      sourceIds: parseDataSourceIds(entry.source),
      fetchedAtMs: Date.parse(entry.fetchedAt),
    };
  }
}
