import { polygonContains } from 'd3-polygon';
import type { Coordinates } from '../../domain/places/Country';
import { findCountry } from '../../domain/places/countries';
import type { AreaOutline } from './MapScene';
import outlineRings from './outlineRings.json';

type Ring = [lon: number, lat: number][];

const RINGS_BY_CODE = Object.entries(outlineRings) as [string, Ring[]][];

/** One outline for each area, and one more for all other land. */
export const OUTLINES: readonly AreaOutline[] = RINGS_BY_CODE.map(([code, rings]) => ({
  code,
  isEU: findCountry(code)?.isEU ?? false,
  rings: rings.map((ring) => ring.map(([lon, lat]) => ({ lat, lon }))),
}));

/** The code of the outline that holds the position, or undefined at sea. */
export function findOutlineCodeAt({ lat, lon }: Coordinates): string | undefined {
  return RINGS_BY_CODE.find(([, rings]) =>
    rings.some((ring) => polygonContains(ring, [lon, lat])),
  )?.[0];
}
