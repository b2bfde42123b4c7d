import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { PrintLabel } from '../../atoms/Print/PrintLabel';
import { printPalette } from '../../theme/print';
import { getInkOnFill } from '../Chart/printStyles';
import { LABEL_LINE_HEIGHT, type PlacedSeriesLabel } from './placeSeriesLabels';

interface Props {
  label: PlacedSeriesLabel;
  plotRight: number;
}

/** The name of a series, on it or at the end of a leader line. */
export function SeriesLabel({ label, plotRight }: Props): ReactElement {
  const { series, nameLines, valueText, position, target, x, y, width } = label;
  const isInside = position === 'inside';
  const isLine = series.shape === 'line';
  const textLines = valueText === undefined ? nameLines : [...nameLines, valueText];
  const firstLineY = y - ((textLines.length - 1) * LABEL_LINE_HEIGHT) / 2;
  const outsideColor = isLine ? series.color : printPalette.ink;
  const bendX = position === 'margin' ? plotRight + 2 : target.x;

  return (
    <G testID="series-label">
      {!isInside && (
        <Path
          d={`M${target.x},${target.y}H${bendX}L${x - 3},${y}`}
          fill="none"
          stroke={outsideColor}
          strokeWidth={0.6}
        />
      )}
      {!isInside && !isLine && (
        <Circle
          cx={target.x}
          cy={target.y}
          r={1.6}
          fill={printPalette.ink}
          stroke={printPalette.paper}
          strokeWidth={0.6}
        />
      )}
      {textLines.map((text, index) => (
        <PrintLabel
          key={index}
          text={text}
          x={isInside ? x + width / 2 : x}
          y={firstLineY + index * LABEL_LINE_HEIGHT}
          anchor={isInside ? 'middle' : 'start'}
          isBold={index < nameLines.length}
          color={isInside ? getInkOnFill(series.color) : outsideColor}
          hasHalo={position === 'nearby'}
        />
      ))}
    </G>
  );
}
