import { ALL_AREAS } from '../endpoint';
import { createWrongAreaError, parseZoneCode } from './areas';

/** Of a response for several zones: all its batches, or the one that an import's `--area` names. */
export function selectTargetZone<ZoneBatch extends { zone: string }>(
  batches: ZoneBatch[],
  target: string = ALL_AREAS,
): ZoneBatch[] {
  if (target === ALL_AREAS) return batches;
  const targetZone = parseZoneCode(target);
  const batch = batches.find(({ zone }) => zone === targetZone);
  if (!batch) throw createWrongAreaError(batches.map(({ zone }) => zone).join(', '), targetZone);
  return [batch];
}
