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
import { useCardColumns } from '../../../hooks/Layout/useCardColumns';
import { useBottomInset } from '../../../hooks/Navigation/useBottomInset';
import { useScreenStatus } from '../../../hooks/Query/useScreenStatus';
import { layout } from '../../theme/layout';
import { CARD_GAP, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { ArrangementContext, CardCell } from './CardCell';
import { useColumnArrangement } from './useColumnArrangement';

interface Props extends Pick<
  FlatListProps<ReactElement>,
  'initialNumToRender' | 'onScrollToIndexFailed'
> {
  gap?: number;
  /** Set for a list of rows, which a tablet does not divide into two columns. */
  isSingleColumn?: boolean;
  /** Each direct child, or element of an array, is one item. A fragment is a single item. */
  children: ReactNode;
  ref?: Ref<FlatList>;
}

const FIRST_SCREENFUL_CARD_COUNT = 3;

/**
 * A screen's scrolling cards, with pull-to-refresh. On a phone, those that start off screen mount
 * later. A tablet mounts them all, since their heights decide which of its two columns each takes.
 */
export function ScreenCardList({
  children,
  ref,
  gap = CARD_GAP,
  isSingleColumn,
  ...listProps
}: Props): ReactElement {
  const { isRefreshing, refreshScreen } = useScreenStatus();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlatList>(null);
  useImperativeHandle(ref, () => listRef.current!, []);
  useScrollToTop(listRef);
  const items = Children.toArray(children) as ReactElement[];
  const hasTwoColumns = useCardColumns().hasTwoColumns && !isSingleColumn && items.length > 1;
  const arrangement = useColumnArrangement(items, gap);
  const paddingBottom = bottomInset + spacing.xl;

  return (
    <ArrangementContext value={hasTwoColumns ? arrangement : null}>
      <FlatList
        data={items}
        renderItem={({ item }) => item}
        initialNumToRender={FIRST_SCREENFUL_CARD_COUNT}
        {...listProps}
        {...(hasTwoColumns && { initialNumToRender: items.length })}
        CellRendererComponent={CardCell}
        // A card can hold an open sheet, which Android dismisses when the card is detached.
        removeClippedSubviews={false}
        ref={listRef}
        testID="screen-scroll-view"
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={[
          layout.screenWidth,
          hasTwoColumns
            ? { height: CARD_GAP + arrangement.height + paddingBottom }
            : [styles.content, { gap, paddingBottom }],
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
    </ArrangementContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: CARD_GAP },
});
