import type { Clock } from '../../domain/time/Clock';
import type { CacheRepository } from '../ports/CacheRepository';
import type { EnergyApi } from '../ports/EnergyApi';
import type { Query, QueryData } from '../queries/Query';

/** Asks the server, validates the response and keeps it in the device cache. */
export class FetchQueryUseCase {
  constructor(
    private readonly api: EnergyApi,
    private readonly cache: CacheRepository,
    private readonly clock: Clock,
  ) {}

  async execute<Row>(query: Query<Row>): Promise<QueryData<Row>> {
    const requestedAtMs = this.clock.now();
    const {
      rows: receivedRows,
      sourceIds,
      isWithheld,
    } = await query.fetchRows(this.api, requestedAtMs);
    const rows = query.rowSchema.array().parse(receivedRows);
    // A server that ignores a parameter answers with well-formed rows of the wrong data.
    if (rows.length > 0 && query.matchesRequest?.(rows, requestedAtMs) === false) {
      throw new Error(`The response to ${query.key} has rows of another area, step or range`);
    }
    const fetchedAtMs = this.clock.now();
    this.cache
      .writeEntry({
        key: query.key,
        fetchedAt: new Date(fetchedAtMs).toISOString(),
        payload: { rows, isWithheld },
        source: sourceIds.join(','),
      })
      .catch(() => {
        // The response is still shown; it is only unavailable offline.
      });
    return { rows, sourceIds, isWithheld, fetchedAtMs };
  }
}
