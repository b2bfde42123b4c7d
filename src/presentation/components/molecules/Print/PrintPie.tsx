import { t } from '@lingui/core/macro';
import { sum } from 'd3-array';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { VictoryPie } from 'victory-native/lib/components/victory-pie';
import { Slice } from 'victory-native/lib/components/victory-primitives/slice';
import { joinParts } from '../../../i18n/joinParts';
import { ChartPath } from '../../atoms/Chart/ChartPath';
import { PrintDrawing } from '../../atoms/Print/PrintDrawing';
import { PrintLabel } from '../../atoms/Print/PrintLabel';
import { PRINT_DRAWING, printPalette } from '../../theme/print';
import type { LegendItem } from '../Chart/chartTypes';
import { toPrintFills } from '../Chart/printStyles';
import type { PlotPoint } from './labelSpace';
import { spreadLabels } from './spreadLabels';

export interface PrintSlice extends LegendItem {
  /** Above 0. */
  value: number;
  valueText: string;
}

interface Props {
  /** Clockwise from twelve o'clock. */
  slices: readonly PrintSlice[];
  /** The sum with its unit, printed in the hole. */
  total: string;
}

const HEIGHT = 330;
const CENTER = { x: PRINT_DRAWING.width / 2, y: HEIGHT / 2 + 10 };
const RADIUS = 140;
const HOLE_RADIUS = 78;
const LABEL_DISTANCE = RADIUS + 44;
const LABEL_HEIGHT = 18;

/** `angle` is in radians, clockwise from twelve o'clock. */
function getPoint(angle: number, radius: number): PlotPoint {
  return { x: CENTER.x + radius * Math.sin(angle), y: CENTER.y - radius * Math.cos(angle) };
}

/** A ring whose slices are named at the ends of leader lines. */
export function PrintPie({ slices, total }: Props): ReactElement {
  const values = slices.map((slice) => slice.value);
  const labels = slices.map((slice, index) => {
    const angle = (2 * Math.PI * (sum(values.slice(0, index)) + slice.value / 2)) / sum(values);
    const bend = getPoint(angle, RADIUS + 10);
    return {
      ...slice,
      side: angle < Math.PI ? 1 : -1,
      start: getPoint(angle, RADIUS),
      bend,
      y: bend.y,
      height: LABEL_HEIGHT,
    };
  });
  const placedLabels = [1, -1].flatMap((side) =>
    spreadLabels(
      labels.filter((label) => label.side === side),
      0,
      HEIGHT,
    ),
  );

  return (
    <PrintDrawing height={HEIGHT}>
      <VictoryPie
        standalone={false}
        origin={CENTER}
        radius={RADIUS}
        innerRadius={HOLE_RADIUS}
        data={values}
        colorScale={toPrintFills(slices).map((slice) => slice.color)}
        style={{ data: { stroke: printPalette.paper, strokeWidth: 1.5 } }}
        labels={() => null}
        dataComponent={<Slice pathComponent={<ChartPath />} />}
      />
      <PrintLabel
        text={t`Total`}
        x={CENTER.x}
        y={CENTER.y - 12}
        anchor="middle"
        color={printPalette.mutedInk}
      />
      <PrintLabel text={total} x={CENTER.x} y={CENTER.y + 8} anchor="middle" size={18} isBold />
      {placedLabels.map(({ name, valueText, side, start, bend, y }) => (
        <G key={name} testID="series-label">
          <Path
            d={`M${start.x},${start.y}L${bend.x},${bend.y}L${CENTER.x + side * (LABEL_DISTANCE - 14)},${y}H${CENTER.x + side * (LABEL_DISTANCE - 5)}`}
            fill="none"
            stroke={printPalette.mutedInk}
            strokeWidth={0.6}
          />
          <PrintLabel
            text={joinParts(name, valueText)}
            x={CENTER.x + side * LABEL_DISTANCE}
            y={y}
            anchor={side === 1 ? 'start' : 'end'}
            size={13}
            isBold
          />
        </G>
      ))}
    </PrintDrawing>
  );
}
