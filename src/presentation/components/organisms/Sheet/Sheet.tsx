import { t } from '@lingui/core/macro';
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSlideAway } from '../../../hooks/App/useSlideAway';
import { useSheetMargins } from '../../../hooks/Layout/useSheetMargins';
import { FootnoteColorContext } from '../../atoms/Common/AppText';
import { SheetBackground, SheetHandle } from '../../atoms/Sheet/SheetParts';
import { SheetHeader, type SheetHeaderProps } from '../../molecules/Sheet/SheetHeader';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props extends SheetHeaderProps {
  /** Content that closes the sheet takes `slideAway`, which ends in `onClose`. */
  children: ReactNode | ((slideAway: () => void) => ReactNode);
  /** Called once the sheet has slid into place. */
  onOpen?(): void;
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
      accessibilityLabel={t({
        message: 'Dismiss',
        comment: 'Screen reader label of the backdrop that closes a sheet',
      })}
    />
  );
}

/** A modal bottom sheet, open while mounted. However it is closed, it slides away before `onClose`. */
export function Sheet({ children, onOpen, isFullHeight, ...headerProps }: Props): ReactElement {
  const { title, onClose } = headerProps;
  const insets = useSafeAreaInsets();
  const sheetMargins = useSheetMargins();
  const sheetRef = useRef<BottomSheet>(null);
  const slideAway = useSlideAway(sheetRef, onClose);

  const sheet = (
    <BottomSheet
      ref={sheetRef}
      style={sheetMargins}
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
      onChange={(index) => index === 0 && onOpen?.()}
      onClose={onClose}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
      >
        <View testID="sheet" style={[layout.column, styles.content]}>
          <SheetHeader
            {...headerProps}
            closeLabel={t({ message: 'Close', comment: 'Button that closes a sheet' })}
            onClose={slideAway}
          />
          <FootnoteColorContext value={palette.textMuted}>
            {typeof children === 'function' ? children(slideAway) : children}
          </FootnoteColorContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );

  // The Pressable keeps a press in the sheet from bubbling to the card that opened it. Inside the
  // Modal it would become the responder above the scroll view, which stops scrolling on phones.
  return (
    <Pressable accessible={false} tabIndex={-1} style={styles.pressBoundary}>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
        aria-label={title}
        onRequestClose={slideAway}
      >
        {/* An edge-to-edge window is not resized for the keyboard, on Android either. */}
        <KeyboardAvoidingView
          behavior="padding"
          style={layout.fill}
          onAccessibilityEscape={slideAway}
        >
          <GestureHandlerRootView>{sheet}</GestureHandlerRootView>
        </KeyboardAvoidingView>
      </Modal>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressBoundary: { position: 'absolute' },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
});
