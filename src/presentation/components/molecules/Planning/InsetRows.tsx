import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface AnswerRowProps {
  testID: string;
  title: string;
  value: string;
  color?: string;
}

/** Rows in a recess of a card. */
export function InsetRows({ children }: { children: ReactNode }): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={styles.rows}>
      {rows.map((row, index) => (
        <View key={row.key}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </View>
      ))}
    </View>
  );
}

export function AnswerRow({ testID, title, value, color }: AnswerRowProps): ReactElement {
  return (
    <View accessible testID={testID} style={[layout.spreadRow, styles.answer]}>
      <AppText variant="label" color={palette.textSoft} style={layout.shrink}>
        {title}
      </AppText>
      <AppText variant="bodyStrong" color={color} style={layout.shrink}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { borderRadius: radii.row, backgroundColor: palette.inset },
  separator: { height: 1, marginHorizontal: spacing.md, backgroundColor: palette.hairline },
  answer: { paddingHorizontal: spacing.md, paddingVertical: 10 },
});
