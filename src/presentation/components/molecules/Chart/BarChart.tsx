import type { ReactElement, ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useIsPrinting } from '../../../hooks/Print/usePrintScale';
import { ChartFrame } from './ChartFrame';
import { getValueRange } from './chartGeometry';
import type { ChartProps, ChartScales, ChartSeries, ChartValues, ReadoutRow } from './chartTypes';
import { toPrintBars } from './printStyles';

interface BarSeries extends ChartSeries {
  /** Names the series in any language, as `bars-<id>` for tests. */
  id?: string;
}

interface Props extends ChartProps {
  /** One per colour. Bars grow from zero, so negative values hang below the axis. */
  series: readonly BarSeries[];
  readoutRows: readonly ReadoutRow[];
  /** Draws marks on top of the bars. */
  renderMarks?(scales: ChartScales): ReactNode;
}

/** A value of zero keeps this height, so that it differs from a gap. */
const MIN_BAR_HEIGHT = 1;
const MAX_CORNER_RADIUS = 3;

/** Bars in narrower slots touch, since the spaces between them would blur. */
const MIN_SPACED_SLOT_WIDTH = 2.5;
const BAR_WIDTH_FRACTION = 0.74;

/** All bars of a series as one path. Each is rounded at the end that points away from zero. */
function getBarPath({ x, y }: ChartScales, values: ChartValues): string {
  const slotWidth = x(1) - x(0);
  const isSpaced = slotWidth >= MIN_SPACED_SLOT_WIDTH;
  const width = isSpaced ? slotWidth * BAR_WIDTH_FRACTION : slotWidth;
  const baseY = y(0);

  const bars = values.map((value, index) => {
    if (value === null) return '';
    const height = Math.max(Math.abs(y(value) - baseY), MIN_BAR_HEIGHT);
    const direction = value < 0 ? 1 : -1;
    const left = x(index) - width / 2;
    const right = left + width;
    const endY = baseY + direction * height;
    if (!isSpaced) return `M${left},${baseY}V${endY}H${right}V${baseY}Z`;

    const radius = Math.min(MAX_CORNER_RADIUS, width / 2, height);
    const cornerY = endY - direction * radius;
    return `M${left},${baseY}V${cornerY}Q${left},${endY} ${left + radius},${endY}H${right - radius}Q${right},${endY} ${right},${cornerY}V${baseY}Z`;
  });
  return bars.join('');
}

export function BarChart({ series, renderMarks, ...frameProps }: Props): ReactElement {
  const screenSeries = series.filter(({ values }) => values.some((value) => value !== null));
  const drawnSeries = useIsPrinting() ? toPrintBars(screenSeries) : screenSeries;

  return (
    <ChartFrame
      {...frameProps}
      valueRange={getValueRange([[0], ...drawnSeries.map(({ values }) => values)])}
      legend={drawnSeries}
      labelledSeries={drawnSeries.map((bars) => ({ ...bars, shape: 'bars' }))}
    >
      {(scales) => (
        <>
          {drawnSeries.map(({ id, name, color, values }) => (
            <Path
              key={name}
              testID={id && `bars-${id}`}
              d={getBarPath(scales, values)}
              fill={color}
            />
          ))}
          {renderMarks?.(scales)}
        </>
      )}
    </ChartFrame>
  );
}
