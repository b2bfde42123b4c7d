import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getUpdateTime, type Query } from '../../../../application/queries/Query';
import { ScreenTimeContext, useScreenTimeStore } from '../../../hooks/App/useDeviceTime';
import { RegisterQueryContext } from '../../../hooks/Query/useQuery';
import { ScreenStatusContext, type ScreenStatus } from '../../../hooks/Query/useScreenStatus';
import { useServices } from '../../../hooks/App/useServices';

interface Props {
  children: ReactNode;
}

/**
 * Collects the queries of one screen and refreshes them as a group: when they change, when the
 * screen comes to the front, and whenever the device time is synced.
 */
export function QueryScope({ children }: Props): ReactElement {
  const { queryStore, toastStore } = useServices();
  const [queries, setQueries] = useState<readonly (Query & { isShown: boolean })[]>([]);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isFocused = useIsFocused();
  const timeStore = useScreenTimeStore(isFocused);
  const time = useStore(timeStore, (state) => state.time);

  const registerQuery = useCallback(
    (query: Query, isShown: boolean) => {
      // A copy, so that two cards with the same query object each remove only their own.
      const registration = { ...query, isShown };
      const releaseEntry = queryStore.getState().retainEntry(query.key);
      setQueries((current) => [...current, registration]);
      return (): void => {
        releaseEntry();
        setQueries((current) => current.filter((candidate) => candidate !== registration));
      };
    },
    [queryStore],
  );

  useEffect(() => {
    if (isFocused) void queryStore.getState().refreshQueries(queries);
  }, [queryStore, queries, isFocused, time]);

  const summary = useStore(
    queryStore,
    useShallow((state) => {
      const entries = queries.map((query) => state.entries.get(query.key));
      const shownData = queries.flatMap((query, index) => {
        const data = entries[index]?.data;
        return data && query.isShown ? { query, data } : [];
      });
      return {
        fetchedAtMs: getUpdateTime(shownData, time.nowMs),
        isLoading: entries.some((entry) => !entry?.data && !entry?.hasFailed),
        isOffline: state.connection === 'offline' && queries.length > 0,
        isTimingOut: state.connection === 'timing-out' && queries.length > 0,
      };
    }),
  );

  const status = useMemo<ScreenStatus>(
    () => ({
      ...summary,
      isRefreshing,
      retryFailed: () => queryStore.getState().refreshQueries(queries),
      async refreshScreen(): Promise<void> {
        setIsRefreshing(true);
        const hasSucceeded = await queryStore
          .getState()
          .refreshQueries(queries, { ignoreFreshness: true });
        setIsRefreshing(false);
        if (hasSucceeded) return;
        const message =
          queryStore.getState().connection === 'offline'
            ? t`Refresh failed. You are offline.`
            : t`Refresh failed. A source is unavailable.`;
        toastStore.getState().showToast(message);
      },
    }),
    [summary, isRefreshing, queries, queryStore, toastStore],
  );

  return (
    <RegisterQueryContext value={registerQuery}>
      <ScreenTimeContext value={timeStore}>
        <ScreenStatusContext value={status}>{children}</ScreenStatusContext>
      </ScreenTimeContext>
    </RegisterQueryContext>
  );
}
