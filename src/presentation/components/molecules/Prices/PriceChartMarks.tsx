import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import type { PriceSlot } from '../../../../domain/prices/priceSeries';
import type { TimeSpan } from '../../../../domain/time/marketTime';
import { joinSlots } from '../../../../domain/time/slots';
import { chartColors, palette } from '../../theme/palette';
import { ChartDot } from '../Chart/ChartDot';
import type { ChartScales, ChartValues } from '../Chart/chartTypes';

interface Props {
  scales: ChartScales;
  slots: readonly PriceSlot[];
  /** The value of each slot's bar. */
  prices: ChartValues;
  /** The index of the running slot, or -1. */
  nowIndex: number;
  plannedRun: TimeSpan | null;
}

/** A frame around the planned run and a dot on the running slot, so neither rests on colour. */
export function PriceChartMarks({
  scales: { x, y },
  slots,
  prices,
  nowIndex,
  plannedRun,
}: Props): ReactElement {
  const { startMs, endMs } = joinSlots(slots);
  const getX = scaleLinear([startMs, endMs], x.range());
  const [bottom = 0, top = 0] = y.range();
  const nowPrice = prices[nowIndex] ?? null;

  return (
    <>
      {plannedRun && (
        <Rect
          testID="planned-run"
          x={getX(plannedRun.startMs)}
          y={top}
          width={getX(plannedRun.endMs) - getX(plannedRun.startMs)}
          height={bottom - top}
          rx={3}
          fill={chartColors.cheapestWindow}
          stroke={palette.favourable}
          strokeWidth={0.75}
          strokeDasharray="3 3"
        />
      )}
      {nowPrice !== null && <ChartDot x={x(nowIndex)} y={y(nowPrice)} color={palette.highlight} />}
    </>
  );
}
