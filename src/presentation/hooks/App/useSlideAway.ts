import type BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useState, type RefObject } from 'react';

/** Timed, since a modal blocks touches until the animation ends, and a spring ends late. */
const CLOSE_ANIMATION = { duration: 200 };

/** Returns the function that slides a bottom sheet away. `onClose` is that sheet's own prop. */
export function useSlideAway(
  sheetRef: RefObject<BottomSheet | null>,
  onClose: () => void,
): () => void {
  const [isClosing, setIsClosing] = useState(false);

  // In an effect, so that a choice made in the sheet has rendered before the animation starts.
  useEffect(() => {
    // Unlike `close`, this is not interrupted by a change of the content's or the keyboard's height.
    if (isClosing) sheetRef.current?.forceClose(CLOSE_ANIMATION);
  }, [isClosing, sheetRef]);

  // A second request closes at once: a sheet that has not yet moved reports no end of animation.
  return useCallback(() => (isClosing ? onClose() : setIsClosing(true)), [isClosing, onClose]);
}
