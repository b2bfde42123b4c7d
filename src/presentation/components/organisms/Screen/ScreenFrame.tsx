import { t } from '@lingui/core/macro';
import { useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useScreenStatus } from '../../../hooks/Query/useScreenStatus';
import { getOfflineEmptyMessage } from '../../../messages';
import { EmptyState } from '../../molecules/Common/EmptyState';
import { Banner } from '../../molecules/Screen/Banner';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface Props extends ScreenHeaderProps {
  /** Usually one `ScreenCardList`. */
  children: ReactNode;
  /** Pickers that stay under the header, so that the user can always return to cached data. */
  controls?: ReactNode;
  /** Set on a screen that is useful without server data. It gets no offline banner or empty state. */
  worksOffline?: boolean;
}

/** The header, the offline banner and the offline empty state that every screen shares. */
export function ScreenFrame({
  children,
  controls,
  worksOffline,
  ...headerProps
}: Props): ReactElement {
  const route = useRoute();
  const status = useScreenStatus();
  const { nowMs } = useDeviceTime();
  const { formatRecentInstant } = useFormatter();
  const isOffline = status.isOffline && !worksOffline;
  const isEmpty = isOffline && status.fetchedAtMs === null && !status.isLoading;

  function getConnectionNotice(): string | null {
    if (status.isTimingOut && !worksOffline) return t`No answer. Check your connection.`;
    if (!isOffline || status.fetchedAtMs === null) return null;
    const time = formatRecentInstant(status.fetchedAtMs, nowMs);
    return t({
      message: `Offline – data from ${time}`,
      comment: 'time is "14:32" or "5 Jan 14:32"',
    });
  }

  const connectionNotice = getConnectionNotice();
  return (
    <View testID={`screen-${route.name}`} style={layout.fill}>
      <ScreenHeader {...headerProps} />
      {connectionNotice !== null && (
        <View style={[layout.screenWidth, styles.banner]}>
          <Banner icon="cloud-offline-outline" message={connectionNotice} />
        </View>
      )}
      {controls !== undefined && (
        <View style={[layout.screenWidth, styles.controls]}>{controls}</View>
      )}
      {isEmpty && (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            icon="cloud-offline-outline"
            title={getOfflineEmptyMessage()}
            onRetry={status.refreshScreen}
          />
        </ScrollView>
      )}
      {/* Hidden rather than unmounted, so that its queries stay registered for Retry. */}
      <View style={isEmpty ? styles.hidden : layout.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  emptyContent: { flexGrow: 1 },
  hidden: { display: 'none' },
});
