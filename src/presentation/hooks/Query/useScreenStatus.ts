import { createContext, use } from 'react';

/** The state of all queries that one screen uses. `QueryScope` provides it. */
export interface ScreenStatus {
  /** The age of what the screen shows, by `getUpdateTime`. Null if it shows nothing. */
  fetchedAtMs: number | null;
  /** Whether a query has neither data nor a failure yet. */
  isLoading: boolean;
  isOffline: boolean;
  /** Whether no request gets an answer in time, not even the health check. */
  isTimingOut: boolean;
  /** Whether a refresh that the user asked for is running. */
  isRefreshing: boolean;
  /** Requests everything again, whatever its freshness, and shows a toast on failure. */
  refreshScreen(): void;
  /** Requests what has failed or gone stale. */
  retryFailed(): void;
}

export const ScreenStatusContext = createContext<ScreenStatus | null>(null);

export function useScreenStatus(): ScreenStatus {
  const status = use(ScreenStatusContext);
  if (!status) throw new Error('useScreenStatus requires a QueryScope');
  return status;
}
