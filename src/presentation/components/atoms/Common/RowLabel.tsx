import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { estimateMinContentWidth } from '../../theme/textWidth';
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
  const width = Math.max(MIN_LABEL_WIDTH, estimateMinContentWidth([text], textStyles[variant]));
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
