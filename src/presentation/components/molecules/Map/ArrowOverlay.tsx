import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { listArrows } from '../../../map/arrows';
import type { MapScene } from '../../../map/MapScene';
import type { Size, Viewport } from '../../../map/viewport';
import { FlowArrow } from '../../atoms/Map/FlowArrow';
import { getArrowColor } from '../../theme/mapPalette';

interface Props {
  scene: MapScene;
  viewport: Viewport;
  size: Size;
}

const CYCLE_MS = 3200;

/**
 * The arrows of all lines, above the map and transparent to touch. Native markers cannot do this:
 * Android redraws them as bitmaps on a timer, and Apple Maps cannot rotate them.
 */
export function ArrowOverlay({ scene, viewport, size }: Props): ReactElement {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  const isAnimated = useIsFocused() && !isMotionReduced;

  useEffect(() => {
    if (!isAnimated) return undefined;
    progress.set(0);
    progress.set(withRepeat(withTiming(1, { duration: CYCLE_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(progress);
  }, [isAnimated, progress]);

  const arrows = useMemo(() => listArrows(scene, viewport, size), [scene, viewport, size]);

  return (
    <View testID="flow-arrows" style={[StyleSheet.absoluteFill, styles.overlay]}>
      {arrows.map(({ line, track, isMoving }) => (
        <FlowArrow
          key={line.id}
          track={track}
          color={getArrowColor(line.tone)}
          progress={isMoving && !isMotionReduced ? progress : null}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});
