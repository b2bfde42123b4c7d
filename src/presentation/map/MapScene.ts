import type { Coordinates } from '../../domain/places/Country';

/** `import` and `export` are relative to the selected area, and `dimmed` lines do not touch it. */
export type LineTone = 'plain' | 'dimmed' | 'import' | 'export' | 'missing';

export interface SceneLine {
  id: string;
  /** In the direction of the flow. */
  path: Coordinates[];
  /** In screen points. */
  width: number;
  tone: LineTone;
}

export type MarkerShape = 'area' | 'ship' | 'storage' | 'terminal' | 'oil-stock' | 'coal-stock';

export interface MarkerAppearance {
  shape: MarkerShape;
  /** In screen points. */
  radius: number;
  isSelected?: boolean;
  text?: string;
  /** Null where the level is not reported. */
  fillPct?: number | null;
}

export interface SceneMarker extends MarkerAppearance {
  id: string;
  position: Coordinates;
  /** In screen points. */
  hitRadius: number;
  /** The areas or reserves that a press selects. */
  targetIds: string[];
}

/** Everything that a map draws on top of the land, in drawing order. */
export interface MapScene {
  selectedArea: string | null;
  lines: SceneLine[];
  markers: SceneMarker[];
}

export interface AreaOutline {
  code: string;
  isEU: boolean;
  /** Outer rings, the largest first. */
  rings: Coordinates[][];
}
