import type { ReactElement } from 'react';
import { G, Line } from 'react-native-svg';
import type { MetricComparison } from '../../../../domain/ranking/comparison';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { joinParts } from '../../../i18n/joinParts';
import { getAreaName } from '../../../i18n/placeNames';
import { listComparisonColumns } from '../../../presenters/Ranking/comparisonColumns';
import { PrintDrawing } from '../../atoms/Print/PrintDrawing';
import { PrintLabel } from '../../atoms/Print/PrintLabel';
import { PRINT_DRAWING, printPalette } from '../../theme/print';
import { ColumnKey } from './ColumnKey';

const NAME_WIDTH = 130;
const HEADING_HEIGHT = 22;
const BODY_HEIGHT = 230;
const ROW_HEIGHTS = { min: 29, max: 64 };
/** From the centre of a cell that has two lines. */
const LINE_OFFSETS = { value: -5, details: 8 };

export function PrintComparisonTable({
  comparisons,
}: {
  comparisons: readonly MetricComparison[];
}): ReactElement {
  const columns = listComparisonColumns(comparisons, useDeviceTime(), useFormatter());
  const { entries } = comparisons[0]!;
  const rowHeight = Math.min(
    Math.max(BODY_HEIGHT / entries.length, ROW_HEIGHTS.min),
    ROW_HEIGHTS.max,
  );
  const getColumnRight = (columnIndex: number): number =>
    NAME_WIDTH + ((columnIndex + 1) * (PRINT_DRAWING.width - NAME_WIDTH)) / columns.length;
  return (
    <>
      <PrintDrawing height={HEADING_HEIGHT + entries.length * rowHeight}>
        {columns.map(({ metric, headings: [title] }, columnIndex) => (
          <PrintLabel
            key={metric}
            text={title}
            x={getColumnRight(columnIndex)}
            y={HEADING_HEIGHT / 2}
            anchor="end"
            color={printPalette.mutedInk}
          />
        ))}
        {entries.map(({ country }, rowIndex) => (
          <G key={country.code} transform={`translate(0 ${HEADING_HEIGHT + rowIndex * rowHeight})`}>
            <Line x2={PRINT_DRAWING.width} stroke={printPalette.rule} />
            <PrintLabel text={getAreaName(country.code)} x={0} y={rowHeight / 2} size={14} />
            {columns.map(({ metric, cells }, columnIndex) => {
              const { valueText, details } = cells[rowIndex]!;
              const x = getColumnRight(columnIndex);
              const hasDetails = details.length > 0;
              return (
                <G key={metric}>
                  <PrintLabel
                    text={valueText}
                    x={x}
                    y={rowHeight / 2 + (hasDetails ? LINE_OFFSETS.value : 0)}
                    anchor="end"
                    size={14}
                    isBold
                  />
                  {hasDetails && (
                    <PrintLabel
                      text={joinParts(...details)}
                      x={x}
                      y={rowHeight / 2 + LINE_OFFSETS.details}
                      anchor="end"
                      size={10}
                      color={printPalette.mutedInk}
                    />
                  )}
                </G>
              );
            })}
          </G>
        ))}
      </PrintDrawing>
      <ColumnKey comparisons={comparisons} hasFullPeriods />
    </>
  );
}
