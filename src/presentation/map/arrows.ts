import { pairs, sum } from 'd3-array';
import type { SceneLine } from './MapScene';
import { getDistance, type Point } from './mercator';
import { toScreenPoint, type Size, type Viewport } from './viewport';

interface Segment {
  start: Point;
  /** In radians, clockwise from east. */
  angle: number;
  length: number;
}

/** The route of one arrowhead, in screen points. */
export interface ArrowTrack {
  segments: Segment[];
  length: number;
  /** From the arrowhead's centre to its tip. */
  size: number;
  /** Staggers the arrows, as a fraction of a cycle. */
  phase: number;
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

/** The room at each end of a line that the arrow leaves to the badge there, in screen points. */
const END_CLEARANCE = 12;
/** The fraction of a cycle over which an arrow grows at the start and shrinks at the end. */
const FADE_FRACTION = 0.12;
const GOLDEN_RATIO = 1.618;
const MIN_ARROW_SIZE = 3;
const ARROW_SIZE_PER_WIDTH = 0.8;

/** Whether all `points` lie beyond one edge of the map. */
function isOffScreen(points: readonly Point[], { width, height }: Size): boolean {
  return (
    points.every(({ x }) => x < 0) ||
    points.every(({ x }) => x > width) ||
    points.every(({ y }) => y < 0) ||
    points.every(({ y }) => y > height)
  );
}

function buildTrack(points: readonly Point[], lineWidth: number, index: number): ArrowTrack {
  const segments = pairs(points, (start, end) => ({
    start,
    angle: Math.atan2(end.y - start.y, end.x - start.x),
    length: getDistance(start, end),
  }));
  return {
    segments,
    length: sum(segments, (segment) => segment.length),
    size: MIN_ARROW_SIZE + ARROW_SIZE_PER_WIDTH * lineWidth,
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
export function listArrows(lines: readonly SceneLine[], viewport: Viewport, size: Size): Arrow[] {
  const visibleLines = lines
    .filter(({ tone }) => tone !== 'missing')
    .sort(compareProminence)
    .map((line) => ({
      line,
      points: line.path.map((position) => toScreenPoint(position, viewport)),
    }))
    .filter(({ points }) => !isOffScreen(points, size));
  return visibleLines.map(({ line, points }, index) => ({
    line,
    track: buildTrack(points, line.width, index),
    isMoving: index >= visibleLines.length - MAX_MOVING_ARROW_COUNT,
  }));
}

/** With a null `progress`, the arrow rests halfway along its line. */
export function getArrowPose(track: ArrowTrack, progress: number | null): ArrowPose {
  'worklet';
  const { segments, length, phase } = track;
  const fraction = progress === null ? 0.5 : (progress + phase) % 1;
  const clearance = Math.min(END_CLEARANCE, length / 2);
  let distance = clearance + fraction * (length - 2 * clearance);
  let index = 0;
  while (index < segments.length - 1 && distance >= segments[index]!.length) {
    distance -= segments[index]!.length;
    index += 1;
  }
  const { start, angle } = segments[index]!;
  return {
    x: start.x + Math.cos(angle) * distance,
    y: start.y + Math.sin(angle) * distance,
    angle,
    scale: Math.min(1, fraction / FADE_FRACTION, (1 - fraction) / FADE_FRACTION),
  };
}
