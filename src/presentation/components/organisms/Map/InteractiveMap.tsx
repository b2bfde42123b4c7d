import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { getMapHit, type MapHit } from '../../../map/hitTest';
import type { MapScene } from '../../../map/MapScene';
import { OUTLINES } from '../../../map/outlines';
import type { SceneMapComponent, SceneMapHandle } from '../../../map/SceneMap';
import { applyFocus, getOpeningViewport, type MapFocus, type Size } from '../../../map/viewport';
import { MarkerSymbol } from '../../atoms/Map/MarkerSymbol';
import { ArrowOverlay } from '../../molecules/Map/ArrowOverlay';

export interface InteractiveMapProps {
  SceneMap: SceneMapComponent;
  size: Size;
  /** Builds the scene for a scale in screen points per map unit. Memoise it. */
  buildScene(scale: number): MapScene;
  /** The map moves whenever this changes identity. */
  focus: MapFocus | null;
  onPress(hit: MapHit): void;
}

const MOVE_DURATION_MS = 350;

/** Drives whichever map is handed in: its camera, its hit tests and its arrows. */
export function InteractiveMap({
  SceneMap,
  size,
  buildScene,
  focus,
  onPress,
}: InteractiveMapProps): ReactElement {
  const mapRef = useRef<SceneMapHandle>(null);
  const [viewport, setViewport] = useState(() => applyFocus(getOpeningViewport(size), size, focus));
  const [isAtRest, setIsAtRest] = useState(false);
  const isMotionReduced = useReducedMotion();

  // Rounded down, so that a pan, which changes the scale by rounding error, keeps the scene.
  const sceneScale = Math.floor(viewport.scale * 10) / 10;
  const scene = useMemo(() => buildScene(sceneScale), [buildScene, sceneScale]);

  const moveToFocus = useEffectEvent(() => {
    const target = applyFocus(viewport, size, focus);
    if (target !== viewport) mapRef.current?.moveTo(target, isMotionReduced ? 0 : MOVE_DURATION_MS);
  });
  useEffect(() => moveToFocus(), [focus]);

  return (
    <>
      <SceneMap
        ref={mapRef}
        size={size}
        initialViewport={viewport}
        outlines={OUTLINES}
        scene={scene}
        MarkerSymbol={MarkerSymbol}
        onMoveStart={() => setIsAtRest(false)}
        onMoveEnd={(restingViewport) => {
          setViewport(restingViewport);
          setIsAtRest(true);
        }}
        onPress={(position) => onPress(getMapHit(scene, position, viewport.scale))}
      />
      {/* A native map reports its position too late for the arrows to follow it while it moves. */}
      {isAtRest && scene.lines.length > 0 && (
        <ArrowOverlay lines={scene.lines} viewport={viewport} size={size} />
      )}
    </>
  );
}
