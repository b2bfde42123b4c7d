import { least } from 'd3-array';
import type { Coordinates } from '../../domain/places/Country';
import { findArea } from '../../domain/places/areas';
import type { MapScene } from './MapScene';
import { getDistance, projectPosition } from './mercator';
import { findOutlineCodeAt } from './outlines';

export interface MapHit {
  /** Those of the nearest marker within its hit radius, if any. */
  targetIds: string[];
  /** The area whose land was pressed. */
  area: string | null;
}

export function getMapHit(scene: MapScene, position: Coordinates, scale: number): MapHit {
  const point = projectPosition(position);
  const candidates = scene.markers
    .map((marker) => ({
      marker,
      distance: getDistance(point, projectPosition(marker.position)) * scale,
    }))
    .filter(({ marker, distance }) => distance <= marker.hitRadius);
  return {
    targetIds: least(candidates, ({ distance }) => distance)?.marker.targetIds ?? [],
    area: findArea(findOutlineCodeAt(position) ?? '')?.code ?? null,
  };
}
