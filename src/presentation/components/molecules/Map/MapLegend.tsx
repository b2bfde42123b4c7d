import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  entries: readonly { symbol: ReactNode; text: string }[];
}

/** Larger text would take the map's room. The list and the sheets say the same at full size. */
export const MAX_FOOTER_FONT_SCALE = 1.3;

export function MapLegend({ entries }: Props): ReactElement {
  return (
    <View testID="map-legend" style={styles.legend}>
      {entries.map(({ symbol, text }) => (
        <View key={text} style={[layout.row, styles.entry]}>
          <View aria-hidden>{symbol}</View>
          <AppText
            variant="footnote"
            color={palette.textSoft}
            maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}
            style={layout.shrink}
          >
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
  entry: { flexShrink: 1, gap: spacing.xs },
});
