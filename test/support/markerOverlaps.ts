import type { SceneMarker } from '../../src/presentation/map/MapScene';
import { getMarkerSize } from '../../src/presentation/map/markerAppearance';
import { getOpeningViewport, toScreenPoint } from '../../src/presentation/map/viewport';

/** The scales at which the map opens in windows 320 and 390 points wide. */
export const OPENING_SCALES = [
  { width: 320, height: 300 },
  { width: 320, height: 500 },
  { width: 390, height: 560 },
].map((size) => getOpeningViewport(size).scale);

export function listMarkerOverlaps(markers: SceneMarker[], scale: number) {
  const boxes = markers.map((marker) => ({
    id: marker.id,
    ...toScreenPoint(marker.position, { left: 0, top: 0, scale }),
    ...getMarkerSize(marker),
  }));
  return boxes.flatMap((a, index) =>
    boxes
      .slice(0, index)
      .filter((b) => 2 * Math.abs(a.x - b.x) < a.width + b.width)
      .filter((b) => 2 * Math.abs(a.y - b.y) < a.height + b.height)
      .map((b) => `${a.id} ${b.id}`),
  );
}
