import { ENERGY_SOURCES, type EnergySource, type GenerationSample } from './GenerationSample';
import { removeBinaryError } from '../shared/precision';

/** MW by energy source. A source that was not reported has no key. */
export type GenerationMix = Partial<Record<EnergySource, number>>;

export interface GenerationInterval {
  startMs: number;
  /** The time covered, where the API states it. */
  minutes: number | null;
  mix: GenerationMix;
}

export interface MixSlice {
  source: EnergySource;
  mw: number;
  sharePct: number;
}

export type TrafficLight = 'green' | 'amber' | 'red';

export const RENEWABLE_SOURCES: readonly EnergySource[] = [
  'solar',
  'wind_onshore',
  'wind_offshore',
  'hydro',
  'biomass',
];

const AMBER_FROM_PCT = 30;
const GREEN_FROM_PCT = 50;

export const RENEWABLE_THRESHOLDS = [AMBER_FROM_PCT, GREEN_FROM_PCT] as const;

/** The intervals that have at least one value, oldest first. */
export function groupIntervals(samples: readonly GenerationSample[]): GenerationInterval[] {
  const intervalsByTimestamp = new Map<string, GenerationInterval>();
  for (const { timestamp, source, mw, minutes } of samples) {
    if (mw === null) continue;
    let interval = intervalsByTimestamp.get(timestamp);
    if (!interval) {
      interval = { startMs: Date.parse(timestamp), minutes: minutes ?? null, mix: {} };
      intervalsByTimestamp.set(timestamp, interval);
    }
    interval.mix[source] = (interval.mix[source] ?? 0) + mw;
  }
  return [...intervalsByTimestamp.values()].sort((a, b) => a.startMs - b.startMs);
}

/** The sum over `sources`, or null if none of them was reported. */
export function sumSources(
  mix: GenerationMix,
  sources: readonly EnergySource[] = ENERGY_SOURCES,
): number | null {
  let totalMw: number | null = null;
  for (const source of sources) {
    const mw = mix[source];
    if (mw !== undefined) totalMw = (totalMw ?? 0) + mw;
  }
  return totalMw;
}

/** The share of `sources` in %, or null if none was reported or nothing was generated. */
export function getShare(mix: GenerationMix, sources: readonly EnergySource[]): number | null {
  const partMw = sumSources(mix, sources);
  const totalMw = sumSources(mix);
  if (partMw === null || totalMw === null || totalMw <= 0) return null;
  return removeBinaryError((partMw * 100) / totalMw);
}

export function getRenewableShare(mix: GenerationMix): number | null {
  return getShare(mix, RENEWABLE_SOURCES);
}

export function getTrafficLight(renewablePct: number): TrafficLight {
  if (renewablePct >= GREEN_FROM_PCT) return 'green';
  return renewablePct >= AMBER_FROM_PCT ? 'amber' : 'red';
}

/** The reported sources, largest first. */
export function listMixSlices(mix: GenerationMix): MixSlice[] {
  return ENERGY_SOURCES.flatMap((source) => {
    const mw = mix[source];
    const sharePct = getShare(mix, [source]);
    return mw === undefined || sharePct === null ? [] : { source, mw, sharePct };
  }).sort((a, b) => b.mw - a.mw);
}
