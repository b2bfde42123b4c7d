import { ENERGY_SOURCES, type GenerationSample } from './GenerationSample';
import { groupBy } from '../shared/groupBy';
import { floorInstant, HOUR_MS } from '../time/durations';
import { groupByMarketDate } from '../time/intervals';
import { getMarketDayStart } from '../time/marketTime';
import type { GenerationInterval, GenerationMix } from './generation';
import type { ReportedInterval } from './generationIntervals';

const KW_PER_MW = 1000;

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

/** Adds up a provider's series by energy source. */
export function toMixInterval({ startMs, minutes, values }: ReportedInterval): MixInterval {
  const mix: GenerationMix = {};
  for (const { series, mw } of values) mix[series.source] = (mix[series.source] ?? 0) + mw;
  return { startMs, minutes, mix: roundToKilowatts(mix) };
}

/**
 * Each source's energy over the time that `intervals` cover. The divisor is the same for every
 * source, so a share of the result is energy over energy.
 */
export function rollUpIntervals(startMs: number, intervals: readonly MixInterval[]): MixInterval {
  const minutes = intervals.reduce((sum, interval) => sum + interval.minutes, 0);
  const mix: GenerationMix = {};
  for (const interval of intervals) {
    for (const source of ENERGY_SOURCES) {
      const mw = interval.mix[source];
      if (mw !== undefined) mix[source] = (mix[source] ?? 0) + (mw * interval.minutes) / minutes;
    }
  }
  return { startMs, minutes, mix: roundToKilowatts(mix) };
}

export function rollUpHours(intervals: readonly MixInterval[]): MixInterval[] {
  const intervalsByHour = groupBy(intervals, ({ startMs }) => floorInstant(startMs, HOUR_MS));
  return [...intervalsByHour].map(([startMs, group]) => rollUpIntervals(startMs, group));
}

/** One mean per Central European day. */
export function rollUpDays(intervals: readonly MixInterval[]): MixInterval[] {
  return [...groupByMarketDate(intervals)].map(([date, group]) =>
    rollUpIntervals(getMarketDayStart(date), group),
  );
}

/** One sample per interval and reported source. */
export function toGenerationSamples(
  country: string,
  intervals: readonly MixInterval[],
): GenerationSample[] {
  return intervals.flatMap(({ startMs, minutes, mix }) => {
    const timestamp = new Date(startMs).toISOString();
    return ENERGY_SOURCES.flatMap((source) => {
      const mw = mix[source];
      return mw === undefined ? [] : { country, timestamp, source, mw, minutes };
    });
  });
}
