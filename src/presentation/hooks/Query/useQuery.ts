import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isDataDelayed, type Query } from '../../../application/queries/Query';
import { useDeviceTime } from '../App/useDeviceTime';
import { useServices } from '../App/useServices';

export interface QueryResult<Row = unknown> {
  /** Empty until there is a response. The array keeps its identity until the next response. */
  rows: Row[];
  sourceIds: string[];
  /** Whether a response, fresh or cached, is at hand. */
  hasResponse: boolean;
  /** Whether there is neither a response nor a failure yet. */
  isLoading: boolean;
  isRetrying: boolean;
  /** Whether the last request failed. `rows` then holds the cached response, if any. */
  hasFailed: boolean;
  isDelayed: boolean;
  isWithheld: boolean;
  /** Null until there is a response. */
  fetchedAtMs: number | null;
}

interface QueryOptions {
  /** False keeps data that is loaded but not on screen out of "Last updated". */
  isShown?: boolean;
}

/** Adds a query to the screen's `QueryScope`, and returns the function that removes it. */
export const RegisterQueryContext = createContext<
  ((query: Query, isShown: boolean) => () => void) | null
>(null);

const NO_ITEMS: never[] = [];

function joinKeys(queries: readonly (Query | null)[]): string {
  return queries.map((query) => query?.key).join();
}

/** A query is identified by its key, so the list keeps its identity until a key changes. */
function useStableQueries(queries: readonly (Query | null)[]): readonly (Query | null)[] {
  const [stableQueries, setStableQueries] = useState(queries);
  if (joinKeys(stableQueries) !== joinKeys(queries)) setStableQueries(queries);
  return stableQueries;
}

/** As `useQuery`, for a list whose length can change. */
export function useQueries<Row>(
  queries: readonly (Query<Row> | null)[],
  { isShown = true }: QueryOptions = {},
): QueryResult<Row>[] {
  const registerQuery = use(RegisterQueryContext);
  if (!registerQuery) throw new Error('useQuery requires a QueryScope');
  const { nowMs } = useDeviceTime();
  const entries = useStore(
    useServices().queryStore,
    useShallow((state) => queries.map((query) => query && state.entries.get(query.key))),
  );

  const stableQueries = useStableQueries(queries);
  useEffect(() => {
    const removers = stableQueries.map((query) => query && registerQuery(query, isShown));
    return () => removers.forEach((removeQuery) => removeQuery?.());
  }, [stableQueries, registerQuery, isShown]);

  return queries.map((query, index) => {
    const { data, hasFailed = false, isRetrying = false } = entries[index] ?? {};
    // The rows under this key have passed the query's own `rowSchema`.
    const rows = (data?.rows ?? NO_ITEMS) as Row[];
    return {
      rows,
      sourceIds: data?.sourceIds ?? NO_ITEMS,
      hasResponse: data !== undefined,
      isLoading: query !== null && !data && !hasFailed,
      isRetrying,
      hasFailed,
      isDelayed: query !== null && isDataDelayed(query, rows, nowMs),
      isWithheld: data?.isWithheld ?? false,
      fetchedAtMs: data?.fetchedAtMs ?? null,
    };
  });
}

/**
 * A query's rows, loaded and kept fresh while its screen is in front. Pass null where no such data
 * exists, which gives an empty result and sends no request.
 */
export function useQuery<Row>(query: Query<Row> | null, options?: QueryOptions): QueryResult<Row> {
  return useQueries([query], options)[0]!;
}
