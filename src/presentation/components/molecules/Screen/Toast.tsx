import { t } from '@lingui/core/macro';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '../../../hooks/App/useServices';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { radii, spacing, TAB_BAR_HEIGHT } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { announceText } from '../../../announcements';

const TOAST_DURATION_MS = 5000;

export function Toast(): ReactElement | null {
  const { toastStore, preferencesStore } = useServices();
  const { toast, showToast, hideToast } = useStore(toastStore);
  const failedSaveCount = useStore(preferencesStore, (state) => state.failedSaveCount);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (failedSaveCount > 0) showToast(t`Settings could not be saved. Free some storage.`);
  }, [failedSaveCount, showToast]);

  useEffect(() => {
    if (!toast) return;
    announceText(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  return (
    <View style={[styles.anchor, { bottom: insets.bottom + TAB_BAR_HEIGHT + spacing.lg }]}>
      <View role="alert" style={styles.toast}>
        <AppText variant="control" color={palette.textOnSelected} style={layout.centeredText}>
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.chip,
    backgroundColor: palette.selected,
  },
});
