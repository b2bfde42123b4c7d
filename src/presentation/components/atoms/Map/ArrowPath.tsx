import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { drawArrows, type ArrowTrack } from '../../../map/arrows';
import { mapPalette } from '../../theme/mapPalette';

interface Props {
  tracks: readonly ArrowTrack[];
  /** Runs from 0 to 1 in each cycle. Null holds the arrows still. */
  progress: SharedValue<number> | null;
  color: string;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** All arrowheads of one colour, redrawn on the UI thread without a React render. */
export function ArrowPath({ tracks, progress, color }: Props): ReactElement {
  const animatedProps = useAnimatedProps(() => ({
    d: drawArrows(tracks, progress === null ? null : progress.get()),
  }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill={color}
      stroke={mapPalette.border}
      strokeWidth={0.6}
    />
  );
}
