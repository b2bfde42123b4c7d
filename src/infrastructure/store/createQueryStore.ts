import { createStore } from 'zustand';
import type { CacheRepository } from '../../application/ports/CacheRepository';
import type { EnergyApi } from '../../application/ports/EnergyApi';
import { isResponseBehind, type ObservedResponse } from '../../application/queries/observations';
import { isDataFresh, type Query, type QueryData } from '../../application/queries/Query';
import type { FetchQueryUseCase } from '../../application/use-cases/FetchQueryUseCase';
import type { ReadCachedQueryUseCase } from '../../application/use-cases/ReadCachedQueryUseCase';
import type { Clock } from '../../domain/time/Clock';
import { getGasDay, getMarketDate } from '../../domain/time/marketTime';
import type { QueryEntry, QueryState, QueryStore } from '../../application/ports/QueryStore';
import { classifyRequestError, createConnectionMonitor } from './createConnectionMonitor';

/** How many responses that no screen shows stay in memory. The rest are in the device cache. */
const MAX_UNUSED_ENTRIES = 24;

interface Options {
  api: Pick<EnergyApi, 'checkHealth'>;
  fetchQuery: FetchQueryUseCase;
  readCachedQuery: ReadCachedQueryUseCase;
  cache: CacheRepository;
  clock: Clock;
}

function addObservations(query: Query, data: QueryData): QueryData & ObservedResponse {
  return { ...data, observations: query.listObservations?.(data.rows) ?? [] };
}

function isEquivalent(first: QueryData, second: QueryData): boolean {
  return (
    first.rows === second.rows &&
    first.sourceIds === second.sourceIds &&
    getMarketDate(first.fetchedAtMs) === getMarketDate(second.fetchedAtMs) &&
    getGasDay(first.fetchedAtMs) === getGasDay(second.fetchedAtMs)
  );
}

/** Calls for a query whose `run` is still pending get that run's result. */
function shareWhilePending<Result>(
  run: (query: Query) => Promise<Result>,
): (query: Query) => Promise<Result> {
  const pendingResults = new Map<string, Promise<Result>>();
  return (query) => {
    const { key } = query;
    const result = pendingResults.get(key) ?? run(query).finally(() => pendingResults.delete(key));
    pendingResults.set(key, result);
    return result;
  };
}

export function createQueryStore({
  api,
  fetchQuery,
  readCachedQuery,
  cache,
  clock,
}: Options): QueryStore {
  const retainCounts = new Map<string, number>();

  return createStore<QueryState>((set, get) => {
    const monitor = createConnectionMonitor(api, (connection) => {
      if (connection === get().connection) return;
      if (connection !== 'online' || get().connection !== 'offline') return set({ connection });
      // What failed while offline says nothing about its source.
      const entries = [...get().entries].map(
        ([key, { data, shownData }]) => [key, { data, shownData }] as const,
      );
      set({ connection, entries: new Map(entries) });
    });

    function updateEntry(key: string, changes: QueryEntry): void {
      const entries = new Map(get().entries);
      const entry = { ...entries.get(key), ...changes };
      entries.delete(key);
      entries.set(key, entry);
      const unusedKeys = [...entries.keys()].filter((candidate) => !retainCounts.get(candidate));
      unusedKeys.slice(0, -MAX_UNUSED_ENTRIES).forEach((unusedKey) => entries.delete(unusedKey));
      set({ entries });
    }

    function hasData({ key }: Query): boolean {
      return get().entries.get(key)?.data !== undefined;
    }

    const restoreFromCache = shareWhilePending(async (query) => {
      if (hasData(query)) return;
      const data = await readCachedQuery.execute(query);
      if (data && !hasData(query)) {
        updateEntry(query.key, { data: addObservations(query, data), shownData: data });
      }
    });

    function isDue(query: Query): boolean {
      const { data, hasFailed } = get().entries.get(query.key) ?? {};
      if (hasFailed || !data || !isDataFresh(query, data, clock.now())) return true;
      return (
        data.observations.length > 0 &&
        [...get().entries.values()].some(
          (other) => other.data && isResponseBehind(data, other.data),
        )
      );
    }

    async function sendRequest(query: Query): Promise<boolean> {
      const { data: knownData, shownData, hasFailed } = get().entries.get(query.key) ?? {};
      if (hasFailed) updateEntry(query.key, { isRetrying: true });
      try {
        const data = addObservations(query, await fetchQuery.execute(query, knownData));
        monitor.reportResponse();
        updateEntry(query.key, {
          data,
          shownData: shownData && isEquivalent(shownData, data) ? shownData : data,
          hasFailed: false,
          isRetrying: false,
        });
        return true;
      } catch (error) {
        console.warn(`Query ${query.key} failed: ${String(error)}`);
        const evidence = classifyRequestError(error);
        if (evidence === 'online') monitor.reportResponse();
        // A card waits to learn whether it is offline, but a timeout marks it at once.
        else if (evidence === 'offline') await monitor.checkConnection();
        else void monitor.checkConnection();
        updateEntry(query.key, { hasFailed: true, isRetrying: false });
        return false;
      }
    }

    const requestOnce = shareWhilePending(sendRequest);

    return {
      entries: new Map(),
      connection: 'unknown',

      retainEntry(key): () => void {
        const changeCount = (change: number): void => {
          retainCounts.set(key, (retainCounts.get(key) ?? 0) + change);
        };
        changeCount(1);
        return () => changeCount(-1);
      },

      async refreshQueries(queries, options): Promise<boolean> {
        await Promise.all(queries.map(restoreFromCache));
        // Only a request can show that the network is back.
        const requestsAll = options?.ignoreFreshness || get().connection === 'offline';
        const dueQueries = requestsAll ? queries : queries.filter(isDue);
        if (dueQueries.length === 0) {
          // As after a start on fresh data, where nothing else would show that the network is down.
          if (queries.length > 0 && get().connection !== 'online') await monitor.checkConnection();
          return true;
        }

        const freshQueries = queries.filter((query) => !dueQueries.includes(query));
        const results = await Promise.all(
          dueQueries.map(async (query) => {
            const hasSucceeded = await requestOnce(query);
            // This response can show that a fresh one is behind.
            await Promise.all(freshQueries.filter(isDue).map(requestOnce));
            return hasSucceeded;
          }),
        );
        return results.every(Boolean);
      },

      async clearCache(): Promise<void> {
        await cache.clearEntries();
        set({ entries: new Map() });
      },
    };
  });
}
