import type { ReactElement } from 'react';
import { Area } from 'victory-native/lib/components/victory-primitives/area';
import { ChartPath } from '../../atoms/Chart/ChartPath';
import { listVertices } from './chartGeometry';
import type { ChartScales, ChartValues } from './chartTypes';

interface Props {
  scales: ChartScales;
  lowValues: ChartValues;
  highValues: ChartValues;
  color: string;
  /** Draws a line along the upper edge. */
  edgeColor?: string;
}

export function ChartArea({
  scales,
  lowValues,
  highValues,
  color,
  edgeColor = 'none',
}: Props): ReactElement {
  return (
    <Area
      data={listVertices(scales, highValues, lowValues)}
      scale={scales}
      interpolation="linear"
      style={{ fill: color, stroke: edgeColor, strokeWidth: 0.5 }}
      pathComponent={<ChartPath />}
    />
  );
}
