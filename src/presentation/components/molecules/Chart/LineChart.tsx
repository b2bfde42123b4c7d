import type { ReactElement } from 'react';
import { MISSING } from '../../../i18n/numberFormatter';
import { ChartArea } from './ChartArea';
import { ChartDot } from './ChartDot';
import { ChartFrame } from './ChartFrame';
import { getValueRange } from './chartGeometry';
import type {
  ChartProps,
  ChartSeries,
  ChartValues,
  LegendItem,
  LinePattern,
  ReadoutRow,
} from './chartTypes';
import { toReadoutRow, type ValueFormatter } from './readoutRows';
import { ChartLine } from './ChartLine';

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
export function LineChart({ series, bands = [], formatValue, ...frameProps }: Props): ReactElement {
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
