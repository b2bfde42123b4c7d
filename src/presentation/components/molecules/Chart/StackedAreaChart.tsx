import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useIsPrinting } from '../../../hooks/Print/usePrintScale';
import { palette } from '../../theme/palette';
import { printPalette } from '../../theme/print';
import { ChartArea } from './ChartArea';
import { ChartFrame } from './ChartFrame';
import { getValueRange } from './chartGeometry';
import { ChartLine } from './ChartLine';
import type { ChartProps, ChartSeries, ChartValues, LabelledSeries } from './chartTypes';
import type { ChartBand, LineSeries } from './LineChart';
import { toPrintFills } from './printStyles';
import { toReadoutRow, type ValueFormatter } from './readoutRows';
import { useChartInk } from './useChartInk';

interface Props extends ChartProps {
  /** From the top layer down, as in the legend. */
  series: readonly ChartSeries[];
  /** The sum at each point. Null is a gap in every layer. */
  totals: ChartValues;
  /** Drawn over the layers, and no part of the total. */
  line?: LineSeries;
  formatValue: ValueFormatter;
  /** The unit of the read-out, printed once after the total. */
  valueUnit: string;
}

/** Beyond this, lines between the layers would hide their colours. */
const MAX_OUTLINED_POINT_COUNT = 200;

/** A series that lacks a value where others have one gets no thickness there. */
function stackSeries(series: readonly ChartSeries[], totals: ChartValues): ChartBand[] {
  let highValues: ChartValues = totals.map((total) => (total === null ? null : 0));

  return [...series].reverse().map(({ name, color, values }) => {
    const lowValues = highValues;
    highValues = lowValues.map((low, index) =>
      low === null ? null : low + Math.max(values[index] ?? 0, 0),
    );
    return { name, color, lowValues, highValues };
  });
}

export function StackedAreaChart({
  series,
  totals,
  line: screenLine,
  formatValue,
  valueUnit,
  ...frameProps
}: Props): ReactElement {
  const isPrinting = useIsPrinting();
  const ink = useChartInk();
  const layers = stackSeries(
    isPrinting ? toPrintFills(series.filter(({ values }) => values.some(Boolean))) : series,
    totals,
  );
  const line = isPrinting && screenLine ? { ...screenLine, color: printPalette.ink } : screenLine;
  const lines = line ? [line] : [];
  const totalSeries = { name: t`Total`, color: palette.textStrong, values: totals };
  const edgeColor = totals.length <= MAX_OUTLINED_POINT_COUNT ? ink.edge : undefined;

  return (
    <ChartFrame
      {...frameProps}
      valueRange={getValueRange([[0], layers.at(-1)?.highValues ?? [], line?.values ?? []])}
      legend={[...lines, ...series]}
      labelledSeries={[
        ...lines.map((item): LabelledSeries => ({ ...item, shape: 'line' })),
        ...layers.map((layer): LabelledSeries => ({
          ...layer,
          shape: 'layer',
          values: layer.highValues,
        })),
      ]}
      readoutRows={[
        toReadoutRow(totalSeries, (total) => `${formatValue(total)} ${valueUnit}`),
        ...[...lines, ...series].map((item) => toReadoutRow(item, formatValue)),
      ]}
    >
      {(scales) => (
        <>
          {layers.map((layer) => (
            <ChartArea key={layer.name} scales={scales} edgeColor={edgeColor} {...layer} />
          ))}
          {/* A casing keeps the line visible over layers of its own lightness. */}
          {line && edgeColor && (
            <ChartLine scales={scales} line={{ ...line, color: edgeColor }} strokeWidth={4} />
          )}
          {line && <ChartLine scales={scales} line={line} strokeWidth={edgeColor ? 2 : 1.25} />}
        </>
      )}
    </ChartFrame>
  );
}
