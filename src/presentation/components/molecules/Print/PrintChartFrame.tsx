import { t } from '@lingui/core/macro';
import { greatest } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { AppText } from '../../atoms/Common/AppText';
import { PrintDrawing } from '../../atoms/Print/PrintDrawing';
import { estimatePrintLabelWidth } from '../../atoms/Print/printLabelWidth';
import { PRINT_DRAWING, printPalette } from '../../theme/print';
import { estimateLabelWidth, listFlaggedRanges } from '../Chart/chartGeometry';
import { ChartGrid } from '../Chart/ChartGrid';
import { ChartLabel } from '../Chart/ChartLabel';
import { getChartLayout, type ChartLayout } from '../Chart/chartLayout';
import type { ChartFrameProps } from '../Chart/chartTypes';
import { IncompleteMarks } from '../Chart/IncompleteMarks';
import { getLabelMarginWidth, placeSeriesLabels } from './placeSeriesLabels';
import { SeriesLabel } from './SeriesLabel';

/** Holds any label. A first layout with this margin shows which labels need one. */
const MAX_LABEL_MARGIN_WIDTH = 170;

const TICK_LENGTH = 4;

/** Print has no read-out, so its grid is finer and encloses every value. */
const Y_TICK_COUNT = 6;

/** Stands over the longest run of incomplete points, clear of the unit. */
function renderIncompleteLabel(
  { plot, scales }: ChartLayout,
  flags: readonly boolean[],
  unit: string,
): ReactElement {
  const text = t`Incomplete`;
  const run = greatest(listFlaggedRanges(flags), (range) => range.lastIndex - range.firstIndex)!;
  const halfWidth = estimatePrintLabelWidth(text) / 2;
  const centerX = scales.x((run.firstIndex + run.lastIndex) / 2);
  const x = Math.min(
    Math.max(centerX, estimateLabelWidth(unit) + halfWidth),
    plot.right - halfWidth,
  );
  return <ChartLabel text={text} x={x} y={9} anchor="middle" />;
}

/** Dates the value at the end of the main line, with its qualifiers, such as "so far". */
function renderLatestPointNote({ axis, labelledSeries }: ChartFrameProps): ReactElement | null {
  const mainLine = labelledSeries.find((series) => series.formatLastValue);
  const index = mainLine?.values.findLastIndex((value) => value !== null) ?? -1;
  if (index === -1) return null;
  const time = axis.getPointLabel(index);
  return (
    <AppText variant="footnote">
      {t({ message: `Latest point: ${time}`, comment: 'Under a chart; time is a date or an hour' })}
    </AppText>
  );
}

/** A chart on a print page. Labels on the series replace the legend and the read-out. */
export function PrintChartFrame(props: ChartFrameProps): ReactElement {
  const { axis, unit, labelledSeries, incompleteFlags = [], children } = props;
  const formatter = useFormatter();
  const yTicks =
    props.yTicks ?? scaleLinear().domain(props.valueRange).nice(Y_TICK_COUNT).ticks(Y_TICK_COUNT);
  const getLayout = (marginWidth: number): ChartLayout =>
    getChartLayout(
      { ...props, yTicks },
      PRINT_DRAWING.width - marginWidth,
      PRINT_DRAWING.height,
      formatter,
    );
  const firstLabels = placeSeriesLabels(labelledSeries, getLayout(MAX_LABEL_MARGIN_WIDTH));
  const chartLayout = getLayout(getLabelMarginWidth(firstLabels));
  const { plot, scales, yLabels } = chartLayout;
  const ticks = axis.ticks.map((tick) => ({
    ...tick,
    label: tick.getPrintLabel?.() ?? tick.label,
  }));
  const tickMarks = ticks.map(
    ({ index, hasRule }) =>
      `M${scales.x(hasRule ? index - 0.5 : index)},${plot.bottom}V${plot.bottom + TICK_LENGTH}`,
  );

  return (
    <>
      <PrintDrawing>
        {incompleteFlags.includes(true) && (
          <>
            <IncompleteMarks chartLayout={chartLayout} flags={incompleteFlags} />
            {renderIncompleteLabel(chartLayout, incompleteFlags, unit)}
          </>
        )}
        <ChartGrid chartLayout={chartLayout} ticks={ticks} unit={unit} />
        <Path d={tickMarks.join('')} stroke={printPalette.mutedInk} />
        {children(scales)}
        {yLabels.some(({ value }) => value === 0) && (
          <Path d={`M${plot.left},${scales.y(0)}H${plot.right}`} stroke={printPalette.ink} />
        )}
        {placeSeriesLabels(labelledSeries, chartLayout).map((label) => (
          <SeriesLabel key={label.series.name} label={label} plotRight={plot.right} />
        ))}
      </PrintDrawing>
      {renderLatestPointNote(props)}
    </>
  );
}
