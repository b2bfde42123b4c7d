import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MixSlice } from '../../../../domain/generation/generation';
import type { EnergySource } from '../../../../domain/generation/GenerationSample';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { joinParts } from '../../../i18n/joinParts';
import { getSourceName } from '../../../presenters/Generation/sourceNames';
import { AppText } from '../../atoms/Common/AppText';
import { ColorDot } from '../../atoms/Common/ColorDot';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { palette, sourceColors } from '../../theme/palette';

interface Props {
  slices: readonly MixSlice[];
  selectedSource: EnergySource;
  /** Every source with its MW, as against the largest few. */
  isDetailed?: boolean;
  onSelect(source: EnergySource): void;
}

export const SUMMARY_ROW_COUNT = 5;

/** The legend moves below the pie when it cannot have this width beside it. */
const MIN_WIDTHS = { summary: 146, detailed: 230 };

export function MixLegend({ slices, selectedSource, isDetailed, onSelect }: Props): ReactElement {
  const { formatQuantity, formatPercent, formatFixedPercent } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const listedSlices = isDetailed
    ? slices
    : slices.filter((slice) => slice.mw > 0).slice(0, SUMMARY_ROW_COUNT);
  const flexBasis = (isDetailed ? MIN_WIDTHS.detailed : MIN_WIDTHS.summary) * fontScale;
  const formatShare = (sharePct: number): string =>
    isDetailed || sharePct < 1 ? formatPercent(sharePct) : formatFixedPercent(sharePct);
  return (
    <View style={[styles.legend, { flexBasis }]}>
      {listedSlices.map(({ source, mw, sharePct }) => (
        // Keyboards step through the sources with the pie.
        <Pressable
          key={source}
          role="button"
          aria-label={joinParts(
            getSourceName(source),
            isDetailed && formatQuantity(mw, 'MW'),
            formatShare(sharePct),
          )}
          tabIndex={-1}
          disabled={mw <= 0}
          onPress={() => onSelect(source)}
          style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
        >
          <ColorDot color={sourceColors[source]} />
          <AppText
            variant={source === selectedSource ? 'labelStrong' : 'label'}
            style={styles.name}
          >
            {getSourceName(source)}
          </AppText>
          <View style={layout.row}>
            {isDetailed && (
              <AppText variant="label" color={palette.textSoft}>
                {formatQuantity(mw, 'MW')}
              </AppText>
            )}
            <AppText variant="labelStrong" style={isDetailed && styles.detailedShare}>
              {formatShare(sharePct)}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // No `flexShrink`: Yoga never wraps a row's only flexible child if it can both grow and shrink.
  legend: { flexGrow: 1, maxWidth: '100%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    alignContent: 'center',
    columnGap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
  pressedRow: { opacity: 0.6 },
  name: { flexGrow: 1 },
  detailedShare: { minWidth: 46, textAlign: 'right' },
});
