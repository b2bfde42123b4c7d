import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { SceneMapHandle } from '../../map/SceneMap';
import {
  applyFocus,
  areViewportsClose,
  getOpeningViewport,
  type MapFocus,
  type Size,
  type Viewport,
} from '../../map/viewport';

interface MapCamera {
  /** Where the map last came to rest. */
  viewport: Viewport;
  setViewport(viewport: Viewport): void;
  /** Null while the map shows all of Europe. */
  showEurope: (() => void) | null;
}

const MOVE_DURATION_MS = 350;

/** Moves the map to each new `focus`, and undoes a pan once it is cleared, unless the user moved on. */
export function useMapCamera(
  mapRef: RefObject<SceneMapHandle | null>,
  size: Size,
  focus: MapFocus | null,
): MapCamera {
  const openingViewport = getOpeningViewport(size);
  const [viewport, setViewport] = useState(() => applyFocus(openingViewport, size, focus));
  const focusMove = useRef({ origin: openingViewport, target: viewport });
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;

  const followFocus = useEffectEvent(() => {
    const hasUserMoved = !areViewportsClose(viewport, focusMove.current.target);
    const origin = hasUserMoved ? viewport : focusMove.current.origin;
    const target = focus ? applyFocus(viewport, size, focus) : origin;
    focusMove.current = { origin: focus?.movement === 'zoom' ? target : origin, target };
    if (target !== viewport) mapRef.current?.moveTo(target, durationMs);
  });
  useEffect(() => followFocus(), [focus]);

  return {
    viewport,
    setViewport,
    showEurope: areViewportsClose(viewport, openingViewport)
      ? null
      : (): void => mapRef.current?.moveTo(openingViewport, durationMs),
  };
}
