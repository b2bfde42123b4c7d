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
  /** Where the map last came to rest. It opens there, and a later change does not move it. */
  viewport: Viewport;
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
