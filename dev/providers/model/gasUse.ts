/** Rough yearly gas consumption in TWh. */
// prettier-ignore
export const YEARLY_GAS_USE_TWH: Record<string, number> = {
  AT: 77, BE: 150, BG: 28, CY: 0, CZ: 74, DE: 860, DK: 22, EE: 4, ES: 320, FI: 14, FR: 360, GR: 66,
  HR: 26, HU: 92, IE: 54, IT: 660, LT: 17, LU: 7, LV: 9, MT: 4, NL: 295, NO: 50, PL: 215, PT: 42,
  RO: 104, SE: 9, SI: 9, SK: 48,
};
