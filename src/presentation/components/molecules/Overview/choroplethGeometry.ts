// The Overview map's drawing, in view box units. One unit is about one point on a phone.
import { least } from 'd3-array';
import type { Coordinates } from '../../../../domain/places/Country';
import { COUNTRIES, findCountry, getCountry } from '../../../../domain/places/countries';
import { getDistance, projectPosition, type Point } from '../../../map/mercator';
import { findOutlineCodeAt, OUTLINES } from '../../../map/outlines';
import { toPosition, toScreenPoint, type Size, type Viewport } from '../../../map/viewport';

interface LandPath {
  code: string;
  path: string;
}

/** Lapland is cut off, because Mercator would give it a quarter of the height. */
const NORTH_WEST = projectPosition({ lat: 65, lon: -11 });
const SOUTH_EAST = projectPosition({ lat: 33.8, lon: 35.6 });
const WIDTH = 360;

const VIEWPORT: Viewport = {
  left: NORTH_WEST.x,
  top: NORTH_WEST.y,
  scale: WIDTH / (SOUTH_EAST.x - NORTH_WEST.x),
};

export const VIEW_BOX: Size = {
  width: WIDTH,
  height: Math.round((SOUTH_EAST.y - NORTH_WEST.y) * VIEWPORT.scale),
};

/** Where a label on the centroid would overlap a neighbour's. */
const LABEL_POSITIONS: Record<string, Coordinates> = {
  AT: { lat: 47.55, lon: 14.5 },
  BE: { lat: 50.85, lon: 4.3 },
  HR: { lat: 44.9, lon: 15.5 },
  LU: { lat: 49.6, lon: 6.1 },
  LV: { lat: 56.85, lon: 25.6 },
  SI: { lat: 46.15, lon: 14.8 },
};

/** Within this distance of its label, a country wins over the land of a larger neighbour. */
const LABEL_HIT_RADIUS = 13;
/** Half a touch target. */
const SEA_HIT_RADIUS = 24;

export function getLabelPoint(countryCode: string): Point {
  return toViewBoxPoint(LABEL_POSITIONS[countryCode] ?? getCountry(countryCode).centroid);
}

export function toViewBoxPoint(position: Coordinates): Point {
  return toScreenPoint(position, VIEWPORT);
}

function isInViewBox({ x, y }: Point): boolean {
  return x >= 0 && x <= VIEW_BOX.width && y >= 0 && y <= VIEW_BOX.height;
}

function toRingPath(points: readonly Point[]): string {
  const round = (value: number): number => Math.round(value * 10) / 10;
  return `M${points.map(({ x, y }) => `${round(x)} ${round(y)}`).join(' ')}Z`;
}

function buildLandPaths(): LandPath[] {
  return OUTLINES.map(({ code, rings }) => ({
    code,
    path: rings
      .map((ring) => ring.map(toViewBoxPoint))
      .filter((points) => points.some(isInViewBox))
      .map(toRingPath)
      .join(''),
  })).filter(({ path }) => path !== '');
}

let landPaths: LandPath[] | undefined;

/** Built on first use, to keep the work out of the app's start. */
export function listLandPaths(): LandPath[] {
  landPaths ??= buildLandPaths();
  return landPaths;
}

/** The code of the supported country that a tap at `point` means, if any. */
export function findCountryCodeAt(point: Point): string | undefined {
  const getLabelDistance = (code: string): number => getDistance(point, getLabelPoint(code));
  const nearestCode = least(COUNTRIES, ({ code }) => getLabelDistance(code))!.code;
  const landCode = findOutlineCodeAt(toPosition(point, VIEWPORT));
  const hitRadius = landCode === undefined ? SEA_HIT_RADIUS : LABEL_HIT_RADIUS;
  return getLabelDistance(nearestCode) <= hitRadius ? nearestCode : findCountry(landCode)?.code;
}
