import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBasis, groupNotes } from '../../../presenters/Ranking/rankingLabels';
import { areAllEstimates } from '../../../presenters/Ranking/rankingTables';
import { joinParts } from '../../../i18n/joinParts';
import type { Ranking } from '../../../../domain/ranking/ranking';
import { useDisplayContext } from '../../../hooks/App/useDisplayContext';
import { AppText } from '../../atoms/Common/AppText';
import { MeterBar } from '../../atoms/Common/MeterBar';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { textStyles } from '../../theme/typography';
import { getValueColumnWidth, listRankingItems, type RankingItem } from './rankingItems';

interface Props {
  ranking: Ranking;
}

function listFootnotes(items: readonly RankingItem[], ranking: Ranking): string[] {
  // The image's frame states a qualifier that holds for every state.
  const omittedNote = areAllEstimates(ranking) ? 'estimate' : null;
  return groupNotes(
    items
      .flatMap(({ country, notes }) => notes.map((note) => ({ name: country.name, note })))
      .filter(({ note }) => note !== omittedNote),
  );
}

/** The ranking as a compact bar chart, without the user's own country and pins. */
export function RankingImage({ ranking }: Props): ReactElement {
  const context = useDisplayContext();
  const items = listRankingItems(ranking, context);
  const valueWidth = getValueColumnWidth(items, textStyles.labelStrong.fontSize);
  return (
    <>
      <AppText variant="footnote">
        {joinParts(
          `${ranking.rankedCount} of ${items.length} ranked`,
          formatBasis(ranking.metric, context.priceUnit),
        )}
      </AppText>
      <View style={styles.lines}>
        {items.slice(0, ranking.rankedCount).map(({ country, rank, barFraction, valueText }) => (
          <View key={country.code} style={layout.row}>
            <AppText
              variant="label"
              color={palette.textSoft}
              allowFontScaling={false}
              style={styles.rank}
            >
              {rank}
            </AppText>
            <AppText variant="label" allowFontScaling={false} style={styles.name}>
              {country.name}
            </AppText>
            <View style={layout.fill}>
              <MeterBar fraction={barFraction} />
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

const styles = StyleSheet.create({
  lines: { gap: 3 },
  rank: { minWidth: 17, textAlign: 'right' },
  name: { minWidth: 78 },
  value: { textAlign: 'right' },
});
