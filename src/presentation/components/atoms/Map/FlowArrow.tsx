import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Polygon } from 'react-native-svg';
import { getArrowPose, type ArrowTrack } from '../../../map/arrows';
import { mapPalette } from '../../theme/mapPalette';

interface Props {
  track: ArrowTrack;
  /** Runs from 0 to 1 in each cycle. Null holds the arrow still. */
  progress: SharedValue<number> | null;
  color: string;
}

/** The x and y of the tip, a rear corner, the notch and the other corner, per unit of size. */
const VERTICES = [1, 0, -1, 0.85, -0.5, 0, -1, -0.85];
const STROKE_WIDTH = 0.6;

/**
 * One arrowhead, drawn once and moved by transform on the UI thread. Android allocates a new bitmap
 * for an Svg whenever its content changes.
 */
export function FlowArrow({ track, progress, color }: Props): ReactElement {
  const poseStyle = useAnimatedStyle(() => {
    const { x, y, angle, scale } = getArrowPose(track, progress === null ? null : progress.get());
    return {
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${angle}rad` }, { scale }],
    };
  });
  const radius = Math.ceil(track.size + STROKE_WIDTH);
  return (
    <Animated.View
      testID="flow-arrow"
      style={[styles.arrow, { left: -radius, top: -radius }, poseStyle]}
    >
      <Svg width={2 * radius} height={2 * radius}>
        <Polygon
          points={VERTICES.map((offset) => radius + offset * track.size).join()}
          fill={color}
          stroke={mapPalette.border}
          strokeWidth={STROKE_WIDTH}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute' },
});
