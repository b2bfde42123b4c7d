import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { ChartCursor } from './ChartCursor';
import type { ChartLayout } from './chartLayout';
import { ChartReadout } from './ChartReadout';
import type { ChartProps, ReadoutRow } from './chartTypes';
import { useStore } from 'zustand';
import { useScrubbing, type CursorStore } from './useScrubbing';
import { ActionButton } from '../../atoms/Common/ActionButton';

interface Props extends Pick<ChartProps, 'axis' | 'summary' | 'getPinAction'> {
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
  children(index: number, isPinned: boolean): ReactNode;
}

/** Only these render while the cursor moves. */
function CursorSubscriber({
  cursorStore,
  pointCount,
  fallback,
  children,
}: CursorSubscriberProps): ReactNode {
  const { index, isPinned } = useStore(cursorStore);
  // New data renders once before `useScrubbing` removes the cursor.
  return index !== null && index < pointCount ? children(index, isPinned) : fallback;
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
  getPinAction,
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
      {getPinAction && (
        <CursorSubscriber cursorStore={cursorStore} pointCount={pointCount}>
          {(index, isPinned) => {
            const action = isPinned && getPinAction(index);
            return action && <ActionButton icon="calendar-outline" {...action} />;
          }}
        </CursorSubscriber>
      )}
    </>
  );
}
