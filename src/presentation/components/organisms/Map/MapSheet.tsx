import { t } from '@lingui/core/macro';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../../hooks/Navigation/useBottomInset';
import { SheetBackground, SheetHandle } from '../../atoms/Sheet/SheetParts';
import { SheetHeader, type SheetHeaderProps } from '../../molecules/Sheet/SheetHeader';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { useSlideAway } from '../../../hooks/App/useSlideAway';
import { useSheetMargins } from '../../../hooks/Layout/useSheetMargins';

export interface MapSheetHandle {
  /** Ends in `onClose`. */
  slideAway(): void;
}

export interface MapSheetProps extends SheetHeaderProps {
  ref: Ref<MapSheetHandle>;
  children: ReactNode;
}

/** The fraction of the screen's body that the sheet covers until it is dragged up. */
export const MAP_SHEET_FRACTION = 0.52;

const SNAP_POINTS = [`${MAP_SHEET_FRACTION * 100}%`];

/** A bottom sheet with no scrim, so that the map and the controls above it stay in use. */
export function MapSheet({ ref, children, ...headerProps }: MapSheetProps): ReactElement {
  const { title, onClose } = headerProps;
  const bottomInset = useBottomInset();
  const sheetMargins = useSheetMargins();
  const sheetRef = useRef<BottomSheet>(null);
  const slideAway = useSlideAway(sheetRef, onClose);
  useImperativeHandle(ref, () => ({ slideAway }));

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        slideAway();
        return true;
      });
      return () => subscription.remove();
    }, [slideAway]),
  );

  return (
    <BottomSheet
      ref={sheetRef}
      style={sheetMargins}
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
          <SheetHeader
            {...headerProps}
            onClose={slideAway}
            closeLabel={t({
              message: `Close ${title}`,
              comment:
                'For screen readers; the title is a place name, so use a colon if it would need a declension',
            })}
          />
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
