import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { placeLabels } from './chartGeometry';
import { ChartLabel } from './ChartLabel';
import { Y_LABEL_GAP, type ChartLayout } from './chartLayout';
import type { AxisTick } from './chartTypes';
import { useChartInk } from './useChartInk';

interface Props {
  chartLayout: ChartLayout;
  ticks: readonly AxisTick[];
  unit: string;
}

/** The grid lines and the labels of both axes. */
export function ChartGrid({ chartLayout, ticks, unit }: Props): ReactElement {
  const ink = useChartInk();
  const { plot, scales, yLabels, width, height } = chartLayout;
  const gridLines = yLabels.map(({ value }) => `M${plot.left},${scales.y(value)}H${plot.right}`);
  const rules = ticks
    .filter((tick) => tick.hasRule)
    .map(({ index }) => `M${scales.x(index - 0.5)},${plot.top}V${plot.bottom}`);

  return (
    <>
      <Path d={[...gridLines, ...rules].join('')} stroke={ink.grid} fill="none" />
      <ChartLabel text={unit} x={0} y={7} anchor="start" />
      {yLabels.map(({ value, label }) => (
        <ChartLabel
          key={value}
          text={label}
          x={plot.left - Y_LABEL_GAP}
          y={scales.y(value)}
          anchor="end"
        />
      ))}
      {placeLabels(ticks, scales.x, width).map(({ label, centerX }) => (
        <ChartLabel key={centerX} text={label} x={centerX} y={height - 8} anchor="middle" />
      ))}
    </>
  );
}
