import { findCountry } from './countries';

/** Each live electricity border of a supported country, listed once, under the lower code. */
const NEIGHBOURS_BY_AREA: Record<string, string[]> = {
  AL: ['GR'],
  AT: ['CH', 'CZ', 'DE', 'HU', 'IT', 'SI'],
  BA: ['HR'],
  BE: ['DE', 'FR', 'GB', 'LU', 'NL'],
  BG: ['GR', 'MK', 'RO', 'RS', 'TR'],
  CH: ['DE', 'FR', 'IT'],
  CZ: ['DE', 'PL', 'SK'],
  DE: ['DK', 'FR', 'LU', 'NL', 'NO', 'PL', 'SE'],
  DK: ['GB', 'NL', 'NO', 'SE'],
  EE: ['FI', 'LV'],
  ES: ['FR', 'PT'],
  FI: ['NO', 'SE'],
  FR: ['GB', 'IT'],
  GB: ['IE', 'NL', 'NO'],
  GR: ['IT', 'MK', 'TR'],
  HR: ['HU', 'RS', 'SI'],
  HU: ['RO', 'RS', 'SI', 'SK', 'UA'],
  IT: ['ME', 'MT', 'SI'],
  LT: ['LV', 'PL', 'SE'],
  MD: ['RO'],
  NL: ['NO'],
  NO: ['SE'],
  PL: ['SE', 'SK', 'UA'],
  RO: ['RS', 'UA'],
  SK: ['UA'],
};

export interface PowerBorder {
  areaA: string;
  areaB: string;
}

export const POWER_BORDERS: readonly PowerBorder[] = Object.entries(NEIGHBOURS_BY_AREA).flatMap(
  ([areaA, neighbours]) => neighbours.map((areaB) => ({ areaA, areaB })),
);

/** Between supported countries: the sea cables, and the land links that are switched on demand. */
// prettier-ignore
const SWITCHABLE_BORDERS = new Set([
  'DE-NO', 'DE-SE', 'DK-NL', 'DK-NO', 'DK-SE', 'EE-FI', 'GR-IT', 'IT-MT', 'LT-SE', 'NL-NO', 'PL-SE',
  'BE-DE', 'FI-NO', 'LT-PL',
]);

/** Whether a whole day without flow can be real. Meshed AC lines always carry some power. */
export function canBorderBeIdle(area: string, neighbour: string): boolean {
  const ends = [area, neighbour].sort();
  return SWITCHABLE_BORDERS.has(ends.join('-')) || ends.some((end) => !findCountry(end));
}
