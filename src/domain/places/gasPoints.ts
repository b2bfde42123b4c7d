import type { Coordinates } from './Country';
import gasPointRows from './gasPointRows.json';

/**
 * An interconnection point or LNG terminal. The position is approximate and for drawing only: a
 * nearby town (GeoNames, CC BY 4.0) or model-estimated.
 */
export interface GasPoint extends Coordinates {
  /** ENTSOG's `pointKey`. */
  id: string;
  name: string;
  /** The reporter's country: ENTSOG's `entry` flows into it and `exit` out of it. */
  areaA: string;
  /** The neighbour, or `LNG` at a terminal. */
  areaB: string;
  /** The `operatorKey` of the one operator whose report counts. */
  reporter: string;
  /** Whether a day without a value here makes both countries partial. */
  isRequired: boolean;
}

export const GAS_POINTS: readonly GasPoint[] = gasPointRows;

const GAS_POINTS_BY_ID = new Map(GAS_POINTS.map((point) => [point.id, point]));

export function findGasPoint(id: string): GasPoint | undefined {
  return GAS_POINTS_BY_ID.get(id);
}
