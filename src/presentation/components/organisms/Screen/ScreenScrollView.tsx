import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../../../hooks/Navigation/useBottomInset';
import { useScreenStatus } from '../../../hooks/Query/useScreenStatus';
import { layout } from '../../theme/layout';
import { CARD_GAP, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling column of cards, with pull-to-refresh. */
export function ScreenScrollView({ children, ref }: Props): ReactElement {
  const { isRefreshing, refreshScreen } = useScreenStatus();
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      ref={ref}
      testID="screen-scroll-view"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[
        layout.column,
        styles.content,
        { paddingBottom: bottomInset + spacing.xl },
      ]}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshScreen}
          tintColor={palette.textSoft}
          colors={[palette.textSoft]}
          progressBackgroundColor={palette.band}
        />
      }
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingHorizontal: spacing.lg, paddingTop: CARD_GAP },
});
