import Svg from 'react-native-svg';
import { t } from '@lingui/core/macro';
import { sum } from 'd3-array';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { VictoryPie } from 'victory-native/lib/components/victory-pie';
import { Slice } from 'victory-native/lib/components/victory-primitives/slice';
import type { MixSlice } from '../../../../domain/generation/generation';
import type { EnergySource } from '../../../../domain/generation/GenerationSample';
import { playSelectionHaptic } from '../../../haptics';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useIsPrinting } from '../../../hooks/Print/usePrintScale';
import { getSourceName } from '../../../presenters/Generation/sourceNames';
import { ChartPath } from '../../atoms/Chart/ChartPath';
import { AppText } from '../../atoms/Common/AppText';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';
import { MIX_PIE_SIZE, spacing } from '../../theme/metrics';
import { palette, sourceColors } from '../../theme/palette';
import { PrintPie } from '../Print/PrintPie';
import { findSliceAtPoint } from './findSliceAtPoint';
import { MixLegend } from './MixLegend';

interface Props {
  /** Largest first. */
  slices: readonly MixSlice[];
  /** By default the largest. */
  selectedSource: EnergySource | undefined;
  isDetailed?: boolean;
  onSelect(source: EnergySource): void;
}

const CENTER = MIX_PIE_SIZE / 2;
const HOLE_RADIUS = 52;
const UNSELECTED_INSET = 6;

/**
 * A tap on a slice or on its name selects it. A tap in the hole, a key or a screen reader selects the
 * next one.
 */
export function MixPie({
  slices,
  selectedSource,
  isDetailed,
  onSelect,
}: Props): ReactElement | null {
  const { formatPercent, formatQuantity } = useFormatter();
  const isPrinting = useIsPrinting();
  const touchedSlice = useRef<MixSlice>(undefined);
  const drawnSlices = slices.filter((slice) => slice.mw > 0);
  const selectedIndex = Math.max(
    drawnSlices.findIndex((slice) => slice.source === selectedSource),
    0,
  );
  const selected = drawnSlices[selectedIndex];
  if (!selected) return null;
  if (isPrinting) {
    return (
      <PrintPie
        total={formatQuantity(
          sum(slices, (slice) => slice.mw),
          'MW',
        )}
        slices={drawnSlices.map(({ source, mw, sharePct }) => ({
          name: getSourceName(source),
          color: sourceColors[source],
          value: mw,
          valueText: formatPercent(sharePct),
        }))}
      />
    );
  }

  function recordTouch({ nativeEvent }: GestureResponderEvent): void {
    const point = { x: nativeEvent.locationX - CENTER, y: nativeEvent.locationY - CENTER };
    touchedSlice.current = findSliceAtPoint(drawnSlices, point, HOLE_RADIUS);
  }

  function selectSource(source: EnergySource): void {
    onSelect(source);
    playSelectionHaptic();
  }

  function selectSlice(): void {
    const nextSlice = drawnSlices[(selectedIndex + 1) % drawnSlices.length]!;
    selectSource((touchedSlice.current ?? nextSlice).source);
    touchedSlice.current = undefined;
  }

  const name = getSourceName(selected.source);
  const share = formatPercent(selected.sharePct);
  const power = formatQuantity(selected.mw, 'MW');
  return (
    <View style={[styles.chart, isDetailed && styles.detailedChart]}>
      <Touchable
        testID="mix-pie"
        label={t`${name} ${share} ${power}. Show the next source`}
        onPressIn={recordTouch}
        onPress={selectSlice}
      >
        <View style={styles.pie}>
          <Svg width={MIX_PIE_SIZE} height={MIX_PIE_SIZE}>
            <VictoryPie
              standalone={false}
              width={MIX_PIE_SIZE}
              height={MIX_PIE_SIZE}
              padding={0}
              data={drawnSlices}
              x="source"
              y="mw"
              colorScale={drawnSlices.map((slice) => sourceColors[slice.source])}
              innerRadius={HOLE_RADIUS}
              radius={({ index }) => (index === selectedIndex ? CENTER : CENTER - UNSELECTED_INSET)}
              cornerRadius={4}
              labels={() => null}
              dataComponent={<Slice padAngle={1.5} pathComponent={<ChartPath />} />}
            />
          </Svg>
          <View style={[StyleSheet.absoluteFill, layout.centered]}>
            <AppText
              variant="footnote"
              color={palette.textSoft}
              allowFontScaling={false}
              style={styles.name}
            >
              {name}
            </AppText>
            <AppText variant="heading" allowFontScaling={false}>
              {share}
            </AppText>
            <AppText variant="footnote" color={palette.textSoft} allowFontScaling={false}>
              {power}
            </AppText>
          </View>
        </View>
      </Touchable>
      <MixLegend
        slices={slices}
        selectedSource={selected.source}
        isDetailed={isDetailed}
        onSelect={selectSource}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  detailedChart: { marginVertical: spacing.sm },
  // Touches land on the button itself, so their coordinates are relative to the whole pie.
  pie: { pointerEvents: 'none' },
  // A long name wraps inside the hole.
  name: { maxWidth: 1.7 * HOLE_RADIUS, textAlign: 'center' },
});
