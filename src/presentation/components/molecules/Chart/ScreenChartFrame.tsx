import Svg from 'react-native-svg';
import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useCardColumns } from '../../../hooks/Layout/useCardColumns';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import { spacing } from '../../theme/metrics';
import { Legend } from '../Common/Legend';
import { annotateAxis } from './chartAxes';
import { ChartGrid } from './ChartGrid';
import { getChartLayout } from './chartLayout';
import { ChartScrubber } from './ChartScrubber';
import { ChartSwatch } from './ChartSwatch';
import type { ChartFrameProps } from './chartTypes';
import { INCOMPLETE_STYLE, IncompleteMarks } from './IncompleteMarks';

const DEFAULT_HEIGHT = 200;

/** A card's padding and border. */
const CARD_INSETS = 2 * (spacing.xl + 1);

/** The axes, legend, read-out and screen reader summary of a chart in a card. */
export function ScreenChartFrame(props: ChartFrameProps): ReactElement {
  const { summary, axis, unit, legend, readoutRows, children, height = DEFAULT_HEIGHT } = props;
  // Starting from a card's width lets the first render draw the chart at its final size.
  const { cardWidth } = useCardColumns();
  const [width, setWidth] = useState(Math.floor(cardWidth - CARD_INSETS));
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
        getPinAction={props.getPinAction}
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
