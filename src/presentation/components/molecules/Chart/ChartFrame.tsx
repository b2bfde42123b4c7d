import { t } from '@lingui/core/macro';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import Svg from 'react-native-svg';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/metrics';
import { Legend } from '../Common/Legend';
import { ChartGrid } from './ChartGrid';
import { getChartLayout } from './chartLayout';
import { ChartScrubber } from './ChartScrubber';
import { ChartSwatch } from './ChartSwatch';
import type { ChartProps, ChartScales, LegendItem, ReadoutRow, ValueRange } from './chartTypes';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { annotateAxis } from './chartAxes';
import { INCOMPLETE_STYLE, IncompleteMarks } from './IncompleteMarks';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';

interface Props extends ChartProps {
  valueRange: ValueRange;
  legend: readonly LegendItem[];
  /** The first also stands beside the cursor. */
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
  const formatter = useFormatter();
  const chartLayout = getChartLayout(props, width, height, formatter);
  const { incompleteFlags = [] } = props;
  const hasIncompletePoints = incompleteFlags.includes(true);
  const legendItems = hasIncompletePoints
    ? [...legend, { name: t`Incomplete`, ...INCOMPLETE_STYLE }]
    : legend;
  const legendEntries = legendItems.map(({ name, color, pattern }) => ({
    text: name,
    symbol: <ChartSwatch color={color} pattern={pattern} />,
  }));

  function updateWidth({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) setWidth(Math.floor(nativeEvent.layout.width));
  }

  return (
    <View onLayout={updateWidth} style={styles.chart}>
      <ChartScrubber
        axis={annotateAxis(
          axis,
          (index) => incompleteFlags[index] && getQualifierLabel('incomplete'),
        )}
        summary={summary}
        chartLayout={chartLayout}
        rows={readoutRows}
        legend={<Legend entries={legendEntries} />}
      >
        <View style={styles.drawing}>
          <Svg width={width} height={height}>
            <ChartGrid chartLayout={chartLayout} ticks={axis.ticks} unit={unit} />
            {hasIncompletePoints && (
              <IncompleteMarks chartLayout={chartLayout} flags={incompleteFlags} />
            )}
            {children(chartLayout.scales)}
          </Svg>
        </View>
      </ChartScrubber>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm, marginTop: spacing.xs },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
