import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { QueryEntry } from '../../../application/ports/QueryStore';
import { isDataDelayed, type Query } from '../../../application/queries/Query';
import { useTimeSelector } from '../App/useDeviceTime';
import { useServices } from '../App/useServices';

export interface QueryResult<Row = unknown> {
  /** Empty until there is a response. The array keeps its identity until the rows change. */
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
  /** Null until there is a response. For unchanged rows, only its market day and gas day advance. */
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

/** One field of each query's entry. Changes to the other fields cause no render. */
function useEntryFields<Name extends keyof QueryEntry>(
  queries: readonly (Query | null)[],
  name: Name,
): (QueryEntry[Name] | undefined)[] {
  return useStore(
    useServices().queryStore,
    useShallow(({ entries }) =>
      queries.map((query) => (query ? entries.get(query.key)?.[name] : undefined)),
    ),
  );
}

/** As `useQuery`, for a list whose length can change. */
export function useQueries<Row>(
  queries: readonly (Query<Row> | null)[],
  { isShown = true }: QueryOptions = {},
): QueryResult<Row>[] {
  const registerQuery = use(RegisterQueryContext);
  if (!registerQuery) throw new Error('useQuery requires a QueryScope');
  const shownData = useEntryFields(queries, 'shownData');
  const failureFlags = useEntryFields(queries, 'hasFailed');
  const retryFlags = useEntryFields(queries, 'isRetrying');
  // The rows under a query's key have passed its own `rowSchema`.
  const getRows = (index: number): Row[] => (shownData[index]?.rows ?? NO_ITEMS) as Row[];
  const delayFlags = useTimeSelector(
    useShallow(({ nowMs }) =>
      queries.map((query, index) => query !== null && isDataDelayed(query, getRows(index), nowMs)),
    ),
  );

  const stableQueries = useStableQueries(queries);
  useEffect(() => {
    const removers = stableQueries.map((query) => query && registerQuery(query, isShown));
    return () => removers.forEach((removeQuery) => removeQuery?.());
  }, [stableQueries, registerQuery, isShown]);

  return queries.map((query, index) => {
    const data = shownData[index];
    const hasFailed = failureFlags[index] ?? false;
    return {
      rows: getRows(index),
      sourceIds: data?.sourceIds ?? NO_ITEMS,
      hasResponse: data !== undefined,
      isLoading: query !== null && !data && !hasFailed,
      isRetrying: retryFlags[index] ?? false,
      hasFailed,
      isDelayed: delayFlags[index]!,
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
