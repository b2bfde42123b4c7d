import type { BiddingZone, Country } from './Country';
import { COUNTRIES, getCountry } from './countries';

/** The area code of the European Union's own rows. */
export const EU_AREA = 'EU';

/** The `fromArea` of gas that arrives by ship. */
export const LNG_AREA = 'LNG';

export type Area = Pick<Country, 'code' | 'name' | 'centroid'>;

/**
 * Countries that appear only as the far end of a flow. The centroid of a large one is a point near
 * its European border, so that its lines stay on the map.
 */
export const NEIGHBOURS: readonly Area[] = [
  { code: 'AL', name: 'Albania', centroid: { lat: 41.1, lon: 20.05 } },
  { code: 'DZ', name: 'Algeria', centroid: { lat: 35.2, lon: 3.0 } },
  { code: 'BY', name: 'Belarus', centroid: { lat: 53.5, lon: 28.0 } },
  { code: 'BA', name: 'Bosnia and Herzegovina', centroid: { lat: 44.15, lon: 17.8 } },
  { code: 'XK', name: 'Kosovo', centroid: { lat: 42.6, lon: 20.9 } },
  { code: 'LY', name: 'Libya', centroid: { lat: 31.8, lon: 12.8 } },
  { code: 'MD', name: 'Moldova', centroid: { lat: 47.2, lon: 28.5 } },
  { code: 'ME', name: 'Montenegro', centroid: { lat: 42.8, lon: 19.25 } },
  { code: 'MA', name: 'Morocco', centroid: { lat: 33.9, lon: -5.2 } },
  { code: 'MK', name: 'North Macedonia', centroid: { lat: 41.6, lon: 21.7 } },
  { code: 'RU', name: 'Russia', centroid: { lat: 57.5, lon: 32.5 } },
  { code: 'SM', name: 'San Marino', centroid: { lat: 43.94, lon: 12.46 } },
  { code: 'RS', name: 'Serbia', centroid: { lat: 44.2, lon: 20.8 } },
  { code: 'TR', name: 'Turkey', centroid: { lat: 39.6, lon: 30.0 } },
  { code: 'UA', name: 'Ukraine', centroid: { lat: 49.6, lon: 29.0 } },
  { code: 'GB', name: 'United Kingdom', centroid: { lat: 52.8, lon: -1.6 } },
];

const AREAS_BY_CODE = new Map<string, Area>(
  [...COUNTRIES, ...NEIGHBOURS].map((area) => [area.code, area]),
);

const CODES_WITH_ARTICLE = new Set([EU_AREA, 'GB', 'NL']);
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export function findArea(code: string): Area | undefined {
  return AREAS_BY_CODE.get(code);
}

/** "Germany"; `EU`, `LNG` and unknown codes are their own names. */
export function getAreaName(code: string): string {
  return findArea(code)?.name ?? code;
}

/** The name as it reads inside a sentence: "the Netherlands", "the EU". */
export function getAreaPhrase(code: string): string {
  return CODES_WITH_ARTICLE.has(code) ? `the ${getAreaName(code)}` : getAreaName(code);
}

/** The flag emoji of a two-letter code. */
export function getFlag(code: string): string {
  return String.fromCodePoint(
    ...[...code].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}

/** Looks up one of the country's zones, in either letter case. */
export function findZone(
  country: Country,
  zoneCode: string | null | undefined,
): BiddingZone | undefined {
  return country.zones.find((zone) => zone.code.toUpperCase() === zoneCode?.toUpperCase());
}

export function hasGasStorage(area: string): boolean {
  return area === EU_AREA || getCountry(area).hasStorage;
}

/** The Oil Bulletin covers the member states and their average. */
export function hasFuelPrices(area: string): boolean {
  return area === EU_AREA || getCountry(area).isEU;
}
