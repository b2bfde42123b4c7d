import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  ENERGY_SOURCE_NAMES,
  type EnergySource,
} from '../../../../domain/generation/GenerationSample';
import { formatNumber, formatPercent, formatQuantity } from '../../../../domain/format/numbers';
import type { MixSlice } from '../../../../domain/generation/generation';
import { AppText } from '../../atoms/Common/AppText';
import { ColorDot } from '../../atoms/Common/ColorDot';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette, sourceColors } from '../../theme/palette';

interface Props {
  slices: readonly MixSlice[];
  selectedSource: EnergySource;
  /** Every source with its MW, as against the largest few. */
  isDetailed?: boolean;
}

const SUMMARY_ROW_COUNT = 6;

/** The legend moves below the pie when it cannot have this width beside it. */
const MIN_WIDTHS = { summary: 146, detailed: 230 };

export function MixLegend({ slices, selectedSource, isDetailed }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const listedSlices = isDetailed
    ? slices
    : slices.filter((slice) => slice.mw > 0).slice(0, SUMMARY_ROW_COUNT);
  const flexBasis = (isDetailed ? MIN_WIDTHS.detailed : MIN_WIDTHS.summary) * fontScale;
  return (
    <View style={[styles.legend, { flexBasis }]}>
      {listedSlices.map(({ source, mw, sharePct }) => (
        <View key={source} accessible style={styles.row}>
          <ColorDot color={sourceColors[source]} />
          <AppText
            variant={source === selectedSource ? 'labelStrong' : 'label'}
            style={styles.name}
          >
            {ENERGY_SOURCE_NAMES[source]}
          </AppText>
          <View style={layout.row}>
            {isDetailed && (
              <AppText variant="label" color={palette.textSoft}>
                {formatQuantity(mw, 'MW')}
              </AppText>
            )}
            <AppText variant="labelStrong" style={isDetailed && styles.detailedShare}>
              {isDetailed || sharePct < 1 ? formatPercent(sharePct) : `${formatNumber(sharePct)}%`}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // No `flexShrink`: Yoga never wraps a row's only flexible child if it can both grow and shrink.
  legend: { flexGrow: 1, maxWidth: '100%', gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  name: { flexGrow: 1 },
  detailedShare: { minWidth: 46, textAlign: 'right' },
});
