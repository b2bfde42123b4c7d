import { createContext, use, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isDataDelayed, type Query } from '../../application/queries/Query';
import { useDeviceTime } from './useDeviceTime';
import { useServices } from './useServices';

export interface QueryResult<Row = unknown> {
  /** Empty until there is a reply. The array keeps its identity until the next reply. */
  rows: Row[];
  sourceIds: string[];
  /** Whether a reply, fresh or cached, is at hand. */
  hasReply: boolean;
  /** Whether there is neither a reply nor a failure yet. */
  isLoading: boolean;
  isFetching: boolean;
  /** Whether the last request failed. `rows` then holds the cached reply, if any. */
  hasFailed: boolean;
  isDelayed: boolean;
  isWithheld: boolean;
}

/** Adds a query to the screen's `QueryScope`, and returns the function that removes it. */
export const RegisterQueryContext = createContext<((query: Query) => () => void) | null>(null);

const NO_ITEMS: never[] = [];

/** As `useQuery`, for a list whose length can change. */
export function useQueries<Row>(queries: readonly (Query<Row> | null)[]): QueryResult<Row>[] {
  const registerQuery = use(RegisterQueryContext);
  if (!registerQuery) throw new Error('useQuery requires a QueryScope');
  const { nowMs } = useDeviceTime();
  const entries = useStore(
    useServices().queryStore,
    useShallow((state) => queries.map((query) => query && state.entries.get(query.key))),
  );

  // A query is identified by its key, so a new object with the same key is not registered again.
  const queryKeys = queries.map((query) => query?.key).join();
  const registerAll = useEffectEvent(() => queries.map((query) => query && registerQuery(query)));
  useEffect(() => {
    const removers = registerAll();
    return () => removers.forEach((removeQuery) => removeQuery?.());
  }, [queryKeys]);

  return queries.map((query, index) => {
    const { data, hasFailed = false, isFetching = false } = entries[index] ?? {};
    // The rows under this key have passed the query's own `rowSchema`.
    const rows = (data?.rows ?? NO_ITEMS) as Row[];
    return {
      rows,
      sourceIds: data?.sourceIds ?? NO_ITEMS,
      hasReply: data !== undefined,
      isLoading: query !== null && !data && !hasFailed,
      isFetching,
      hasFailed,
      isDelayed: query !== null && isDataDelayed(query, rows, nowMs),
      isWithheld: data?.isWithheld ?? false,
    };
  });
}

/**
 * A query's rows, loaded and kept fresh while its screen is in front. Pass null where no such data
 * exists, which gives an empty result and sends no request.
 */
export function useQuery<Row>(query: Query<Row> | null): QueryResult<Row> {
  return useQueries([query])[0]!;
}
