import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';
import { printPalette } from '../../theme/print';
import { fontFamilies } from '../../theme/typography';
import { PRINT_LABEL_SIZE } from './printLabelWidth';

interface Props {
  text: string;
  x: number;
  /** The vertical centre of the text. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  size?: number;
  isBold?: boolean;
  color?: string;
  /** A white outline, for text that lies over lines or borders. */
  hasHalo?: boolean;
}

/** One line of text inside a `PrintDrawing`. */
export function PrintLabel({
  text,
  x,
  y,
  anchor = 'start',
  size = PRINT_LABEL_SIZE,
  isBold,
  color = printPalette.ink,
  hasHalo,
}: Props): ReactElement {
  const textProps = {
    x,
    y: y + size / 3,
    textAnchor: anchor,
    fontSize: size,
    fontFamily: isBold ? fontFamilies.bold : fontFamilies.regular,
  };
  return (
    <>
      {hasHalo && (
        <SvgText
          {...textProps}
          fill={printPalette.paper}
          stroke={printPalette.paper}
          strokeWidth={3}
          strokeLinejoin="round"
        >
          {text}
        </SvgText>
      )}
      <SvgText {...textProps} fill={color}>
        {text}
      </SvgText>
    </>
  );
}
