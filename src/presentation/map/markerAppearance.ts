import type { MarkerAppearance } from './MapScene';

/** Equal for two markers that are drawn alike. */
export function getAppearanceKey(marker: MarkerAppearance): string {
  return [marker.shape, marker.radius, marker.text, marker.fillPct, marker.isSelected].join();
}
