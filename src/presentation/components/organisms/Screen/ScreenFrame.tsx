import { useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatRecentInstant } from '../../../../domain/format/times';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useScreenStatus } from '../../../hooks/Query/useScreenStatus';
import { OFFLINE_EMPTY_MESSAGE } from '../../../messages';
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
  const time = useDeviceTime();
  const isOffline = status.isOffline && !worksOffline;
  const isEmpty = isOffline && status.fetchedAtMs === null && !status.isLoading;
  return (
    <View testID={`screen-${route.name}`} style={layout.fill}>
      <ScreenHeader {...headerProps} />
      {isOffline && status.fetchedAtMs !== null && (
        <View style={[layout.column, styles.banner]}>
          <Banner
            icon="cloud-offline-outline"
            message={`Offline – data from ${formatRecentInstant(status.fetchedAtMs, time)}`}
          />
        </View>
      )}
      {controls !== undefined && <View style={[layout.column, styles.controls]}>{controls}</View>}
      {isEmpty && (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            icon="cloud-offline-outline"
            title={OFFLINE_EMPTY_MESSAGE}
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
