import type { MarkerAppearance } from './MapScene';
import type { Size } from './viewport';

/** Equal for two markers that are drawn alike. */
export function getAppearanceKey(marker: MarkerAppearance): string {
  return [
    marker.shape,
    marker.radius,
    marker.width,
    marker.text,
    marker.fillPct,
    marker.isSelected,
  ].join();
}

/** In screen points. */
export function getMarkerSize({ radius, width = 2 * radius }: MarkerAppearance): Size {
  return { width, height: 2 * radius };
}
