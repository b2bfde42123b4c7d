import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { fontFamilies } from '../../theme/typography';
import { ChartSwatch } from './ChartSwatch';
import type { LegendItem, ReadoutRow } from './chartTypes';

interface Props {
  rows: readonly ReadoutRow[];
  index: number;
}

/** A longer list runs in columns of at least `MIN_COLUMN_WIDTH`. */
const MAX_SINGLE_COLUMN_ROWS = 5;
const MIN_COLUMN_WIDTH = 146;

const RowName = memo(function RowName({ name, color, pattern }: LegendItem): ReactElement {
  return (
    <>
      <ChartSwatch color={color} pattern={pattern} />
      <AppText variant="footnote" color={palette.textStrong} style={layout.fill}>
        {name}
      </AppText>
    </>
  );
});

/** Every series' value at the touched point. It takes the legend's place, and hides no data. */
export function ChartReadout({ rows, index }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = rows.length > MAX_SINGLE_COLUMN_ROWS ? MIN_COLUMN_WIDTH * fontScale : '100%';

  return (
    <View testID="chart-readout" style={styles.readout}>
      {rows.map(({ name, color, pattern, getText }) => (
        <View key={name} style={[styles.row, { flexBasis }]}>
          <RowName name={name} color={color} pattern={pattern} />
          <AppText style={styles.value}>{getText(index)}</AppText>
        </View>
      ))}
      {/* Keeps a row that is alone on the last line as narrow as the others. */}
      <View style={[styles.row, { flexBasis }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 2 },
  row: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 5 },
  value: { maxWidth: '65%', fontFamily: fontFamilies.bold, fontSize: 12, textAlign: 'right' },
});
