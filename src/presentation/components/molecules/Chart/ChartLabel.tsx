import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';
import { palette } from '../../theme/palette';
import { fontFamilies } from '../../theme/typography';
import { AXIS_FONT_SIZE } from './chartGeometry';

interface Props {
  text: string;
  x: number;
  /** The vertical centre of the text. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
}

export function ChartLabel({ text, x, y, anchor }: Props): ReactElement {
  return (
    <SvgText
      x={x}
      y={y + AXIS_FONT_SIZE / 3}
      textAnchor={anchor}
      fontFamily={fontFamilies.regular}
      fontSize={AXIS_FONT_SIZE}
      fill={palette.textSoft}
    >
      {text}
    </SvgText>
  );
}
