import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EU_AREA } from '../../../../domain/places/areas';
import { findEntry, type Ranking } from '../../../../domain/ranking/ranking';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useRecentGas } from '../../../hooks/Gas/useRecentGas';
import type { Formatter } from '../../../i18n/Formatter';
import { joinParts } from '../../../i18n/joinParts';
import { formatSourceNames } from '../../../presenters/Common/attribution';
import { formatFill } from '../../../presenters/Gas/gasLabels';
import { describeEntry } from '../../../presenters/Ranking/rankingFigures';
import {
  formatBasis,
  formatRankedCount,
  formatRankingPeriod,
  getMetricBasis,
  getMetricTitle,
  isRankingDelayed,
} from '../../../presenters/Ranking/rankingLabels';
import { listMetricSources } from '../../../presenters/Ranking/rankingMetrics';
import { tabulateRanking } from '../../../presenters/Ranking/rankingTables';
import { AppText } from '../../atoms/Common/AppText';
import { DelayedTag } from '../../atoms/Common/DelayedTag';
import { PrintRanking, RankingImage } from '../../molecules/Overview/RankingImage';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { ExplainButton } from '../Sheet/ExplainButton';
import { ExportButton } from '../Sheet/ExportButton';
import type { Preferences } from '../../../../domain/preferences/Preferences';
import { RankingMapImage } from '../../molecules/Overview/RankingMap';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { PrintRankingMap } from '../../molecules/Overview/PrintRankingMap';

interface Props {
  ranking: Ranking;
  sourceIds: readonly string[];
  /** The country to explain. If it has no figure, the first in the ranking is explained. */
  countryCode: string;
  view: Preferences['overviewView'];
  onViewChange(view: Preferences['overviewView']): void;
}

/** "EU 64.3%" on the gas day of a storage ranking, and null otherwise. */
function useEuFillText({ metric, period }: Ranking, formatter: Formatter): string | null {
  const euDay = useRecentGas(EU_AREA).rows.find((row) => row.gasDay === period);
  if (metric !== 'gasFill' || !euDay || euDay.fullPct === null) return null;
  const fill = formatFill(euDay.fullPct, formatter);
  return euDay.estimated
    ? t`EU ${fill} (estimate)`
    : t({ message: `EU ${fill}`, comment: "How full the whole EU's gas storage is" });
}

/** What is ranked, for which period and from which source, with Explain, Share and the view's switch. */
export function RankingHeader({
  ranking,
  sourceIds,
  countryCode,
  view,
  onViewChange,
}: Props): ReactElement {
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  const euFillText = useEuFillText(ranking, formatter);
  const { metric, entries } = ranking;
  const isMap = view === 'map';
  const explainedEntry = [findEntry(ranking, countryCode), entries[0]].find(
    (entry) => entry && entry.value !== null,
  );
  const subject = t({
    message: `ranking`,
    comment: 'For screen readers: what a button shares or explains',
  });
  return (
    <View style={[layout.tightStack, styles.header]}>
      <View style={styles.titleRow}>
        <View accessible role="heading" style={styles.title}>
          <AppText variant="bodyStrong" style={layout.shrink}>
            {getMetricTitle(metric)}
          </AppText>
          <AppText variant="label" color={palette.textSoft} style={layout.shrink}>
            {formatRankedCount(ranking)}
          </AppText>
        </View>
        <ExportButton
          subject={subject}
          sourceIds={sourceIds}
          getTable={() => tabulateRanking(ranking, formatter)}
          renderPrint={() =>
            isMap ? <PrintRankingMap ranking={ranking} /> : <PrintRanking ranking={ranking} />
          }
          getPrintHeadline={() => describeEntry(entries[0]!, ranking, formatter)}
          renderImage={() =>
            isMap ? <RankingMapImage ranking={ranking} /> : <RankingImage ranking={ranking} />
          }
        />
        {explainedEntry && (
          <ExplainButton
            subject={subject}
            getFigure={() => describeEntry(explainedEntry, ranking, formatter)!}
            sourceIds={listMetricSources(metric, [explainedEntry], sourceIds)}
          />
        )}
      </View>
      <View style={styles.captionRow}>
        <AppText variant="footnote" style={styles.caption}>
          {joinParts(
            formatRankingPeriod(ranking, nowMs, formatter),
            euFillText,
            isMap ? formatBasis(metric, formatter) : getMetricBasis(metric),
            formatSourceNames(sourceIds),
          )}
        </AppText>
        <ActionButton
          icon={isMap ? 'list' : 'map-outline'}
          title={isMap ? t`List` : t`Map`}
          onPress={() => onViewChange(isMap ? 'list' : 'map')}
        />
      </View>
      {isRankingDelayed(ranking, nowMs) && <DelayedTag />}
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
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    marginRight: -spacing.xl,
  },
});
