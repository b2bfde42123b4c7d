import { extent, greatest, least, range, sort } from 'd3-array';
import type { ChartLayout } from '../Chart/chartLayout';
import type { ChartScales, ChartValues, LabelledSeries } from '../Chart/chartTypes';

export interface PlotPoint {
  x: number;
  y: number;
}

/** `x` is the left edge, and `y` the vertical centre. */
export interface LabelBox extends PlotPoint {
  width: number;
  height: number;
}

type LabelSize = Pick<LabelBox, 'width' | 'height'>;
type Obstacle = Pick<LabelledSeries, 'values' | 'lowValues'>;
type VerticalSpan = [top: number, bottom: number];

const CANDIDATE_STEP = 8;
const INSIDE_MARGIN = 4;
const NEARBY_X_OFFSETS = [12, 40];
const NEARBY_Y_OFFSETS = [0, -16, 16, -32, 32, -48, 48, -64, 64];

/** The y coordinates of `values` from `left` to `right`, with the point beyond each edge. */
function listYs(
  { x, y }: ChartScales,
  values: ChartValues,
  left: number,
  right: number,
): (number | null)[] {
  return values
    .slice(Math.max(Math.floor(x.invert(left)), 0), Math.ceil(x.invert(right)) + 1)
    .map((value) => (value === null ? null : y(value)));
}

function listObstacleSpans(
  scales: ChartScales,
  obstacles: readonly Obstacle[],
  left: number,
  right: number,
): VerticalSpan[] {
  return obstacles.flatMap(({ values, lowValues = [] }) => {
    const span = extent(
      [values, lowValues].flatMap((edge) => listYs(scales, edge, left, right)),
      (y) => y,
    );
    return span[0] === undefined ? [] : [span];
  });
}

function subtractSpans(
  [top, bottom]: VerticalSpan,
  obstacles: readonly VerticalSpan[],
): VerticalSpan[] {
  const freeSpans: VerticalSpan[] = [];
  let freeTop = top;
  for (const obstacle of [...obstacles].sort((first, second) => first[0] - second[0])) {
    freeSpans.push([freeTop, Math.min(obstacle[0], bottom)]);
    freeTop = Math.max(freeTop, obstacle[1]);
  }
  return [...freeSpans, [freeTop, bottom]];
}

/** The most central of the roomiest boxes inside an area, clear of `obstacles`. Null if none fits. */
export function findInsideBox(
  { scales }: ChartLayout,
  { lowValues, highValues }: Record<'lowValues' | 'highValues', ChartValues>,
  obstacles: readonly Obstacle[],
  size: LabelSize,
): LabelBox | null {
  const minLeft = scales.x(0) + INSIDE_MARGIN;
  const maxLeft = scales.x(highValues.length - 1) - INSIDE_MARGIN - size.width;
  const lefts = sort(range(minLeft, maxLeft, CANDIDATE_STEP), (left) =>
    Math.abs(left - (minLeft + maxLeft) / 2),
  );
  const candidates = lefts.flatMap((left) => {
    const right = left + size.width;
    const tops = listYs(scales, highValues, left, right).map((y) => y ?? Infinity);
    const bottoms = listYs(scales, lowValues, left, right).map((y) => y ?? -Infinity);
    return subtractSpans(
      [Math.max(...tops), Math.min(...bottoms)],
      listObstacleSpans(scales, obstacles, left, right),
    ).map(([top, bottom]) => ({ left, top, bottom }));
  });
  const best = greatest(candidates, ({ top, bottom }) => Math.min(bottom - top, 2 * size.height));
  if (!best || best.bottom - best.top < size.height) return null;
  return { ...size, x: best.left, y: (best.top + best.bottom) / 2 };
}

/** The nearest box to the right of `point` that covers the fewest of `obstacles` and `takenBoxes`. */
export function findNearbyBox(
  { plot, scales }: ChartLayout,
  point: PlotPoint,
  { obstacles, takenBoxes }: { obstacles: readonly Obstacle[]; takenBoxes: readonly LabelBox[] },
  size: LabelSize,
): LabelBox {
  function countCollisions(box: LabelBox): number {
    const takenSpans = takenBoxes
      .filter(({ x, width }) => x < box.x + box.width && box.x < x + width)
      .map(({ y, height }): VerticalSpan => [y - height / 2, y + height / 2]);
    return [
      ...listObstacleSpans(scales, obstacles, box.x, box.x + box.width),
      ...takenSpans,
    ].filter(([top, bottom]) => top < box.y + box.height / 2 && box.y - box.height / 2 < bottom)
      .length;
  }

  const candidates = NEARBY_X_OFFSETS.flatMap((xOffset) =>
    NEARBY_Y_OFFSETS.map((yOffset) => ({
      ...size,
      x: point.x + xOffset,
      y: Math.min(Math.max(point.y + yOffset, plot.top), plot.bottom - size.height / 2),
    })),
  );
  return least(candidates, countCollisions)!;
}

/** Whether `findNearbyBox` has room for a label between `point` and the plot's right edge. */
export function hasNearbyRoom(
  { plot }: ChartLayout,
  point: PlotPoint,
  { width }: LabelSize,
): boolean {
  return point.x + Math.max(...NEARBY_X_OFFSETS) + width <= plot.right;
}
