import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View, type CellRendererProps, type LayoutChangeEvent } from 'react-native';
import { CARD_GAP, spacing } from '../../theme/metrics';
import type { MeasuredArrangement } from './useColumnArrangement';

/** Null in a list of one column. */
export const ArrangementContext = createContext<MeasuredArrangement | null>(null);

/**
 * A cell of `ScreenCardList`. Cells stay siblings in two columns too, so that screen readers keep
 * their order, and a card keeps its state when it changes column or the tablet rotates.
 */
export function CardCell({
  cellKey,
  children,
  style,
  onLayout,
  onFocusCapture,
}: CellRendererProps<ReactElement>): ReactElement {
  const arrangement = use(ArrangementContext);
  const position = arrangement?.positions[cellKey];
  const positionStyle = position && [
    styles.positioned,
    styles[position.column],
    position.top === null ? styles.unplaced : { top: CARD_GAP + position.top },
  ];

  function reportLayout(event: LayoutChangeEvent): void {
    onLayout?.(event);
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen reports a width of 0.
    if (width > 0) arrangement?.setCardHeight(cellKey, height);
  }

  return (
    <View
      testID="list-cell"
      style={[style, positionStyle]}
      onLayout={reportLayout}
      {...{ onFocusCapture }}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  positioned: { position: 'absolute', paddingHorizontal: spacing.lg },
  left: { left: 0, width: '50%', paddingRight: CARD_GAP / 2 },
  right: { right: 0, width: '50%', paddingLeft: CARD_GAP / 2 },
  both: { left: 0, width: '100%' },
  unplaced: { top: 0, opacity: 0 },
});
