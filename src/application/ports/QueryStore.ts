import type { StoreApi } from 'zustand';
import type { Query, QueryData } from '../queries/Query';

export interface QueryEntry {
  data?: QueryData;
  /** Whether the last request failed. Earlier data is kept. */
  hasFailed?: boolean;
  isRetrying?: boolean;
}

export interface QueryState {
  /** By query key, least recently changed first. */
  entries: ReadonlyMap<string, QueryEntry>;
  isOffline: boolean;
  /** Keeps the key's entry in memory until the returned function is called. */
  retainEntry(key: string): () => void;
  /**
   * Shows what is cached, then requests the queries that are stale or have failed, or all of them
   * with `ignoreFreshness`. Resolves to whether every request succeeded.
   */
  refreshQueries(
    queries: readonly Query[],
    options?: { ignoreFreshness: boolean },
  ): Promise<boolean>;
  /** Empties the device cache and memory. Preferences are kept. */
  clearCache(): Promise<void>;
}

export type QueryStore = StoreApi<QueryState>;
