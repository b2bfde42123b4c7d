import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

/** An item that is scrolled to stays this far from the top, so that those above it show too. */
const SCROLL_MARGIN = 120;
const RETRY_DELAY_MS = 100;

interface ItemScroller {
  scrollToItem(index: number): void;
  /** For the list's `onScrollToIndexFailed`. */
  retryScroll(failure: { index: number }): void;
}

/** Scrolls to an item of varying height, waiting until the list has measured it. */
export function useScrollToItem(listRef: RefObject<FlatList | null>): ItemScroller {
  const retryTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(retryTimer.current), []);

  function scrollToItem(index: number): void {
    clearTimeout(retryTimer.current);
    listRef.current?.scrollToIndex({ index, viewOffset: SCROLL_MARGIN });
  }

  function retryScroll({ index }: { index: number }): void {
    retryTimer.current = setTimeout(() => scrollToItem(index), RETRY_DELAY_MS);
  }

  return { scrollToItem, retryScroll };
}
