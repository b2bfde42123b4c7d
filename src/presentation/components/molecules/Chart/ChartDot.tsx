import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { palette } from '../../theme/palette';

interface Props {
  x: number;
  y: number;
  color: string;
}

/** Marks the current or newest value. */
export function ChartDot({ x, y, color }: Props): ReactElement {
  return <Circle cx={x} cy={y} r={4} fill={color} stroke={palette.textStrong} strokeWidth={1.5} />;
}
