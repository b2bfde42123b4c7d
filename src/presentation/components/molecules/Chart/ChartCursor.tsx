import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import type { ChartLayout } from './chartLayout';
import { ChartSwatch } from './ChartSwatch';
import type { ReadoutRow } from './chartTypes';

interface Props {
  chartLayout: ChartLayout;
  index: number;
  /** Follows the finger on the UI thread. */
  cursorX: SharedValue<number>;
  title: string;
  mainRow: ReadoutRow | undefined;
}

/** The pill lies over the plot, so larger text would hide the chart. */
const MAX_FONT_SCALE = 1.5;

/** A line through the touched point, under a pill with its time and its main value. */
export function ChartCursor({
  chartLayout: { plot, scales, width, height },
  index,
  cursorX,
  title,
  mainRow,
}: Props): ReactElement {
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: cursorX.get() }],
  }));
  // Shifting the pill by this share of its own width keeps it inside the chart.
  const pillShift = `${(-100 * scales.x(index)) / width}%` as const;

  return (
    <View style={[styles.cursor, { width, height }]}>
      <Animated.View style={[styles.mover, position]}>
        <View style={[styles.line, { height: plot.bottom - spacing.md }]} />
        <View
          testID="chart-cursor"
          style={[styles.pill, { transform: [{ translateX: pillShift }] }]}
        >
          <AppText
            variant="footnote"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[layout.shrink, styles.text]}
          >
            {title}
          </AppText>
          {mainRow && (
            <View style={styles.value}>
              <ChartSwatch color={mainRow.color} />
              <AppText
                variant="labelStrong"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.text}
              >
                {mainRow.getText(index)}
              </AppText>
            </View>
          )}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A fixed, clipped box, so that moving the cursor lays out nothing around it.
  cursor: {
    position: 'absolute',
    top: -2,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  mover: { flex: 1, alignItems: 'flex-start' },
  line: {
    position: 'absolute',
    top: spacing.md,
    left: -0.75,
    width: 1.5,
    backgroundColor: palette.textStrong,
  },
  pill: {
    flexDirection: 'row',
    maxWidth: '100%',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.row,
    backgroundColor: palette.canvas,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { fontSize: 12 },
});
