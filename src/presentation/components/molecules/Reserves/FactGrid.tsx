import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReserveDetails } from '../../../presenters/Reserves/reserveDetails';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

type Props = Pick<ReserveDetails, 'facts' | 'missingFactsNote'>;

const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

/** Labelled values in two columns, or in one with large text. */
export function FactGrid({ facts, missingFactsNote }: Props): ReactElement {
  const width = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {facts.map(({ id, label, value }) => (
        <View key={id} accessible testID={`fact-${id}`} style={[styles.fact, { width }]}>
          <AppText variant="footnote">{label}</AppText>
          <AppText variant="control">{value}</AppText>
        </View>
      ))}
      {missingFactsNote !== undefined && (
        <AppText variant="footnote" style={layout.shrink}>
          {missingFactsNote}
        </AppText>
      )}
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
