import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import { ChartPath } from '../../atoms/Chart/ChartPath';
import { ColorDot } from '../../atoms/Common/ColorDot';
import type { LegendItem } from './chartTypes';
import { DASH_ARRAYS } from './linePatterns';

type Props = Pick<LegendItem, 'color' | 'pattern'>;

const LINE_WIDTH = 22;

export const ChartSwatch = memo(function ChartSwatch({ color, pattern }: Props): ReactElement {
  if (!pattern) return <ColorDot color={color} />;

  return (
    <Svg width={LINE_WIDTH} height={10}>
      <ChartPath
        d={`M2,5H${LINE_WIDTH - 2}`}
        style={{ stroke: color, strokeWidth: 2.5, strokeDasharray: DASH_ARRAYS[pattern] }}
      />
    </Svg>
  );
});
