import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReserveDetails } from '../../../presenters/Reserves/reserveDetails';
import { AppText } from '../../atoms/Common/AppText';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  facts: ReserveDetails['facts'];
}

const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

/** Labelled values in two columns, or in one with large text. */
export function FactGrid({ facts }: Props): ReactElement {
  const width = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {facts.map(({ id, label, value }) => (
        <View key={id} accessible testID={`fact-${id}`} style={[styles.fact, { width }]}>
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
  fact: { gap: 2, paddingRight: spacing.xs },
});
