import { GAS_POINTS, type GasPoint } from '../../../src/domain/places/gasPoints';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/durations';
import type { TimeSpan } from '../../../src/domain/time/marketTime';
import { MISSING_GAS_POINT } from './anomalies';
import { clamp } from './math';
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
  GB: { BE: 260, NL: 110 },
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
};

/** Mean entries in GWh/d on the borders whose points differ in size or in route. */
const MEAN_POINT_ENTRIES: Record<string, number> = {
  'ITP-00549': 540,
  'ITP-00041': 25,
  'ITP-00274': 350,
  'ITP-00046': 8,
  'ITP-00495': 150,
  'ITP-00222': 0,
};

/** LNG grows by this share of its mean each year, from 2025 to 2029. It is at its mean as 2027 starts. */
const LNG_YEARLY_GROWTH = 0.13;
const LNG_REFERENCE_MS = Date.parse('2027-01-01');

export interface SampleGasFlow {
  /** Into the point's `areaA`. Null when the operator leaves the value empty. */
  entryGWh: number | null;
  exitGWh: number | null;
}

/** Returns null for a gas day that the operator has not reported yet. */
export type GasFlowModel = (gasDaySpan: TimeSpan) => SampleGasFlow | null;

export function getMeanExport(fromArea: string, toArea: string): number {
  return MEAN_EXPORTS[fromArea]?.[toArea] ?? 0;
}

function getMeanEntry({ id, areaA, areaB }: GasPoint, seed: number): number {
  const borderMean = getMeanExport(areaB, areaA) - getMeanExport(areaA, areaB);
  const ends = [areaA, areaB];
  const borderPoints = GAS_POINTS.filter(
    (point) => point.isRequired && ends.includes(point.areaA) && ends.includes(point.areaB),
  );
  return (borderMean / borderPoints.length) * (1 + 0.15 * getRandomConstant(seed, `size/${id}`));
}

/** Maps the start of a gas day to that whole day's entry minus exit, in GWh. */
export function createNetEntryModel(point: GasPoint, seed: number): (startMs: number) => number {
  const meanEntryGWh = MEAN_POINT_ENTRIES[point.id] ?? getMeanEntry(point, seed);
  const yearlyGrowth = point.areaB === 'LNG' ? LNG_YEARLY_GROWTH : 0;
  const getSwing = createNoise(seed, `gas-flow/${point.id}`, 3 * DAY_MS);
  return (startMs) => {
    const trend = 1 + yearlyGrowth * clamp((startMs - LNG_REFERENCE_MS) / (365 * DAY_MS), -2, 2);
    return meanEntryGWh * trend * (1 + 0.1 * getWinterIndex(startMs) + 0.2 * getSwing(startMs));
  };
}

export function createGasFlowModel(point: GasPoint, { seed, nowMs }: SampleContext): GasFlowModel {
  const hasValues = point.isRequired && point.id !== MISSING_GAS_POINT;
  const getNetEntry = hasValues ? createNetEntryModel(point, seed) : null;
  // About 70% of the points report within 7 hours, and a tenth also report the running day.
  const slowness = getRandomConstant(seed, `slowness/${point.id}`);
  const lagMs = (slowness < 0.4 ? 7 : 24) * HOUR_MS;
  const reportsRunningDay = slowness < -0.8;

  return ({ startMs, endMs }) => {
    if (nowMs <= (reportsRunningDay ? startMs : endMs + lagMs)) return null;
    if (!getNetEntry) return { entryGWh: null, exitGWh: null };
    const elapsedShare = Math.min(1, (nowMs - startMs) / (endMs - startMs));
    const netEntryGWh = getNetEntry(startMs) * elapsedShare;
    return { entryGWh: Math.max(0, netEntryGWh), exitGWh: Math.max(0, -netEntryGWh) };
  };
}
