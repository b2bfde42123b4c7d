import type { SceneMarker } from './MapScene';
import { getMarkerSize } from './markerAppearance';
import type { Point } from './mercator';
import { toPosition, toScreenPoint, type Size } from './viewport';

const MAX_PASS_COUNT = 60;
/** Added to each shift, in screen points, so that the passes converge. */
const GAP = 0.5;

type Box = Point & Size;

/** Moves two overlapping boxes apart along the axis that takes less. Returns whether they moved. */
function separatePair(a: Box, b: Box): boolean {
  const overlaps = {
    x: (a.width + b.width) / 2 - Math.abs(a.x - b.x),
    y: (a.height + b.height) / 2 - Math.abs(a.y - b.y),
  };
  const axis = overlaps.x < overlaps.y ? 'x' : 'y';
  if (overlaps[axis] <= 0) return false;
  const shift = ((a[axis] < b[axis] ? 1 : -1) * (overlaps[axis] + GAP)) / 2;
  a[axis] -= shift;
  b[axis] += shift;
  return true;
}

/** Shifts markers until none overlaps another at `scale`, for labels that must all stay readable. */
export function separateMarkers(markers: readonly SceneMarker[], scale: number): SceneMarker[] {
  const viewport = { left: 0, top: 0, scale };
  const boxes = markers.map((marker) => ({
    ...toScreenPoint(marker.position, viewport),
    ...getMarkerSize(marker),
  }));
  const boxPairs = boxes.flatMap((a, index) => boxes.slice(0, index).map((b) => ({ a, b })));
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    const movedPairs = boxPairs.filter(({ a, b }) => separatePair(a, b));
    if (movedPairs.length === 0) break;
  }
  return markers.map((marker, index) => ({
    ...marker,
    position: toPosition(boxes[index]!, viewport),
  }));
}
