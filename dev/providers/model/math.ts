export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function roundTo(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  return Math.round(value * factor) / factor;
}

/** Eases from `start` to `end` as `progress` goes from 0 to 1. */
export function interpolateSmoothly(start: number, end: number, progress: number): number {
  return start + (end - start) * progress * progress * (3 - 2 * progress);
}
