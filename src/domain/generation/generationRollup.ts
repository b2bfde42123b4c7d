import { greatest, sum } from 'd3-array';
import {
  ENERGY_SOURCES,
  type EnergySource,
  type GenerationSample,
  type IncompleteReason,
} from './GenerationSample';
import { groupBy } from '../shared/groupBy';
import { floorInstant, HOUR_MS, MINUTE_MS } from '../time/durations';
import { groupByMarketDate } from '../time/intervals';
import { getMarketDayStart } from '../time/marketTime';
import {
  isIncomplete,
  isRepresentative,
  type GenerationInterval,
  type GenerationMix,
} from './generation';
import type { ReportedInterval } from './generationIntervals';

const KW_PER_MW = 1000;
const MAX_INCOMPLETE_FRACTION = 0.1;

/** Mean MW by source over `minutes` of reported time. */
export interface MixInterval extends GenerationInterval {
  minutes: number;
}

function roundToKilowatts(mix: GenerationMix): GenerationMix {
  const rounded: GenerationMix = {};
  for (const source of ENERGY_SOURCES) {
    const mw = mix[source];
    if (mw !== undefined) rounded[source] = Math.round(mw * KW_PER_MW) / KW_PER_MW;
  }
  return rounded;
}

/** Adds up a provider's known series by energy source. */
export function toMixInterval({ startMs, minutes, values }: ReportedInterval): MixInterval {
  const mix: GenerationMix = {};
  for (const { series, mw } of values) {
    if (series.source) mix[series.source] = (mix[series.source] ?? 0) + mw;
  }
  return { startMs, minutes, mix: roundToKilowatts(mix) };
}

function sumMinutes(intervals: readonly MixInterval[]): number {
  return sum(intervals, (interval) => interval.minutes);
}

export function getIncompleteMinutes(interval: MixInterval): number {
  return interval.incompleteMinutes ?? (isIncomplete(interval) ? interval.minutes : 0);
}

/** Why the mean of `parts` is incomplete, if over 10% of their time is. */
function findIncompleteReason(parts: readonly MixInterval[]): IncompleteReason | undefined {
  const maxMinutes = MAX_INCOMPLETE_FRACTION * sumMinutes(parts);
  if (sum(parts, getIncompleteMinutes) <= maxMinutes) return undefined;

  const faultyParts = parts.filter((part) => !isRepresentative(part));
  const hasTableMark = parts.some((part) => part.incompleteReason === 'unreported-source');
  if (hasTableMark && sum(faultyParts, getIncompleteMinutes) <= maxMinutes) {
    return 'unreported-source';
  }
  return greatest(faultyParts, getIncompleteMinutes)?.incompleteReason;
}

/** Each source's energy in `parts`, divided by the minutes that `getDivisor` gives for it. */
function averageParts(
  startMs: number,
  parts: readonly MixInterval[],
  getDivisor: (source: EnergySource) => number,
): MixInterval {
  const mix: GenerationMix = {};
  for (const source of ENERGY_SOURCES) {
    if (!parts.some((part) => source in part.mix)) continue;
    const energy = parts.reduce((total, part) => total + (part.mix[source] ?? 0) * part.minutes, 0);
    mix[source] = energy / getDivisor(source);
  }
  const incompleteReason = findIncompleteReason(parts);
  const incompleteMinutes = sum(parts, getIncompleteMinutes);
  return {
    startMs,
    minutes: sumMinutes(parts),
    mix: roundToKilowatts(mix),
    ...(incompleteReason && { incompleteReason }),
    ...(incompleteMinutes > 0 && { incompleteMinutes }),
  };
}

function groupByHour(intervals: readonly MixInterval[]): [number, MixInterval[]][] {
  return [...groupBy(intervals, ({ startMs }) => floorInstant(startMs, HOUR_MS))];
}

/** Each source's mean is over its own reported time. */
function averageHour(startMs: number, parts: readonly MixInterval[]): MixInterval {
  return averageParts(startMs, parts, (source) =>
    sumMinutes(parts.filter(({ mix }) => source in mix)),
  );
}

/** One mean per hour. */
export function rollUpHours(intervals: readonly MixInterval[]): MixInterval[] {
  return groupByHour(intervals).map(([startMs, parts]) => averageHour(startMs, parts));
}

/** As `rollUpHours`, but an hour with one interval stays as it is, which is far quicker. */
function mergePartialHours(intervals: readonly MixInterval[]): MixInterval[] {
  return groupByHour(intervals).map(([startMs, parts]) =>
    parts.length === 1 ? parts[0]! : averageHour(startMs, parts),
  );
}

/**
 * The mean of the hours of `intervals`. The divisor is the same for every source, so a share of the
 * result is energy over energy.
 */
export function rollUpIntervals(startMs: number, intervals: readonly MixInterval[]): MixInterval {
  const hasPartialHours = intervals.some(({ minutes }) => minutes * MINUTE_MS < HOUR_MS);
  const hours = hasPartialHours ? mergePartialHours(intervals) : intervals;
  const minutes = sumMinutes(intervals);
  return averageParts(startMs, hours, () => minutes);
}

/** One mean per Central European day. */
export function rollUpDays(intervals: readonly MixInterval[]): MixInterval[] {
  return [...groupByMarketDate(intervals)].map(([date, group]) =>
    rollUpIntervals(getMarketDayStart(date), group),
  );
}

/** The API's fields for the interval's incomplete time. Each is absent where it does not apply. */
export function getIncompleteFields(
  interval: MixInterval,
): Pick<GenerationSample, 'incomplete' | 'incompleteReason' | 'incompleteMinutes'> {
  const { incompleteReason } = interval;
  const incompleteMinutes = getIncompleteMinutes(interval);
  return {
    ...(incompleteReason && { incomplete: true, incompleteReason }),
    ...(incompleteMinutes > 0 && { incompleteMinutes }),
  };
}

/** One sample per interval and reported source. */
export function toGenerationSamples(
  country: string,
  intervals: readonly MixInterval[],
): GenerationSample[] {
  return intervals.flatMap((interval) => {
    const { startMs, minutes, mix, untilMs } = interval;
    const timestamp = new Date(startMs).toISOString();
    const flags = {
      ...getIncompleteFields(interval),
      ...(untilMs !== undefined && { until: new Date(untilMs).toISOString() }),
    };
    return ENERGY_SOURCES.flatMap((source) => {
      const mw = mix[source];
      return mw === undefined ? [] : { country, timestamp, source, mw, minutes, ...flags };
    });
  });
}
