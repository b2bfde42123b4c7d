import type { ReactElement } from 'react';
import type { FeedStatus } from '../../../../domain/sources/FeedStatus';
import type { ProviderId } from '../../../../domain/sources/Provider';
import { useSheet } from '../../../hooks/App/useSheet';
import type { QueryResult } from '../../../hooks/Query/useQuery';
import { getSourceState, type SourceState } from '../../../presenters/Sources/sourceState';
import { ProviderRow } from '../../molecules/Settings/ProviderRow';
import { ProviderSheet } from './ProviderSheet';

interface Props {
  providerId: ProviderId;
  sources: QueryResult<FeedStatus>;
}

/** A provider's row, and the sheet that it opens. */
export function ProviderSettings({ providerId, sources }: Props): ReactElement {
  const { isOpen, openSheet, closeSheet } = useSheet();
  const feeds = sources.rows.filter((feed) => feed.provider === providerId);

  function getState(): SourceState {
    if (sources.isLoading) return 'checking';
    return sources.hasFailed ? 'unknown' : getSourceState(feeds);
  }

  return (
    <>
      <ProviderRow providerId={providerId} state={getState()} onPress={openSheet} />
      {isOpen && (
        <ProviderSheet
          providerId={providerId}
          feeds={feeds}
          isLive={!sources.hasFailed}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
