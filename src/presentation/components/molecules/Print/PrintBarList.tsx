import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { PrintDrawing } from '../../atoms/Print/PrintDrawing';
import { estimatePrintLabelWidth, PrintLabel } from '../../atoms/Print/PrintLabel';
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
const COLUMN_GAP = 20;
const LABEL_GAP = 6;
const DETAIL_SIZE = 11;

function getWidestLabel(texts: readonly string[], size?: number): number {
  return Math.max(0, ...texts.map((text) => estimatePrintLabelWidth(text, size)));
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
  const nameWidth = getWidestLabel(
    bars.map((bar) => bar.name),
    size - 1,
  );
  const valueWidth =
    getWidestLabel(
      bars.map((bar) => bar.valueText),
      size,
    ) +
    getWidestLabel(
      bars.flatMap((bar) => bar.detail ?? []),
      DETAIL_SIZE,
    );
  const x = scaleLinear(getValueRange([[0], bars.map((bar) => bar.value)]), [
    nameWidth + LABEL_GAP,
    columnWidth - valueWidth - 2 * LABEL_GAP,
  ]);

  return (
    <PrintDrawing height={UNIT_HEIGHT + rowCount * rowHeight}>
      <PrintLabel text={unit} x={0} y={7} size={DETAIL_SIZE} color={printPalette.mutedInk} />
      {bars.map(({ name, value, valueText, detail, isHighlighted }, index) => {
        const left = Math.floor(index / rowCount) * (columnWidth + COLUMN_GAP);
        const centerY = UNIT_HEIGHT + ((index % rowCount) + 0.5) * rowHeight;
        const valueX = x(Math.max(value ?? 0, 0)) + LABEL_GAP;
        return (
          <G key={index} transform={`translate(${left} ${centerY})`}>
            <PrintLabel text={name} x={0} y={0} size={size} isBold={isHighlighted} />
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
              d={`M${x(0)},${-rowHeight / 2}v${rowHeight}`}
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
