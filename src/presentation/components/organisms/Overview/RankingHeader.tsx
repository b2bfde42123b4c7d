import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSourceNames } from '../../../../domain/figures/attribution';
import { describeEntry } from '../../../../domain/figures/rankingFigures';
import {
  formatBasis,
  formatRankingPeriod,
  isRankingDelayed,
} from '../../../../domain/figures/rankingLabels';
import { METRIC_DEFINITIONS } from '../../../../domain/figures/rankingMetrics';
import { tabulateRanking } from '../../../../domain/figures/rankingTables';
import { joinParts } from '../../../../domain/format/text';
import { EU_AREA } from '../../../../domain/places/areas';
import { formatFill } from '../../../../domain/rules/gasFill';
import { findEntry, type Ranking } from '../../../../domain/rules/ranking';
import { useDisplayContext } from '../../../hooks/useDisplayContext';
import { useRecentGas } from '../../../hooks/useRecentGas';
import { AppText } from '../../atoms/Common/AppText';
import { IconButton } from '../../atoms/Common/IconButton';
import { Tag } from '../../atoms/Common/Tag';
import { RankingImage } from '../../molecules/Overview/RankingImage';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { ExplainSheet } from '../Sheet/ExplainSheet';
import { ExportSheet } from '../Sheet/ExportSheet';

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
  const [openSheet, setOpenSheet] = useState<'explain' | 'export' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { metric, entries, rankedCount } = ranking;
  const explainedEntry = [findEntry(ranking, countryCode), entries[0]].find(
    (entry) => entry && entry.value !== null,
  );
  const figure = explainedEntry && describeEntry(explainedEntry, ranking, context);
  return (
    <View style={styles.header}>
      <View style={[layout.fill, layout.tightStack]}>
        <AppText role="heading" variant="bodyStrong">
          {METRIC_DEFINITIONS[metric].title}
          <AppText variant="label" color={palette.textSoft}>
            {` · ${rankedCount}\u00a0of\u00a0${entries.length}\u00a0ranked`}
          </AppText>
        </AppText>
        <AppText variant="footnote">
          {joinParts(
            formatRankingPeriod(ranking, context.time),
            euFillText ?? formatBasis(metric, context.priceUnit),
            formatSourceNames(sourceIds),
          )}
        </AppText>
        {isRankingDelayed(ranking, context.time.nowMs) && (
          <Tag icon="time-outline" text="Delayed" color={palette.amber} />
        )}
      </View>
      <IconButton
        icon="share-outline"
        label="Share ranking"
        onPress={() => setOpenSheet('export')}
      />
      {figure && (
        <IconButton
          icon="information-circle-outline"
          label="Explain ranking"
          onPress={() => setOpenSheet('explain')}
        />
      )}
      {openSheet === 'explain' && figure && (
        <ExplainSheet figure={figure} sourceIds={sourceIds} onClose={closeSheet} />
      )}
      {openSheet === 'export' && (
        <ExportSheet
          table={tabulateRanking(ranking, context.time)}
          sourceIds={sourceIds}
          onClose={closeSheet}
        >
          <RankingImage ranking={ranking} />
        </ExportSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    marginRight: -spacing.sm,
  },
});
