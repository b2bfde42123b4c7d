import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, FootnoteColorContext } from '../../atoms/Common/AppText';
import { IconButton } from '../../atoms/Common/IconButton';
import { SheetBackground, SheetHandle } from '../../atoms/Sheet/SheetParts';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  title: string;
  children: ReactNode;
  /** The owner unmounts the sheet in response. */
  onClose(): void;
  /** Opens at full height, so that a text field at the top stays clear of the keyboard. */
  isFullHeight?: boolean;
}

const FULL_HEIGHT = ['100%'];

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessibilityLabel="Dismiss"
    />
  );
}

/** A modal bottom sheet, open while mounted. Dragging down, the scrim and Back all close it. */
export function Sheet({ title, children, onClose, isFullHeight }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
          topInset={insets.top + spacing.xl * 2}
          backdropComponent={Backdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
          >
            <View testID="sheet" style={[layout.column, styles.content]}>
              <View style={[layout.row, styles.header]}>
                <AppText role="heading" variant="heading" style={layout.fill}>
                  {title}
                </AppText>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
              <FootnoteColorContext value={palette.textMuted}>{children}</FootnoteColorContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  header: { marginRight: -spacing.md, marginBottom: -spacing.xs },
});
