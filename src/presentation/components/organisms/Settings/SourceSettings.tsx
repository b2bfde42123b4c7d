import { useState, type ReactElement } from 'react';
import { SOURCES_QUERY } from '../../../../application/queries/sources';
import type { FeedStatus } from '../../../../domain/sources/FeedStatus';
import { PROVIDER_IDS, type ProviderId } from '../../../../domain/sources/Provider';
import { BUNDLED_DATA_CREDITS } from '../../../presenters/Sources/sourceCredits';
import { getProviderState } from '../../../../domain/sources/providerState';
import { useQuery } from '../../../hooks/Query/useQuery';
import { useScreenStatus } from '../../../hooks/Query/useScreenStatus';
import { ListRow } from '../../molecules/Common/ListRow';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { ProviderRow } from '../../molecules/Settings/ProviderRow';
import type { SourceState } from '../../molecules/Settings/SourceStateTag';
import { ProviderSheet } from './ProviderSheet';

export function SourceSettings(): ReactElement {
  const sources = useQuery(SOURCES_QUERY);
  const { retryFailed } = useScreenStatus();
  const [openProviderId, setOpenProviderId] = useState<ProviderId | null>(null);

  function listFeeds(providerId: ProviderId): FeedStatus[] {
    return sources.rows.filter((feed) => feed.provider === providerId);
  }

  function getState(providerId: ProviderId): SourceState {
    if (sources.isLoading) return 'checking';
    if (sources.hasFailed) return 'unknown';
    return getProviderState(listFeeds(providerId)) ?? 'unknown';
  }

  return (
    <>
      <RowGroup title="Data sources">
        {sources.hasFailed && (
          <ListRow
            title="Check again"
            detail="The state of the sources could not be loaded."
            icon="refresh"
            isDisabled={sources.isRetrying}
            onPress={retryFailed}
          />
        )}
        {PROVIDER_IDS.map((providerId) => (
          <ProviderRow
            key={providerId}
            providerId={providerId}
            state={getState(providerId)}
            onPress={() => setOpenProviderId(providerId)}
          />
        ))}
      </RowGroup>
      <RowGroup title="Maps and places">
        {BUNDLED_DATA_CREDITS.map(({ name, credit }) => (
          <ListRow key={name} title={name} detail={credit} />
        ))}
      </RowGroup>
      {openProviderId && (
        <ProviderSheet
          providerId={openProviderId}
          feeds={listFeeds(openProviderId)}
          isLive={!sources.hasFailed}
          onClose={() => setOpenProviderId(null)}
        />
      )}
    </>
  );
}
