import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { playSelectionHaptic } from '../../../haptics';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import type { ChartLayout } from './chartLayout';
import { ChartReadout } from './ChartReadout';
import type { ChartAxis, ReadoutRow } from './chartTypes';

interface Props {
  axis: ChartAxis;
  chartLayout: ChartLayout;
  rows: readonly ReadoutRow[];
}

/** A drag scrubs once it has moved this far sideways, unless it has first moved this far vertically. */
const SCRUB_OFFSET = 6;
const SCROLL_OFFSET = 10;

/**
 * The touch layer of a chart. A sideways drag shows the read-out until it ends. A tap pins it, and
 * a second tap there removes it. The state lives here, so that the series never render again.
 */
export function ChartScrubber({ axis, chartLayout, rows }: Props): ReactElement {
  const { plot, scales, width } = chartLayout;
  const { pointCount } = axis;
  const [index, setIndex] = useState<number | null>(null);

  const gesture = useMemo(() => {
    const findIndex = (x: number): number =>
      Math.min(Math.max(Math.round(scales.x.invert(x)), 0), pointCount - 1);
    const isOnCursor = (x: number, cursorIndex: number | null): boolean =>
      cursorIndex !== null && Math.abs(scales.x(cursorIndex) - x) < MIN_TOUCH_SIZE / 2;

    const pan = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SCRUB_OFFSET, SCRUB_OFFSET])
      .failOffsetY([-SCROLL_OFFSET, SCROLL_OFFSET])
      .onStart(({ x }) => {
        playSelectionHaptic();
        setIndex(findIndex(x));
      })
      .onUpdate(({ x }) => setIndex(findIndex(x)))
      .onEnd(() => setIndex(null));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(SCRUB_OFFSET)
      .onStart(({ x }) => setIndex((current) => (isOnCursor(x, current) ? null : findIndex(x))));
    return Gesture.Race(pan, tap);
  }, [scales, pointCount]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="chart-scrubber" collapsable={false} style={StyleSheet.absoluteFill}>
        {index !== null && index < pointCount && (
          <View style={[styles.overlay, scales.x(index) < width / 2 && styles.alignedRight]}>
            <View
              style={[
                styles.cursor,
                {
                  top: plot.top,
                  height: plot.bottom - plot.top,
                  transform: [{ translateX: scales.x(index) }],
                },
              ]}
            />
            <ChartReadout title={axis.getPointLabel(index)} rows={rows} index={index} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'flex-start', pointerEvents: 'none' },
  alignedRight: { alignItems: 'flex-end' },
  cursor: { position: 'absolute', left: -0.75, width: 1.5, backgroundColor: palette.textStrong },
});
