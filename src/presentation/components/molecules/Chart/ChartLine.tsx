import type { ReactElement } from 'react';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import { ChartPath } from '../../atoms/Chart/ChartPath';
import { listVertices } from './chartGeometry';
import type { ChartScales, ChartSeries } from './chartTypes';
import { DASH_ARRAYS } from './linePatterns';

interface Props {
  scales: ChartScales;
  line: ChartSeries;
  strokeWidth: number;
}

export function ChartLine({ scales, line, strokeWidth }: Props): ReactElement {
  const { values, color, pattern = 'solid' } = line;
  return (
    <Curve
      data={listVertices(scales, values)}
      scale={scales}
      interpolation="linear"
      style={{ stroke: color, strokeWidth, strokeDasharray: DASH_ARRAYS[pattern] }}
      pathComponent={<ChartPath />}
    />
  );
}
