import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { MAX_FONT_SCALES } from '../../theme/typography';

interface Props {
  entries: readonly { symbol: ReactNode; text: string }[];
  /** Set under a map, where a larger legend would take the map's room. */
  isCompact?: boolean;
}

export function Legend({ entries, isCompact }: Props): ReactElement {
  return (
    <View style={[styles.legend, isCompact && styles.compactLegend]}>
      {entries.map(({ symbol, text }) => (
        <View key={text} style={styles.entry}>
          <View aria-hidden>{symbol}</View>
          <AppText
            variant="footnote"
            color={palette.textStrong}
            maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALES.fixedBar : MAX_FONT_SCALES.content}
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
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 6 },
  compactLegend: { columnGap: spacing.sm, rowGap: 2 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
});
