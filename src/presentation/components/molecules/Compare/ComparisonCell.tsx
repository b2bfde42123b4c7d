import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatAmount,
  listEntryNotes,
  type DisplayContext,
} from '../../../presenters/Ranking/rankingLabels';
import { METRIC_DEFINITIONS } from '../../../presenters/Ranking/rankingMetrics';
import type { Ranking, RankingEntry } from '../../../../domain/ranking/ranking';
import { AppText } from '../../atoms/Common/AppText';
import { Flag } from '../../atoms/Common/Flag';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  entry: RankingEntry;
  ranking: Ranking;
  context: DisplayContext;
  isOwn: boolean;
  /** Makes a cell that has a value a button. */
  onPress?(): void;
}

export function ComparisonCell({ entry, ranking, context, isOwn, onPress }: Props): ReactElement {
  const { country, value } = entry;
  const { priceUnit, time } = context;
  const { title, formatValue } = METRIC_DEFINITIONS[ranking.metric];
  const labelParts = [
    country.name,
    isOwn && 'your country',
    value !== null && formatAmount(value, ranking.metric, priceUnit),
    ...listEntryNotes(entry, ranking, time, 'long'),
  ];
  const label = `${title}: ${labelParts.filter(Boolean).join(', ')}`;
  const cellProps = {
    testID: `comparison-${ranking.metric}-${country.code}`,
    style: [styles.cell, isOwn && styles.ownCell],
  };
  const content = (
    <>
      <View style={styles.country}>
        <Flag code={country.code} size={12} />
        <AppText variant="footnote" color={palette.textSoft}>
          {country.code}
        </AppText>
      </View>
      <AppText variant="control" style={layout.centeredText}>
        {formatValue(value, priceUnit)}
      </AppText>
      {listEntryNotes(entry, ranking, time, 'short').map((note) => (
        <AppText key={note} variant="footnote" style={styles.note}>
          {note}
        </AppText>
      ))}
    </>
  );

  if (!onPress || value === null) {
    return (
      <View accessible role="group" aria-label={label} {...cellProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={label} onPress={onPress} {...cellProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 1,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.row,
    backgroundColor: palette.inset,
  },
  ownCell: { borderColor: palette.highlight },
  country: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  note: { fontSize: 11, letterSpacing: -0.2, textAlign: 'center' },
});
