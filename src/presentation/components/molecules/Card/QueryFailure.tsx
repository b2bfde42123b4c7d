import type { ReactElement } from 'react';
import type { QueryResult } from '../../../hooks/Query/useQuery';
import { useScreenStatus } from '../../../hooks/Query/useScreenStatus';
import { getOfflineEmptyMessage, getSourceUnavailableMessage } from '../../../messages';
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
      message={isOffline ? getOfflineEmptyMessage() : getSourceUnavailableMessage()}
      isRetrying={failedQueries.every((query) => query.isRetrying)}
      onRetry={retryFailed}
    />
  );
}
