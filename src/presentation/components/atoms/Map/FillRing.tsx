import Svg, { Circle } from 'react-native-svg';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { mapPalette } from '../../theme/mapPalette';

interface Props {
  radius: number;
  color: string;
  /** Null draws a dotted track, so that a missing level does not look like an empty store. */
  fillPct: number | null;
}

const RING_WIDTH = 3;

/** A ring that is closed clockwise from the top as far as the store is full. */
export function FillRing({ radius, color, fillPct }: Props): ReactElement {
  const ring = { cx: radius, cy: radius, r: radius - RING_WIDTH / 2 - 0.5, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;
  return (
    <Svg width={2 * radius} height={2 * radius} style={StyleSheet.absoluteFill}>
      <Circle
        {...ring}
        stroke={mapPalette.gaugeTrack}
        strokeWidth={RING_WIDTH}
        strokeDasharray={fillPct === null ? [2, 2] : undefined}
      />
      {fillPct !== null && (
        <Circle
          {...ring}
          stroke={color}
          strokeWidth={RING_WIDTH}
          strokeDasharray={[(circumference * fillPct) / 100, circumference]}
          transform={`rotate(-90 ${radius} ${radius})`}
        />
      )}
    </Svg>
  );
}
