import { extent, pairs } from 'd3-array';
import type { AxisTick, ChartScales, ChartValues, ValueRange } from './chartTypes';

export const AXIS_FONT_SIZE = 11;

/** The mean width of a character of an axis label, rounded up. */
const CHARACTER_WIDTH = 6.6;
const MIN_LABEL_GAP = 4;

/** A point in the form that Victory's primitives draw. A null `_y` breaks the shape. */
export interface Vertex {
  _x: number;
  _y: number | null;
  _y0?: number | null;
}

export interface PlacedLabel {
  label: string;
  centerX: number;
}

export function estimateLabelWidth(label: string): number {
  return label.length * CHARACTER_WIDTH;
}

/** The least and greatest value, widened where they are equal or absent. */
export function getValueRange(valueLists: readonly ChartValues[]): ValueRange {
  const [min = 0, max = 0] = extent(valueLists.flat(), (value) => value);
  if (min !== max) return [min, max];
  return min === 0 ? [0, 1] : [min - Math.abs(min) / 10, max + Math.abs(max) / 10];
}

interface IndexRange {
  firstIndex: number;
  lastIndex: number;
}

/** The runs of consecutive true `flags`. */
export function listFlaggedRanges(flags: readonly boolean[]): IndexRange[] {
  const ranges: IndexRange[] = [];
  flags.forEach((isFlagged, index) => {
    if (!isFlagged) return;
    if (flags[index - 1]) ranges.at(-1)!.lastIndex = index;
    else ranges.push({ firstIndex: index, lastIndex: index });
  });
  return ranges;
}

/** Centres labels on their ticks within `width`, and keeps every n-th so that none overlap. */
export function placeLabels(
  ticks: readonly AxisTick[],
  getX: (index: number) => number,
  width: number,
): PlacedLabel[] {
  const labels = ticks.map(({ index, label }) => {
    const halfWidth = estimateLabelWidth(label) / 2;
    return {
      label,
      halfWidth,
      centerX: Math.min(Math.max(getX(index), halfWidth), width - halfWidth),
    };
  });

  // The name of a day says more than the hours around it, so it is always kept.
  const keptIndex = Math.max(
    ticks.findIndex((tick) => tick.hasRule),
    0,
  );
  for (let stride = 1; ; stride += 1) {
    const keptLabels = labels.filter((_, index) => (index - keptIndex) % stride === 0);
    const hasOverlap = pairs(keptLabels).some(
      ([left, right]) =>
        right.centerX - left.centerX < left.halfWidth + right.halfWidth + MIN_LABEL_GAP,
    );
    if (!hasOverlap) return keptLabels;
  }
}

/**
 * The vertices of a line, or of an area above `baseValues`. A dense series is sampled down to under
 * two vertices per layout point, which is at most one per device pixel. Every gap keeps its edges.
 */
export function listVertices(
  scales: ChartScales,
  values: ChartValues,
  baseValues?: ChartValues,
): Vertex[] {
  const stride = Math.max(1, Math.floor(1 / (scales.x(1) - scales.x(0))));
  const isMissing = (index: number): boolean => (values[index] ?? null) === null;
  const vertices: Vertex[] = [];

  values.forEach((value, index) => {
    const vertex = { _x: index, _y: value, _y0: baseValues?.[index] };
    const isFirst = isMissing(index - 1);
    const isLast = isMissing(index + 1);
    if (value === null) {
      if (!isFirst) vertices.push(vertex);
    } else if (baseValues && isFirst && isLast) {
      // An area of one point would have no width.
      vertices.push({ ...vertex, _x: index - 0.5 }, { ...vertex, _x: index + 0.5 });
    } else if (isFirst || isLast || index % stride === 0) {
      vertices.push(vertex);
    }
  });
  return vertices;
}
