import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FeedStatus } from '../../../../domain/sources/FeedStatus';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { getDatasetName } from '../../../presenters/Sources/sourceCredits';
import { describeFeedState, getSourceState } from '../../../presenters/Sources/sourceState';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { SourceStateTag } from './SourceStateTag';

interface Props {
  feed: FeedStatus;
  /** False when `feed` comes from the cache and could not be confirmed. */
  isLive: boolean;
}

/** One feed's state, the credit to quote and its licence. */
export function FeedPanel({ feed, isLive }: Props): ReactElement {
  const { nowMs } = useDeviceTime();
  const { formatRecentInstant } = useFormatter();
  const { licence, problem, lastSuccessAt } = feed;
  const time =
    lastSuccessAt === null ? null : formatRecentInstant(Date.parse(lastSuccessAt), nowMs);
  const stateDescription = isLive ? describeFeedState(feed) : null;
  return (
    <View style={styles.panel}>
      <View style={layout.spreadRow}>
        <AppText role="heading" variant="bodyStrong" style={layout.shrink}>
          {getDatasetName(feed.dataset)}
        </AppText>
        <SourceStateTag state={isLive ? getSourceState([feed]) : 'unknown'} />
      </View>
      {stateDescription !== null && (
        <AppText variant="label" color={palette.amber}>
          {stateDescription}
        </AppText>
      )}
      <AppText selectable variant="subtitle">
        {feed.credit}
      </AppText>
      <AppText variant="footnote">{t`Licence: ${licence}`}</AppText>
      {time !== null && <AppText variant="footnote">{t`Last fetched ${time}`}</AppText>}
      {isLive && problem !== null && (
        <AppText variant="footnote" color={palette.textDanger}>
          {t({
            message: `Problem: ${problem}`,
            comment: "The server's technical detail, in English",
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: palette.inset,
  },
});
