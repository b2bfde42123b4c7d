import type { ReactElement } from 'react';
import { useIsPrinting } from '../../../hooks/Print/usePrintScale';
import { MISSING } from '../../../i18n/numberFormatter';
import { ChartArea } from './ChartArea';
import { ChartDot } from './ChartDot';
import { ChartFrame } from './ChartFrame';
import { getValueRange } from './chartGeometry';
import { ChartLine } from './ChartLine';
import type {
  ChartProps,
  ChartSeries,
  ChartValues,
  LabelledSeries,
  LegendItem,
  LinePattern,
  ReadoutRow,
} from './chartTypes';
import { toPrintBands, toPrintLines } from './printStyles';
import { toReadoutRow, type ValueFormatter } from './readoutRows';

export interface LineSeries extends ChartSeries {
  pattern: LinePattern;
}

/** A shaded range behind the lines. */
export interface ChartBand extends LegendItem {
  lowValues: ChartValues;
  highValues: ChartValues;
}

interface Props extends ChartProps {
  /** The first is the main one: it lies on top, and a dot marks its newest value. */
  series: readonly LineSeries[];
  bands?: readonly ChartBand[];
  formatValue: ValueFormatter;
}

function toBandRow(
  { lowValues, highValues, ...item }: ChartBand,
  formatValue: ValueFormatter,
): ReadoutRow {
  return {
    ...item,
    getText(index): string {
      const low = lowValues[index] ?? null;
      const high = highValues[index] ?? null;
      return low === null || high === null ? MISSING : `${formatValue(low)}–${formatValue(high)}`;
    },
  };
}

/** Lines that differ in colour and pattern; see `LINE_STYLES`. */
export function LineChart({
  series: screenSeries,
  bands: screenBands = [],
  formatValue,
  ...frameProps
}: Props): ReactElement {
  const isPrinting = useIsPrinting();
  const series = isPrinting ? toPrintLines(screenSeries) : screenSeries;
  const bands = isPrinting ? toPrintBands(screenBands) : screenBands;
  const [mainSeries] = series;
  const newestIndex = mainSeries?.values.findLastIndex((value) => value !== null) ?? -1;
  const newestValue = mainSeries?.values[newestIndex] ?? null;

  return (
    <ChartFrame
      {...frameProps}
      valueRange={getValueRange([
        ...series.map((line) => line.values),
        ...bands.flatMap((band) => [band.lowValues, band.highValues]),
      ])}
      legend={[...series, ...bands]}
      labelledSeries={[
        ...series.map((line): LabelledSeries => ({
          ...line,
          shape: 'line',
          formatLastValue: formatValue,
        })),
        ...bands.map((band): LabelledSeries => ({
          ...band,
          shape: 'band',
          values: band.highValues,
        })),
      ]}
      readoutRows={[
        ...series.map((line) => toReadoutRow(line, formatValue)),
        ...bands.map((band) => toBandRow(band, formatValue)),
      ]}
    >
      {(scales) => (
        <>
          {bands.map((band) => (
            <ChartArea key={band.name} scales={scales} {...band} />
          ))}
          {[...series].reverse().map((line) => (
            <ChartLine
              key={line.name}
              scales={scales}
              line={line}
              strokeWidth={line === mainSeries ? 2.5 : 1.75}
            />
          ))}
          {mainSeries && newestValue !== null && (
            <ChartDot
              x={scales.x(newestIndex)}
              y={scales.y(newestValue)}
              color={mainSeries.color}
            />
          )}
        </>
      )}
    </ChartFrame>
  );
}
