import { createContext, use, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { palette } from '../../theme/palette';
import { textStyles, type TextVariant } from '../../theme/typography';

/** The colour of footnotes. A lighter surface provides a lighter one, to keep its contrast. */
export const FootnoteColorContext = createContext<string>(palette.textMuted);

/** Text follows the system's text size to 200%, but grows no larger than this. */
export const MAX_SCALED_FONT_SIZE = 52;
const MAX_FONT_SCALE = 2;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
}

export function AppText({ variant = 'body', color, style, ...textProps }: Props): ReactElement {
  const footnoteColor = use(FootnoteColorContext);
  const defaultColor = variant === 'footnote' ? footnoteColor : palette.textStrong;
  const variantStyle = textStyles[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / variantStyle.fontSize)}
      style={[variantStyle, { color: color ?? defaultColor }, style]}
      {...textProps}
    />
  );
}
