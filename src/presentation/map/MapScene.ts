import type { Coordinates } from '../../domain/places/Country';

/** `import` and `export` are relative to the emphasised area, and `dimmed` lines do not touch it. */
export type LineTone = 'plain' | 'dimmed' | 'import' | 'export' | 'missing';

export interface SceneLine {
  id: string;
  /** In the direction of the flow. */
  path: Coordinates[];
  /** In screen points. */
  width: number;
  tone: LineTone;
  /** Whether the width stands for only a part of the flow. */
  isPartial?: boolean;
}

export type MarkerShape =
  'area' | 'ship' | 'storage' | 'lng' | 'terminal' | 'oil-stock' | 'coal-stock';

export interface MarkerAppearance {
  shape: MarkerShape;
  /** Half the height, in screen points. */
  radius: number;
  /** Of a label that is wider than it is high, in screen points. */
  width?: number;
  isSelected?: boolean;
  text?: string;
  /** Null where the level is not reported. */
  fillPct?: number | null;
}

export interface SceneMarker extends MarkerAppearance {
  id: string;
  position: Coordinates;
  /** Whether a press on land beside the marker selects that land's area instead. */
  yieldsToLand: boolean;
  /** The areas or reserves that a press selects. */
  targetIds: string[];
}

/** Everything that a map draws on top of the land, in drawing order. */
export interface MapScene {
  selectedArea: string | null;
  /** The fill colour of each shaded area, by its code. */
  areaColors?: Record<string, string>;
  lines: SceneLine[];
  markers: SceneMarker[];
}

export interface AreaOutline {
  code: string;
  isEU: boolean;
  /** Outer rings, the largest first. */
  rings: Coordinates[][];
}
