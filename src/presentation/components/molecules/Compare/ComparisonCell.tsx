import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ranking, RankingEntry } from '../../../../domain/ranking/ranking';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { getAreaName } from '../../../i18n/placeNames';
import {
  formatMetricValue,
  getMetricTitle,
  listEntryNotes,
} from '../../../presenters/Ranking/rankingLabels';
import { METRIC_DEFINITIONS } from '../../../presenters/Ranking/rankingMetrics';
import { AppText } from '../../atoms/Common/AppText';
import { Flag } from '../../atoms/Common/Flag';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  entry: RankingEntry;
  ranking: Ranking;
  isOwn: boolean;
  /** Makes a cell that has a value a button. */
  onPress?(): void;
}

export function ComparisonCell({ entry, ranking, isOwn, onPress }: Props): ReactElement {
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  const { country, value } = entry;
  const { formatValue } = METRIC_DEFINITIONS[ranking.metric];
  const labelParts = [
    getAreaName(country.code),
    isOwn && t`your country`,
    value !== null && formatMetricValue(value, ranking.metric, formatter),
    ...listEntryNotes(entry, ranking, 'long', nowMs, formatter),
  ];
  const label = `${getMetricTitle(ranking.metric)}: ${labelParts.filter(Boolean).join(', ')}`;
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
        {formatValue(value, formatter)}
      </AppText>
      {listEntryNotes(entry, ranking, 'short', nowMs, formatter).map((note) => (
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
