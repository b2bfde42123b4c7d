import { least, pairs } from 'd3-array';
import type { GenerationRange, GenerationSample, GenerationStep } from './GenerationSample';
import type { Qualifier } from '../shared/Qualifier';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { getEndMs } from '../time/intervals';
import { countMinutes, getMarketDate, getMarketDaySpan, type TimeSpan } from '../time/marketTime';
import { RANGE_DAY_COUNTS } from '../time/ranges';
import { groupIntoSlots, listMarketDays, type MarketDay } from '../time/slots';
import { isPartialDay, MIN_REPORTED_FRACTION } from '../time/dayCoverage';
import { groupIntervals, isIncomplete } from './generation';
import { rollUpIntervals, type MixInterval } from './generationRollup';
import { splitSpan } from '../prices/prices';
import { isMonthRunning, listFiveYearSlots } from '../time/months';

export interface GenerationSlot extends TimeSpan {
  /** The mean over the reported part of the slot. Null is a gap. */
  mean: MixInterval | null;
  qualifier: Extract<Qualifier, 'partial' | 'running'> | null;
}

export interface GenerationDay extends GenerationSlot, MarketDay {}

/** Generation up to the newest report, cut into the slots of a chart. */
export interface GenerationHistory<Slot extends GenerationSlot = GenerationSlot | GenerationDay> {
  step: GenerationStep | 'interval';
  slots: Slot[];
  reportedUntilMs: number;
  /** `reportedUntilMs` where it is exact. Null for longer means without `until`, which can hide a gap. */
  cutOffMs: number | null;
  /** The mean over all reported time, so that its shares are energy over energy. */
  mean: MixInterval;
}

type TimedMix = MixInterval & TimeSpan;

export function isSlotIncomplete({ mean }: GenerationSlot): boolean {
  return mean !== null && isIncomplete(mean);
}

/** An interval without `minutes` lasts as long as the shortest step in the response. */
function listTimedMixes(samples: readonly GenerationSample[], range: GenerationRange): TimedMix[] {
  const intervals = groupIntervals(samples);
  const stepsMs = pairs(intervals, (previous, next) => next.startMs - previous.startMs);
  const shortestStepMs = Math.min(least(stepsMs) ?? Infinity, range === '1y' ? DAY_MS : HOUR_MS);
  const getDefaultMinutes = (startMs: number): number =>
    shortestStepMs > HOUR_MS
      ? countMinutes({ ...getMarketDaySpan(getMarketDate(startMs)), startMs })
      : shortestStepMs / MINUTE_MS;

  return intervals.map((interval) => {
    const { startMs, mix, incompleteReason, incompleteMinutes, untilMs } = interval;
    const minutes = interval.minutes ?? getDefaultMinutes(startMs);
    const endMs = untilMs ?? getEndMs({ startMs, minutes });
    return { startMs, endMs, minutes, mix, incompleteReason, incompleteMinutes, untilMs };
  });
}

function toSlot<Span extends TimeSpan>(
  span: Span,
  mixes: readonly TimedMix[],
): Span & GenerationSlot {
  if (mixes.length === 0) return { ...span, mean: null, qualifier: null };

  const slotMinutes = countMinutes(span);
  const { mix, minutes, incompleteReason, incompleteMinutes } =
    mixes.length === 1 ? mixes[0]! : rollUpIntervals(span.startMs, mixes);
  return {
    mean: {
      startMs: span.startMs,
      minutes: Math.min(minutes, slotMinutes),
      mix,
      incompleteReason,
      incompleteMinutes,
    },
    qualifier: minutes < slotMinutes ? 'partial' : null,
    ...span,
  };
}

/** Null if no mix lies within `spans`. */
function createHistory<Span extends TimeSpan>(
  spans: readonly Span[],
  mixes: readonly TimedMix[],
  step: GenerationHistory['step'],
): GenerationHistory<Span & GenerationSlot> | null {
  const slots = groupIntoSlots(spans, mixes).map((group, index) => toSlot(spans[index]!, group));
  const means = slots.flatMap((slot) => slot.mean ?? []);
  if (means.length === 0) return null;
  const reportedUntilMs = mixes.at(-1)!.endMs;
  return {
    step,
    slots,
    reportedUntilMs,
    cutOffMs: reportedUntilMs,
    mean: rollUpIntervals(means[0]!.startMs, means),
  };
}

function getDayQualifier(
  { date, mean, qualifier }: GenerationDay,
  today: string,
): GenerationDay['qualifier'] {
  if (!mean) return null;
  if (date === today) return 'running';
  return qualifier && isPartialDay(date, mean.minutes) ? 'partial' : null;
}

/** One slot per Central European day. A day that the start of the range cuts is left out. */
export function getDailyGeneration(
  samples: readonly GenerationSample[],
  range: GenerationRange,
  today: string,
): GenerationHistory<GenerationDay> | null {
  const mixes = listTimedMixes(samples, range);
  const newest = mixes.at(-1);
  if (!newest) return null;

  const history = createHistory(
    listMarketDays(getMarketDate(newest.startMs), RANGE_DAY_COUNTS[range]),
    mixes,
    'day',
  );
  if (!history) return null;
  return {
    ...history,
    cutOffMs: range === '1y' ? (newest.untilMs ?? null) : history.cutOffMs,
    slots: history.slots.map((day) => {
      const qualifier = getDayQualifier(day, today);
      return qualifier === day.qualifier ? day : { ...day, qualifier };
    }),
  };
}

/** 24h is at the provider's step, 7d and 30d by hour, and 1y by day. */
export function getGenerationHistory(
  samples: readonly GenerationSample[],
  range: GenerationRange,
  today: string,
): GenerationHistory | null {
  if (range === '1y') return getDailyGeneration(samples, range, today);

  const mixes = listTimedMixes(samples, range);
  const shortest = least(mixes, (mix) => mix.minutes);
  if (!shortest) return null;

  const stepMs = range === '24h' ? shortest.minutes * MINUTE_MS : HOUR_MS;
  const endMs = Math.ceil(mixes.at(-1)!.endMs / stepMs) * stepMs;
  const startMs = endMs - RANGE_DAY_COUNTS[range] * DAY_MS;
  return createHistory(
    splitSpan({ startMs, endMs }, stepMs),
    mixes,
    range === '24h' ? 'interval' : 'hour',
  );
}

/** One Central European day by hour. */
export function getHourlyGeneration(
  samples: readonly GenerationSample[],
  date: string,
): GenerationHistory | null {
  return createHistory(
    splitSpan(getMarketDaySpan(date), HOUR_MS),
    listTimedMixes(samples, '24h'),
    'hour',
  );
}

function getMonthQualifier(month: GenerationSlot): GenerationSlot['qualifier'] {
  if (!month.mean) return null;
  if (isMonthRunning(month)) return 'running';
  return month.mean.minutes < MIN_REPORTED_FRACTION * countMinutes(month) ? 'partial' : null;
}

/** Five years by month, from monthly rows that were requested up to `lastDate`. */
export function getMonthlyGeneration(
  samples: readonly GenerationSample[],
  lastDate: string,
): GenerationHistory<GenerationDay> | null {
  const history = createHistory(
    listFiveYearSlots(lastDate),
    listTimedMixes(samples, '1y'),
    'month',
  );
  if (!history) return null;
  return {
    ...history,
    reportedUntilMs: history.slots.findLast((month) => month.mean)!.endMs,
    cutOffMs: null,
    slots: history.slots.map((month) => ({ ...month, qualifier: getMonthQualifier(month) })),
  };
}
