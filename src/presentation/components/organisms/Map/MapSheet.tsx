import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { AppText } from '../../atoms/Common/AppText';
import { Flag } from '../../atoms/Common/Flag';
import { IconButton } from '../../atoms/Common/IconButton';
import { SheetBackground, SheetHandle } from '../../atoms/Sheet/SheetParts';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';

export interface MapSheetProps {
  title: string;
  flagCode?: string;
  /** Tags beside the title. */
  tags?: ReactNode;
  children: ReactNode;
  onClose(): void;
}

/** The fraction of the screen's body that the sheet covers until it is dragged up. */
export const MAP_SHEET_FRACTION = 0.52;

const SNAP_POINTS = [`${MAP_SHEET_FRACTION * 100}%`];

/** A bottom sheet with no scrim, so that the map and the controls above it stay in use. */
export function MapSheet({
  title,
  flagCode,
  tags,
  children,
  onClose,
}: MapSheetProps): ReactElement {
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
          <View style={[layout.row, styles.header]}>
            {flagCode !== undefined && <Flag code={flagCode} size={24} />}
            <View style={[layout.fill, layout.spreadRow]}>
              <AppText role="heading" variant="heading" style={layout.shrink}>
                {title}
              </AppText>
              {tags}
            </View>
            <IconButton icon="close" label={`Close ${title}`} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { marginRight: -spacing.md, marginBottom: -spacing.sm },
});
