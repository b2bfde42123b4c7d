import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPrinting } from '../../../hooks/Print/usePrintScale';
import { AppText } from '../../atoms/Common/AppText';
import { ColorDot } from '../../atoms/Common/ColorDot';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { PrintStats } from '../Print/PrintStats';

export interface Stat {
  /** Names the figure in any language, as `stat-<id>` for tests. */
  id?: string;
  label: string;
  value: string;
  detail?: string;
  /** Ties the figure to a series of the chart. */
  color?: string;
}

interface Props {
  stats: readonly Stat[];
  /** Two equal columns where the text fits them. Otherwise each figure is as wide as its text. */
  hasTwoColumns?: boolean;
}

/** A few small figures side by side. */
export function StatRow({ stats, hasTwoColumns }: Props): ReactElement {
  if (useIsPrinting()) return <PrintStats stats={stats} />;
  return (
    <View style={styles.row}>
      {stats.map(({ id, label, value, detail, color }) => (
        <View
          key={label}
          accessible
          testID={id && `stat-${id}`}
          style={[styles.stat, hasTwoColumns && styles.halfWidth]}
        >
          <View style={styles.label}>
            {color !== undefined && <ColorDot color={color} />}
            <AppText variant="footnote" style={layout.shrink}>
              {label}
            </AppText>
          </View>
          <AppText variant="heading" style={styles.value}>
            {value}
          </AppText>
          {detail !== undefined && <AppText variant="footnote">{detail}</AppText>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  stat: { maxWidth: '100%', gap: 1 },
  halfWidth: { minWidth: '47%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  value: { fontSize: 18 },
});
