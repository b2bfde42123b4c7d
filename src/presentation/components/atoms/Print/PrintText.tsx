import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePrintScale } from '../../../hooks/Print/usePrintScale';
import { printPalette } from '../../theme/print';
import { fontFamilies } from '../../theme/typography';

interface Props extends TextProps {
  /** In print units. */
  size: number;
  isBold?: boolean;
  color?: string;
}

/** Wrapping text on a print page. It ignores the system's text size. */
export function PrintText({
  size,
  isBold,
  color = printPalette.ink,
  style,
  ...textProps
}: Props): ReactElement {
  const fontSize = size * usePrintScale();
  const fontFamily = isBold ? fontFamilies.bold : fontFamilies.regular;
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[style, { color, fontFamily, fontSize }]}
    />
  );
}
