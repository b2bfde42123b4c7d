import { MAP_EXTENT, MAX_SCALE, MIN_SCALE, projectPosition } from './mercator';
import { getOpeningViewport, type Size, type Viewport } from './viewport';

/** The corners of `MAP_EXTENT`, in map units. */
export const TOP_LEFT = projectPosition({ lat: MAP_EXTENT.north, lon: MAP_EXTENT.west });
export const BOTTOM_RIGHT = projectPosition({ lat: MAP_EXTENT.south, lon: MAP_EXTENT.east });

/** The start of a span around `center`, moved into `[min, max]`. A longer span is centred on it. */
function constrainSpan(center: number, length: number, min: number, max: number): number {
  if (length > max - min) return (min + max - length) / 2;
  return Math.min(Math.max(center - length / 2, min), max - length);
}

/** The nearest viewport within the zoom and pan limits. */
export function constrainViewport(viewport: Viewport, size: Size): Viewport {
  const minScale = Math.min(MIN_SCALE, getOpeningViewport(size).scale);
  const scale = Math.min(Math.max(viewport.scale, minScale), MAX_SCALE);
  const centerX = viewport.left + size.width / 2 / viewport.scale;
  const centerY = viewport.top + size.height / 2 / viewport.scale;
  return {
    left: constrainSpan(centerX, size.width / scale, TOP_LEFT.x, BOTTOM_RIGHT.x),
    top: constrainSpan(centerY, size.height / scale, TOP_LEFT.y, BOTTOM_RIGHT.y),
    scale,
  };
}
