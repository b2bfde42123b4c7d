import type { BoundingBox, LatLng, Region } from 'react-native-maps';
import type { Coordinates } from '../../../domain/places/Country';
import { projectPosition } from '../mercator';
import { toPosition, type Size, type Viewport } from '../viewport';

const FULL_CIRCLE_DEGREES = 360;
/** The width of the world at Google's zoom level 0, in screen points. */
const GOOGLE_TILE_SIZE = 256;

export function toGoogleZoomLevel(scale: number): number {
  return Math.log2((scale * FULL_CIRCLE_DEGREES) / GOOGLE_TILE_SIZE);
}

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toCorners(viewport: Viewport, { width, height }: Size): BoundingBox {
  return {
    northEast: toLatLng(toPosition({ x: width, y: 0 }, viewport)),
    southWest: toLatLng(toPosition({ x: 0, y: height }, viewport)),
  };
}

export function toRegion({ northEast, southWest }: BoundingBox): Region {
  return {
    latitude: (northEast.latitude + southWest.latitude) / 2,
    longitude: (northEast.longitude + southWest.longitude) / 2,
    latitudeDelta: northEast.latitude - southWest.latitude,
    longitudeDelta: northEast.longitude - southWest.longitude,
  };
}

/** Null for the empty boundaries of a map that is not laid out yet. */
export function toViewport(
  { northEast, southWest }: BoundingBox,
  { width }: Size,
): Viewport | null {
  const span =
    (northEast.longitude - southWest.longitude + FULL_CIRCLE_DEGREES) % FULL_CIRCLE_DEGREES;
  if (span === 0) return null;
  const { x, y } = projectPosition({ lat: northEast.latitude, lon: southWest.longitude });
  return { left: x, top: y, scale: width / span };
}
