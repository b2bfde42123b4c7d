import type MapView from 'react-native-maps';
import { useImperativeHandle, useRef, useState, type RefObject } from 'react';
import { Platform } from 'react-native';
import type { MapViewProps } from 'react-native-maps';
import { constrainViewport } from '../mapLimits';
import { MAX_SCALE, MIN_SCALE } from '../mercator';
import type { SceneMapProps } from '../SceneMap';
import { areViewportsClose, type Viewport } from '../viewport';
import { toCorners, toGoogleZoomLevel, toRegion, toViewport } from './regions';

/**
 * Stops a pinch slightly outside the scale limits. Neither map takes a pan limit, since
 * `setMapBoundaries` does nothing on the New Architecture, so the exact limits apply at rest.
 */
const ZOOM_LIMITS = Platform.select<MapViewProps>({
  // The camera's distance from the ground, in metres.
  ios: {
    cameraZoomRange: {
      minCenterCoordinateDistance: 150_000,
      maxCenterCoordinateDistance: 20_000_000,
    },
  },
  android: {
    minZoomLevel: Math.floor(toGoogleZoomLevel(MIN_SCALE)),
    maxZoomLevel: Math.ceil(toGoogleZoomLevel(MAX_SCALE)),
  },
});

/**
 * The MapView props that drive its camera. No command reaches the native map until it is both laid
 * out and ready: on Android, an earlier one is dropped or crashes the app.
 */
export function useNativeCamera(
  mapRef: RefObject<MapView | null>,
  { ref, size, viewport: initialViewport, onMoveStart, onMoveEnd }: SceneMapProps,
): MapViewProps {
  const [initialRegion] = useState(() => toRegion(toCorners(initialViewport, size)));
  const isLaidOut = useRef(false);
  const isReady = useRef(false);
  const moveCount = useRef(0);
  const targetViewport = useRef(initialViewport);
  const restingViewport = useRef(initialViewport);

  function canSendCommands(): boolean {
    return isLaidOut.current && isReady.current;
  }

  function moveTo(viewport: Viewport, durationMs: number): void {
    fitCamera(viewport, { animated: durationMs > 0 });
  }

  function fitCamera(viewport: Viewport, options: { animated: boolean }): void {
    targetViewport.current = viewport;
    if (!canSendCommands()) return;
    const { northEast, southWest } = toCorners(viewport, size);
    mapRef.current?.fitToCoordinates([northEast, southWest], options);
  }

  function initializeCamera(): void {
    if (!canSendCommands()) return;
    fitCamera(targetViewport.current, { animated: false });
    // A map that is already there sends no event.
    onMoveEnd(targetViewport.current);
  }

  function handleRest(viewport: Viewport): void {
    // A map that ignored the last correction gets no other, which would loop.
    const hasMoved = !areViewportsClose(viewport, restingViewport.current);
    if (hasMoved) restingViewport.current = viewport;
    targetViewport.current = viewport;
    onMoveEnd(viewport);
    const allowedViewport = constrainViewport(viewport, size);
    if (hasMoved && !areViewportsClose(viewport, allowedViewport)) {
      fitCamera(allowedViewport, { animated: true });
    }
  }

  // The two platforms define the centre of an event's region differently; the boundaries are exact.
  async function readViewport(): Promise<void> {
    if (!canSendCommands()) return;
    const moveIndex = moveCount.current;
    // The call rejects while the native view is detached. The next move reports again.
    const boundaries = await mapRef.current?.getMapBoundaries().catch(() => null);
    const viewport = boundaries && toViewport(boundaries, size);
    if (viewport && moveIndex === moveCount.current) handleRest(viewport);
  }

  useImperativeHandle(ref, () => ({ moveTo }));

  return {
    ...ZOOM_LIMITS,
    initialRegion,
    onLayout(): void {
      if (isLaidOut.current) {
        void readViewport();
      } else {
        isLaidOut.current = true;
        initializeCamera();
      }
    },
    // Android sends this again each time the map returns to the window.
    onMapReady(): void {
      isReady.current = true;
      initializeCamera();
    },
    onRegionChangeStart(): void {
      moveCount.current += 1;
      onMoveStart();
    },
    onRegionChangeComplete: readViewport,
  };
}
