import type { MixSlice } from '../../../../domain/generation/generation';

/**
 * The slice under a point given relative to the pie's centre, or undefined inside the hole.
 * Slices run clockwise from twelve o'clock.
 */
export function findSliceAtPoint(
  slices: readonly MixSlice[],
  { x, y }: { x: number; y: number },
  holeRadius: number,
): MixSlice | undefined {
  if (Math.hypot(x, y) < holeRadius) return undefined;
  const turn = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  let endPct = 0;
  for (const slice of slices) {
    endPct += slice.sharePct;
    if (turn * 100 < endPct) return slice;
  }
  return undefined;
}
