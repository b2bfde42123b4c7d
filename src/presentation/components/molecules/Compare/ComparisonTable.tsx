import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MetricComparison } from '../../../../domain/ranking/comparison';
import type { RankingMetric } from '../../../../domain/ranking/ranking';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { joinParts } from '../../../i18n/joinParts';
import {
  formatBasis,
  formatFullRankingPeriod,
  formatRankingPeriod,
  getMetricTitle,
  isRankingDelayed,
  listEntryNotes,
} from '../../../presenters/Ranking/rankingLabels';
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
  hasFullPeriods?: boolean;
  onCellPress?(address: CellAddress): void;
}

const MIN_CELL_WIDTH = 64;
/** The mean width of a character of a cell's note. */
const NOTE_CHARACTER_WIDTH = 6.4;
const CELL_MARGIN = 1.5;
/** How far the cells reach into the card's padding. */
const GRID_OVERHANG = 10;
/** The margin, padding and border around the cells in an exported image, which has the least room. */
const GRID_INSETS = 2 * (2 * spacing.xl + 1 - GRID_OVERHANG);

/** Wide enough that no word of a note breaks. */
function getCellWidth(notes: readonly string[]): number {
  const words = notes.flatMap((note) => note.split(' '));
  return Math.max(MIN_CELL_WIDTH, ...words.map((word) => word.length * NOTE_CHARACTER_WIDTH));
}

/** As few rows as the width allows, filled evenly. */
function useColumnCount(cellCount: number, cellWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, MAX_CONTENT_WIDTH) - GRID_INSETS;
  const fittingCount = Math.max(Math.floor(gridWidth / (cellWidth * fontScale)), 1);
  return Math.ceil(cellCount / Math.ceil(cellCount / fittingCount));
}

/** A section for each figure, with the countries side by side. */
export function ComparisonTable({
  comparisons,
  ownCode,
  hasFullPeriods,
  onCellPress,
}: Props): ReactElement {
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  const notes = comparisons.flatMap(({ ranking, entries }) =>
    entries.flatMap((entry) => listEntryNotes(entry, ranking, 'short', nowMs, formatter)),
  );
  const columnCount = useColumnCount(comparisons[0]?.entries.length ?? 1, getCellWidth(notes));
  return (
    <View style={styles.table}>
      {comparisons.map(({ ranking, entries }) => {
        const { metric } = ranking;
        const basis = formatBasis(metric, formatter);
        const period = hasFullPeriods
          ? formatFullRankingPeriod(ranking, formatter)
          : formatRankingPeriod(ranking, nowMs, formatter);
        const isDelayed = isRankingDelayed(ranking, nowMs);
        return (
          <View key={metric}>
            <View style={layout.spreadRow}>
              <AppText role="heading" variant="control" style={layout.shrink}>
                {getMetricTitle(metric)}
              </AppText>
              <AppText
                variant="footnote"
                color={isDelayed ? palette.amber : palette.textSoft}
                style={layout.shrink}
              >
                {joinParts(period, isDelayed && t`Delayed`)}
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
