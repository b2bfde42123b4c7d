import { z } from 'zod';
import { parseDataSourceIds } from '../../domain/sources/Provider';
import type { CacheRepository } from '../ports/CacheRepository';
import { parseRows } from '../queries/parseRows';
import { joinRows, type Query, type QueryData } from '../queries/Query';

const isWithheldSchema = z.boolean().optional();

const payloadSchema = z.union([
  z.object({ bodies: z.string().array(), isWithheld: isWithheldSchema }),
  // Version 1 stored the rows themselves.
  z
    .object({ rows: z.unknown().array(), isWithheld: isWithheldSchema })
    .transform(({ rows, isWithheld }) => ({ bodies: [JSON.stringify(rows)], isWithheld })),
]);

/** Reads a query's last response from the device cache. An invalid payload counts as absent. */
export class ReadCachedQueryUseCase {
  constructor(private readonly cache: CacheRepository) {}

  async execute<Row>(query: Query<Row>): Promise<QueryData<Row> | null> {
    const entry = await this.cache.readEntry(query.key);
    if (!entry) return null;
    try {
      const payload = payloadSchema.parse(entry.payload);
      const bodies = payload.bodies.map((json) => ({
        json,
        rows: parseRows(json, query.rowSchema),
      }));
      return {
        bodies,
        rows: joinRows(bodies),
        sourceIds: parseDataSourceIds(entry.source),
        isWithheld: payload.isWithheld,
        fetchedAtMs: Date.parse(entry.fetchedAt),
      };
    } catch {
      return null;
    }
  }
}
