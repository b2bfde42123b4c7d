import type { ReactElement } from 'react';
import type { QueryResult } from '../../../hooks/Query/useQuery';
import { useScreenStatus } from '../../../hooks/Query/useScreenStatus';
import { OFFLINE_EMPTY_MESSAGE, SOURCE_UNAVAILABLE_MESSAGE } from '../../../messages';
import { CardFailure } from './CardFailure';

interface Props {
  subject: string;
  queries: readonly QueryResult[];
}

/** Says that a query failed and offers Retry. Offline, the screen's banner covers cached data. */
export function QueryFailure({ subject, queries }: Props): ReactElement | null {
  const { isOffline, retryFailed } = useScreenStatus();
  const failedQueries = queries.filter(
    (query) => query.hasFailed && (!isOffline || !query.hasResponse),
  );
  if (failedQueries.length === 0) return null;
  return (
    <CardFailure
      subject={subject}
      message={isOffline ? OFFLINE_EMPTY_MESSAGE : SOURCE_UNAVAILABLE_MESSAGE}
      isRetrying={failedQueries.every((query) => query.isRetrying)}
      onRetry={retryFailed}
    />
  );
}
