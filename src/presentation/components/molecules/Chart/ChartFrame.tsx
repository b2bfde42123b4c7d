import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import Svg from 'react-native-svg';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/metrics';
import { ChartGrid } from './ChartGrid';
import { getChartLayout } from './chartLayout';
import { ChartLegend } from './ChartLegend';
import { ChartScrubber } from './ChartScrubber';
import type { ChartProps, ChartScales, LegendItem, ReadoutRow, ValueRange } from './chartTypes';

interface Props extends ChartProps {
  valueRange: ValueRange;
  legend: readonly LegendItem[];
  readoutRows: readonly ReadoutRow[];
  /** Draws the series as SVG elements. */
  children(scales: ChartScales): ReactNode;
}

const DEFAULT_HEIGHT = 200;

/** The screen's margins and a card's padding and border. */
const CARD_INSETS = 2 * (spacing.lg + spacing.xl + 1);

/** The axes, legend, read-out and screen reader summary that every chart shares. */
export function ChartFrame(props: Props): ReactElement {
  const { summary, axis, unit, legend, readoutRows, children, height = DEFAULT_HEIGHT } = props;
  // Starting from a card's width lets the first render draw the chart at its final size.
  const cardWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - CARD_INSETS;
  const [width, setWidth] = useState(Math.floor(cardWidth));
  const chartLayout = getChartLayout(props, width, height);

  function updateWidth({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) setWidth(Math.floor(nativeEvent.layout.width));
  }

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={updateWidth}
        style={[styles.plot, { height }]}
      >
        <Svg width={width} height={height} style={styles.drawing}>
          <ChartGrid chartLayout={chartLayout} ticks={axis.ticks} unit={unit} />
          {children(chartLayout.scales)}
        </Svg>
        {/* The key drops a pinned read-out when the chart switches to other data. */}
        <ChartScrubber key={summary} axis={axis} chartLayout={chartLayout} rows={readoutRows} />
      </View>
      <ChartLegend items={legend} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A long read-out reaches over the legend and whatever follows the chart.
  chart: { gap: spacing.sm, zIndex: 1 },
  plot: { zIndex: 1 },
  drawing: { position: 'absolute' },
});
