import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';
import { printPalette } from '../../theme/print';
import { fontFamilies } from '../../theme/typography';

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

const DEFAULT_SIZE = 12;

/** The mean width of a bold character, rounded up. */
const CHARACTER_WIDTH_EM = 0.62;

export function estimatePrintLabelWidth(text: string, size = DEFAULT_SIZE): number {
  return (text.length + 0.5) * CHARACTER_WIDTH_EM * size;
}

/** One line of text inside a `PrintDrawing`. */
export function PrintLabel({
  text,
  x,
  y,
  anchor = 'start',
  size = DEFAULT_SIZE,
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
