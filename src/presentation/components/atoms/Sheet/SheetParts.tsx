import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactElement {
  return <View testID="sheet-handle" style={styles.handle} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.chip,
    borderTopRightRadius: radii.chip,
    backgroundColor: palette.panel,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: 10,
    marginBottom: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: palette.grey,
    opacity: 0.5,
  },
});
