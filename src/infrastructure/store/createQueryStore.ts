import { createStore } from 'zustand';
import type { CacheRepository } from '../../application/ports/CacheRepository';
import { NetworkError } from '../../application/ports/EnergyApi';
import { isDataFresh, type Query } from '../../application/queries/Query';
import type { FetchQueryUseCase } from '../../application/use-cases/FetchQueryUseCase';
import type { ReadCachedQueryUseCase } from '../../application/use-cases/ReadCachedQueryUseCase';
import type { Clock } from '../../domain/time/Clock';
import type { QueryEntry, QueryState, QueryStore } from '../../application/ports/QueryStore';

/** How many replies that no screen shows stay in memory. The rest are in the device cache. */
const MAX_UNUSED_ENTRIES = 24;

type Outcome = 'success' | 'network-error' | 'source-error';

interface Options {
  fetchQuery: FetchQueryUseCase;
  readCachedQuery: ReadCachedQueryUseCase;
  cache: CacheRepository;
  clock: Clock;
}

export function createQueryStore({
  fetchQuery,
  readCachedQuery,
  cache,
  clock,
}: Options): QueryStore {
  const retainCounts = new Map<string, number>();
  const pendingRequests = new Map<string, Promise<Outcome>>();

  return createStore<QueryState>((set, get) => {
    function updateEntry(key: string, changes: QueryEntry): void {
      const entries = new Map(get().entries);
      const entry = { ...entries.get(key), ...changes };
      entries.delete(key);
      entries.set(key, entry);
      const unusedKeys = [...entries.keys()].filter((candidate) => !retainCounts.get(candidate));
      unusedKeys.slice(0, -MAX_UNUSED_ENTRIES).forEach((unusedKey) => entries.delete(unusedKey));
      set({ entries });
    }

    async function restoreFromCache(query: Query): Promise<void> {
      const hasData = (): boolean => get().entries.get(query.key)?.data !== undefined;
      if (hasData()) return;
      const data = await readCachedQuery.execute(query);
      if (data && !hasData()) updateEntry(query.key, { data });
    }

    function isDue(query: Query): boolean {
      const { data, hasFailed } = get().entries.get(query.key) ?? {};
      return hasFailed || !data || !isDataFresh(query, data, clock.now());
    }

    async function sendRequest(query: Query): Promise<Outcome> {
      if (get().entries.get(query.key)?.hasFailed) updateEntry(query.key, { isRetrying: true });
      try {
        const data = await fetchQuery.execute(query);
        updateEntry(query.key, { data, hasFailed: false, isRetrying: false });
        return 'success';
      } catch (error) {
        updateEntry(query.key, { hasFailed: true, isRetrying: false });
        return error instanceof NetworkError ? 'network-error' : 'source-error';
      } finally {
        pendingRequests.delete(query.key);
      }
    }

    function requestOnce(query: Query): Promise<Outcome> {
      const request = pendingRequests.get(query.key) ?? sendRequest(query);
      pendingRequests.set(query.key, request);
      return request;
    }

    return {
      entries: new Map(),
      isOffline: false,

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
        const requestsAll = options?.ignoreFreshness || get().isOffline;
        const dueQueries = requestsAll ? queries : queries.filter(isDue);
        if (dueQueries.length === 0) return true;

        const outcomes = await Promise.all(dueQueries.map(requestOnce));
        const isUnreachable = (): boolean =>
          outcomes.every((outcome) => outcome === 'network-error');
        if (isUnreachable() && !get().isOffline) {
          // One failing route must not read as offline, so the other queries have to fail too.
          const otherQueries = queries.filter((query) => !dueQueries.includes(query));
          outcomes.push(...(await Promise.all(otherQueries.map(requestOnce))));
        }
        set({ isOffline: isUnreachable() });
        return outcomes.every((outcome) => outcome === 'success');
      },

      async clearCache(): Promise<void> {
        await cache.clearEntries();
        set({ entries: new Map() });
      },
    };
  });
}
