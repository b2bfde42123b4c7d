import type { ComponentType, Ref } from 'react';
import type { Coordinates } from '../../domain/places/Country';
import type { AreaOutline, MapScene, MarkerAppearance } from './MapScene';
import type { Size, Viewport } from './viewport';

export interface SceneMapHandle {
  moveTo(viewport: Viewport, durationMs: number): void;
}

export interface SceneMapProps {
  ref: Ref<SceneMapHandle>;
  size: Size;
  /** Read once, when the map mounts. */
  initialViewport: Viewport;
  outlines: readonly AreaOutline[];
  scene: MapScene;
  MarkerSymbol: ComponentType<{ marker: MarkerAppearance }>;
  onMoveStart(): void;
  /** Also called once the map is first drawn. */
  onMoveEnd(viewport: Viewport): void;
  onPress(position: Coordinates): void;
}

/**
 * The map that an entry point hands in. It draws a scene, pans and zooms. Hit tests, clusters and
 * arrows are shared code, in `InteractiveMap`.
 */
export type SceneMapComponent = ComponentType<SceneMapProps>;
