import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { fontFamilies } from '../../theme/typography';
import { ChartSwatch } from './ChartSwatch';
import type { LegendItem, ReadoutRow } from './chartTypes';

interface Props {
  title: string;
  rows: readonly ReadoutRow[];
  index: number;
}

/** The read-out lies over the plot, so larger text would hide the chart. */
const MAX_FONT_SCALE = 1.3;

const RowName = memo(function RowName({ name, color, pattern }: LegendItem): ReactElement {
  return (
    <>
      <ChartSwatch color={color} pattern={pattern} />
      <AppText variant="footnote" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.name}>
        {name}
      </AppText>
    </>
  );
});

/** The values of the touched point. */
export function ChartReadout({ title, rows, index }: Props): ReactElement {
  return (
    <View testID="chart-readout" style={styles.readout}>
      <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.strongText}>
        {title}
      </AppText>
      {rows.map(({ name, color, pattern, getText }) => (
        <View key={name} style={styles.row}>
          <RowName name={name} color={color} pattern={pattern} />
          <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.strongText}>
            {getText(index)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    maxWidth: '100%',
    gap: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: palette.canvas,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexGrow: 1, flexShrink: 1 },
  strongText: { fontFamily: fontFamilies.bold, fontSize: 12, fontVariant: ['tabular-nums'] },
});
