import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  title: string;
  /** Icon buttons. */
  children?: ReactNode;
}

/** Beyond this, a long word no longer fits beside two buttons on a narrow phone. */
const MAX_FONT_SCALE = 1.8;

export function CardHeader({ title, children }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="overline"
        color={palette.textSoft}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={layout.fill}
      >
        {title}
      </AppText>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', zIndex: 1 },
  // The buttons keep their touch size without making the header taller than its text.
  buttons: {
    flexDirection: 'row',
    minWidth: 26,
    marginVertical: -14,
    marginLeft: -spacing.md,
    marginRight: -14,
  },
});
