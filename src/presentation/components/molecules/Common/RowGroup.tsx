import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  /** The rows. */
  children: ReactNode;
  title?: string;
  footnote?: string;
}

export function RowGroup({ children, title, footnote }: Props): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="overline" color={palette.accent} style={styles.caption}>
          {title}
        </AppText>
      )}
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separated}>
            {row}
          </View>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText variant="footnote" style={styles.caption}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  caption: { paddingHorizontal: spacing.xs },
  rows: { overflow: 'hidden', borderRadius: radii.row, backgroundColor: palette.panel },
  separated: { borderTopWidth: 1, borderTopColor: palette.hairline },
});
