import type { Coordinates } from '../../domain/places/Country';
import { MAX_SCALE, projectPosition, unprojectPoint, type Point } from './mercator';

export interface Size {
  width: number;
  height: number;
}

/** What a map shows: its top left corner in map units, and screen points per map unit. */
export interface Viewport {
  left: number;
  top: number;
  scale: number;
}

/** What the map must bring into view. */
export interface MapFocus {
  positions: readonly Coordinates[];
  /** `pan` moves as little as it can. `zoom` fills the view with the positions. */
  movement: 'pan' | 'zoom';
  /** The fraction of the map's height, from the bottom, that a sheet hides. */
  coveredFraction: number;
}

/** From Portugal to Cyprus, and from Malta to central Finland. */
const OPENING_CORNERS: Coordinates[] = [
  { lat: 64.5, lon: -10.6 },
  { lat: 33.5, lon: 34.7 },
];

/** The room kept around a focus, in screen points. */
const FOCUS_MARGIN = 56;

/** In screen points. */
const CLOSE_OFFSET = 30;
const CLOSE_SCALE_FRACTION = 0.1;

export function toScreenPoint(position: Coordinates, { left, top, scale }: Viewport): Point {
  const { x, y } = projectPosition(position);
  return { x: (x - left) * scale, y: (y - top) * scale };
}

export function toPosition({ x, y }: Point, { left, top, scale }: Viewport): Coordinates {
  return unprojectPoint({ x: left + x / scale, y: top + y / scale });
}

function getBox(positions: readonly Coordinates[]): Size & { center: Point } {
  const points = positions.map(projectPosition);
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - top];
  return { width, height, center: { x: left + width / 2, y: top + height / 2 } };
}

function fitPositions(positions: readonly Coordinates[], size: Size, margin: number): Viewport {
  const { width, height, center } = getBox(positions);
  const scale = Math.min(
    (size.width - 2 * margin) / width,
    (size.height - 2 * margin) / height,
    MAX_SCALE,
  );
  return {
    left: center.x - size.width / 2 / scale,
    top: center.y - size.height / 2 / scale,
    scale,
  };
}

/** How far `offset` lies outside `[margin, length - margin]`, with its sign. */
function getOverflow(offset: number, length: number, margin: number): number {
  return offset - Math.min(Math.max(offset, margin), length - margin);
}

export function getOpeningViewport(size: Size): Viewport {
  return fitPositions(OPENING_CORNERS, size, 0);
}

/** Whether two viewports show much the same. A native map never lands on a viewport exactly. */
export function areViewportsClose(a: Viewport, b: Viewport): boolean {
  const offset = Math.hypot(a.left - b.left, a.top - b.top) * a.scale;
  return offset < CLOSE_OFFSET && Math.abs(a.scale / b.scale - 1) < CLOSE_SCALE_FRACTION;
}

/** Returns `viewport` itself where no movement is needed. */
export function applyFocus(viewport: Viewport, size: Size, focus: MapFocus | null): Viewport {
  if (!focus) return viewport;
  const { width } = size;
  const height = size.height * (1 - focus.coveredFraction);
  const margin = Math.min(FOCUS_MARGIN, height / 4);
  if (focus.movement === 'zoom') return fitPositions(focus.positions, { width, height }, margin);

  const { left, top, scale } = viewport;
  const { center } = getBox(focus.positions);
  const shiftX = getOverflow(center.x - left, width / scale, margin / scale);
  const shiftY = getOverflow(center.y - top, height / scale, (2 * margin) / scale);
  if (shiftX === 0 && shiftY === 0) return viewport;
  return { left: left + shiftX, top: top + shiftY, scale };
}
