import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { Flag } from '../../atoms/Common/Flag';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';

interface Props {
  rows: readonly { country: string; title: string; value: string; note?: string }[];
}

/** A list in the compact form of an exported image. */
export function ImageRows({ rows }: Props): ReactElement {
  return (
    <View style={styles.rows}>
      {rows.map(({ country, title, value, note }, index) => (
        <View key={index} style={layout.row}>
          <Flag code={country} size={14} />
          <View style={layout.fill}>
            <AppText variant="label">{title}</AppText>
            {note !== undefined && <AppText variant="footnote">{note}</AppText>}
          </View>
          <AppText variant="labelStrong">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
