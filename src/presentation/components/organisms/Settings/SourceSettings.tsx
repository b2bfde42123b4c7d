import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { SOURCES_QUERY } from '../../../../application/queries/sources';
import { PROVIDER_IDS } from '../../../../domain/sources/Provider';
import { useQuery } from '../../../hooks/Query/useQuery';
import { useScreenStatus } from '../../../hooks/Query/useScreenStatus';
import { ListRow } from '../../molecules/Common/ListRow';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { ProviderSettings } from './ProviderSettings';

export function SourceSettings(): ReactElement {
  const sources = useQuery(SOURCES_QUERY);
  const { retryFailed } = useScreenStatus();

  return (
    <RowGroup title={t`Data sources`}>
      {sources.hasFailed && (
        <ListRow
          title={t`Check again`}
          detail={t`The state of the sources could not be loaded.`}
          icon="refresh"
          isDisabled={sources.isRetrying}
          onPress={retryFailed}
        />
      )}
      {PROVIDER_IDS.map((providerId) => (
        <ProviderSettings key={providerId} providerId={providerId} sources={sources} />
      ))}
    </RowGroup>
  );
}
