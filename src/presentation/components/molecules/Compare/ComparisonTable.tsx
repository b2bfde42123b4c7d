import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  formatBasis,
  formatRankingPeriod,
  isRankingDelayed,
} from '../../../presenters/Ranking/rankingLabels';
import { METRIC_DEFINITIONS } from '../../../presenters/Ranking/rankingMetrics';
import { joinParts } from '../../../i18n/joinParts';
import type { MetricComparison } from '../../../../domain/ranking/comparison';
import type { RankingMetric } from '../../../../domain/ranking/ranking';
import { useDisplayContext } from '../../../hooks/App/useDisplayContext';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { ComparisonCell } from './ComparisonCell';

export interface CellAddress {
  metric: RankingMetric;
  countryCode: string;
}

interface Props {
  comparisons: readonly MetricComparison[];
  ownCode?: string;
  /** An exported image needs periods that can be read on any day. */
  formatPeriod?: typeof formatRankingPeriod;
  onCellPress?(address: CellAddress): void;
}

const MIN_CELL_WIDTH = 64;
const CELL_MARGIN = 1.5;
/** How far the cells reach into the card's padding. */
const GRID_OVERHANG = 10;
/** The margin, padding and border around the cells in an exported image, which has the least room. */
const GRID_INSETS = 2 * (2 * spacing.xl + 1 - GRID_OVERHANG);

/** As few rows as the width allows, filled evenly. */
function useColumnCount(cellCount: number): number {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, MAX_CONTENT_WIDTH) - GRID_INSETS;
  const fittingCount = Math.max(Math.floor(gridWidth / (MIN_CELL_WIDTH * fontScale)), 1);
  return Math.ceil(cellCount / Math.ceil(cellCount / fittingCount));
}

/** A section for each figure, with the countries side by side. */
export function ComparisonTable({
  comparisons,
  ownCode,
  formatPeriod = formatRankingPeriod,
  onCellPress,
}: Props): ReactElement {
  const context = useDisplayContext();
  const columnCount = useColumnCount(comparisons[0]?.entries.length ?? 1);
  return (
    <View style={styles.table}>
      {comparisons.map(({ ranking, entries }) => {
        const { metric } = ranking;
        const basis = formatBasis(metric, context.priceUnit);
        const isDelayed = isRankingDelayed(ranking, context.time.nowMs);
        return (
          <View key={metric}>
            <View style={layout.spreadRow}>
              <AppText role="heading" variant="control" style={layout.shrink}>
                {METRIC_DEFINITIONS[metric].title}
              </AppText>
              <AppText
                variant="footnote"
                color={isDelayed ? palette.amber : palette.textSoft}
                style={layout.shrink}
              >
                {joinParts(formatPeriod(ranking, context.time), isDelayed && 'Delayed')}
              </AppText>
            </View>
            {basis !== '' && <AppText variant="footnote">{basis}</AppText>}
            <View style={styles.grid}>
              {entries.map((entry) => {
                const countryCode = entry.country.code;
                return (
                  <View key={countryCode} style={[styles.slot, { width: `${100 / columnCount}%` }]}>
                    <ComparisonCell
                      entry={entry}
                      ranking={ranking}
                      context={context}
                      isOwn={countryCode === ownCode}
                      onPress={onCellPress && (() => onCellPress({ metric, countryCode }))}
                    />
                  </View>
                );
              })}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.lg, paddingTop: spacing.xs },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: spacing.xs,
    marginHorizontal: -GRID_OVERHANG,
  },
  slot: { padding: CELL_MARGIN },
});
