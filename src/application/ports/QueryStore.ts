import type { StoreApi } from 'zustand';
import type { ObservedResponse } from '../queries/observations';
import type { Query, QueryData } from '../queries/Query';

export type ConnectionState = 'unknown' | 'online' | 'offline' | 'timing-out';

export interface QueryEntry {
  data?: QueryData & ObservedResponse;
  /**
   * What cards render: `data`, or an earlier fetch of the same rows on the same market day and gas
   * day. A refresh that brings nothing new therefore renders no card.
   */
  shownData?: QueryData;
  /** Whether the last request failed. Earlier data is kept. */
  hasFailed?: boolean;
  isRetrying?: boolean;
}

export interface QueryState {
  /** By query key, least recently changed first. */
  entries: ReadonlyMap<string, QueryEntry>;
  connection: ConnectionState;
  /** Keeps the key's entry in memory until the returned function is called. */
  retainEntry(key: string): () => void;
  /**
   * Shows what is cached, then requests the queries that are stale, behind or have failed, or all
   * of them with `ignoreFreshness`. Resolves to whether every request succeeded.
   */
  refreshQueries(
    queries: readonly Query[],
    options?: { ignoreFreshness: boolean },
  ): Promise<boolean>;
  /** Empties the device cache and memory. Preferences are kept. */
  clearCache(): Promise<void>;
}

export type QueryStore = StoreApi<QueryState>;
