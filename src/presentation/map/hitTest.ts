import { least } from 'd3-array';
import { findArea } from '../../domain/places/areas';
import type { Coordinates } from '../../domain/places/Country';
import { MIN_TOUCH_SIZE } from '../components/theme/metrics';
import type { MapScene } from './MapScene';
import { getMarkerSize } from './markerAppearance';
import { projectPosition } from './mercator';
import { findOutlineCodeAt } from './outlines';
import { toScreenPoint } from './viewport';

export interface MapHit {
  /** Those of the marker that was hit, if any. */
  targetIds: string[];
  /** The area whose land was pressed. */
  area: string | null;
}

/** A press hits the marker under it, or else the nearest within a touch target that does not yield. */
export function getMapHit(scene: MapScene, position: Coordinates, scale: number): MapHit {
  const area = findArea(findOutlineCodeAt(position) ?? '')?.code ?? null;
  const { x: left, y: top } = projectPosition(position);
  const candidates = scene.markers.map((marker) => {
    const { x, y } = toScreenPoint(marker.position, { left, top, scale });
    const { width, height } = getMarkerSize(marker);
    const isUnderPress = Math.abs(x) <= width / 2 && Math.abs(y) <= height / 2;
    return { marker, isUnderPress, distance: Math.hypot(x, y) };
  });
  const pressed = candidates.filter(({ isUnderPress }) => isUnderPress);
  const nearby = candidates.filter(
    ({ marker, distance }) => distance <= MIN_TOUCH_SIZE / 2 && !(area && marker.yieldsToLand),
  );
  const nearest = least(pressed.length > 0 ? pressed : nearby, ({ distance }) => distance);
  return { targetIds: nearest?.marker.targetIds ?? [], area };
}
