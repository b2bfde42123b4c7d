import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../../hooks/Navigation/useBottomInset';
import { SheetBackground, SheetHandle } from '../../atoms/Sheet/SheetParts';
import { SheetHeader, type SheetHeaderProps } from '../../molecules/Sheet/SheetHeader';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';

export interface MapSheetProps extends SheetHeaderProps {
  children: ReactNode;
}

/** The fraction of the screen's body that the sheet covers until it is dragged up. */
export const MAP_SHEET_FRACTION = 0.52;

const SNAP_POINTS = [`${MAP_SHEET_FRACTION * 100}%`];

/** A bottom sheet with no scrim, so that the map and the controls above it stay in use. */
export function MapSheet({ children, ...headerProps }: MapSheetProps): ReactElement {
  const { title, onClose } = headerProps;
  const bottomInset = useBottomInset();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <BottomSheet
      enablePanDownToClose
      snapPoints={SNAP_POINTS}
      topInset={spacing.sm}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onClose={onClose}
    >
      <BottomSheetScrollView contentContainerStyle={{ paddingBottom: bottomInset + spacing.lg }}>
        <View
          testID="map-sheet"
          role="region"
          aria-label={title}
          style={[layout.column, styles.content]}
        >
          <SheetHeader {...headerProps} closeLabel={`Close ${title}`} />
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
