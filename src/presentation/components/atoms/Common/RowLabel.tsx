import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { estimateMinContentWidth, estimateTextWidth } from '../../theme/textWidth';
import { textStyles, type TextVariant } from '../../theme/typography';
import { AppText } from './AppText';

interface Props {
  text: string;
  variant: TextVariant;
  color?: string;
}

/** Narrower than this, a label of short words would have one word on each line. */
const MIN_LABEL_WIDTH = 84;

/** Fills a wrapping row. It wraps beside its value, which moves below where a word would break. */
export function RowLabel({ text, variant, color }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const style = textStyles[variant];
  const width = Math.max(
    Math.min(MIN_LABEL_WIDTH, estimateTextWidth(text, style)),
    estimateMinContentWidth([text], style),
  );
  return (
    <AppText
      variant={variant}
      color={color}
      style={[styles.label, { flexBasis: width * fontScale }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, maxWidth: '100%' },
});
