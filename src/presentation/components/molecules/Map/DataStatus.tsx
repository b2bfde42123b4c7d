import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { QueryResult } from '../../../hooks/Query/useQuery';
import { useScreenStatus } from '../../../hooks/Query/useScreenStatus';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { QueryFailure } from '../Card/QueryFailure';
import { AnnouncedText } from '../../atoms/Common/AnnouncedText';

interface Props {
  loadingLabel: string;
  subject: string;
  queries: readonly QueryResult[];
  /** Says why there is nothing to show, or null if there is something. */
  emptyMessage: string | null;
  /** What to do about an empty result. */
  emptyAction?: ReactNode;
}

/** The loading, failed or empty state of a map or its list. Nothing while all is well. */
export function DataStatus({
  loadingLabel,
  subject,
  queries,
  emptyMessage,
  emptyAction,
}: Props): ReactElement | null {
  const { isOffline } = useScreenStatus();

  if (queries.some((query) => query.isLoading)) {
    return (
      <View style={[layout.row, styles.panel, styles.loading]}>
        <ActivityIndicator aria-label={loadingLabel} color={palette.textSoft} />
        <AppText variant="control" style={layout.shrink}>{`${loadingLabel}…`}</AppText>
      </View>
    );
  }
  // Offline, the screen's banner covers cached data.
  if (queries.some(({ hasFailed, hasResponse }) => hasFailed && !(isOffline && hasResponse))) {
    return (
      <View style={styles.panel}>
        <QueryFailure subject={subject} queries={queries} />
      </View>
    );
  }
  if (emptyMessage === null) return null;
  return (
    <View style={[layout.centered, styles.panel]}>
      <AnnouncedText variant="paragraph" style={layout.centeredText}>
        {emptyMessage}
      </AnnouncedText>
      {emptyAction}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.chip,
    backgroundColor: palette.band,
  },
  loading: { alignSelf: 'center', maxWidth: '100%' },
});
