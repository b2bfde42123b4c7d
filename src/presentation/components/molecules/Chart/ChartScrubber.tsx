import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { ChartCursor } from './ChartCursor';
import type { ChartLayout } from './chartLayout';
import { ChartReadout } from './ChartReadout';
import type { ChartProps, ReadoutRow } from './chartTypes';
import { useStore } from 'zustand';
import { useScrubbing, type CursorStore } from './useScrubbing';

interface Props extends Pick<ChartProps, 'axis' | 'summary'> {
  chartLayout: ChartLayout;
  rows: readonly ReadoutRow[];
  legend: ReactNode;
  /** The drawing. */
  children: ReactNode;
}

interface CursorSubscriberProps {
  cursorStore: CursorStore;
  pointCount: number;
  /** Shown without a cursor. */
  fallback?: ReactNode;
  children(index: number): ReactNode;
}

/** Only these render while the cursor moves. */
function CursorSubscriber({
  cursorStore,
  pointCount,
  fallback,
  children,
}: CursorSubscriberProps): ReactNode {
  const index = useStore(cursorStore, (state) => state.index);
  // New data renders once before `useScrubbing` removes the cursor.
  return index !== null && index < pointCount ? children(index) : fallback;
}

/**
 * The touch layer of a chart. A sideways drag shows the read-out until it ends. A tap pins it, and
 * a second tap there removes it.
 */
export function ChartScrubber({
  axis,
  summary,
  chartLayout,
  rows,
  legend,
  children,
}: Props): ReactElement {
  const { plot, height } = chartLayout;
  const { pointCount } = axis;
  const { gesture, cursorX, cursorStore } = useScrubbing(plot, pointCount, summary);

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
          <CursorSubscriber cursorStore={cursorStore} pointCount={pointCount}>
            {(index) => (
              <ChartCursor
                chartLayout={chartLayout}
                index={index}
                cursorX={cursorX}
                title={axis.getPointLabel(index)}
                mainRow={rows[0]}
              />
            )}
          </CursorSubscriber>
        </View>
      </GestureDetector>
      {rows.length > 1 ? (
        <CursorSubscriber cursorStore={cursorStore} pointCount={pointCount} fallback={legend}>
          {(index) => <ChartReadout rows={rows} index={index} />}
        </CursorSubscriber>
      ) : (
        legend
      )}
    </>
  );
}
