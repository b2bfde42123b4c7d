import { useLayoutEffect, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand';
import { playSelectionHaptic } from '../../../haptics';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import type { ChartLayout } from './chartLayout';

interface CursorState {
  /** The index of the point under the cursor, or null without a cursor. */
  index: number | null;
  /** Whether a tap placed the cursor, so that it stays. */
  isPinned: boolean;
}

export type CursorStore = StoreApi<CursorState>;

interface Scrubbing {
  gesture: ComposedGesture;
  cursorX: SharedValue<number>;
  cursorStore: CursorStore;
}

/** A drag scrubs once it has moved this far sideways, unless it has first moved this far vertically. */
const SCRUB_OFFSET = 6;
const SCROLL_OFFSET = 10;

/**
 * The gestures run on the UI thread, which moves the cursor and updates `cursorStore` once for each
 * point that it reaches. A change of `dataKey` or of the plot's size removes the cursor.
 */
export function useScrubbing(
  { left, right }: ChartLayout['plot'],
  pointCount: number,
  dataKey: string,
): Scrubbing {
  const [cursorStore] = useState<CursorStore>(() =>
    createStore<CursorState>(() => ({ index: null, isPinned: false })),
  );
  const cursorIndex = useSharedValue<number | null>(null);
  const cursorX = useSharedValue(0);

  useLayoutEffect(() => {
    cursorIndex.set(null);
    cursorStore.setState({ index: null });
  }, [cursorIndex, cursorStore, left, right, pointCount, dataKey]);

  const gesture = useMemo(() => {
    const slotWidth = (right - left) / pointCount;
    const publishIndex = (index: number | null, isPinned: boolean): void =>
      cursorStore.setState({ index, isPinned });

    const moveCursor = (x: number, isPinned: boolean): void => {
      'worklet';
      const index = clamp(Math.floor((x - left) / slotWidth), 0, pointCount - 1);
      if (index === cursorIndex.get()) return;
      cursorIndex.set(index);
      cursorX.set(left + (index + 0.5) * slotWidth);
      scheduleOnRN(publishIndex, index, isPinned);
    };

    const removeCursor = (): void => {
      'worklet';
      cursorIndex.set(null);
      scheduleOnRN(publishIndex, null, false);
    };

    const pan = Gesture.Pan()
      .withTestId('chart-pan')
      .activeOffsetX([-SCRUB_OFFSET, SCRUB_OFFSET])
      .failOffsetY([-SCROLL_OFFSET, SCROLL_OFFSET])
      .onStart(({ x }) => {
        scheduleOnRN(playSelectionHaptic);
        moveCursor(x, false);
      })
      .onUpdate(({ x }) => moveCursor(x, false))
      .onEnd(removeCursor);
    const tap = Gesture.Tap()
      .maxDistance(SCRUB_OFFSET)
      .onStart(({ x }) => {
        const isOnCursor =
          cursorIndex.get() !== null && Math.abs(cursorX.get() - x) < MIN_TOUCH_SIZE / 2;
        if (isOnCursor) removeCursor();
        else moveCursor(x, true);
      });
    return Gesture.Race(pan, tap);
  }, [left, right, pointCount, cursorIndex, cursorX, cursorStore]);

  return { gesture, cursorX, cursorStore };
}
