import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReserveDetails } from '../../../../domain/figures/reserveDetails';
import { AppText } from '../../atoms/Common/AppText';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  facts: ReserveDetails['facts'];
}

/** Labelled values in two columns. */
export function FactGrid({ facts }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {facts.map(([label, value]) => (
        <View key={label} accessible testID={`fact-${label}`} style={styles.fact}>
          <AppText variant="footnote">{label}</AppText>
          <AppText variant="control">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 10,
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: palette.inset,
  },
  fact: { width: '50%', gap: 2, paddingRight: spacing.xs },
});
