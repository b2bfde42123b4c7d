import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FeedStatus } from '../../../../domain/sources/FeedStatus';
import { getDataSourceName, type ProviderId } from '../../../../domain/sources/Provider';
import { getDatasetName, PROVIDER_CREDITS } from '../../../presenters/Sources/sourceCredits';
import { formatRecentInstant } from '../../../../domain/format/times';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { AppText } from '../../atoms/Common/AppText';
import { ExternalLink } from '../../molecules/Common/ExternalLink';
import { SourceStateTag } from '../../molecules/Settings/SourceStateTag';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { Sheet } from '../Sheet/Sheet';

interface Props {
  providerId: ProviderId;
  feeds: readonly FeedStatus[];
  /** False when `feeds` come from the cache and could not be confirmed. */
  isLive: boolean;
  onClose(): void;
}

/** Each of a provider's feeds, with its state, the credit to quote and its licence. */
export function ProviderSheet({ providerId, feeds, isLive, onClose }: Props): ReactElement {
  const time = useDeviceTime();
  const name = getDataSourceName(providerId);
  const { credit, url } = PROVIDER_CREDITS[providerId];
  return (
    <Sheet title={name} onClose={onClose}>
      {feeds.length === 0 && <AppText variant="paragraph">{credit}</AppText>}
      {feeds.map((feed) => (
        <View key={feed.dataset} style={styles.feed}>
          <View style={layout.spreadRow}>
            <AppText role="heading" variant="bodyStrong">
              {getDatasetName(feed.dataset)}
            </AppText>
            <SourceStateTag state={isLive ? feed.state : 'unknown'} />
          </View>
          <AppText selectable variant="subtitle">
            {feed.credit}
          </AppText>
          <AppText variant="footnote">Licence: {feed.licence}</AppText>
          {feed.lastSuccessAt !== null && (
            <AppText variant="footnote">
              Last fetched {formatRecentInstant(Date.parse(feed.lastSuccessAt), time)}
            </AppText>
          )}
          {isLive && feed.problem !== null && (
            <AppText variant="footnote" color={palette.textDanger}>
              Problem: {feed.problem}
            </AppText>
          )}
        </View>
      ))}
      <ExternalLink title={`Visit ${name}`} url={url} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  feed: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: palette.inset,
  },
});
