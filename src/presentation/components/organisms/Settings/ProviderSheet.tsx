import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { FeedStatus } from '../../../../domain/sources/FeedStatus';
import {
  getDataSourceName,
  PROVIDER_CREDITS,
  type ProviderId,
} from '../../../../domain/sources/Provider';
import { formatProviderCredit } from '../../../presenters/Sources/sourceCredits';
import { AppText } from '../../atoms/Common/AppText';
import { ExternalLink } from '../../molecules/Common/ExternalLink';
import { FeedPanel } from '../../molecules/Settings/FeedPanel';
import { Sheet } from '../Sheet/Sheet';

interface Props {
  providerId: ProviderId;
  feeds: readonly FeedStatus[];
  /** False when `feeds` come from the cache and could not be confirmed. */
  isLive: boolean;
  onClose(): void;
}

/** Each of a provider's feeds, and the link to its site. */
export function ProviderSheet({ providerId, feeds, isLive, onClose }: Props): ReactElement {
  const provider = getDataSourceName(providerId);
  const { url } = PROVIDER_CREDITS[providerId];
  return (
    <Sheet title={provider} onClose={onClose}>
      {feeds.length === 0 && (
        <AppText variant="paragraph">{formatProviderCredit(providerId)}</AppText>
      )}
      {feeds.map((feed) => (
        <FeedPanel key={feed.dataset} feed={feed} isLive={isLive} />
      ))}
      <ExternalLink title={t`Visit ${provider}`} url={url} />
    </Sheet>
  );
}
