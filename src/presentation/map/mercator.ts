// Web Mercator, as Apple Maps and Google Maps use it. One map unit is one degree of longitude.
import type { Coordinates } from '../../domain/places/Country';

/** `y` grows southwards. */
export interface Point {
  x: number;
  y: number;
}

/** The part of the world that the outlines cover, in degrees. */
export const MAP_EXTENT = { west: -48, south: -10, east: 80, north: 80 } as const;

/** The widest zoom, in screen points per map unit. */
export const MIN_SCALE = 4;

/** The closest zoom, in screen points per map unit. The outlines are too coarse for more. */
export const MAX_SCALE = 180;

const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectPosition({ lat, lon }: Coordinates): Point {
  return { x: lon, y: -Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return { lat: Math.atan(Math.sinh(-y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE, lon: x };
}

export function getDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}
