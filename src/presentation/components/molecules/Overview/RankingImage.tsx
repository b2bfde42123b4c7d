import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ranking } from '../../../../domain/ranking/ranking';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { joinParts } from '../../../i18n/joinParts';
import { getAreaName } from '../../../i18n/placeNames';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import {
  formatBasis,
  formatRankedCount,
  groupNotes,
} from '../../../presenters/Ranking/rankingLabels';
import { areAllEstimates } from '../../../presenters/Ranking/rankingTables';
import { AppText } from '../../atoms/Common/AppText';
import { MeterBar } from '../../atoms/Common/MeterBar';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { textStyles } from '../../theme/typography';
import {
  getNameColumnWidth,
  getValueColumnWidth,
  listRankingItems,
  type RankingItem,
} from './rankingItems';
import { PrintBarList } from '../Print/PrintBarList';

interface Props {
  ranking: Ranking;
}

function listFootnotes(items: readonly RankingItem[], ranking: Ranking): string[] {
  // The image's frame states a qualifier that holds for every state.
  const omittedNote = areAllEstimates(ranking) ? getQualifierLabel('estimate') : null;
  return groupNotes(
    items
      .flatMap(({ country, notes }) =>
        notes.map((note) => ({ name: getAreaName(country.code), note })),
      )
      .filter(({ note }) => note !== omittedNote),
  );
}

/** The ranking as a compact bar chart, without the user's own country and pins. */
export function RankingImage({ ranking }: Props): ReactElement {
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  const items = listRankingItems(ranking, nowMs, formatter);
  const valuedItems = items.filter((item) => item.value !== null);
  const nameWidth = getNameColumnWidth(items, textStyles.label.fontSize);
  const valueWidth = getValueColumnWidth(items, textStyles.labelStrong.fontSize);
  return (
    <>
      <AppText variant="footnote">
        {joinParts(formatRankedCount(ranking), formatBasis(ranking.metric, formatter))}
      </AppText>
      <View style={styles.lines}>
        {valuedItems.map(({ country, rank, barFraction, valueText }) => (
          <View key={country.code} style={layout.row}>
            <AppText
              variant="label"
              color={palette.textSoft}
              allowFontScaling={false}
              style={styles.rank}
            >
              {rank}
            </AppText>
            <AppText variant="label" allowFontScaling={false} style={{ minWidth: nameWidth }}>
              {getAreaName(country.code)}
            </AppText>
            <View style={layout.fill}>
              {barFraction === null ? (
                <AppText variant="footnote" allowFontScaling={false}>{t`not ranked`}</AppText>
              ) : (
                <MeterBar fraction={barFraction} />
              )}
            </View>
            <AppText
              variant="labelStrong"
              allowFontScaling={false}
              style={[styles.value, { minWidth: valueWidth }]}
            >
              {valueText}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.lines}>
        {listFootnotes(items, ranking).map((footnote) => (
          <AppText key={footnote} variant="footnote">
            {footnote}
          </AppText>
        ))}
      </View>
    </>
  );
}

export function PrintRanking({ ranking }: Props): ReactElement {
  const formatter = useFormatter();
  const items = listRankingItems(ranking, useDeviceTime().nowMs, formatter);
  const bars = items
    .filter((item) => item.value !== null)
    .map(({ country, barFraction, valueText }) => ({
      name: getAreaName(country.code),
      value: barFraction && Math.min(barFraction, 1),
      valueText,
      detail: barFraction === null ? t`not ranked` : undefined,
    }));
  return (
    <>
      <PrintBarList
        unit={joinParts(formatRankedCount(ranking), formatBasis(ranking.metric, formatter))}
        bars={bars}
      />
      <AppText variant="footnote">{joinParts(...listFootnotes(items, ranking))}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 3 },
  rank: { minWidth: 17, textAlign: 'right' },
  value: { textAlign: 'right' },
});
