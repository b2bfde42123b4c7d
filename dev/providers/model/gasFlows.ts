import { GAS_POINTS, type GasPoint } from '../../../src/domain/places/gasPoints';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/durations';
import type { TimeSpan } from '../../../src/domain/time/marketTime';
import { MISSING_GAS_POINT } from './anomalies';
import { createNoise, getRandomConstant } from './noise';
import type { SampleContext } from './SampleContext';
import { getWinterIndex } from './weather';

/** Rough mean flows in GWh/d, by exporter and importer. Other borders are idle. */
// prettier-ignore
const MEAN_EXPORTS: Record<string, Record<string, number>> = {
  AT: { HU: 35, IT: 40, SI: 25, SK: 15 },
  BE: { DE: 560, NL: 70 },
  BG: { GR: 75, MK: 10, RO: 85, RS: 290 },
  BY: { LT: 70 },
  CH: { IT: 190 },
  CZ: { PL: 5, SK: 35 },
  DE: { AT: 270, CH: 85, CZ: 230, DK: 15, LU: 3, PL: 30 },
  DK: { PL: 235 },
  DZ: { ES: 290, IT: 610 },
  ES: { FR: 35, MA: 27, PT: 10 },
  FI: { EE: 15 },
  FR: { BE: 170, CH: 190, DE: 20 },
  GB: { BE: 70, IE: 150, NL: 30 },
  GR: { BG: 35, IT: 290 },
  HR: { HU: 12, SI: 2 },
  HU: { SK: 85, UA: 70 },
  IT: { SI: 2, SM: 1.5 },
  LNG: { BE: 390, DE: 290, ES: 640, FI: 50, FR: 900, GR: 85, HR: 75, IT: 580, LT: 85, NL: 620, PL: 210, PT: 120 },
  LT: { LV: 25, PL: 12, RU: 69 },
  LY: { IT: 35 },
  NL: { DE: 660 },
  NO: { BE: 430, DE: 1240, DK: 250, FR: 470, NL: 330 },
  PL: { UA: 45 },
  RO: { HU: 55, MD: 25 },
  RS: { HU: 215 },
  TR: { BG: 500, GR: 350 },
};

export interface SampleGasFlow {
  /** Into the point's `areaA`. Null when the operator leaves the value empty. */
  entryGWh: number | null;
  exitGWh: number | null;
}

/** Returns null for a gas day that the operator has not reported yet. */
export type GasFlowModel = (gasDaySpan: TimeSpan) => SampleGasFlow | null;

function getMeanEntry({ id, areaA, areaB }: GasPoint, seed: number): number {
  const borderMean = (MEAN_EXPORTS[areaB]?.[areaA] ?? 0) - (MEAN_EXPORTS[areaA]?.[areaB] ?? 0);
  const ends = [areaA, areaB];
  const borderPoints = GAS_POINTS.filter(
    (point) => point.isRequired && ends.includes(point.areaA) && ends.includes(point.areaB),
  );
  return (borderMean / borderPoints.length) * (1 + 0.15 * getRandomConstant(seed, `size/${id}`));
}

export function createGasFlowModel(point: GasPoint, { seed, nowMs }: SampleContext): GasFlowModel {
  const hasValues = point.isRequired && point.id !== MISSING_GAS_POINT;
  const meanEntryGWh = hasValues ? getMeanEntry(point, seed) : null;
  const getSwing = createNoise(seed, `gas-flow/${point.id}`, 3 * DAY_MS);
  // About 70% of the points report within 7 hours, and a tenth also report the running day.
  const slowness = getRandomConstant(seed, `slowness/${point.id}`);
  const lagMs = (slowness < 0.4 ? 7 : 24) * HOUR_MS;
  const reportsRunningDay = slowness < -0.8;

  return ({ startMs, endMs }) => {
    if (nowMs <= (reportsRunningDay ? startMs : endMs + lagMs)) return null;
    if (meanEntryGWh === null) return { entryGWh: null, exitGWh: null };
    const elapsedShare = Math.min(1, (nowMs - startMs) / (endMs - startMs));
    const factor = 1 + 0.1 * getWinterIndex(startMs) + 0.2 * getSwing(startMs);
    const netEntryGWh = meanEntryGWh * factor * elapsedShare;
    return { entryGWh: Math.max(0, netEntryGWh), exitGWh: Math.max(0, -netEntryGWh) };
  };
}
