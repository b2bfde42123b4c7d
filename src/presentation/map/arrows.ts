import { pairs } from 'd3-array';
import type { SceneLine } from './MapScene';
import { getDistance, type Point } from './mercator';
import { toScreenPoint, type Viewport } from './viewport';

interface Segment {
  start: Point;
  /** A unit vector. */
  direction: Point;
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

/** The room at each end of a line that the arrow leaves to the badge there, in screen points. */
const END_CLEARANCE = 12;
/** The fraction of a cycle over which an arrow grows at the start and shrinks at the end. */
const FADE_FRACTION = 0.12;
const GOLDEN_RATIO = 1.618;
const MIN_ARROW_SIZE = 3;
const ARROW_SIZE_PER_WIDTH = 0.8;

export function buildArrowTracks(lines: readonly SceneLine[], viewport: Viewport): ArrowTrack[] {
  return lines.map((line, index) => {
    const points = line.path.map((position) => toScreenPoint(position, viewport));
    const segments = pairs(points, (start, end) => {
      const length = getDistance(start, end);
      const direction = { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
      return { start, direction, length };
    });
    return {
      segments,
      length: segments.reduce((sum, segment) => sum + segment.length, 0),
      size: MIN_ARROW_SIZE + ARROW_SIZE_PER_WIDTH * line.width,
      phase: (index * GOLDEN_RATIO) % 1,
    };
  });
}

/** The point `along` a segment and `across` to its side, to a tenth of a screen point. */
function formatVertex({ start, direction }: Segment, along: number, across: number): string {
  'worklet';
  const x = start.x + direction.x * along - direction.y * across;
  const y = start.y + direction.y * along + direction.x * across;
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function drawArrow(track: ArrowTrack, fraction: number): string {
  'worklet';
  const size = track.size * Math.min(1, fraction / FADE_FRACTION, (1 - fraction) / FADE_FRACTION);
  const clearance = Math.min(END_CLEARANCE, track.length / 2);
  let distance = clearance + fraction * (track.length - 2 * clearance);
  for (const segment of track.segments) {
    if (distance < segment.length) {
      const tip = formatVertex(segment, distance + size, 0);
      const rightCorner = formatVertex(segment, distance - size, size * 0.85);
      const notch = formatVertex(segment, distance - size / 2, 0);
      const leftCorner = formatVertex(segment, distance - size, -size * 0.85);
      return `M${tip}L${rightCorner}L${notch}L${leftCorner}Z`;
    }
    distance -= segment.length;
  }
  return '';
}

/** One SVG path with every arrowhead. With a null `progress`, each rests halfway along its line. */
export function drawArrows(tracks: readonly ArrowTrack[], progress: number | null): string {
  'worklet';
  let path = '';
  for (const track of tracks) {
    path += drawArrow(track, progress === null ? 0.5 : (progress + track.phase) % 1);
  }
  return path;
}
