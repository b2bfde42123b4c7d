import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSourceNames } from '../../../presenters/Common/attribution';
import { describeEntry } from '../../../presenters/Ranking/rankingFigures';
import { formatRankingPeriod, isRankingDelayed } from '../../../presenters/Ranking/rankingLabels';
import { listMetricSources, METRIC_DEFINITIONS } from '../../../presenters/Ranking/rankingMetrics';
import { tabulateRanking } from '../../../presenters/Ranking/rankingTables';
import { joinParts } from '../../../i18n/joinParts';
import { EU_AREA } from '../../../../domain/places/areas';
import { formatFill } from '../../../../domain/gas/gasFill';
import { findEntry, type Ranking } from '../../../../domain/ranking/ranking';
import { useDisplayContext } from '../../../hooks/App/useDisplayContext';
import { useRecentGas } from '../../../hooks/Gas/useRecentGas';
import { AppText } from '../../atoms/Common/AppText';
import { DelayedTag } from '../../atoms/Common/DelayedTag';
import { RankingImage } from '../../molecules/Overview/RankingImage';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { ExplainButton } from '../Sheet/ExplainButton';
import { ExportButton } from '../Sheet/ExportButton';

interface Props {
  ranking: Ranking;
  sourceIds: readonly string[];
  /** The country to explain. If it has no figure, the first in the ranking is explained. */
  countryCode: string;
}

/** "EU 64.3%" on the gas day of a storage ranking, and null otherwise. */
function useEuFillText({ metric, period }: Ranking): string | null {
  const euDay = useRecentGas(EU_AREA).rows.find((row) => row.gasDay === period);
  if (metric !== 'gasFill' || !euDay || euDay.fullPct === null) return null;
  return `EU ${formatFill(euDay.fullPct)}${euDay.estimated ? ' (estimate)' : ''}`;
}

/** What is ranked, for which period and from which source, with Explain and Share. */
export function RankingHeader({ ranking, sourceIds, countryCode }: Props): ReactElement {
  const context = useDisplayContext();
  const euFillText = useEuFillText(ranking);
  const { metric, entries, rankedCount } = ranking;
  const { title, basis } = METRIC_DEFINITIONS[metric];
  const explainedEntry = [findEntry(ranking, countryCode), entries[0]].find(
    (entry) => entry && entry.value !== null,
  );
  const figure = explainedEntry && describeEntry(explainedEntry, ranking, context);
  return (
    <View style={[layout.tightStack, styles.header]}>
      <View style={styles.titleRow}>
        <View accessible role="heading" style={styles.title}>
          <AppText variant="bodyStrong" style={layout.shrink}>
            {title}
          </AppText>
          <AppText variant="label" color={palette.textSoft} style={layout.shrink}>
            {rankedCount} of {entries.length} ranked
          </AppText>
        </View>
        <ExportButton
          subject="ranking"
          sourceIds={sourceIds}
          getTable={() => tabulateRanking(ranking, context)}
          renderImage={() => <RankingImage ranking={ranking} />}
        />
        {figure && (
          <ExplainButton
            subject="ranking"
            figure={figure}
            sourceIds={listMetricSources(metric, [explainedEntry], sourceIds)}
          />
        )}
      </View>
      <AppText variant="footnote">
        {joinParts(
          formatRankingPeriod(ranking, context.time),
          euFillText,
          basis,
          formatSourceNames(sourceIds),
        )}
      </AppText>
      {isRankingDelayed(ranking, context.time.nowMs) && <DelayedTag />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    zIndex: 1,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    marginRight: -spacing.xl,
  },
});
