import type { Clock } from '../../domain/time/Clock';
import type { CacheRepository } from '../ports/CacheRepository';
import type { EnergyApi } from '../ports/EnergyApi';
import type { Query, QueryData } from '../queries/Query';

/** Asks the server, validates the reply and keeps it in the device cache. */
export class FetchQueryUseCase {
  constructor(
    private readonly api: EnergyApi,
    private readonly cache: CacheRepository,
    private readonly clock: Clock,
  ) {}

  async execute<Row>(query: Query<Row>): Promise<QueryData<Row>> {
    const {
      rows: receivedRows,
      sourceIds,
      isWithheld,
    } = await query.fetchRows(this.api, this.clock.now());
    const rows = query.rowSchema.array().parse(receivedRows);
    const fetchedAtMs = this.clock.now();
    this.cache
      .writeEntry({
        key: query.key,
        fetchedAt: new Date(fetchedAtMs).toISOString(),
        payload: { rows, isWithheld },
        source: sourceIds.join(','),
      })
      .catch(() => {
        // The reply is still shown; it is only unavailable offline.
      });
    return { rows, sourceIds, isWithheld, fetchedAtMs };
  }
}
