import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useScreenStatus } from '../../../hooks/Query/useScreenStatus';
import { ScreenSubtitle } from '../../atoms/Common/ScreenSubtitle';
import { Touchable } from '../../atoms/Common/Touchable';

/** When the screen's data was fetched. A tap refreshes, for those who cannot pull. */
export function LastUpdatedButton(): ReactElement {
  const { fetchedAtMs, isLoading, isRefreshing, refreshScreen } = useScreenStatus();
  const { nowMs } = useDeviceTime();
  const { formatRecentInstant } = useFormatter();

  function getText(): string {
    if (isRefreshing) return t`Refreshing…`;
    if (fetchedAtMs === null) return isLoading ? t`Loading…` : t`Not updated yet`;
    const time = formatRecentInstant(fetchedAtMs, nowMs);
    return t({
      message: `Last updated ${time}`,
      comment: 'Keep it short. time is "14:32" or "5 Jan 14:32"',
    });
  }

  const status = getText();
  return (
    <Touchable label={t`${status}. Refresh`} onPress={refreshScreen} style={styles.button}>
      <ScreenSubtitle text={status} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the line, and reaches into the header's bottom padding.
  button: { flexShrink: 1, justifyContent: 'flex-start', paddingBottom: 24, marginBottom: -24 },
});
