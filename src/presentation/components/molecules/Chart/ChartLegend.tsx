import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { ChartSwatch } from './ChartSwatch';
import type { LegendItem } from './chartTypes';

interface Props {
  items: readonly LegendItem[];
}

export function ChartLegend({ items }: Props): ReactElement {
  return (
    <View style={styles.legend}>
      {items.map(({ name, color, pattern }) => (
        <View key={name} style={styles.item}>
          <ChartSwatch color={color} pattern={pattern} />
          <AppText variant="footnote" color={palette.textStrong} style={layout.shrink}>
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 6 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
});
