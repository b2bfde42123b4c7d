const SCALE = 1e9;

/**
 * Rounds to nine decimals, which is finer than any source. That restores the exact result of a
 * floating-point sum or quotient, so that an exact 50% is not below 50 and equal values tie.
 */
export function removeBinaryError(value: number): number {
  return Math.round(value * SCALE) / SCALE;
}
