import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';
import { fontFamilies } from '../../theme/typography';
import { AXIS_FONT_SIZE } from './chartGeometry';
import { useChartInk } from './useChartInk';

interface Props {
  text: string;
  x: number;
  /** The vertical centre of the text. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
}

export function ChartLabel({ text, x, y, anchor }: Props): ReactElement {
  const ink = useChartInk();
  return (
    <SvgText
      x={x}
      y={y + AXIS_FONT_SIZE / 3}
      textAnchor={anchor}
      fontFamily={fontFamilies.regular}
      fontSize={AXIS_FONT_SIZE}
      fill={ink.text}
    >
      {text}
    </SvgText>
  );
}
