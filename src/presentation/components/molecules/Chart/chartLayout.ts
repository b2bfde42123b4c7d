import { scaleLinear } from 'd3-scale';
import { estimateLabelWidth, getValueRange } from './chartGeometry';
import type { ChartProps, ChartScales, ValueRange } from './chartTypes';
import type { NumberFormatter } from '../../../i18n/numberFormatter';
import { countDecimals } from '../../../../domain/shared/decimal';

/** Room for the unit above the plot, and for the x labels below it. */
const PLOT_INSETS = { top: 24, bottom: 22, right: 5 } as const;
export const Y_LABEL_GAP = 6;

const Y_TICK_COUNT = 4;

export interface ChartLayout {
  width: number;
  height: number;
  plot: { left: number; right: number; top: number; bottom: number };
  scales: ChartScales;
  yLabels: { value: number; label: string }[];
}

interface Options extends Pick<ChartProps, 'axis' | 'yTicks' | 'toAxisValue'> {
  valueRange: ValueRange;
}

/** Each point of the axis gets an equal slot, and stands at its centre. */
export function getChartLayout(
  { axis, valueRange, yTicks, toAxisValue = Number }: Options,
  width: number,
  height: number,
  { formatNumber }: NumberFormatter,
): ChartLayout {
  const bottom = height - PLOT_INSETS.bottom;
  const y = scaleLinear(getValueRange([valueRange, yTicks ?? []]), [bottom, PLOT_INSETS.top]);
  // Rounding the ends to a finer step than the ticks leaves less of the plot empty.
  const tickValues = yTicks ?? y.nice(2 * Y_TICK_COUNT).ticks(Y_TICK_COUNT);
  const decimals = Math.max(...tickValues.map((value) => countDecimals(toAxisValue(value))));
  const yLabels = tickValues.map((value) => ({
    value,
    label: formatNumber(toAxisValue(value), decimals),
  }));

  const left = Math.max(...yLabels.map(({ label }) => estimateLabelWidth(label))) + Y_LABEL_GAP + 2;
  const right = width - PLOT_INSETS.right;
  const x = scaleLinear([-0.5, axis.pointCount - 0.5], [left, right]);
  return {
    width,
    height,
    plot: { left, right, top: PLOT_INSETS.top, bottom },
    scales: { x, y },
    yLabels,
  };
}
