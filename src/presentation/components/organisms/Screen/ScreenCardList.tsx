import { useScrollToTop } from '@react-navigation/native';
import {
  Children,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { FlatList, RefreshControl, StyleSheet, type FlatListProps } from 'react-native';
import { useBottomInset } from '../../../hooks/Navigation/useBottomInset';
import { useScreenStatus } from '../../../hooks/Query/useScreenStatus';
import { layout } from '../../theme/layout';
import { CARD_GAP, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props extends Pick<
  FlatListProps<ReactElement>,
  'initialNumToRender' | 'onScrollToIndexFailed'
> {
  gap?: number;
  /** Each direct child, or element of an array, is one item. A fragment is a single item. */
  children: ReactNode;
  ref?: Ref<FlatList>;
}

const FIRST_SCREENFUL_CARD_COUNT = 3;

/** A screen's scrolling cards, with pull-to-refresh. Those that start off screen mount later. */
export function ScreenCardList({
  children,
  ref,
  gap = CARD_GAP,
  ...listProps
}: Props): ReactElement {
  const { isRefreshing, refreshScreen } = useScreenStatus();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlatList>(null);
  useImperativeHandle(ref, () => listRef.current!, []);
  useScrollToTop(listRef);
  return (
    <FlatList
      data={Children.toArray(children) as ReactElement[]}
      renderItem={({ item }) => item}
      initialNumToRender={FIRST_SCREENFUL_CARD_COUNT}
      {...listProps}
      // A card can hold an open sheet, which Android dismisses when the card is detached.
      removeClippedSubviews={false}
      ref={listRef}
      testID="screen-scroll-view"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[
        layout.column,
        styles.content,
        { gap, paddingBottom: bottomInset + spacing.xl },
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
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: CARD_GAP },
});
