import { pairs, sum } from 'd3-array';
import type { MapScene, SceneLine } from './MapScene';
import { getMarkerSize } from './markerAppearance';
import { getDistance, type Point } from './mercator';
import { toScreenPoint, type Size, type Viewport } from './viewport';

interface Segment {
  start: Point;
  /** In radians, clockwise from east. */
  angle: number;
  length: number;
}

/** The centre and size of a marker. */
type LabelBox = Point & Size;

/** The route of one arrowhead, in screen points. */
export interface ArrowTrack {
  segments: Segment[];
  length: number;
  /** From the arrowhead's centre to its tip. */
  size: number;
  /** Staggers the arrows, as a fraction of a cycle. */
  phase: number;
  /** The markers near the route. */
  labels: LabelBox[];
}

export interface Arrow {
  line: SceneLine;
  track: ArrowTrack;
  isMoving: boolean;
}

export interface ArrowPose extends Point {
  angle: number;
  scale: number;
}

/** Reanimated advises at most 100 animated views on a low-end Android phone. */
export const MAX_MOVING_ARROW_COUNT = 80;

/** The distance of an arrowhead's farthest point from its centre, per unit of its size. */
export const ARROW_REACH = 1.4;
/** Where along its line a resting arrow may sit, by preference. */
const RESTING_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8];
/** The fraction of a cycle over which an arrow grows at the start and shrinks at the end. */
const FADE_FRACTION = 0.12;
const GOLDEN_RATIO = 1.618;
const MIN_ARROW_SIZE = 3;
const ARROW_SIZE_PER_WIDTH = 0.8;

/** Whether all `points` lie beyond one edge of a box whose top left corner is the origin. */
function areAllOutside(points: readonly Point[], { width, height }: Size): boolean {
  return (
    points.every(({ x }) => x < 0) ||
    points.every(({ x }) => x > width) ||
    points.every(({ y }) => y < 0) ||
    points.every(({ y }) => y > height)
  );
}

function selectNearLabels(
  labels: readonly LabelBox[],
  points: readonly Point[],
  reach: number,
): LabelBox[] {
  return labels.filter(({ x, y, width, height }) => {
    const size = { width: width + 2 * reach, height: height + 2 * reach };
    const offsets = points.map((point) => ({
      x: point.x - x + size.width / 2,
      y: point.y - y + size.height / 2,
    }));
    return !areAllOutside(offsets, size);
  });
}

function buildTrack(
  points: readonly Point[],
  lineWidth: number,
  index: number,
  labels: readonly LabelBox[],
): ArrowTrack {
  const size = MIN_ARROW_SIZE + ARROW_SIZE_PER_WIDTH * lineWidth;
  const segments = pairs(points, (start, end) => ({
    start,
    angle: Math.atan2(end.y - start.y, end.x - start.x),
    length: getDistance(start, end),
  }));
  return {
    segments,
    length: sum(segments, (segment) => segment.length),
    size,
    labels: selectNearLabels(labels, points, ARROW_REACH * size),
    phase: (index * GOLDEN_RATIO) % 1,
  };
}

function compareProminence(a: SceneLine, b: SceneLine): number {
  return Number(a.tone !== 'dimmed') - Number(b.tone !== 'dimmed') || a.width - b.width;
}

/**
 * An arrow for each line on screen that has a direction, in drawing order. Only the most prominent
 * ones move.
 */
export function listArrows({ lines, markers }: MapScene, viewport: Viewport, size: Size): Arrow[] {
  const labels = markers.map((marker) => ({
    ...toScreenPoint(marker.position, viewport),
    ...getMarkerSize(marker),
  }));
  const visibleLines = lines
    .filter(({ tone }) => tone !== 'missing')
    .sort(compareProminence)
    .map((line) => ({
      line,
      points: line.path.map((position) => toScreenPoint(position, viewport)),
    }))
    .filter(({ points }) => !areAllOutside(points, size));
  return visibleLines.map(({ line, points }, index) => ({
    line,
    track: buildTrack(points, line.width, index, labels),
    isMoving: index >= visibleLines.length - MAX_MOVING_ARROW_COUNT,
  }));
}

/** The arrows lie above the native map's markers, so an arrow shrinks away as it nears one. */
function getPoseAt({ segments, length, size, labels }: ArrowTrack, fraction: number): ArrowPose {
  'worklet';
  let distance = fraction * length;
  let index = 0;
  while (index < segments.length - 1 && distance >= segments[index]!.length) {
    distance -= segments[index]!.length;
    index += 1;
  }
  const { start, angle } = segments[index]!;
  const x = start.x + Math.cos(angle) * distance;
  const y = start.y + Math.sin(angle) * distance;
  let scale = Math.min(1, fraction / FADE_FRACTION, (1 - fraction) / FADE_FRACTION);
  for (const label of labels) {
    const clearance = Math.hypot(
      Math.max(Math.abs(x - label.x) - label.width / 2, 0),
      Math.max(Math.abs(y - label.y) - label.height / 2, 0),
    );
    scale = Math.min(scale, clearance / (ARROW_REACH * size));
  }
  return { x, y, angle, scale };
}

/** With a null `progress`, the arrow rests as near to halfway along its line as the labels allow. */
export function getArrowPose(track: ArrowTrack, progress: number | null): ArrowPose {
  'worklet';
  if (progress !== null) return getPoseAt(track, (progress + track.phase) % 1);
  return RESTING_FRACTIONS.map((fraction) => getPoseAt(track, fraction)).reduce((best, pose) =>
    pose.scale > best.scale ? pose : best,
  );
}
