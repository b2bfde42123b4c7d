/** Seen under CC BY in v1 responses only, so v1 is requested if v2 calls them private. */
export const V1_OPEN_ZONES = ['DK1', 'DK2', 'IT-North', 'NO2', 'PL', 'SE4'];

/** The zones whose prices Energy-Charts is expected to publish under CC BY. */
export const OPEN_ZONES = ['AT', 'BE', 'CH', 'CZ', 'DE-LU', 'FR', 'HU', 'NL', 'SI'].concat(
  V1_OPEN_ZONES,
);
