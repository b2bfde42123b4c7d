import { i18n } from '@lingui/core';
import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useIsPrinting } from '../../../hooks/Print/usePrintScale';
import { palette } from '../../theme/palette';
import { printPalette } from '../../theme/print';
import {
  fontFamilies,
  MAX_FONT_SCALES,
  MAX_SCALED_FONT_SIZE,
  textStyles,
  type TextVariant,
} from '../../theme/typography';
import { PrintText } from '../Print/PrintText';

/** The colour of footnotes. A lighter surface provides a lighter one, to keep its contrast. */
export const FootnoteColorContext = createContext<string>(palette.textMuted);

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
}

/** Greek capitals drop their accents, which a phone does only while its own language is Greek. */
function keepsCase(): boolean {
  return i18n.locale.startsWith('el');
}

export function AppText({ variant = 'body', color, style, ...textProps }: Props): ReactElement {
  const footnoteColor = use(FootnoteColorContext);
  const defaultColor = variant === 'footnote' ? footnoteColor : palette.textStrong;
  const variantStyle = textStyles[variant];
  if (useIsPrinting()) {
    return (
      <PrintText
        size={variantStyle.fontSize}
        isBold={variantStyle.fontFamily === fontFamilies.bold}
        color={variant === 'footnote' ? printPalette.mutedInk : printPalette.ink}
        style={style}
        {...textProps}
      />
    );
  }
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALES.content,
        MAX_SCALED_FONT_SIZE / variantStyle.fontSize,
      )}
      style={[variantStyle, { color: color ?? defaultColor }, keepsCase() && styles.ownCase, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ownCase: { textTransform: 'none' },
});
