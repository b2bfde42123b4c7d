import { t } from '@lingui/core/macro';
import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMapCamera } from '../../../hooks/Map/useMapCamera';
import { getMapHit, type MapHit } from '../../../map/hitTest';
import type { MapScene } from '../../../map/MapScene';
import { OUTLINES } from '../../../map/outlines';
import type { SceneMapComponent, SceneMapHandle } from '../../../map/SceneMap';
import type { MapFocus, Size } from '../../../map/viewport';
import { IconButton } from '../../atoms/Common/IconButton';
import { MarkerSymbol } from '../../atoms/Map/MarkerSymbol';
import { ArrowOverlay } from '../../molecules/Map/ArrowOverlay';
import { mapPalette } from '../../theme/mapPalette';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

export interface InteractiveMapProps {
  SceneMap: SceneMapComponent;
  /** Says what the map shows. A screen reader gets it as one picture, and uses the list. */
  label: string;
  size: Size;
  /** Builds the scene for a scale in screen points per map unit. Memoise it. */
  buildScene(scale: number): MapScene;
  /** The map moves whenever this changes identity. */
  focus: MapFocus | null;
  onPress(hit: MapHit): void;
}

/** Drives whichever map is handed in: its camera, its hit tests and its arrows. */
export function InteractiveMap(props: InteractiveMapProps): ReactElement {
  const { SceneMap, label, size, buildScene, focus, onPress } = props;
  const mapRef = useRef<SceneMapHandle>(null);
  const { viewport, setViewport, showEurope } = useMapCamera(mapRef, size, focus);
  const [isAtRest, setIsAtRest] = useState(false);

  // Rounded down, so that a pan, which changes the scale by rounding error, keeps the scene.
  const sceneScale = Math.floor(viewport.scale * 10) / 10;
  const scene = useMemo(() => buildScene(sceneScale), [buildScene, sceneScale]);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={[label, t`The list has the same data.`].join(' ')}
        style={styles.map}
      >
        <SceneMap
          ref={mapRef}
          size={size}
          viewport={viewport}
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
          <ArrowOverlay scene={scene} viewport={viewport} size={size} />
        )}
      </View>
      <LinearGradient colors={[mapPalette.sea, mapPalette.clearSea]} style={styles.topFade} />
      {showEurope && (
        <View style={styles.button}>
          <IconButton icon="scan-outline" label={t`Show all of Europe`} onPress={showEurope} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: mapPalette.sea },
  topFade: { position: 'absolute', width: '100%', height: 28, pointerEvents: 'none' },
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xl + spacing.sm,
    borderRadius: radii.round,
    backgroundColor: palette.band,
  },
});
