import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatRecentInstant } from '../../../../domain/format/times';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useScreenStatus } from '../../../hooks/Query/useScreenStatus';
import { ScreenSubtitle } from '../../atoms/Common/ScreenSubtitle';
import { Touchable } from '../../atoms/Common/Touchable';

/** When the screen's data was fetched. A tap refreshes, for those who cannot pull. */
export function LastUpdatedButton(): ReactElement {
  const { fetchedAtMs, isLoading, isRefreshing, refreshScreen } = useScreenStatus();
  const time = useDeviceTime();

  function getText(): string {
    if (isRefreshing) return 'Refreshing…';
    if (fetchedAtMs !== null) return `Last updated ${formatRecentInstant(fetchedAtMs, time)}`;
    return isLoading ? 'Loading…' : 'Not updated yet';
  }

  return (
    <Touchable label={`${getText()}. Refresh`} onPress={refreshScreen} style={styles.button}>
      <ScreenSubtitle text={getText()} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the line, and reaches into the header's bottom padding.
  button: { flexShrink: 1, justifyContent: 'flex-start', paddingBottom: 24, marginBottom: -24 },
});
