import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';

interface Props {
  title: string;
  unit?: string;
  /** Icon buttons. */
  children?: ReactNode;
}

export function CardHeader({ title, unit, children }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="overline" color={palette.textSoft} style={layout.fill}>
        {title}
        {unit !== undefined && (
          <AppText
            variant="footnote"
            color={palette.textSoft}
            style={styles.unit}
          >{`  ${unit}`}</AppText>
        )}
      </AppText>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', zIndex: 1 },
  unit: { textTransform: 'none', letterSpacing: 0 },
  // The buttons keep their touch size without making the header taller than its text.
  buttons: {
    flexDirection: 'row',
    minWidth: 34,
    marginVertical: -14,
    marginLeft: -20,
    marginRight: -14,
  },
});
