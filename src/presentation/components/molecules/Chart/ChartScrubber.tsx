import throttle from 'lodash/throttle';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { playSelectionHaptic } from '../../../haptics';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { ChartCursor } from './ChartCursor';
import type { ChartLayout } from './chartLayout';
import { ChartReadout } from './ChartReadout';
import type { ChartProps, ReadoutRow } from './chartTypes';

interface Props extends Pick<ChartProps, 'axis' | 'summary'> {
  chartLayout: ChartLayout;
  rows: readonly ReadoutRow[];
  legend: ReactNode;
  /** The drawing. */
  children: ReactNode;
}

/** A drag scrubs once it has moved this far sideways, unless it has first moved this far vertically. */
const SCRUB_OFFSET = 6;
const SCROLL_OFFSET = 10;

/** The cursor moves on every frame. Its numbers change at a rate that can still be read. */
const READOUT_INTERVAL_MS = 200;

/**
 * The touch layer of a chart. A sideways drag shows the read-out until it ends. A tap pins it, and
 * a second tap there removes it. The state lives here, so that the series never render again.
 */
export function ChartScrubber({
  axis,
  summary,
  chartLayout,
  rows,
  legend,
  children,
}: Props): ReactElement {
  const { scales, height } = chartLayout;
  const { pointCount } = axis;
  const [index, setIndex] = useState<number | null>(null);

  // A pinned read-out is dropped when the chart is resized or switches to other data.
  const dataKey = `${chartLayout.width} ${pointCount} ${summary}`;
  const [shownDataKey, setShownDataKey] = useState(dataKey);
  if (shownDataKey !== dataKey) {
    setShownDataKey(dataKey);
    setIndex(null);
  }
  const isActive = index !== null && shownDataKey === dataKey;

  const cursorX = useSharedValue(0);
  const gesture = useMemo(() => {
    const setIndexThrottled = throttle(setIndex, READOUT_INTERVAL_MS);
    const isOnCursor = (x: number, cursorIndex: number | null): boolean =>
      cursorIndex !== null && Math.abs(scales.x(cursorIndex) - x) < MIN_TOUCH_SIZE / 2;

    /** Moves the cursor to the point nearest to `x`, and returns that point's index. */
    function moveCursor(x: number): number {
      const nearestIndex = Math.min(Math.max(Math.round(scales.x.invert(x)), 0), pointCount - 1);
      cursorX.set(scales.x(nearestIndex));
      return nearestIndex;
    }

    const pan = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SCRUB_OFFSET, SCRUB_OFFSET])
      .failOffsetY([-SCROLL_OFFSET, SCROLL_OFFSET])
      .onStart(({ x }) => {
        playSelectionHaptic();
        setIndexThrottled(moveCursor(x));
      })
      .onUpdate(({ x }) => setIndexThrottled(moveCursor(x)))
      .onEnd(() => {
        setIndexThrottled.cancel();
        setIndex(null);
      });
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(SCRUB_OFFSET)
      .onStart(({ x }) => {
        const tappedIndex = moveCursor(x);
        setIndex((current) => (isOnCursor(x, current) ? null : tappedIndex));
      });
    return Gesture.Race(pan, tap);
  }, [scales, pointCount, cursorX]);

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          testID="chart-scrubber"
          accessible
          role="img"
          aria-label={summary}
          collapsable={false}
          style={{ height }}
        >
          {children}
          {isActive && (
            <ChartCursor
              chartLayout={chartLayout}
              index={index}
              cursorX={cursorX}
              title={axis.getPointLabel(index)}
              mainRow={rows[0]}
            />
          )}
        </View>
      </GestureDetector>
      {isActive && rows.length > 1 ? <ChartReadout rows={rows} index={index} /> : legend}
    </>
  );
}
