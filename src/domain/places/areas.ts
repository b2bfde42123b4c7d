import type { BiddingZone, Country } from './Country';
import { COUNTRIES, getCountry } from './countries';

/** The area code of the European Union's own rows. */
export const EU_AREA = 'EU';

/** The `fromArea` of gas that arrives by ship. */
export const LNG_AREA = 'LNG';

export type Area = Pick<Country, 'code' | 'centroid'>;

/**
 * Countries that appear only as the far end of a flow. The centroid of a large one is a point near
 * its European border, so that its lines stay on the map.
 */
export const NEIGHBOURS: readonly Area[] = [
  { code: 'AL', centroid: { lat: 41.1, lon: 20.05 } },
  { code: 'DZ', centroid: { lat: 35.2, lon: 3.0 } },
  { code: 'BY', centroid: { lat: 53.5, lon: 28.0 } },
  { code: 'BA', centroid: { lat: 44.15, lon: 17.8 } },
  { code: 'XK', centroid: { lat: 42.6, lon: 20.9 } },
  { code: 'LY', centroid: { lat: 31.8, lon: 12.8 } },
  { code: 'MD', centroid: { lat: 47.2, lon: 28.5 } },
  { code: 'ME', centroid: { lat: 42.8, lon: 19.25 } },
  { code: 'MA', centroid: { lat: 33.9, lon: -5.2 } },
  { code: 'MK', centroid: { lat: 41.6, lon: 21.7 } },
  { code: 'RU', centroid: { lat: 57.5, lon: 32.5 } },
  { code: 'SM', centroid: { lat: 43.94, lon: 12.46 } },
  { code: 'RS', centroid: { lat: 44.2, lon: 20.8 } },
  { code: 'TR', centroid: { lat: 39.6, lon: 30.0 } },
  { code: 'UA', centroid: { lat: 49.6, lon: 29.0 } },
  { code: 'GB', centroid: { lat: 52.8, lon: -1.6 } },
];

const AREAS_BY_CODE = new Map<string, Area>(
  [...COUNTRIES, ...NEIGHBOURS].map((area) => [area.code, area]),
);

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export function findArea(code: string): Area | undefined {
  return AREAS_BY_CODE.get(code);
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
