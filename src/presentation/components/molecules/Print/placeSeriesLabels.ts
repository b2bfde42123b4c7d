import { mean } from 'd3-array';
import { estimatePrintLabelWidth } from '../../atoms/Print/printLabelWidth';
import type { ChartLayout } from '../Chart/chartLayout';
import type { ChartScales, LabelledSeries } from '../Chart/chartTypes';
import {
  findInsideBox,
  findNearbyBox,
  hasNearbyRoom,
  type LabelBox,
  type PlotPoint,
} from './labelSpace';
import { spreadLabels } from './spreadLabels';

export interface PlacedSeriesLabel extends LabelBox {
  series: LabelledSeries;
  nameLines: string[];
  valueText: string | undefined;
  position: 'inside' | 'nearby' | 'margin';
  /** The point of the series at which the label's leader line starts. */
  target: PlotPoint;
}

type MeasuredLabel = Omit<PlacedSeriesLabel, 'x' | 'y' | 'position'>;

export const LABEL_LINE_HEIGHT = 14;
const MULTILINE_GAP = 4;

/** The room for leader lines between the plot and the labels in its margin. */
const LEADER_WIDTH = 16;

/** Whole words, up to 20 characters a line. */
const NAME_LINE = /\S.{0,19}(?=\s|$)|\S+/g;

/** A line's last point, or the middle of an area where it last has half its mean thickness. */
function findTarget(
  { values, lowValues, shape }: LabelledSeries,
  { x, y }: ChartScales,
): PlotPoint | null {
  if (shape === 'line') {
    const index = values.findLastIndex((value) => value !== null);
    return index === -1 ? null : { x: x(index), y: y(values[index]!) };
  }
  const thicknesses = values.map((value, index) =>
    value === null ? null : Math.abs(value - (lowValues?.[index] ?? 0)),
  );
  const minThickness = (mean(thicknesses) ?? 0) / 2;
  const index = thicknesses.findLastIndex(
    (thickness) => thickness !== null && thickness > minThickness,
  );
  return index === -1
    ? null
    : { x: x(index), y: y((values[index]! + (lowValues?.[index] ?? 0)) / 2) };
}

function measureLabel(series: LabelledSeries, scales: ChartScales): MeasuredLabel | null {
  const target = findTarget(series, scales);
  if (!target) return null;
  const nameLines = [...(series.name.match(NAME_LINE) ?? [])];
  const valueText = series.formatLastValue?.(series.values.findLast((value) => value !== null)!);
  const textLines = valueText === undefined ? nameLines : [...nameLines, valueText];
  return {
    series,
    nameLines,
    valueText,
    target,
    width: Math.max(...textLines.map((text) => estimatePrintLabelWidth(text))),
    height: textLines.length * LABEL_LINE_HEIGHT + (textLines.length > 1 ? MULTILINE_GAP : 0),
  };
}

/**
 * Names an area inside itself where the name fits, a series that ends early beside its end, and
 * any other in the right margin. A series that draws nothing gets no label.
 */
export function placeSeriesLabels(
  seriesList: readonly LabelledSeries[],
  chartLayout: ChartLayout,
): PlacedSeriesLabel[] {
  const { plot, scales } = chartLayout;
  const listObstacles = (series: LabelledSeries): LabelledSeries[] =>
    seriesList.filter(
      (other) => other !== series && (other.shape === 'line' || other.shape === 'band'),
    );
  const inPlot: PlacedSeriesLabel[] = [];
  const inMargin: PlacedSeriesLabel[] = [];
  const outside: MeasuredLabel[] = [];

  for (const label of seriesList.flatMap((series) => measureLabel(series, scales) ?? [])) {
    const { lowValues, values: highValues } = label.series;
    const box =
      lowValues &&
      findInsideBox(chartLayout, { lowValues, highValues }, listObstacles(label.series), label);
    if (box) inPlot.push({ ...label, ...box, position: 'inside' });
    else outside.push(label);
  }
  for (const label of outside) {
    const { series, target } = label;
    if (hasNearbyRoom(chartLayout, target, label)) {
      const surroundings = { obstacles: listObstacles(series), takenBoxes: inPlot };
      const box = findNearbyBox(chartLayout, target, surroundings, label);
      inPlot.push({ ...label, ...box, position: 'nearby' });
    } else {
      inMargin.push({ ...label, x: plot.right + LEADER_WIDTH, y: target.y, position: 'margin' });
    }
  }
  return [...inPlot, ...spreadLabels(inMargin, 0, plot.bottom + LABEL_LINE_HEIGHT / 2)];
}

/** The width that the plot has to leave on its right for `labels`. */
export function getLabelMarginWidth(labels: readonly PlacedSeriesLabel[]): number {
  const marginLabels = labels.filter(({ position }) => position === 'margin');
  return Math.max(0, ...marginLabels.map(({ width }) => LEADER_WIDTH + width));
}
