import { min, pairs } from 'd3-array';
import { getCountry } from '../places/countries';
import type { Country } from '../places/Country';
import { removeBinaryError } from '../shared/precision';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import {
  ENERGY_SOURCES,
  type EnergySource,
  type GenerationSample,
  type IncompleteReason,
} from './GenerationSample';
import { hasUnreportedSource } from './unreportedSource';

/** MW by energy source. A source that was not reported has no key. */
export type GenerationMix = Partial<Record<EnergySource, number>>;

export interface GenerationInterval {
  startMs: number;
  /** The time covered, where the API states it. */
  minutes: number | null;
  mix: GenerationMix;
  /** Absent if the interval is complete. */
  incompleteReason?: IncompleteReason;
  /** The part of `minutes` that is incomplete. A complete mean can have up to 10%. */
  incompleteMinutes?: number;
  /** Where the reports end, on a day that is not reported to its end. */
  untilMs?: number;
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

const MAX_CURRENT_AGE_MS = 6 * HOUR_MS;

const AMBER_FROM_PCT = 30;
const GREEN_FROM_PCT = 50;

export const RENEWABLE_THRESHOLDS = [AMBER_FROM_PCT, GREEN_FROM_PCT] as const;

function createEmptyInterval(sample: GenerationSample): GenerationInterval {
  const { timestamp, minutes, incomplete, incompleteReason, incompleteMinutes, until } = sample;
  const interval: GenerationInterval = {
    startMs: Date.parse(timestamp),
    minutes: minutes ?? null,
    mix: {},
  };
  if (incomplete) interval.incompleteReason = incompleteReason ?? 'missing-series';
  if (incompleteMinutes !== undefined) interval.incompleteMinutes = incompleteMinutes;
  if (until !== undefined) interval.untilMs = Date.parse(until);
  return interval;
}

/**
 * Adds the country table's mark, which rows from a version 1 server or cache lack. An interval
 * without `minutes` lasts as long as the shortest step.
 */
function markUnreportedSource(
  intervals: GenerationInterval[],
  country: Country,
): GenerationInterval[] {
  if (country.unreportedSource === null) return intervals;
  const stepMs = min(pairs(intervals, (previous, next) => next.startMs - previous.startMs)) ?? 0;
  return intervals.map((interval) => {
    const { startMs, minutes, mix } = interval;
    const time = { startMs, minutes: minutes ?? stepMs / MINUTE_MS };
    return !isIncomplete(interval) &&
      hasUnreportedSource(time, (source) => mix[source] ?? 0, country)
      ? { ...interval, incompleteReason: 'unreported-source' }
      : interval;
  });
}

/** The intervals of one country's samples that have at least one value, oldest first. */
export function groupIntervals(samples: readonly GenerationSample[]): GenerationInterval[] {
  const intervalsByTimestamp = new Map<string, GenerationInterval>();
  // An interval's samples usually follow each other, and then share one lookup.
  let timestamp: string | undefined;
  let mix: GenerationMix = {};
  samples.forEach((sample) => {
    const { source, mw } = sample;
    if (mw === null) return;
    if (sample.timestamp !== timestamp) {
      timestamp = sample.timestamp;
      const interval = intervalsByTimestamp.get(timestamp) ?? createEmptyInterval(sample);
      intervalsByTimestamp.set(timestamp, interval);
      mix = interval.mix;
    }
    mix[source] = (mix[source] ?? 0) + mw;
  });
  const intervals = [...intervalsByTimestamp.values()].sort((a, b) => a.startMs - b.startMs);
  return samples[0] ? markUnreportedSource(intervals, getCountry(samples[0].country)) : [];
}

/** An incomplete interval or mean is "of reported generation", and has no traffic light or rank. */
export function isIncomplete({ incompleteReason }: GenerationInterval): boolean {
  return incompleteReason !== undefined;
}

/** Whether the interval is complete, or incomplete only by the country table's mark. */
export function isRepresentative({ incompleteReason }: GenerationInterval): boolean {
  return incompleteReason === undefined || incompleteReason === 'unreported-source';
}

/**
 * The newest representative interval within six hours of the newest one, or else the newest one.
 * `intervals` run oldest first.
 */
export function findCurrentInterval<Interval extends GenerationInterval>(
  intervals: readonly Interval[],
): Interval | null {
  const newest = intervals.at(-1);
  if (!newest) return null;
  const recent = intervals.filter(({ startMs }) => newest.startMs - startMs <= MAX_CURRENT_AGE_MS);
  return recent.filter(isRepresentative).at(-1) ?? newest;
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
