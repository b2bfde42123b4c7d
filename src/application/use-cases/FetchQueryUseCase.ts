import type { Clock } from '../../domain/time/Clock';
import type { CacheRepository } from '../ports/CacheRepository';
import type { ApiResponse, EnergyApi } from '../ports/EnergyApi';
import { parseRows } from '../queries/parseRows';
import { joinRows, type ParsedBody, type Query, type QueryData } from '../queries/Query';

function haveSameItems<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Asks the server, validates the response and keeps it in the device cache. */
export class FetchQueryUseCase {
  constructor(
    private readonly api: EnergyApi,
    private readonly cache: CacheRepository,
    private readonly clock: Clock,
  ) {}

  /** A response that repeats `knownData` is not parsed. It gives the same `rows` array again. */
  async execute<Row>(query: Query<Row>, knownData?: QueryData<Row>): Promise<QueryData<Row>> {
    const data = await this.fetchData(query, knownData);
    this.cache
      .writeEntry({
        key: query.key,
        fetchedAt: new Date(data.fetchedAtMs).toISOString(),
        payload: { bodies: data.bodies.map(({ json }) => json), isWithheld: data.isWithheld },
        source: data.sourceIds.join(','),
      })
      .catch(() => {
        // The response is still shown; it is only unavailable offline.
      });
    return data;
  }

  private async fetchData<Row>(
    query: Query<Row>,
    knownData: QueryData<Row> | undefined,
  ): Promise<QueryData<Row>> {
    function parseBody({ json }: ApiResponse<Row>): ParsedBody<Row> {
      const knownBody = knownData?.bodies.find((body) => body.json === json);
      return knownBody ?? { json, rows: parseRows(json, query.rowSchema) };
    }

    const requestedAtMs = this.clock.now();
    const response = await query.fetchRows(this.api, requestedAtMs);
    const { sourceIds, isWithheld } = response;
    const bodies = [parseBody(response)];
    const newestRow = bodies[0]!.rows.at(-1);
    if (query.fetchEarlierRows && newestRow) {
      // A server that is still backfilling answers 503 here, which must not hide the newer rows.
      const earlierResponse = await query.fetchEarlierRows(this.api, newestRow).catch(() => null);
      if (earlierResponse) bodies.unshift(parseBody(earlierResponse));
    }
    const fetchedAtMs = this.clock.now();
    if (
      knownData &&
      knownData.isWithheld === isWithheld &&
      haveSameItems(knownData.bodies, bodies) &&
      haveSameItems(knownData.sourceIds, sourceIds)
    ) {
      return { ...knownData, fetchedAtMs };
    }

    const rows = joinRows(bodies);
    // A server that ignores a parameter answers with well-formed rows of the wrong data.
    if (rows.length > 0 && query.matchesRequest?.(rows, requestedAtMs) === false) {
      throw new Error(`The response to ${query.key} has rows of another area, step or range`);
    }
    return { bodies, rows, sourceIds, isWithheld, fetchedAtMs };
  }
}
