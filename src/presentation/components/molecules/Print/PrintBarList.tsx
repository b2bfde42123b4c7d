import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { PrintDrawing } from '../../atoms/Print/PrintDrawing';
import { PrintLabel } from '../../atoms/Print/PrintLabel';
import { estimatePrintLabelWidth } from '../../atoms/Print/printLabelWidth';
import { PRINT_DRAWING, printPalette } from '../../theme/print';
import { getValueRange } from '../Chart/chartGeometry';

export interface PrintBar {
  name: string;
  /** Null draws no bar. A negative bar points left. */
  value: number | null;
  valueText: string;
  /** Follows the value in lighter type. */
  detail?: string;
  isHighlighted?: boolean;
}

interface Props {
  /** What the bars measure, with its unit. */
  unit: string;
  bars: readonly PrintBar[];
}

const MAX_SINGLE_COLUMN_ROWS = 14;
const UNIT_HEIGHT = 22;
const ROW_HEIGHTS = { min: 18, max: 60 };
const BAR_HEIGHT_FRACTION = 0.66;
const MIN_BAR_ROOM = 20;
const COLUMN_GAP = 20;
const LABEL_GAP = 6;
const DETAIL_SIZE = 11;

/** The longest bars from `left` whose values and details still end before `right`. */
function createBarScale(
  bars: readonly PrintBar[],
  left: number,
  right: number,
  size: number,
): ScaleLinear<number, number> {
  const getFraction = scaleLinear(getValueRange([[0], bars.map((bar) => bar.value)]), [0, 1]);
  const widthLimits = bars.map(({ value, valueText, detail = '' }) => {
    const textWidth =
      estimatePrintLabelWidth(valueText, size) + estimatePrintLabelWidth(detail, DETAIL_SIZE - 1);
    return (
      Math.max(right - left - textWidth - 2 * LABEL_GAP, MIN_BAR_ROOM) /
      getFraction(Math.max(value ?? 0, 0))
    );
  });
  return getFraction.copy().range([left, left + Math.min(right - left, ...widthLimits)]);
}

/** Horizontal bars on one scale, each with its name and value. A long list takes two columns. */
export function PrintBarList({ unit, bars }: Props): ReactElement {
  const columnCount = bars.length > MAX_SINGLE_COLUMN_ROWS ? 2 : 1;
  const columnWidth = (PRINT_DRAWING.width - (columnCount - 1) * COLUMN_GAP) / columnCount;
  const rowCount = Math.ceil(bars.length / columnCount);
  const rowHeight = Math.min(
    Math.max((PRINT_DRAWING.height - UNIT_HEIGHT) / rowCount, ROW_HEIGHTS.min),
    ROW_HEIGHTS.max,
  );
  const size = columnCount === 1 ? 13 : 12;
  const nameWidth = Math.max(0, ...bars.map(({ name }) => estimatePrintLabelWidth(name, size - 1)));
  const x = createBarScale(bars, nameWidth + LABEL_GAP, columnWidth, size);

  return (
    <PrintDrawing height={UNIT_HEIGHT + rowCount * rowHeight}>
      <PrintLabel text={unit} x={0} y={7} size={DETAIL_SIZE} color={printPalette.mutedInk} />
      {bars.map(({ name, value, valueText, detail, isHighlighted }, index) => {
        const left = Math.floor(index / rowCount) * (columnWidth + COLUMN_GAP);
        const centerY = UNIT_HEIGHT + ((index % rowCount) + 0.5) * rowHeight;
        const valueX = x(Math.max(value ?? 0, 0)) + LABEL_GAP;
        const guideLeft = estimatePrintLabelWidth(name, size);
        const guideRight = x(Math.min(value ?? 0, 0)) - LABEL_GAP;
        return (
          <G key={index} transform={`translate(${left} ${centerY})`}>
            <PrintLabel text={name} x={0} y={0} size={size} isBold={isHighlighted} />
            {guideRight > guideLeft && (
              <Path
                d={`M${guideLeft},0H${guideRight}`}
                stroke={printPalette.rule}
                strokeDasharray="1 2"
              />
            )}
            {value !== null && (
              <Rect
                x={x(Math.min(value, 0))}
                y={(-rowHeight * BAR_HEIGHT_FRACTION) / 2}
                width={Math.abs(x(value) - x(0))}
                height={rowHeight * BAR_HEIGHT_FRACTION}
                fill={isHighlighted ? printPalette.accent : printPalette.bar}
              />
            )}
            <Path
              d={`M${x(0)},${-rowHeight / 2}V${rowHeight / 2}`}
              stroke={printPalette.ink}
              strokeWidth={0.75}
            />
            <PrintLabel text={valueText} x={valueX} y={0} size={size} isBold />
            {detail !== undefined && (
              <PrintLabel
                text={detail}
                x={valueX + estimatePrintLabelWidth(valueText, size) + LABEL_GAP}
                y={0}
                size={DETAIL_SIZE}
                color={printPalette.mutedInk}
              />
            )}
          </G>
        );
      })}
    </PrintDrawing>
  );
}
